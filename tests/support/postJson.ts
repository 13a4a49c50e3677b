import { backend } from './backend';

/** A raw request, for tests that inspect the status or send what the typed client cannot. */
export async function postJson(path: string, body: unknown, token = '') {
  const response = await fetch(backend.apiUrl + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });
  return { status: response.status, text: await response.text() };
}
