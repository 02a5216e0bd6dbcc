/** A digit or a letter of any script: everything outside the blocks of punctuation, symbols and emoji. */
const CONTENT = /[0-9A-Za-z\u00C0-\u0902\u0904-\u0963\u0966-\u1FFF\u3040-\uD7FF]/;

export function hasContent(text: string): boolean {
  return CONTENT.test(text);
}

export function hasDigit(text: string): boolean {
  return /[0-9०-९]/.test(text);
}
