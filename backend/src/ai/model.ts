/** The AI model. Every method rejects with ApiError `model_unavailable` when the model fails. */
export interface AiModel {
  /** Embeddings are comparable only when they come from the same model. */
  embeddingModelName: string;
  embedText(text: string): Promise<number[]>;
}
