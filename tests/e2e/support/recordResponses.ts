import type { Page } from '@playwright/test';

/**
 * Records the body of every response from now on, and returns a getter for their joined text.
 * It uses the DevTools protocol, because `response.text()` waits for a listener's stream to end.
 */
export async function recordResponses(page: Page): Promise<() => string> {
  const session = await page.context().newCDPSession(page);
  const bodies = new Map<string, string>();
  const decodeChunk = (data = '') => Buffer.from(data, 'base64').toString();

  session.on('Network.requestWillBeSent', async ({ requestId, type }) => {
    if (type !== 'Fetch' && type !== 'XHR') return;
    bodies.set(requestId, '');
    const earlierText = await session
      .send('Network.streamResourceContent', { requestId })
      .then(({ bufferedData }) => decodeChunk(bufferedData))
      // Streaming is refused for a request that has finished; a failed request has no body.
      .catch(async () => (await session.send('Network.getResponseBody', { requestId })).body)
      .catch(() => '');
    bodies.set(requestId, earlierText + bodies.get(requestId));
  });
  session.on('Network.dataReceived', ({ requestId, data }) => {
    if (bodies.has(requestId)) bodies.set(requestId, bodies.get(requestId) + decodeChunk(data));
  });
  await session.send('Network.enable');
  return () => [...bodies.values()].join('\n');
}
