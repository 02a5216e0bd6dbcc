/**
 * English text by Devanagari term.
 * - `|` separates alternative terms.
 * - Spaces, dots and hyphens inside a term are interchangeable and optional: `मु.पो.` matches `मु. पो.`.
 * - A final dot is required in the text, and is replaced with the term.
 * - Vowel length and the nukta are ignored: `पोलीस` matches `पोलिस`.
 */
export type GlossaryEntries = Readonly<Record<string, string>>;
