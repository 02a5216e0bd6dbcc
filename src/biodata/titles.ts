import type { Biodata } from './model';
import { appendCopyNumber, normalizeText, removeCopyNumber } from './text';

export function getPersonName(biodata: Biodata): string {
  return normalizeText(biodata.fields.find((field) => field.key === 'name')?.value ?? '');
}

/** The name on Home's card. Empty if the biodata has neither a title nor a name. */
export function getDisplayTitle(biodata: Biodata): string {
  return normalizeText(biodata.title) || getPersonName(biodata);
}

/** Returns the title of `biodata` with the first copy number that no other card has. */
export function buildCopyTitle(biodata: Biodata, existingBiodatas: readonly Biodata[]): string {
  return appendCopyNumber(getDisplayTitle(biodata), new Set(existingBiodatas.map(({ title }) => title)));
}

/** Tells whether the title is only the person's name with a copy number. */
export function hasCopyTitle(biodata: Biodata): boolean {
  return biodata.title !== '' && removeCopyNumber(biodata.title) === getPersonName(biodata);
}
