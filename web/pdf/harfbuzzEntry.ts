// scripts/generateFonts.ts bundles this file, with the binary inlined, into generated/harfbuzz.js.
import instantiateWasm from 'harfbuzzjs/hb.js';
import wasmBinary from 'harfbuzzjs/hb.wasm';
import createHarfBuzz, { type HarfBuzz } from 'harfbuzzjs/hbjs.js';

export async function loadHarfBuzz(): Promise<HarfBuzz> {
  return createHarfBuzz(await instantiateWasm({ wasmBinary }));
}
