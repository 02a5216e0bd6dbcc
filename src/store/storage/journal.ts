// Unsaved edits, written synchronously when the app is suspended and merged in on the next start.
import type { Biodata } from '../../biodata/model';
import type { Journal } from '../../host';
import { restoreBiodata, serializeBiodata } from './record';

export interface PendingEdit {
  base: Biodata;
  edited: Biodata;
}

/** `instanceId` keeps the entries of two browser tabs apart. */
export function buildJournalKey(instanceId: string, biodataId: string): string {
  return `${instanceId}_${biodataId}`;
}

/** An entry is two lines, each in the record format. */
export function writePendingEdit(journal: Journal, key: string, { base, edited }: PendingEdit): void {
  journal.write(key, `${serializeBiodata(base)}\n${serializeBiodata(edited)}`);
}

/** Returns `null` for a missing or unreadable entry. */
export function readPendingEdit(journal: Journal, key: string): PendingEdit | null {
  const [base, edited] = (journal.read(key) ?? '').split('\n').map(restoreBiodata);
  return base?.status === 'ok' && edited?.status === 'ok'
    ? { base: base.biodata, edited: edited.biodata }
    : null;
}

export function removePendingEdits(journal: Journal, biodataId: string): void {
  for (const key of journal.listKeys()) {
    if (key.endsWith(`_${biodataId}`)) journal.remove(key);
  }
}
