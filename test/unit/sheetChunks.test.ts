import { createChunkReader, createChunkWriter, MAX_CHUNK_LENGTH } from '../../src/sheet/chunks';

function writeChunks(...messages: string[]): string[] {
  const chunks: string[] = [];
  messages.forEach(createChunkWriter<string>((chunk) => chunks.push(chunk)));
  return chunks;
}

function readChunks(chunks: string[]): string[] {
  const messages: string[] = [];
  chunks.forEach(createChunkReader<string>((message) => messages.push(message)));
  return messages;
}

const LONG_MESSAGE = `${'अ'.repeat(MAX_CHUNK_LENGTH)}${'b'.repeat(MAX_CHUNK_LENGTH)}`;

test('a long message is split into chunks', () => {
  expect(writeChunks(LONG_MESSAGE)).toHaveLength(3);
});

test('chunks that arrive out of order give the same messages', () => {
  expect(readChunks(writeChunks(LONG_MESSAGE, 'short').reverse())).toEqual(['short', LONG_MESSAGE]);
});

test('a lost chunk drops only its own message', () => {
  expect(readChunks(writeChunks(LONG_MESSAGE, 'short').slice(1))).toEqual(['short']);
});

test('a surrogate pair on a chunk boundary survives a UTF-8 bridge', () => {
  const message = `${'a'.repeat(MAX_CHUNK_LENGTH - 2)}🙏`;

  const chunks = writeChunks(message).map((chunk) => Buffer.from(chunk).toString());

  expect(readChunks(chunks)).toEqual([message]);
});

test('messages from other scripts are ignored', () => {
  expect(readChunks(['ping', { from: 'extension' }, '{"topic":1}', ...writeChunks('short')])).toEqual([
    'short',
  ]);
});
