export interface CallTransport {
  leave(): Promise<void>;
}
