import type { AiModel } from '@carrel/backend/ai/model';
import { embedText } from './embedText';
import { assessAnswer, summarizeInterview, writeInterviewQuestions } from './interview';
import { translatePhrase } from './phrasebook';
import { reviewResume } from './reviewResume';
import { streamAdvice } from './streamAdvice';

/** Answers by plain rules, for development without a model server. Its coach writes English only. */
export const standInModel: AiModel = {
  label: 'Stand-in, not real AI',
  embeddingModelName: 'stand-in',
  embedText: (text) => Promise.resolve(embedText(text)),
  translateTexts: (texts, language) =>
    Promise.resolve(texts.map((text) => translatePhrase(text, language))),
  reviewResume: (_person, resume) => Promise.resolve(reviewResume(resume)),
  writeInterviewQuestions: ({ isMinor }, setup) =>
    Promise.resolve(writeInterviewQuestions(setup, isMinor)),
  assessAnswer: (_person, _setup, { answer }) => Promise.resolve(assessAnswer(answer)),
  summarizeInterview: (_person, _setup, turns) => Promise.resolve(summarizeInterview(turns)),
  streamAdvice,
};
