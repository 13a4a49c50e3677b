import {
  answerInterviewEndpoint,
  askCoachEndpoint,
  deleteCoachSessionEndpoint,
  readResumeEndpoint,
  reviewResumeEndpoint,
  startInterviewEndpoint,
} from '@carrel/common/api/coach';
import { randomUUID } from 'node:crypto';
import { createResumePdf } from '../pdfs';
import type { Participants } from './participants';

export async function exerciseCoach({ student, professor }: Participants) {
  const pdfBase64 = (await createResumePdf()).toString('base64');
  const { text } = await student.call(readResumeEndpoint, { pdfBase64 });
  await student.call(
    deleteCoachSessionEndpoint,
    await student.call(reviewResumeEndpoint, { text, job: '' }),
  );
  for (const member of [student, professor]) {
    await member.call(reviewResumeEndpoint, { text, job: 'Lab technician' });
    const { sessionId } = await member.call(startInterviewEndpoint, {
      role: 'Biologist',
      level: 'entry',
    });
    await member.call(answerInterviewEndpoint, {
      sessionId,
      questionIndex: 0,
      answer: 'I like plants.',
    });
    await member.call(askCoachEndpoint, {
      sessionId: randomUUID(),
      question: 'Is ecology for me?',
    });
  }
}
