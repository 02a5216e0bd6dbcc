export const PAGE_WIDTH_MM = 210;
export const PAGE_HEIGHT_MM = 297;

/** Colours as `#rrggbb`. */
export interface Palette {
  /** The page's background: white or a pale tint. */
  paper: string;
  /** Body text. */
  ink: string;
  /** The one deep colour: headings, the name, the frame's bands. */
  primary: string;
  /** Usually gold. For ornament, not for text on `paper`. */
  accent: string;
  /** A second ornament colour, for petals, leaves and thin bands. */
  secondary: string;
  /** A pale fill that `ink` and `primary` are legible on. */
  tint: string;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Frame {
  /** Millimetres from each page edge to the text area, which no ornament enters. At least 10. */
  insets: Insets;
  /** Returns the children of an `<svg viewBox="0 0 210 297">`, without the paper colour. */
  draw(palette: Palette): string;
}

/** A small drawing inside the text area, such as the divider under a title. */
export interface Ornament {
  /** The viewBox size, in millimetres at the intended scale. */
  width: number;
  height: number;
  /** Returns the children of an `<svg viewBox="0 0 width height">`. */
  draw(palette: Palette): string;
}
