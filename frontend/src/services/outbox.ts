import type { Message } from '@carrel/common/entities/message';
import type { AccountStorage } from './accountStorage';
import { getRetryDelayMs } from './backoff';

const KEY_PREFIX = 'outbox/';

/** Only `refused`, a refusal that the server confirmed, fails a message. */
export type DeliveryResult = 'sent' | 'refused' | 'retry';

interface OutboxEntry extends Message {
  /** Orders the queue, because the device clock can move backwards. */
  sequence: number;
}

function sortBySequence(entries: OutboxEntry[]): OutboxEntry[] {
  return entries.sort((first, second) => first.sequence - second.sequence);
}

/** A persisted queue of unsent messages that delivers one at a time per connection. */
export class Outbox {
  private entries: OutboxEntry[];
  private lastSequence: number;
  private readonly listeners = new Set<() => void>();
  private readonly busyConnectionIds = new Set<string>();
  private readonly retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private isRunning = false;

  constructor(
    private readonly storage: Pick<AccountStorage, 'readAll' | 'write' | 'remove'>,
    private readonly deliver: (message: Message) => Promise<DeliveryResult>,
  ) {
    this.entries = sortBySequence(storage.readAll<OutboxEntry>(KEY_PREFIX));
    this.lastSequence = this.entries.at(-1)?.sequence ?? 0;
  }

  getMessages = (): Message[] => this.entries;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Starts delivery, or skips the current back-off. */
  flush(): void {
    this.isRunning = true;
    for (const { connectionId } of this.entries) void this.deliverNext(connectionId);
  }

  stop(): void {
    this.isRunning = false;
    this.retryTimers.forEach((timer) => clearTimeout(timer));
  }

  /** Resolves once the message is stored. Adding a failed message again retries it. */
  async add(message: Message): Promise<void> {
    await this.storeEntry({ ...message, status: 'pending', sequence: ++this.lastSequence });
    void this.deliverNext(message.connectionId);
  }

  async remove(messageId: string): Promise<void> {
    this.setEntries(this.entries.filter(({ id }) => id !== messageId));
    await this.storage.remove(KEY_PREFIX + messageId);
  }

  private async storeEntry(entry: OutboxEntry): Promise<void> {
    await this.storage.write(KEY_PREFIX + entry.id, entry);
    this.setEntries(sortBySequence([...this.entries.filter(({ id }) => id !== entry.id), entry]));
  }

  private setEntries(entries: OutboxEntry[]): void {
    this.entries = entries;
    this.listeners.forEach((listener) => listener());
  }

  private async attemptDelivery(entry: OutboxEntry): Promise<DeliveryResult> {
    try {
      const result = await this.deliver(entry);
      if (result === 'sent') await this.remove(entry.id);
      if (result === 'refused') await this.storeEntry({ ...entry, status: 'failed' });
      return result;
    } catch {
      return 'retry';
    }
  }

  private async deliverNext(connectionId: string, attemptIndex = 0): Promise<void> {
    if (!this.isRunning || this.busyConnectionIds.has(connectionId)) return;
    const entry = this.entries.find(
      (candidate) => candidate.connectionId === connectionId && candidate.status === 'pending',
    );
    if (!entry) return;

    clearTimeout(this.retryTimers.get(connectionId));
    this.busyConnectionIds.add(connectionId);
    const result = await this.attemptDelivery(entry);
    this.busyConnectionIds.delete(connectionId);

    if (result !== 'retry') return this.deliverNext(connectionId);
    const retry = () => void this.deliverNext(connectionId, attemptIndex + 1);
    this.retryTimers.set(connectionId, setTimeout(retry, getRetryDelayMs(attemptIndex)));
  }
}
