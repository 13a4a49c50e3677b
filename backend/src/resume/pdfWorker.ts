import { SECOND_MS } from '@carrel/common/duration';
import { createRequire } from 'node:module';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { MessageChannel, Worker } from 'node:worker_threads';
import { PDFWorker, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { runExclusively } from '../utils/runExclusively';

const TIMEOUT_MS = 30 * SECOND_MS;
const MAX_MEMORY_GROWTH_BYTES = 384 * 1024 * 1024;
const MEMORY_CHECK_INTERVAL_MS = 25;

export const PDFJS_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
);

// PDF.js connects its worker module to a message port by itself only in a browser.
const THREAD_SCRIPT = `
  const { moduleUrl, port } = require('node:worker_threads').workerData;
  import(moduleUrl).then(({ WorkerMessageHandler }) => WorkerMessageHandler.initializeFromPort(port));
`;

class MemoryLimitError extends Error {}

type PdfTask<Result> = (worker: PDFWorker) => Promise<Result>;

async function runInNewThread<Result>(task: PdfTask<Result>): Promise<Result> {
  const { port1: localPort, port2: port } = new MessageChannel();
  const moduleUrl = pathToFileURL(path.join(PDFJS_DIRECTORY, 'legacy/build/pdf.worker.mjs')).href;
  const thread = new Worker(THREAD_SCRIPT, {
    eval: true,
    execArgv: [],
    workerData: { moduleUrl, port },
    transferList: [port],
  });
  // PDF.js types `port` as a browser Worker, but uses only its message methods.
  const worker = PDFWorker.create({ port: localPort as never, verbosity: VerbosityLevel.ERRORS });

  // `resourceLimits` does not cover the ArrayBuffers that decompression fills, so RSS is polled.
  const maxRssBytes = process.memoryUsage.rss() + MAX_MEMORY_GROWTH_BYTES;
  const deadline = performance.now() + TIMEOUT_MS;
  let watchdog: NodeJS.Timeout | undefined;

  try {
    return await new Promise<Result>((resolve, reject) => {
      watchdog = setInterval(() => {
        if (process.memoryUsage.rss() > maxRssBytes) reject(new MemoryLimitError());
        if (performance.now() > deadline) reject(new Error(`Parsing exceeded ${TIMEOUT_MS} ms.`));
      }, MEMORY_CHECK_INTERVAL_MS);
      thread.on('error', reject);
      task(worker).then(resolve, reject);
    });
  } finally {
    clearInterval(watchdog);
    await thread.terminate();
  }
}

/** RSS also grows with other requests, so a file fails only if it exceeds the limit twice. */
async function runWithMemoryRetry<Result>(task: PdfTask<Result>): Promise<Result> {
  try {
    return await runInNewThread(task);
  } catch (error) {
    if (error instanceof MemoryLimitError) return runInNewThread(task);
    throw error;
  }
}

/**
 * Parses in a disposable thread, one file at a time. A small PDF can expand to gigabytes, and this
 * instance also serves every other route.
 */
export function runWithPdfWorker<Result>(task: PdfTask<Result>): Promise<Result> {
  return runExclusively(() => runWithMemoryRetry(task));
}
