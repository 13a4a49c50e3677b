import { redactResume } from '@carrel/backend/resume/redactResume';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SAMPLE_RESUME } from '../support/pdfs';

/** Redacts `line` below a heading, where it cannot be taken for the name in the header. */
function redactLine(line: string, realName = '') {
  return redactResume(`Experience\n${line}`, realName).replace('Experience\n', '');
}

test.each([
  'jane.doe+cv@mail.example.co.uk',
  'ｊａｎｅ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  'jane [at] example.com',
  '+44 20 7946 0958',
  '(617) 555-0142',
  '617.555.0142',
  '617–555–0142',
  '06 12 34 56 78',
  '030/1234567',
  '13800138000',
  '٠٥٠١٢٣٤٥٦٧',
  'https://example.com/~jane',
  'LinkedIn.com/in/jane-doe',
  'janedoe.github.io',
  '@jane_codes',
  '221B Baker Street, London NW1 6XE',
  'Hauptstraße 5, 10115 Berlin',
  '12 rue de la Paix, 75002 Paris',
  'Calle Mayor 4, Madrid',
  '〒100-0001 東京都千代田区1-1',
])('the contact detail %s is removed', (detail) => {
  expect(redactLine(detail)).toBe('[contact]');
});

test.each([
  ['Address: Flat 2, Rose Cottage | Driving licence', 'Address: [contact]| Driving licence'],
  ['邮箱：li@example.com，电话：138-1234-5678', '邮箱：[contact]，电话：[contact]'],
])('the text around the details in "%s" is kept', (line, expectedLine) => {
  expect(redactLine(line)).toBe(expectedLine);
});

test.each([
  '2019-2023',
  '09/2019 - 06/2023',
  '2019.09 – 2023.06',
  'GPA 3.85/4.00',
  'Raised $1234567 and reached 2 500 000 readers',
  'Node.js, ASP.NET/C#, Socket.io, B.Sc/M.Sc',
  'Organised 3 Food Drive events',
])('"%s" is not a contact detail', (line) => {
  expect(redactLine(line)).toBe(line);
});

test.each([
  ['Jane Doe\nBiologist', '[name]\nBiologist'],
  ['JANE DOE | Biologist', '[name] | Biologist'],
  ['# Seán O’Brien-Díaz, PhD', '# [name], PhD'],
  ['Curriculum Vitae\n\nAnna van der Berg', 'Curriculum Vitae\n\n[name]'],
  ['Personal details\nName: Jane Doe', 'Personal details\nName: [name]'],
  ['个人简历\n王小明\n王小明的项目', '个人简历\n[name]\n[name]的项目'],
  ['履歴書\n氏名：山田　太郎', '履歴書\n氏名：[name]'],
  ['ليلى حداد\nمهندسة', '[name]\nمهندسة'],
])('the name that %j states is removed', (text, expectedText) => {
  expect(redactResume(text, '')).toBe(expectedText);
});

test.each(['Work Experience', 'Software Engineer', 'I study biology', '工作经历'])(
  'the first line "%s" is not a name',
  (line) => {
    expect(redactResume(line, '')).toBe(line);
  },
);

test.each([
  ['José Núñez', 'NUNEZ, J. (2024)', '[name], J. (2024)'],
  ['Will Long', 'Will Long will run a long study', '[name] will run a long study'],
  ['Jane Doe', 'Portfolio: janedoe.design', 'Portfolio: [name].design'],
  ['山田 太郎', '山田太郎と申します', '[name]と申します'],
])('the real name %s is removed from "%s"', (realName, line, expectedLine) => {
  expect(redactLine(line, realName)).toBe(expectedLine);
});

test.each<[string, string]>([
  ['CRLF line endings', SAMPLE_RESUME.replaceAll('\n', '\r\n')],
  ['a byte order mark', `\ufeff${SAMPLE_RESUME}`],
  ['no-break spaces', SAMPLE_RESUME.replaceAll(' ', '\u00a0')],
  ['zero-width spaces', SAMPLE_RESUME.replaceAll('@', '\u200b@')],
  ['an earlier redaction', redactResume(SAMPLE_RESUME, '')],
])('a text with %s gives the same result', (_name, text) => {
  expect(redactResume(text, '')).toBe(redactResume(SAMPLE_RESUME, ''));
});

test('an e-mail address is removed whatever the real name and the other text are', () => {
  const anyText = fc.string({ unit: 'binary' });
  fc.assert(
    fc.property(anyText, fc.oneof(anyText, fc.string()), (text, realName) => {
      expect(redactResume(`${text} jane@example.com ${text}`, realName)).not.toContain('@example');
    }),
    { seed: 1 },
  );
});
