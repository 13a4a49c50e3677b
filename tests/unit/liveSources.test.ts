import { focusManager } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { isServerReachable } from '../../frontend/src/services/connectivity';
import { subscribeToSource } from '../../frontend/src/services/liveSources';

vi.mock('react-native', () => ({}));
vi.mock('@react-native-community/netinfo', () => ({}));
vi.mock('../../frontend/src/services/firestore', () => ({}));

let attach;
let unsubscribe;

beforeEach(() => {
  vi.useFakeTimers();
  attach = vi.fn(() => () => undefined);
  unsubscribe = subscribeToSource({ key: 'test', attach }, () => undefined);
  const [, reportError] = attach.mock.lastCall;
  reportError();
});
afterEach(() => unsubscribe());

test('a listener error counts as offline until the new listener delivers', () => {
  vi.runAllTimers();
  expect(isServerReachable()).toBe(false);
  const [deliverValue] = attach.mock.calls[1];
  deliverValue([]);
  expect(isServerReachable()).toBe(true);
});

test('a failed listener re-attaches at once on foreground', () => {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  expect(attach).toHaveBeenCalledTimes(2);
});

test('unsubscribing cancels the retry', () => {
  unsubscribe();
  vi.runAllTimers();
  expect(attach).toHaveBeenCalledOnce();
});
