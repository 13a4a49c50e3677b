import type { AiModel } from '@carrel/backend/ai/model';
import { FEATURES } from '@carrel/backend/features/index';
import { getCoachSessions } from '@carrel/backend/models/coachSessions';
import { readQuery } from '@carrel/backend/models/database';
import { DAILY_CALL_LIMITS } from '@carrel/backend/models/modelAllowance';
import { readResume } from '@carrel/backend/models/resumeReviews';
import {
  answerInterviewEndpoint,
  askCoachEndpoint,
  deleteCoachSessionEndpoint,
  MAX_PDF_BYTES,
  readResumeEndpoint,
  reviewResumeEndpoint,
  startInterviewEndpoint,
  STREAM_CONTENT_TYPE,
} from '@carrel/common/api/coach';
import { ApiError } from '@carrel/common/api/endpoint';
import { DAY_MS } from '@carrel/common/duration';
import { MAX_TURN_COUNT } from '@carrel/common/entities/coachSession';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { standInModel } from '../../dev/model/standInModel';
import { readLines } from '../../frontend/src/utils/readLines';
import { backend } from '../support/backend';
import { createMember, getBirthYear, type Member } from '../support/members';
import { setUsedAllowance } from '../support/modelAllowance';
import { createResumePdf, SAMPLE_RESUME } from '../support/pdfs';

const UNAVAILABLE = { code: 'model_unavailable' };
const NOT_FOUND = { code: 'not_found' };
const RESUME = { text: SAMPLE_RESUME, job: '' };

let member: Member;
let completedSessionIds: string[];

FEATURES.push({
  receivers: {
    coachSessionCompleted: async (_context, { sessionId }) =>
      void completedSessionIds.push(sessionId),
  },
});

beforeEach(async () => {
  completedSessionIds = [];
  backend.dependencies.model = { ...standInModel };
  member = await createMember();
});

const spyOnModel = (method: keyof AiModel) => vi.spyOn(backend.dependencies.model, method);
const failModel = (method: keyof AiModel) =>
  spyOnModel(method).mockRejectedValueOnce(new ApiError(UNAVAILABLE.code));
const listSessions = () => readQuery(getCoachSessions().where('userId', '==', member.userId));

describe('résumé', () => {
  test('an upload returns the redacted text without a model call', async () => {
    const reviewResume = spyOnModel('reviewResume');
    const pdfBase64 = (await createResumePdf()).toString('base64');
    const { text } = await member.call(readResumeEndpoint, { pdfBase64 });
    expect(text).toContain('[name]\n[contact] | [contact]\n\nEducation');
    expect(reviewResume).not.toHaveBeenCalled();
  });

  test('an upload just over 5 MB is refused with its own error code', async () => {
    const pdfBase64 = Buffer.alloc(MAX_PDF_BYTES + 1).toString('base64');
    await expect(member.call(readResumeEndpoint, { pdfBase64 })).rejects.toMatchObject({
      code: 'pdf_too_large',
    });
  });

  test.each([
    ["a person's second", ['same', 'same']],
    ["an instance's thirteenth", Array.from({ length: 13 }, (_, index) => `user${index}`)],
  ])('%s simultaneous upload is rate limited', async (_name, userIds) => {
    const errors = await Promise.all(
      userIds.map((userId) => readResume(userId, '').catch((error) => error)),
    );
    expect(errors.slice(-2)).toMatchObject([{ code: 'pdf_empty' }, { code: 'rate_limited' }]);
  });

  test('a review is stored with its score, sections and rewrites', async () => {
    await member.call(reviewResumeEndpoint, RESUME);
    const [{ score, output }] = await listSessions();
    const { score: expectedScore, ...expectedOutput } = await standInModel.reviewResume(
      undefined,
      RESUME,
    );
    expect({ score, output }).toEqual({
      score: expectedScore,
      output: { ...expectedOutput, job: '' },
    });
  });

  test('neither the model nor the history receives the name or contact details', async () => {
    const reviewResume = spyOnModel('reviewResume');
    await member.call(reviewResumeEndpoint, RESUME);
    const recordedText = JSON.stringify([reviewResume.mock.calls, await listSessions()]);
    expect(recordedText).toContain('seed library');
    expect(recordedText).not.toMatch(/robin|example|555 0142/i);
  });

  test('the model receives only the language, age group, role and goals of the person', async () => {
    const reviewResume = spyOnModel('reviewResume');
    const minor = await createMember({
      birthYear: getBirthYear(15),
      language: 'ja',
      goals: ['music'],
    });
    await minor.call(reviewResumeEndpoint, RESUME);
    expect(reviewResume.mock.calls[0][0]).toEqual({
      language: 'ja',
      isMinor: true,
      role: 'student',
      goals: ['music'],
    });
  });

  test('a review completes its session', async () => {
    const { sessionId } = await member.call(reviewResumeEndpoint, RESUME);
    expect(completedSessionIds).toEqual([sessionId]);
  });

  test('a failed review stores and completes nothing', async () => {
    failModel('reviewResume');
    await expect(member.call(reviewResumeEndpoint, RESUME)).rejects.toMatchObject(UNAVAILABLE);
    expect([await listSessions(), completedSessionIds]).toEqual([[], []]);
  });
});

