import type { AiModel } from '@carrel/backend/ai/model';
import { embedText } from './embedText';

/** Answers by plain rules, for development without a model server. */
export const standInModel: AiModel = {
  embeddingModelName: 'stand-in',
  embedText: (text) => Promise.resolve(embedText(text)),
};
