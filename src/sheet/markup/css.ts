/** A template tag that returns its text unchanged. Prettier and editors treat that text as CSS. */
export const css = String.raw;
