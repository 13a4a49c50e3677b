import {
  answerInterviewEndpoint,
  askCoachEndpoint,
  deleteCoachSessionEndpoint,
  readResumeEndpoint,
  reviewResumeEndpoint,
  startInterviewEndpoint,
  STREAM_CONTENT_TYPE,
  type StreamLine,
} from '@carrel/common/api/coach';
import { ApiError } from '@carrel/common/api/endpoint';
import type { Response } from 'express';
import { defineRoute, parseRouteCall, type Route } from '../http/route';
import { deleteCoachSession } from '../models/coachSessions';
import { askCoach } from '../models/exploreChats';
import { answerInterviewQuestion, startInterview } from '../models/interviews';
import { readResume, reviewResume } from '../models/resumeReviews';

function writeStreamLine(response: Response, line: StreamLine): void {
  if (!response.headersSent) response.type(STREAM_CONTENT_TYPE);
  response.write(`${JSON.stringify(line)}\n`);
}

const askCoachRoute: Route = {
  method: 'post',
  path: askCoachEndpoint.path,
  endpoint: askCoachEndpoint,
  async handle(context, request, response) {
    const { caller, input } = await parseRouteCall(askCoachEndpoint, context, request);
    if (request.accepts('json', STREAM_CONTENT_TYPE) !== STREAM_CONTENT_TYPE) {
      response.json({ data: { answer: await askCoach(context, caller, input, () => undefined) } });
      return;
    }
    try {
      const answer = await askCoach(context, caller, input, (delta) =>
        writeStreamLine(response, { delta }),
      );
      writeStreamLine(response, { data: { answer } });
    } catch (error) {
      if (!response.headersSent || !(error instanceof ApiError)) throw error;
      writeStreamLine(response, { error: { code: error.code } });
    }
    response.end();
  },
};

export const coachRoutes = [
  defineRoute(readResumeEndpoint, async ({ caller, input }) => ({
    text: await readResume(caller.userId, input.pdfBase64),
  })),
  defineRoute(reviewResumeEndpoint, async ({ context, caller, input }) => ({
    sessionId: await reviewResume(context, caller, input),
  })),
  defineRoute(startInterviewEndpoint, async ({ context, caller, input }) => ({
    sessionId: await startInterview(context, caller, input),
  })),
  defineRoute(answerInterviewEndpoint, ({ context, caller, input }) =>
    answerInterviewQuestion(context, caller, input),
  ),
  askCoachRoute,
  defineRoute(deleteCoachSessionEndpoint, ({ caller, input }) =>
    deleteCoachSession(caller.userId, input.sessionId),
  ),
];
