import { FACE_MODULES } from './generated/fonts';

/** Resolves to the WOFF file of `faceId`, as a `data:` URI. */
export async function loadFace(faceId: string): Promise<string> {
  const importModule = FACE_MODULES[faceId];
  if (!importModule) throw new Error(`No font file for faceId "${faceId}"`);
  return (await importModule()).DATA_URI;
}
