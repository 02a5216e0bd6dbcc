import type { Field } from '../model';
import { normalizeText, trimCharacters } from '../text';
import { isAddressLabel, removeLabelledAddresses } from './addressLabels';
import { isContactLabel, removeContacts } from './contacts';
import { isIncomeLabel, removeIncomes } from './income';
import { removeStreetAddresses } from './streetAddresses';

/** What a copy for a group or a bureau leaves out. */
export const OMISSIONS = ['contact', 'income', 'photo'] as const;
export type Omission = (typeof OMISSIONS)[number];

/** Each function keeps the line breaks of its input. */
const TEXT_REMOVERS: Record<Omission, ((text: string) => string)[]> = {
  contact: [removeLabelledAddresses, removeContacts, removeStreetAddresses],
  income: [removeIncomes],
  photo: [],
};

export function isFieldOmitted(field: Field, omissions: readonly Omission[]): boolean {
  const label = normalizeText(field.label ?? '');
  return omissions.some((omission) => {
    switch (omission) {
      case 'contact':
        return field.section === 'contact' || isContactLabel(label) || isAddressLabel(label);
      case 'income':
        return field.key === 'income' || isIncomeLabel(label);
      case 'photo':
        return false;
    }
  });
}

function removeOrphanedPunctuation(line: string): string {
  const text = line
    .replace(/\([ ,;/-]*/g, '(')
    .replace(/ [-–|/](?= *[,;)|])/g, '')
    .replace(/[ ,;]+(?=[,;)])/g, '')
    .replace(/ ?\(\)/g, '')
    .replace(/:,/g, ':')
    .replace(/ {2,}/g, ' ')
    .replace(/^\.| \.$/, '');
  return trimCharacters(text, ' ,:;|/–-');
}

/** Removes what families type inside other rows: a relative's phone, email or address, or a salary after a job. */
export function removeOmittedText(text: string, omissions: readonly Omission[]): string {
  const originalLines = text.split('\n');
  return omissions
    .flatMap((omission) => TEXT_REMOVERS[omission])
    .reduce((remainder, removeText) => removeText(remainder), text)
    .split('\n')
    .map((line, index) => (line === originalLines[index] ? line : removeOrphanedPunctuation(line)))
    .filter((line) => line !== '')
    .join('\n');
}
