import type { ReactElement } from 'react';
import { useIsWide } from '../shared/useIsWide';
import { ProofreadingList } from './ProofreadingList';

/** What stands beside the page, which the editor's layout shows. */
export function PreviewScene(): ReactElement | null {
  return useIsWide() ? <ProofreadingList /> : null;
}
