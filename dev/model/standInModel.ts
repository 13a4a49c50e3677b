import type { AiModel } from '@carrel/backend/ai/model';
import { embedText } from './embedText';
import { translatePhrase } from './phrasebook';

/** Answers by plain rules, for development without a model server. */
export const standInModel: AiModel = {
  label: 'Stand-in, not real AI',
  embeddingModelName: 'stand-in',
  embedText: (text) => Promise.resolve(embedText(text)),
  translateTexts: (texts, language) =>
    Promise.resolve(texts.map((text) => translatePhrase(text, language))),
};
