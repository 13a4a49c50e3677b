import { expect, test } from 'vitest';
import { buildThread, mergeLatestPage } from '../../frontend/src/screens/chat/messageHistory';

const toMessages = (ids: string, status = 'sent') => [...ids].map((id) => ({ id, status }));

test('an overlapping page keeps the older messages', () => {
  expect(mergeLatestPage(toMessages('4321'), toMessages('543'))).toEqual(toMessages('54321'));
});

test('a page with no overlap drops the older messages, so that no gap is hidden', () => {
  expect(mergeLatestPage(toMessages('321'), toMessages('987'))).toEqual(toMessages('987'));
});

test('unsent messages come last and appear once', () => {
  const history = [...toMessages('3'), ...toMessages('2', 'pending'), ...toMessages('1')];
  expect(buildThread(history, toMessages('24', 'pending'))).toEqual([
    ...toMessages('13'),
    ...toMessages('24', 'pending'),
  ]);
});

test('a stored message shows as sent before its acknowledgement arrives', () => {
  expect(buildThread(toMessages('21'), toMessages('1', 'pending'))).toEqual(toMessages('12'));
});
