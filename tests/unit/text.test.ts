import { emailSchema } from '@carrel/common/api/accounts';
import { resolveLanguage } from '@carrel/common/languages';
import { createTextSchema, normalizeDigits } from '@carrel/common/text';
import { expect, test } from 'vitest';

test.each(['٢٠٠٤', '۲۰۰۴', '२००४', '২০০৪', '௨௦௦௪', '౨౦౦౪', '๒๐๐๔', '２００４', '2004'])(
  'reads %s as 2004',
  (digits) => {
    expect(normalizeDigits(digits)).toBe('2004');
  },
);

test('an address loses its capitals and stray spaces', () => {
  expect(emailSchema.parse('\u00a0Ada@Example.COM ')).toBe('ada@example.com');
});

test.each([
  [['pt-BR'], 'pt'],
  [['zh-Hans-CN'], 'zh'],
  [['no_NO'], 'nb'],
  [['tl-PH'], 'fil'],
  [['eu', 'es'], 'es'],
  [['eu'], 'en'],
])('device languages %j resolve to %s', (tags, expected) => {
  expect(resolveLanguage(tags)).toBe(expected);
});

test('half an emoji is replaced and a whole one is kept', () => {
  expect(createTextSchema(10).parse('😀\ud83d')).toBe('😀\ufffd');
});
