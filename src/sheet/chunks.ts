/** In UTF-16 code units. Very large strings have crashed WebView bridges. */
export const MAX_CHUNK_LENGTH = 256 * 1024;

interface Chunk {
  messageId: number;
  index: number;
  count: number;
  text: string;
}

/** Returns a function that serializes a message and passes it to `postChunk` in numbered chunks. */
export function createChunkWriter<Message>(postChunk: (chunk: string) => void): (message: Message) => void {
  let nextMessageId = 0;
  return (message) => {
    const json = JSON.stringify(message);
    const messageId = nextMessageId++;
    const count = Math.ceil(json.length / MAX_CHUNK_LENGTH);
    for (let index = 0; index < count; index++) {
      const text = json.slice(index * MAX_CHUNK_LENGTH, (index + 1) * MAX_CHUNK_LENGTH);
      postChunk(JSON.stringify({ messageId, index, count, text } satisfies Chunk));
    }
  };
}

/** Returns a function that takes chunks in any order, and calls `onMessage` for each complete message. */
export function createChunkReader<Message>(onMessage: (message: Message) => void): (chunk: unknown) => void {
  const partialMessages = new Map<number, Map<number, string>>();
  return (chunk) => {
    // Browser extensions post messages of their own between frames.
    if (typeof chunk !== 'string' || !chunk.startsWith('{"messageId":')) return;
    const { messageId, index, count, text } = JSON.parse(chunk) as Chunk;
    const texts = partialMessages.get(messageId) ?? new Map<number, string>();
    partialMessages.set(messageId, texts.set(index, text));
    if (texts.size < count) return;
    partialMessages.delete(messageId);
    const json = Array.from({ length: count }, (_, textIndex) => texts.get(textIndex)).join('');
    onMessage(JSON.parse(json) as Message);
  };
}
