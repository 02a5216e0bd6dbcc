import { createRoot } from 'react-dom/client';
import type { CropLabels } from '../../src/host';
import { CropDialog, type CropSelection } from './CropDialog';

/**
 * Resolves to the user's selection, or `null` if cancelled. The dialog has a history entry of its
 * own, so the browser's Back cancels it and stays on the screen below. Its buttons pop that entry.
 */
export async function showCropDialog(image: Blob, labels: CropLabels): Promise<CropSelection | null> {
  const imageUrl = URL.createObjectURL(image);
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  let result: CropSelection | null = null;

  function handleClose(selection: CropSelection | null): void {
    result = selection;
    history.back();
  }

  history.pushState(history.state, '');
  root.render(<CropDialog imageUrl={imageUrl} labels={labels} onClose={handleClose} />);
  await new Promise((resolve) => window.addEventListener('popstate', resolve, { once: true }));

  root.unmount();
  container.remove();
  URL.revokeObjectURL(imageUrl);
  return result;
}
