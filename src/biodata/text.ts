/** Control characters and non-characters that XML, and so a Word file, cannot hold. */
const UNPRINTABLE = /[\u0000-\u0008\u000E-\u001F\u007F\uFFFE\uFFFF]/g;
/** Zero-width spaces and direction marks. The joiners U+200C and U+200D shape Devanagari and stay. */
const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const LINE_BREAK = /[\n\r\v\f\u2028\u2029]/;
const EDGE_PUNCTUATION = ' \t\n,;:/|-–—।॥';

/** Returns `text` as it prints: single spaces, no blank lines, no unprintable characters. */
export function normalizeText(text: string): string {
  return (
    text
      .replace(UNPRINTABLE, '')
      .replace(INVISIBLE, '')
      // Keyboards type ॲ as अ + U+0945, which fonts draw with a dotted circle.
      .replace(/अ\u200D?\u0945/g, 'ॲ')
      .split(LINE_BREAK)
      .map((line) => line.replace(/\s+/g, ' ').trim())
      .filter((line) => /[^\u200C\u200D ]/.test(line))
      .join('\n')
  );
}

/** Trims `characters` from both ends. A loop, because `/[…]+$/` takes quadratic time. */
export function trimCharacters(text: string, characters: string = EDGE_PUNCTUATION): string {
  let start = 0;
  let end = text.length;
  while (start < end && characters.includes(text.charAt(start))) start++;
  while (end > start && characters.includes(text.charAt(end - 1))) end--;
  return text.slice(start, end);
}

/** Whether a visarga after `letters` is part of the word. Elsewhere it was typed for a colon. */
export function isSpeltWithVisarga(letters: string): boolean {
  return /^(?:स्वत|नम|प्रात|दु|नि|अंत|पुन|छ|अत|मूलत|विशेषत)$/.test(letters);
}

/** Counts code points, so that an emoji counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Tells whether `text`, as it prints, has more than `maxLength` characters. */
export function exceedsLength(text: string, maxLength: number): boolean {
  return countCharacters(normalizeText(text)) > maxLength;
}

export function removeCopyNumber(text: string): string {
  return text.replace(/ ?\(\d{1,3}\)$/, '');
}

/** Returns the first of `text (2)`, `text (3)`, … that is not in `existingTexts`. */
export function appendCopyNumber(text: string, existingTexts: ReadonlySet<string>): string {
  const stem = removeCopyNumber(text);
  for (let copyNumber = 2; ; copyNumber++) {
    const candidate = `${stem} (${copyNumber})`.trim();
    if (!existingTexts.has(candidate)) return candidate;
  }
}
