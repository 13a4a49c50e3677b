import { COMPLETION_TIMEOUT_MS } from '@carrel/common/api/modelCall';
import type { ModelSettings } from '../settings';
import {
  buildAssessmentPrompt,
  buildExplorePrompt,
  buildQuestionsPrompt,
  buildResumePrompt,
  buildSummaryPrompt,
} from './coachPrompts';
import type { AiModel } from './model';
import { createModelTransport, type ModelTimeouts } from './modelTransport';
import { alignTranslations, buildTranslationPrompt } from './translationPrompt';

const DEFAULT_TIMEOUTS: ModelTimeouts = {
  embeddingMs: 20_000,
  completionMs: COMPLETION_TIMEOUT_MS,
};

export function createModelClient(settings: ModelSettings, timeouts = DEFAULT_TIMEOUTS): AiModel {
  const { requestEmbedding, requestJson, streamText } = createModelTransport(settings, timeouts);
  return {
    label: null,
    embeddingModelName: settings.EMBEDDING_MODEL,
    embedText: requestEmbedding,
    translateTexts: async (texts, language) =>
      alignTranslations(texts, await requestJson(buildTranslationPrompt(texts, language))),
    reviewResume: (person, resume) => requestJson(buildResumePrompt(person, resume)),
    writeInterviewQuestions: async (person, setup) =>
      (await requestJson(buildQuestionsPrompt(person, setup))).questions,
    assessAnswer: (person, setup, turn) => requestJson(buildAssessmentPrompt(person, setup, turn)),
    summarizeInterview: async (person, setup, turns) =>
      (await requestJson(buildSummaryPrompt(person, setup, turns))).summary,
    streamAdvice: (person, input, onDelta) =>
      streamText(buildExplorePrompt(person, input), onDelta),
  };
}
