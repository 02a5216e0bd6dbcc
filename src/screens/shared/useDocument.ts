import isEqual from 'fast-deep-equal';
import type { BiodataDocument } from '../../biodata/document';
import type { Omission } from '../../biodata/omissions';
import { toDocument } from '../../biodata/toDocument';
import { useBiodata } from './BiodataScope';
import { getToday } from './today';

/** Returns what the biodata prints. Its identity changes only when the printed content does. */
export function useDocument(omissions?: readonly Omission[]): BiodataDocument {
  return useBiodata((biodata) => toDocument(biodata, getToday(), omissions), isEqual);
}
