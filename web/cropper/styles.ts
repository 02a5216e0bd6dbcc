import { DARK_COLORS, LIGHT_COLORS } from '../../src/ui/colors';

function declareColors(colors: typeof LIGHT_COLORS): string {
  return `.crop-dialog {
    --app-bar: ${colors.appBar}; --primary: ${colors.primary}; --on-primary: ${colors.onPrimary};
    --primary-container: ${colors.primaryContainer}; --background: ${colors.background};
    --text: ${colors.onSurface}; --secondary-text: ${colors.onSurfaceVariant};
  }`;
}

export const CROP_DIALOG_CSS = `
${declareColors(LIGHT_COLORS)}
@media (prefers-color-scheme: dark) { ${declareColors(DARK_COLORS)} }
.crop-dialog[open] {
  display: grid;
  grid-template: auto minmax(200px, 1fr) auto / 100%;
  width: 100%;
  height: 100%;
  max-width: none;
  max-height: none;
  padding: 0;
  border: 0;
  background: var(--background);
  color: var(--text);
  font: 1.125rem / 1.5 system-ui, sans-serif;
}
.crop-dialog h1 {
  grid-column: 1 / -1;
  margin: 0;
  padding: calc(13px + env(safe-area-inset-top)) 16px 13px;
  background: var(--app-bar);
  color: white;
  font-size: 1.25rem;
  font-weight: 600;
}
.crop-viewport { position: relative; background: black; }
.crop-viewport .reactEasyCrop_Container { inset: 12px; }
.crop-viewport .reactEasyCrop_CropArea { border: 2px solid white; color: rgb(0 0 0 / 60%); }
.crop-dialog form {
  display: grid;
  align-content: center;
  gap: 12px;
  box-sizing: border-box;
  width: min(100%, 560px);
  margin: 0 auto;
  padding: 12px 16px calc(12px + env(safe-area-inset-bottom));
}
.crop-dialog p { margin: 0; color: var(--secondary-text); font-size: 0.9375rem; }
.crop-row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 12px; }
.crop-dialog label { display: grid; flex: 1 1 7rem; font-size: 0.9375rem; font-weight: 600; }
.crop-dialog input { width: 100%; height: 48px; margin: -10px 0; accent-color: var(--primary); }
.crop-dialog button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 18px;
  border: 1px solid transparent;
  border-radius: 999px;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.crop-dialog button:active, .crop-dialog button:disabled { opacity: 0.7; }
.crop-dialog :is(h1, input) { outline: none; }
.crop-dialog :is(button:focus-visible, label:has(:focus-visible)) {
  outline: 3px solid var(--primary);
  outline-offset: 3px;
}
.crop-viewport :focus-visible { outline: 3px solid white; outline-offset: -5px; }
.crop-dialog svg {
  flex: none;
  width: 1.2em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.crop-dialog .crop-rotate { background: var(--primary-container); color: var(--text); }
.crop-dialog .crop-cancel { flex: 1 1 auto; border-color: var(--secondary-text); background: none; color: var(--primary); }
.crop-dialog .crop-done { flex: 3 1 auto; background: var(--primary); color: var(--on-primary); }
@media (orientation: landscape) and (max-height: 480px) {
  .crop-dialog[open] { grid-template: auto 1fr / 1fr 320px; }
}
`;
