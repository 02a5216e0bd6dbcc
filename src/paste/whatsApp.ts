const DATE = /[\d०-९]{1,4}[/.-][\d०-९]{1,2}(?:[/.-][\d०-९]{2,4})?/.source;
const TIME = /(?:[^\s\d\]]{2,10} )?[\d०-९]{1,2}[:.][\d०-९]{2}(?::\d\d)?(?:\s?[ap]\.?\s?m\.?)?/.source;
const TIMESTAMP = `(?:${DATE},? ${TIME}|${TIME}, ${DATE})`;

/** The timestamp and sender of a copied message (in brackets) or an exported one (before a dash). */
const MESSAGE_HEADER = new RegExp(`^(?:\\[${TIMESTAMP}\\]|${TIMESTAMP} -) [^:]{1,60}:`, 'i');
const NOTICE =
  /^(?:forwarded(?: many times| message)?|<?(?:media|image|video|document|sticker) omitted>?|this message was deleted\.?|फॉरवर्ड केले(?:ला|ले)?|फ़ॉरवर्ड किया गया)$/i;
const EDIT_MARK = /<this message was edited>/i;

export function startsMessage(line: string): boolean {
  return MESSAGE_HEADER.test(line);
}

export function isChatNotice(line: string): boolean {
  return NOTICE.test(line);
}

/** Removes the message header and the marks for bold, italic and monospace text. */
export function removeChatMarks(line: string): string {
  return line
    .replace(MESSAGE_HEADER, '')
    .replace(EDIT_MARK, '')
    .replace(/[*`]/g, '')
    .replace(/_{3,}/g, '\t')
    .replace(/\S+/g, (token) => (/@|\/\//.test(token) ? token.replace(/^_|_$/g, '') : removeItalics(token)));
}

/** Keeps an underscore between two Latin letters or digits, as in a user name. */
function removeItalics(token: string): string {
  return token.replace(/([a-z\d]_(?=[a-z\d]))|_/gi, '$1');
}
