import { trimCharacters } from '../biodata/text';
import { findInnerLabels } from './innerLabels';
import type { Label } from './labels';
import { findLeadingLabel } from './leadingLabel';
import type { Line } from './lines';
import { hasContent } from './punctuation';
import { tokenizeLine, type Separator } from './tokens';

/** A label with the text up to the next label on its line, or text without a label. */
export interface Segment {
  label: Label | null;
  separator: Separator | null;
  /** Empty for a blank such as "-" or "____". */
  value: string;
  /** The label, separator and value as typed. */
  source: string;
  line: Line;
  startsLine: boolean;
}

function flattenCells(text: string): string {
  return text.replace(/\t/g, ' ').trim();
}

function cleanValue(text: string, precedesLabel: boolean): string {
  const value = hasContent(text) ? trimCharacters(flattenCells(text), ' ,;') : '';
  return precedesLabel ? value.replace(/ \/$| ?।$/, '') : value;
}

export function splitSegments(line: Line): Segment[] {
  const tokens = tokenizeLine(line.text);
  const leading = findLeadingLabel(line.text, tokens);
  const matches = [...(leading ? [leading] : []), ...findInnerLabels(line.text, tokens, leading)];
  const prefix = line.text.slice(0, matches[0]?.start);
  const hasLeadingText = !leading && hasContent(prefix);
  const segments = matches.map(({ label, separator, start, valueStart }, index): Segment => {
    const end = matches[index + 1]?.start;
    const startsLine = index === 0 && !hasLeadingText;
    const source = flattenCells(line.text.slice(startsLine ? 0 : start, end));
    return {
      label,
      separator,
      value: cleanValue(line.text.slice(valueStart, end), end !== undefined),
      source,
      line,
      startsLine,
    };
  });
  if (!hasLeadingText) return segments;
  const source = flattenCells(prefix);
  return [{ label: null, separator: null, value: source, source, line, startsLine: true }, ...segments];
}
