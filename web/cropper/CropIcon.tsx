import type { ReactElement } from 'react';

/** Lucide's `rotate-cw` and `check`. */
const ICON_PATHS = {
  rotate: 'M21 12a9 9 0 1 1-9-9c2.52 0 4.93 1 6.74 2.74L21 8M21 3v5h-5',
  check: 'M20 6 9 17l-5-5',
};

export function CropIcon({ name }: { name: keyof typeof ICON_PATHS }): ReactElement {
  return (
    <svg viewBox="0 0 24 24" aria-hidden>
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}
