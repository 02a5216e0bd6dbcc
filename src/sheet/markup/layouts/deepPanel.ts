/** Declarations for a box filled with the design's deep colour, which reverse the colours of its text. */
export const DEEP_PANEL_DECLARATIONS = /* CSS */ `
  --text-color: var(--paper); --heading-color: var(--pale-accent);
  position: relative; background-color: var(--primary);
`;
