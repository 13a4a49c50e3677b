import type { PushChannel } from '@carrel/common/pushChannel';

/** Records calls and delivers nothing. */
export class MemoryPushChannel implements PushChannel {
  readonly registeredUserIds: string[] = [];
  readonly sentPushes: { userId: string; title: string; body: string }[] = [];

  register(userId: string): Promise<void> {
    this.registeredUserIds.push(userId);
    return Promise.resolve();
  }

  send(userId: string, title: string, body: string): Promise<void> {
    this.sentPushes.push({ userId, title, body });
    return Promise.resolve();
  }
}
