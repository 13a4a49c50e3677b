import { FEATURES } from '@carrel/backend/features/index';
import { STATUS_BY_GENERAL_ERROR } from '@carrel/common/api/endpoint';
import { expect, test } from 'vitest';
import english from '../../frontend/src/locales/en.json';

test('every declared error code has a message', () => {
  const routes = FEATURES.flatMap((feature) => feature.routes ?? []);
  const codes = [
    ...Object.keys(STATUS_BY_GENERAL_ERROR),
    ...routes.flatMap((route) => route.endpoint?.errors ?? []),
  ];
  expect(codes.filter((code) => !(code in english.errors))).toEqual([]);
});
