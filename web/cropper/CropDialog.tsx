import { type ReactElement, useState } from 'react';
import Cropper, { type Area } from 'react-easy-crop';
import { PHOTO_HEIGHT_PX, PHOTO_WIDTH_PX } from '../../src/biodata/limits';
import type { CropLabels } from '../../src/host';
import { CropIcon } from './CropIcon';
import { CROP_DIALOG_CSS } from './styles';

const MIN_ZOOM = 1;
const MAX_ZOOM = 5;
const KEYBOARD_STEP_PX = 10;
const DONE_VALUE = 'done';

export interface CropSelection {
  /** In pixels of the rotated image. */
  area: Area;
  /** Clockwise: 0, 90, 180 or 270. */
  rotationDegrees: number;
}

interface CropDialogProps {
  imageUrl: string;
  labels: CropLabels;
  onClose(selection: CropSelection | null): void;
}

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function CropDialog({ imageUrl, labels, onClose }: CropDialogProps): ReactElement {
  const [offset, setOffset] = useState({ x: 0, y: 0 });
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const [rotationDegrees, setRotationDegrees] = useState(0);
  const [area, setArea] = useState<Area | null>(null);

  return (
    <dialog
      ref={showModal}
      className="crop-dialog"
      aria-labelledby="crop-title"
      onClose={({ currentTarget }) =>
        onClose(area && currentTarget.returnValue === DONE_VALUE ? { area, rotationDegrees } : null)
      }
    >
      <style>{CROP_DIALOG_CSS}</style>
      <h1 id="crop-title" tabIndex={-1}>
        {labels.title}
      </h1>
      <div className="crop-viewport">
        <Cropper
          image={imageUrl}
          aspect={PHOTO_WIDTH_PX / PHOTO_HEIGHT_PX}
          crop={offset}
          zoom={zoom}
          minZoom={MIN_ZOOM}
          maxZoom={MAX_ZOOM}
          rotation={rotationDegrees}
          keyboardStep={KEYBOARD_STEP_PX}
          cropperProps={{ role: 'application', 'aria-labelledby': 'crop-hint' }}
          onCropChange={setOffset}
          onZoomChange={setZoom}
          onCropAreaChange={(_percentages, pixels) => setArea(pixels)}
        />
      </div>
      <form method="dialog">
        <p id="crop-hint">{labels.hint}</p>
        <div className="crop-row">
          <label>
            {labels.zoom}
            <input
              type="range"
              min={MIN_ZOOM}
              max={MAX_ZOOM}
              step={0.05}
              value={zoom}
              onChange={(event) => setZoom(event.target.valueAsNumber)}
            />
          </label>
          <button
            type="button"
            className="crop-rotate"
            onClick={() => setRotationDegrees((rotationDegrees + 90) % 360)}
          >
            <CropIcon name="rotate" />
            {labels.rotate}
          </button>
        </div>
        <div className="crop-row">
          <button className="crop-cancel" data-testid="crop-cancel">
            {labels.cancel}
          </button>
          <button className="crop-done" data-testid="crop-done" value={DONE_VALUE} disabled={!area}>
            <CropIcon name="check" />
            {labels.done}
          </button>
        </div>
      </form>
    </dialog>
  );
}
