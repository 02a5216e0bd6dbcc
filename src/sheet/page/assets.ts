// The faces and pictures that the app has sent to this page.
import { getDesign } from '../../designs/catalogue';
import { FACES, listFaces } from '../../designs/fonts';
import type { Picture, SheetContent } from '../content';
import { decodeDataUri } from '../dataUri';
import type { Assets, PageInput, PictureReference } from '../protocol';

const dataUrisById = new Map<string, string>();

async function storeAsset(assetId: string, dataUri: string): Promise<void> {
  const face = FACES.find(({ id }) => id === assetId);
  if (face) {
    const fontFace = new FontFace(face.family, decodeDataUri(dataUri), { weight: String(face.weight) });
    document.fonts.add(await fontFace.load());
  }
  dataUrisById.set(assetId, dataUri);
}

export async function storeAssets(assets: Assets): Promise<void> {
  await Promise.all(Object.entries(assets).map(([assetId, dataUri]) => storeAsset(assetId, dataUri)));
}

export function listMissingAssetIds({ content, designId }: PageInput): string[] {
  const assets = [...listFaces(getDesign(designId).fonts), ...content.emblems, content.photo];
  return assets.flatMap((asset) => (asset && !dataUrisById.has(asset.id) ? [asset.id] : []));
}

function resolvePicture(reference: PictureReference): Picture {
  const dataUri = dataUrisById.get(reference.id);
  if (dataUri === undefined) throw new Error('A picture was used before it was stored');
  return { ...reference, dataUri };
}

export function resolveContent({ content }: PageInput): SheetContent {
  const photo = content.photo && resolvePicture(content.photo);
  return { ...content, emblems: content.emblems.map(resolvePicture), photo };
}
