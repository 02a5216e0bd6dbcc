import { css } from './css';
import { renderBox } from './html';

/** Returns the header's column and the photo side by side. By custom, the photo starts lower than the emblem. */
export function renderLetterhead(children: string[]): string {
  return renderBox('letterhead', children);
}

export const LETTERHEAD_CSS = css`
  .letterhead {
    display: flex;
  }
  .letterhead .photo {
    align-self: flex-end;
    margin-top: 5mm;
  }
  .letterhead .column {
    justify-content: space-between;
  }
  .letterhead .name:first-child {
    margin: auto 0;
  }
`;
