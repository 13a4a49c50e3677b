import { expect, test } from 'vitest';
import { readLines } from '../../frontend/src/utils/readLines';

async function collectLines(chunks: Uint8Array[]) {
  const lines = [];
  for await (const line of readLines(ReadableStream.from(chunks))) lines.push(line);
  return lines;
}

test('a character that is split across chunks is decoded whole', async () => {
  const singleBytes = Array.from(Buffer.from('日本語\n🌱\n'), (byte) => Uint8Array.of(byte));
  expect(await collectLines(singleBytes)).toEqual(['日本語', '🌱']);
});

test('a last line without a newline is yielded', async () => {
  expect(await collectLines([Buffer.from('first\nlast')])).toEqual(['first', 'last']);
});
