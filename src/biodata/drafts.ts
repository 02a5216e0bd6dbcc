// Converts between the three inputs of a date or a time and the stored field content.
import type { Language } from '../i18n/language';
import { MONTH_NAMES } from '../i18n/words/calendar';
import { parseInteger, splitIsoDate, toIsoDate } from './dates';
import type { FieldContent } from './model';
import { DAY_PERIODS, splitIsoTime, toIsoTime } from './times';

/** Day, month and year; or hour, minute and day period. */
export type Draft = NonNullable<FieldContent['draft']>;

export type DraftProblem =
  | 'dateIncomplete'
  | 'yearTooShort'
  | 'dateImpossible'
  | 'timeImpossible'
  | 'periodMissing'
  | 'periodMismatch';

function isBlank(text: string): boolean {
  return text.trim() === '';
}

function toContent(draft: Draft, value: string | null): FieldContent {
  if (value !== null) return { value };
  return draft.every(isBlank) ? { value: '' } : { value: '', draft };
}

function parseMonth(text: string): number | null {
  const typedName = text.trim().toLowerCase();
  const index = MONTH_NAMES.findIndex((names) =>
    [names.mr, names.hi, names.en, names.en.slice(0, 3)].some((name) => name.toLowerCase() === typedName),
  );
  return index === -1 ? parseInteger(text) : index + 1;
}

/** Distributes a whole date that was pasted or dictated into one input over all three. */
export function splitWholeDate(text: string): Draft | null {
  const [first, month, last, ...rest] = text.trim().split(/[\s./,-]+/);
  if (!first || !month || !last || rest.length > 0) return null;
  if (last.length === 4) return [first, month, last];
  return first.length === 4 && last.length === 2 ? [last, month, first] : null;
}

export function parseDateDraft(draft: Draft): FieldContent {
  const [day, month, year] = [parseInteger(draft[0]), parseMonth(draft[1]), parseInteger(draft[2])];
  return toContent(draft, day && month && year ? toIsoDate(year, month, day) : null);
}

export function toDateDraft({ value, draft }: FieldContent): Draft {
  if (value === '') return draft ?? ['', '', ''];
  const { year, month, day } = splitIsoDate(value);
  return [String(day), String(month), String(year)];
}

export function diagnoseDateDraft(draft: Draft): DraftProblem {
  if (draft.some(isBlank)) return 'dateIncomplete';
  return draft[2].trim().length < 4 ? 'yearTooShort' : 'dateImpossible';
}

/** An empty minute is 0. The hour input may also hold a whole time, such as `7:20`. */
function parseClock([hourText, minuteText]: Draft): { hour: number; minute: number } | null {
  const parts = isBlank(minuteText) ? hourText.split(/[:.]/) : [hourText, minuteText];
  const [hour = null, minute = 0] = parts.map(parseInteger);
  if (parts.length > 2 || hour === null || minute === null) return null;
  return toIsoTime(hour, minute) === null ? null : { hour, minute };
}

export function parseTimeDraft(draft: Draft): FieldContent {
  // A day period cannot be deselected, so clearing both numbers clears the field.
  if (isBlank(draft[0]) && isBlank(draft[1])) return { value: '' };
  const clock = parseClock(draft);
  if (!clock) return toContent(draft, null);
  const period = DAY_PERIODS.find((candidate) => candidate === draft[2]);
  const isAmbiguous = !period && clock.hour >= 1 && clock.hour <= 12;
  return toContent(draft, isAmbiguous ? null : toIsoTime(clock.hour, clock.minute, period));
}

export function toTimeDraft({ value, draft }: FieldContent, language: Language): Draft {
  if (value === '') return draft ?? ['', '', ''];
  const { hour, minute, period } = splitIsoTime(value, language);
  return [hour, minute, period];
}

export function diagnoseTimeDraft(draft: Draft): DraftProblem {
  if (!parseClock(draft)) return 'timeImpossible';
  return isBlank(draft[2]) ? 'periodMissing' : 'periodMismatch';
}
