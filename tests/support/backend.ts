import type { BackendDependencies } from '@carrel/backend/context';
import { createContext, runQueuedJob, runScheduledJobs } from '@carrel/backend/dispatch';
import { FEATURES } from '@carrel/backend/features/index';
import { createApi } from '@carrel/backend/http/api';
import type { Mail } from '@carrel/backend/notifications/mailer';
import { backendSettingsSchema } from '@carrel/backend/settings';
import type { QueuedJob } from '@carrel/backend/tasks/jobs';
import express from 'express';
import { initializeApp } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { LOOPBACK_HOST } from '../../dev/addresses';
import { MemoryPushChannel } from '../../dev/MemoryPushChannel';
import { standInModel } from '../../dev/model/standInModel';
import { configureAdminSdk, getBackendVariables } from '../../dev/runner/environment';
import { addresses } from './addresses';

export const ROUTES = FEATURES.flatMap((feature) => feature.routes ?? []);
export const ENDPOINTS = ROUTES.flatMap((route) => route.endpoint ?? []);

/** The real routes, in this process, on the emulators, with a settable clock and recorded side effects. */
class TestBackend {
  apiUrl = '';
  projectId = '';
  sentMail: Mail[] = [];
  queuedJobs: { job: QueuedJob; runAt?: Date }[] = [];
  pushChannel = new MemoryPushChannel();
  /** Tests may replace any dependency; `reset` restores the defaults. */
  dependencies = this.createDependencies();
  /** Wraps each route handler, for tests and benchmarks that observe requests. */
  interceptRequest = (_request: express.Request, handle: () => Promise<void>) => handle();
  private clockOffsetMs = 0;

  /** By default each process gets a project of its own, with no data and no triggers. */
  async start(projectId = `demo-${randomUUID().slice(0, 13)}`) {
    configureAdminSdk(addresses);
    initializeApp({ projectId });
    // Parses the body as the Cloud Functions runtime does.
    const parseBody = express.json({
      limit: '32mb',
      strict: false,
      verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
    });
    const routes = ROUTES.map((route) => ({
      ...route,
      handle: (context, request, response) =>
        this.interceptRequest(request, () => route.handle(context, request, response)),
    }));
    const server = express()
      .use(
        parseBody,
        createApi(routes, () => this.getContext()),
      )
      .listen(0, LOOPBACK_HOST)
      .unref();
    server.keepAliveTimeout = 0;
    await once(server, 'listening');
    this.projectId = projectId;
    this.apiUrl = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
  }

  reset() {
    this.sentMail = [];
    this.queuedJobs = [];
    this.pushChannel = new MemoryPushChannel();
    this.dependencies = this.createDependencies();
    this.clockOffsetMs = 0;
  }

  getTime() {
    return new Date(Date.now() + this.clockOffsetMs);
  }

  setTime(time: Date) {
    this.clockOffsetMs = time.getTime() - Date.now();
  }

  advanceTime(milliseconds: number) {
    this.clockOffsetMs += milliseconds;
  }

  getContext() {
    return createContext(this.dependencies, this.getTime());
  }

  /** A job that throws stays queued, as it does in Cloud Tasks. */
  async runDueJobs() {
    const index = this.queuedJobs.findIndex(({ runAt }) => !runAt || runAt <= this.getTime());
    if (index === -1) return;
    const [entry] = this.queuedJobs.splice(index, 1);
    await runQueuedJob(this.getContext(), JSON.parse(JSON.stringify(entry.job))).catch((error) => {
      this.queuedJobs.push(entry);
      throw error;
    });
    await this.runDueJobs();
  }

  async runSchedule() {
    await runScheduledJobs(this.getContext());
    await this.runDueJobs();
  }

  private createDependencies(): BackendDependencies {
    return {
      settings: backendSettingsSchema.parse(getBackendVariables(addresses)),
      model: standInModel,
      mailer: { sendMail: async (mail) => void this.sentMail.push(mail) },
      jobQueue: { enqueue: async (job, runAt) => void this.queuedJobs.push({ job, runAt }) },
      pushChannel: this.pushChannel,
    };
  }
}

export const backend = new TestBackend();
