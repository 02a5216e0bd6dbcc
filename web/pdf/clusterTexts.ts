const REPH = 'र्';
const LEADING_MARK = /^\p{M}/u;

/**
 * Divides `text` among the glyphs that start at the offsets `clusters`, for readers that ignore `/ActualText`.
 * A reph that starts no glyph has been merged into the next vowel sign.
 */
export function getTextsByCluster(text: string, clusters: number[]): Map<number, string> {
  const starts = Array.from(new Set(clusters)).sort((first, second) => first - second);
  const textsByCluster = new Map<number, string>();
  let pendingReph = text.slice(0, starts[0]) === REPH ? REPH : '';
  for (const [index, start] of starts.entries()) {
    const span = text.slice(start, starts[index + 1]);
    const endsWithReph = span !== REPH && span.endsWith(REPH);
    let clusterText = endsWithReph ? span.slice(0, -REPH.length) : span;
    if (LEADING_MARK.test(span)) {
      clusterText += pendingReph;
      pendingReph = '';
    }
    if (endsWithReph) pendingReph = REPH;
    textsByCluster.set(start, clusterText);
  }
  return textsByCluster;
}
