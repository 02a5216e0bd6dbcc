import type { Section } from '../biodata/model';
import type { Line } from './lines';
import type { Segment } from './segments';
import type { Topic } from './vocabulary/topics';

/** A label with all the lines of its value, or one piece of text that belongs to no label. */
export interface Entry extends Omit<Segment, 'value' | 'source'> {
  values: string[];
  /** The value starts on the label's line. */
  hasInlineValue: boolean;
  /** The entry as typed, line by line. */
  sources: string[];
  lastLine: Line;
  /** The section of the nearest heading above. */
  section: Section | null;
  followsHeading: boolean;
  /** The relative whom the entry describes although its label names nobody. Set by `assignOwners`. */
  owner?: Entry;
}

export function replaceTopic(entry: Entry, topic: Topic): Entry {
  return {
    ...entry,
    label: { text: entry.label?.text ?? '', person: entry.label?.person ?? null, topics: [topic] },
  };
}
