import sharp, { type Sharp } from 'sharp';

const CORNER_COLORS = { red: [255, 0, 0], green: [0, 255, 0], blue: [0, 0, 255], white: [255, 255, 255] };
const COLOR_TOLERANCE = 40;
const EXIF_ROTATE_90_CLOCKWISE = 6;

export const CROP_LABELS = {
  title: 'फोटो कापा',
  hint: 'चेहरा चौकटीत येईल असा फोटो सरकवा.',
  done: 'झाले',
  cancel: 'रद्द करा',
  zoom: 'लहान-मोठा',
  rotate: 'फिरवा',
};

/** Red and green above blue and white. */
function drawQuadrants(width: number, height: number): Sharp {
  const pixels = Buffer.from(Object.values(CORNER_COLORS).flat());
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } }).resize(width, height, {
    fit: 'fill',
    kernel: 'nearest',
  });
}

export async function createQuadrantJpeg(width: number, height: number): Promise<Uint8Array> {
  return new Uint8Array(await drawQuadrants(width, height).jpeg().toBuffer());
}

/** Quadrants stored sideways with GPS tags, as from a phone held upright. */
export function createCameraJpeg(storedWidth: number, storedHeight: number): Promise<Uint8Array> {
  return drawQuadrants(storedWidth, storedHeight)
    .withMetadata({ orientation: EXIF_ROTATE_90_CLOCKWISE })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '21/1 8/1 45/1' } })
    .jpeg()
    .toBuffer();
}

export function readMetadata(image: Uint8Array | null) {
  return sharp(Buffer.from(image ?? [])).metadata();
}

/** Names the colours at the top left, top right, bottom left and bottom right, ignoring EXIF. */
export async function readCornerColors(image: Uint8Array | null): Promise<string[]> {
  const { data, info } = await sharp(Buffer.from(image ?? []))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return [0, width - 1, width * (height - 1), width * height - 1].map((pixelIndex) => {
    const pixel = data.subarray(pixelIndex * channels, (pixelIndex + 1) * channels);
    const match = Object.entries(CORNER_COLORS).find(([, color]) =>
      color.every((value, channel) => Math.abs(value - pixel.readUInt8(channel)) < COLOR_TOLERANCE),
    );
    return match?.[0] ?? `rgb(${pixel.join()})`;
  });
}
