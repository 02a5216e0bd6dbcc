import type { Omission } from '../../biodata/omissions';
import { useAppSelector } from '../shared/appContext';
import { useBiodataId } from '../shared/BiodataScope';

const NO_OMISSIONS: readonly Omission[] = [];

export function useOmissions(): readonly Omission[] {
  const id = useBiodataId();
  return useAppSelector((state) => state.drafts.omissions[id] ?? NO_OMISSIONS);
}
