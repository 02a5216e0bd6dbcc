// An SVG as a tree of paths with resolved paint, which the canvas and PDF painters draw.
// A browser builds a DOM subtree for every `<use>`, so loading an ornate frame costs more than painting this tree.

export type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

/** In the coordinates of the painted path. */
export type Gradient = { stops: { offset: number; color: string }[] } & (
  | { kind: 'linear'; points: [x1: number, y1: number, x2: number, y2: number] }
  | { kind: 'radial'; circles: [x1: number, y1: number, r1: number, x2: number, y2: number, r2: number] }
);

export interface Fill {
  color: string | Gradient;
  opacity: number;
  rule: CanvasFillRule;
}

export interface Stroke {
  color: string | Gradient;
  opacity: number;
  width: number;
  cap: CanvasLineCap;
  join: CanvasLineJoin;
  miterLimit: number;
  dashes: number[];
  dashOffset: number;
}

export interface PathNode {
  kind: 'path';
  /** SVG path data. */
  path: string;
  fill: Fill | null;
  stroke: Stroke | null;
}

export interface GroupNode {
  kind: 'group';
  matrix?: Matrix;
  clip?: { path: string; rule: CanvasFillRule };
  children: DrawingNode[];
}

/** A copy of one of the drawing's symbols. */
export interface UseNode {
  kind: 'use';
  symbolIndex: number;
}

export type DrawingNode = PathNode | GroupNode | UseNode;

/** Serializable. */
export interface Drawing {
  /** Fills the unit square. */
  root: DrawingNode;
  /** The targets of `<use>` elements, one for each inherited paint. A symbol uses only earlier ones. */
  symbols: DrawingNode[][];
}
