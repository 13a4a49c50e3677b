import type { Language } from '@carrel/common/languages';

/** The AI model. Every method rejects with ApiError `model_unavailable` when the model fails. */
export interface AiModel {
  /** Displayed beside everything that the model writes; null displays nothing. */
  label: string | null;
  /** Embeddings are comparable only when they come from the same model. */
  embeddingModelName: string;
  embedText(text: string): Promise<number[]>;
  /** Returns one entry per text, in order: null where the model gave no usable translation. */
  translateTexts(texts: string[], language: Language): Promise<(string | null)[]>;
}
