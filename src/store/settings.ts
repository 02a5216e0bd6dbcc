import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import pTimeout from 'p-timeout';
import * as v from 'valibot';
import type { RecordStore } from '../host';
import { LANGUAGES } from '../i18n/language';
import type { AppThunk } from './types';

/** One record for each setting, so that two browser tabs never overwrite each other's. `1` is the format version. */
const KEY_PREFIX = 'settings/1/';
const READ_TIMEOUT_MS = 3_000;

const settingsSchema = v.object({
  /** `null` follows the device. */
  appLanguage: v.fallback(v.nullable(v.picklist(LANGUAGES)), null),
  aiConsentGiven: v.fallback(v.boolean(), false),
  installId: v.fallback(v.string(), ''),
  backupSuggestion: v.fallback(v.picklist(['waiting', 'due', 'answered']), 'waiting'),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: v.parse(settingsSchema, {}),
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
  },
});

const { settingsChanged } = settingsSlice.actions;

/** Never rejects: a setting that cannot be stored still applies until the app restarts. */
export function updateSettings(changes: Partial<Settings>): AppThunk {
  return async (dispatch, _getState, { records, monitor }) => {
    dispatch(settingsChanged(changes));
    for (const [name, value] of Object.entries(changes)) {
      await records.write(KEY_PREFIX + name, JSON.stringify(value)).catch(monitor.reportError);
    }
  };
}

async function readSetting(records: RecordStore, name: string): Promise<unknown> {
  const text = await pTimeout(records.read(KEY_PREFIX + name), { milliseconds: READ_TIMEOUT_MS });
  return JSON.parse(text ?? 'null');
}

/** A setting that cannot be read keeps its default. Never rejects. */
export function loadSettings(): AppThunk {
  return async (dispatch, getState, { records, device, monitor }) => {
    const entries = await Promise.all(
      Object.keys(settingsSchema.entries).map(async (name) => [
        name,
        await readSetting(records, name).catch(() => null),
      ]),
    );
    const settings = v.parse(settingsSchema, Object.fromEntries(entries));
    dispatch(settingsChanged(settings));
    if (settings.installId === '') void dispatch(updateSettings({ installId: device.createId() }));
    monitor.startReporting(getState().settings.installId);
  };
}

export function suggestBackupOnce(): AppThunk {
  return async (dispatch, getState) => {
    if (getState().settings.backupSuggestion === 'waiting')
      await dispatch(updateSettings({ backupSuggestion: 'due' }));
  };
}
