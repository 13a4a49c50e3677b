/** Delivers push notifications. The app calls `register`; the backend calls `send`. */
export interface PushChannel {
  register(userId: string): Promise<void>;
  send(userId: string, title: string, body: string): Promise<void>;
}
