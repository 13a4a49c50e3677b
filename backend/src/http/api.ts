import { ApiError, STATUS_BY_GENERAL_ERROR } from '@carrel/common/api/endpoint';
import cors from 'cors';
import express, { type ErrorRequestHandler, type Express, type Request } from 'express';
import type { BackendContext } from '../context';
import { logError } from '../utils/logError';
import type { Route } from './route';

const STATUS_BY_CODE: Record<string, number> = STATUS_BY_GENERAL_ERROR;
const CONFLICT_STATUS = 409;
const DEFAULT_MAX_BODY_BYTES = 16 * 1024;

/** The Cloud Functions runtime parses the body before Express runs and keeps its bytes here. */
type FunctionRequest = Request & { rawBody?: Buffer };

const sendError: ErrorRequestHandler = (error: unknown, request, response, next) => {
  if (!(error instanceof ApiError)) logError(request.path, error);
  const code = error instanceof ApiError ? error.code : 'internal';
  // After the first byte of a streamed reply, only closing the socket can signal the failure.
  if (response.headersSent) return next(new ApiError(code));
  response.status(STATUS_BY_CODE[code] ?? CONFLICT_STATUS).json({ error: { code } });
};

export function createApi(routes: Route[], getContext: () => BackendContext): Express {
  const api = express().disable('x-powered-by').disable('etag');
  // Cloud Run's proxy appends the client address to X-Forwarded-For; earlier entries are untrusted.
  api.set('trust proxy', 1);
  // Any origin is safe here: requests authenticate with a bearer token, never with a cookie.
  api.use(cors({ maxAge: 7200 }));
  api.use((_request, response, next) => {
    response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
    next();
  });
  for (const { method, path, endpoint, handle } of routes) {
    const maxBodyBytes = endpoint?.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES;
    api[method](path, (request: FunctionRequest, response) => {
      if ((request.rawBody?.length ?? 0) > maxBodyBytes) throw new ApiError('too_large');
      return handle(getContext(), request, response);
    });
  }
  api.use((_request, _response, next) => next(new ApiError('not_found')));
  api.use(sendError);
  return api;
}