describe('mock interview', () => {
  let sessionId: string;

  beforeEach(async () => {
    ({ sessionId } = await member.call(startInterviewEndpoint, { role: 'Nurse', level: 'entry' }));
  });

  const answerQuestion = (questionIndex: number, answer = 'I like people.', caller = member) =>
    caller.call(answerInterviewEndpoint, { sessionId, questionIndex, answer });

  async function answerQuestions(count: number) {
    for (let index = 0; index < count; index++) await answerQuestion(index);
  }

  test('the score is the mean of the five answer scores, out of 100', async () => {
    const assessAnswer = spyOnModel('assessAnswer');
    for (const score of [2, 4, 6, 9, 10])
      assessAnswer.mockResolvedValueOnce({ score, advice: 'Go on.' });
    await answerQuestions(5);
    expect(await listSessions()).toMatchObject([
      { score: 62, output: { summary: expect.any(String) } },
    ]);
  });

  test('four answers do not complete the session', async () => {
    await answerQuestions(4);
    expect(await listSessions()).toMatchObject([{ score: null, output: { summary: null } }]);
    expect(completedSessionIds).toEqual([]);
  });

  test('simultaneous fifth answers complete the session once', async () => {
    await answerQuestions(4);
    await Promise.all([answerQuestion(4), answerQuestion(4)]);
    expect(completedSessionIds).toEqual([sessionId]);
  });

  test('a second answer to a question is ignored', async () => {
    await answerQuestion(0, 'First');
    await answerQuestion(0, 'Second');
    expect(await listSessions()).toMatchObject([{ output: { turns: [{ answer: 'First' }] } }]);
  });

  test('a question cannot be skipped', async () => {
    await expect(answerQuestion(4)).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('after a failed summary, the session completes only when the answer is sent again', async () => {
    await answerQuestions(4);
    failModel('summarizeInterview');
    await expect(answerQuestion(4)).rejects.toMatchObject(UNAVAILABLE);
    expect(completedSessionIds).toEqual([]);
    await answerQuestion(4);
    expect(completedSessionIds).toEqual([sessionId]);
  });

  test('another person cannot answer', async () => {
    await expect(answerQuestion(0, 'Mine', await createMember())).rejects.toMatchObject(NOT_FOUND);
  });
});

describe('Explore', () => {
  let sessionId: string;

  beforeEach(() => {
    sessionId = randomUUID();
  });

  const askQuestion = (question: string, caller = member) =>
    caller.call(askCoachEndpoint, { sessionId, question });

  function requestStream() {
    return fetch(backend.apiUrl + askCoachEndpoint.path, {
      method: 'POST',
      headers: {
        Accept: STREAM_CONTENT_TYPE,
        Authorization: `Bearer ${member.token}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({ sessionId, question: 'What next?' }),
    });
  }

  test('a delta reaches the client while the model is still writing', async () => {
    let finishAnswer: (answer: string) => void;
    spyOnModel('streamAdvice').mockImplementation((_person, _input, onDelta) => {
      onDelta('Try');
      return new Promise((resolve) => (finishAnswer = resolve));
    });
    const lines = readLines((await requestStream()).body);
    expect((await lines.next()).value).toBe('{"delta":"Try"}');
    finishAnswer('Try');
    expect((await lines.next()).value).toBe('{"data":{"answer":"Try"}}');
  });

  test('a stream that fails midway ends with the error, and stores and completes nothing', async () => {
    spyOnModel('streamAdvice').mockImplementation(async (_person, _input, onDelta) => {
      onDelta('Try');
      throw new ApiError(UNAVAILABLE.code);
    });
    expect(await (await requestStream()).text()).toBe(
      '{"delta":"Try"}\n{"error":{"code":"model_unavailable"}}\n',
    );
    expect([await listSessions(), completedSessionIds]).toEqual([[], []]);
  });

  test('the model receives the conversation so far', async () => {
    const { answer } = await askQuestion('Is ecology for me?');
    const streamAdvice = spyOnModel('streamAdvice');
    await askQuestion('And then?');
    expect(streamAdvice.mock.calls[0][1]).toEqual({
      previousTurns: [{ question: 'Is ecology for me?', answer }],
      question: 'And then?',
    });
  });

  test('a chat of two turns completes once', async () => {
    await askQuestion('First?');
    await askQuestion('Second?');
    expect(completedSessionIds).toEqual([sessionId]);
  });

  test('a full chat takes no further question', async () => {
    await askQuestion('First?');
    const turns = Array(MAX_TURN_COUNT).fill({ question: 'Why?', answer: 'Because.' });
    await getCoachSessions().doc(sessionId).update({ output: { turns } });
    await expect(askQuestion('More?')).rejects.toMatchObject({ code: 'coach_chat_full' });
  });

  test('a chat that is deleted during an answer stays deleted', async () => {
    await askQuestion('First?');
    spyOnModel('streamAdvice').mockImplementation(async () => {
      await member.call(deleteCoachSessionEndpoint, { sessionId });
      return 'Too late.';
    });
    await expect(askQuestion('Second?')).rejects.toMatchObject(NOT_FOUND);
    expect(await listSessions()).toEqual([]);
  });

  test('another person cannot continue a chat', async () => {
    await askQuestion('First?');
    await expect(askQuestion('What did I ask?', await createMember())).rejects.toMatchObject(
      NOT_FOUND,
    );
  });
});

describe('history', () => {
  test('the owner deletes a session', async () => {
    await member.call(deleteCoachSessionEndpoint, await member.call(reviewResumeEndpoint, RESUME));
    expect(await listSessions()).toEqual([]);
  });

  test('another person cannot delete a session', async () => {
    const session = await member.call(reviewResumeEndpoint, RESUME);
    const stranger = await createMember();
    await expect(stranger.call(deleteCoachSessionEndpoint, session)).rejects.toMatchObject(
      NOT_FOUND,
    );
    expect(await listSessions()).toHaveLength(1);
  });
});

describe('daily allowance', () => {
  test('the request after the last allowed one is refused', async () => {
    await setUsedAllowance(member.userId, 'coach', DAILY_CALL_LIMITS.coach - 1);
    await member.call(reviewResumeEndpoint, RESUME);
    await expect(member.call(reviewResumeEndpoint, RESUME)).rejects.toMatchObject({
      code: 'allowance_used',
    });
  });

  test('the allowance is renewed on the next day', async () => {
    await setUsedAllowance(member.userId, 'coach', DAILY_CALL_LIMITS.coach);
    backend.advanceTime(DAY_MS);
    await expect(member.call(reviewResumeEndpoint, RESUME)).resolves.toHaveProperty('sessionId');
  });
});
