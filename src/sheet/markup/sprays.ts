import { css } from './css';
import { LAYOUT_ORNAMENTS } from './drawings/layoutOrnaments';
import { renderBox } from './html';
import { renderImage } from './images';

const { width, height } = LAYOUT_ORNAMENTS['left-spray'];

/** Returns `pictureHtml` centred between two gold sprays, or nothing if it is empty. */
export function renderBetweenSprays(pictureHtml: string): string {
  return (
    pictureHtml &&
    renderBox('sprays', [
      renderImage('left-spray', 'spray'),
      pictureHtml,
      renderImage('right-spray', 'spray'),
    ])
  );
}

export const SPRAYS_CSS = css`
  .sprays {
    --spray-width: 38mm;
    display: flex;
    justify-content: center;
    align-items: center;
  }
  .spray {
    width: var(--spray-width);
    height: calc(var(--spray-width) * ${height / width});
    margin: 0 1.5mm;
  }
`;
