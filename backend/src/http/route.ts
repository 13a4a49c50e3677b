import { ApiError, type AccessLevel, type Endpoint } from '@carrel/common/api/endpoint';
import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { BackendContext } from '../context';
import { authorizeRequest, type CallerByAccess } from './authorize';

export interface Route {
  method: 'get' | 'post';
  path: string;
  /** Absent on routes that serve a web page. */
  endpoint?: Endpoint;
  handle: (context: BackendContext, request: Request, response: Response) => Promise<void>;
}

interface RouteCall<Input, Access extends AccessLevel> {
  context: BackendContext;
  caller: CallerByAccess[Access];
  input: Input;
}

/** Applies the endpoint's access level, rate limit and request schema. */
export async function parseRouteCall<Input extends z.ZodType, Access extends AccessLevel>(
  endpoint: Endpoint<Input, z.ZodType, Access>,
  context: BackendContext,
  request: Request,
): Promise<RouteCall<z.output<Input>, Access>> {
  const caller = (await authorizeRequest(context, endpoint, request)) as CallerByAccess[Access];
  const result = endpoint.request.safeParse(request.body);
  if (!result.success) throw new ApiError('invalid_request');
  return { context, caller, input: result.data };
}

type HandlerResult<Reply> = Reply extends Record<string, never> ? void : Reply;

export function defineRoute<
  Input extends z.ZodType,
  Reply extends z.ZodType,
  Access extends AccessLevel,
>(
  endpoint: Endpoint<Input, Reply, Access>,
  handler: (
    call: RouteCall<z.output<Input>, Access>,
  ) => Promise<HandlerResult<z.input<Reply>>> | HandlerResult<z.input<Reply>>,
): Route {
  return {
    method: 'post',
    path: endpoint.path,
    endpoint,
    async handle(context, request, response) {
      const result = await handler(await parseRouteCall(endpoint, context, request));
      // Parsing strips undeclared fields, so a handler cannot leak one by accident.
      response.json({ data: endpoint.reply.parse(result ?? {}) });
    },
  };
}
