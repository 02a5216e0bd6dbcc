// Splits a SheetInput into the part that every request carries and the assets that cross the bridge once.
import type { Picture } from './content';
import { loadFace } from './loadFace';
import type { Assets, PageInput, PictureReference } from './protocol';
import type { SheetInput } from './sheet';

function toReference({ id, aspectRatio, shape }: Picture): PictureReference {
  return { id, aspectRatio, shape };
}

export function toPageInput({ content, designId }: SheetInput): PageInput {
  const emblems = content.emblems.map(toReference);
  const photo = content.photo && toReference(content.photo);
  return { designId, content: { ...content, emblems, photo } };
}

/** Each of `assetIds` names a picture of `input` or a face. */
export async function loadAssets({ content }: SheetInput, assetIds: string[]): Promise<Assets> {
  const pictures = [...content.emblems, content.photo];
  const entries = assetIds.map(async (assetId): Promise<[string, string]> => {
    const picture = pictures.find((candidate) => candidate?.id === assetId);
    return [assetId, picture ? picture.dataUri : await loadFace(assetId)];
  });
  return Object.fromEntries(await Promise.all(entries));
}
