import { readPasted, type PasteResult } from '../../../src/paste';

export interface PasteCase {
  name: string;
  text: string;
  /** The stored value for `STORED_VALUE_KEYS`; otherwise a part of the shown text. */
  expect: Record<string, string>;
  /** Text that must survive in a field or a leftover line. */
  keep?: string[];
  /** Keys that must stay empty. */
  absent?: string[];
  problem?: PasteResult['problem'];
}

const STORED_VALUE_KEYS = ['birthDate', 'birthTime', 'height', 'bloodGroup', 'phone', 'secondPhone'];

export function joinSurvivingText({ fields, leftover }: PasteResult): string {
  return [...fields.flatMap(({ label, value, shown }) => [label ?? '', value, shown]), ...leftover].join(
    '\n',
  );
}

/** Returns a description of each wrong value, lost text and wrongly filled key. */
export function scoreCase(pasteCase: PasteCase): Record<'wrong' | 'lost' | 'unexpected', string[]> {
  const result = readPasted(pasteCase.text);
  const findField = (key: string) => result.fields.find((field) => field.key === key);
  const matchesExpected = (key: string, expected: string) =>
    STORED_VALUE_KEYS.includes(key)
      ? findField(key)?.value === expected
      : findField(key)?.shown.includes(expected);
  const wrong = Object.entries(pasteCase.expect)
    .filter(([key, expected]) => !matchesExpected(key, expected))
    .map(([key, expected]) => `${key}: expected ${expected}, got ${findField(key)?.shown}`);
  if (pasteCase.problem && pasteCase.problem !== result.problem) wrong.push(`problem: got ${result.problem}`);
  return {
    wrong,
    lost: (pasteCase.keep ?? []).filter((text) => !joinSurvivingText(result).includes(text)),
    unexpected: (pasteCase.absent ?? []).filter(findField),
  };
}
