// harfbuzzjs 0.10 ships no types. Version 1 does, but it uses top-level await, which Metro cannot bundle.
declare module 'harfbuzzjs/hb.js' {
  export default function instantiateWasm(options: { wasmBinary: Uint8Array }): Promise<object>;
}

declare module 'harfbuzzjs/hb.wasm' {
  const wasmBinary: Uint8Array;
  export default wasmBinary;
}

declare module 'harfbuzzjs/hbjs.js' {
  export interface HarfBuzzFont {
    glyphHAdvance(glyphId: number): number;
  }

  export interface HarfBuzzBuffer {
    addText(text: string): void;
    setLanguage(language: string): void;
    setClusterLevel(level: number): void;
    setFlags(flags: string[]): void;
    guessSegmentProperties(): void;
    /** After shaping, `codepoint` is a glyph id and `cluster` is an offset into the text. */
    getGlyphInfos(): { codepoint: number; cluster: number }[];
    getGlyphPositions(): { x_advance: number; x_offset: number; y_offset: number }[];
    destroy(): void;
  }

  export interface HarfBuzz {
    createBlob(bytes: Uint8Array): object;
    createFace(blob: object, index: number): object;
    createFont(face: object): HarfBuzzFont;
    createBuffer(): HarfBuzzBuffer;
    shape(font: HarfBuzzFont, buffer: HarfBuzzBuffer): void;
  }

  export default function createHarfBuzz(wasmInstance: object): HarfBuzz;
}
