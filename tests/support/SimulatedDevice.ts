import { buildTextMessage } from '@carrel/common/entities/message';
import { disableNetwork, enableNetwork, terminate, type Firestore } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { deliverMessage } from '../../frontend/src/services/messageDelivery';
import { Outbox } from '../../frontend/src/services/outbox';
import { openClientDatabase } from './clientDatabase';
import { createMemoryStorage } from './memoryStorage';

/** The app's real outbox and delivery code, without its screens. */
export class SimulatedDevice {
  outbox: Outbox;
  private database: Firestore;
  private readonly storage = createMemoryStorage();

  constructor(private readonly userId: string) {
    this.startApp();
  }

  sendMessage(connectionId: string, body: string) {
    return this.outbox.add(
      buildTextMessage(
        { id: randomUUID(), connectionId, senderId: this.userId, body, language: 'en' },
        new Date(),
      ),
    );
  }

  async dropConnection() {
    await disableNetwork(this.database);
    await enableNetwork(this.database);
  }

  async restartApp() {
    await this.stopApp();
    this.startApp();
  }

  async stopApp() {
    this.outbox.stop();
    await terminate(this.database);
  }

  private startApp() {
    const database = openClientDatabase(this.userId);
    this.database = database;
    this.outbox = new Outbox(this.storage, (message) => deliverMessage(database, message));
    this.outbox.flush();
  }
}
