import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import type { CheckSide } from '../../../domain/deposits';
import type { CheckCameraProps } from '../../../src/services/checkCamera';
import { SelectField } from '../../desk/components/SelectField';
import { captureFrame, renderFrame, type Specimen } from '../cameraFrames';

const SIDE_LABELS = { front: 'Front', back: 'Back' };
const FLAW_LABELS = {
  none: 'Good',
  blurry: 'Blurry',
  cutOff: 'Cut off',
  dark: 'Dark',
};

// Module state, because the app may unmount the camera between the two sides.
let lastSelectedSide: CheckSide = 'front';

function generateSeed(): number {
  return Math.floor(Math.random() * 2 ** 31);
}

/** Shows a drawn specimen check or a chosen file, and captures those pixels. */
export function CheckCamera({
  ref,
  isTorchOn,
  onReady,
  onError,
}: CheckCameraProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [side, setSide] = useState(lastSelectedSide);
  const [flaw, setFlaw] = useState<Specimen['flaw']>('none');
  const [seed, setSeed] = useState(generateSeed);
  const [file, setFile] = useState<File | null>(null);
  const framePromise = useMemo(
    () => renderFrame(file ?? { side, flaw, seed }, isTorchOn),
    [file, side, flaw, seed, isTorchOn],
  );

  function selectSide(newSide: CheckSide) {
    lastSelectedSide = newSide;
    setSide(newSide);
    setFile(null);
  }

  function selectFlaw(newFlaw: Specimen['flaw']) {
    setFlaw(newFlaw);
    setFile(null);
  }

  const showFrame = useEffectEvent((frame: OffscreenCanvas) => {
    const canvas = canvasRef.current;
    if (canvas) {
      canvas.width = frame.width;
      canvas.height = frame.height;
      canvas.getContext('2d')?.drawImage(frame, 0, 0);
      onReady({ hasTorch: true });
    }
  });
  const reportError = useEffectEvent(() => onError());

  useEffect(() => {
    framePromise.then(
      frame => showFrame(frame),
      () => reportError(),
    );
  }, [framePromise]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const capture = await captureFrame(await framePromise);
      setSeed(generateSeed());
      if (!file && flaw === 'none') {
        selectSide(side === 'front' ? 'back' : 'front');
      }
      return capture;
    },
  }));

  return (
    <div className="check-camera">
      <canvas ref={canvasRef} role="img" aria-label="Camera preview" />
      <div className="controls">
        <SelectField
          label="Specimen side"
          labelsByValue={SIDE_LABELS}
          value={side}
          onChange={event => selectSide(event.target.value as CheckSide)}
        />
        <SelectField
          label="Specimen quality"
          labelsByValue={FLAW_LABELS}
          value={flaw}
          onChange={event => selectFlaw(event.target.value as Specimen['flaw'])}
        />
        <label className="file-button">
          Use a file
          <input
            type="file"
            accept="image/*"
            onChange={event => {
              setFile(event.target.files?.[0] ?? null);
              // Otherwise choosing the same file again fires no event.
              event.target.value = '';
            }}
          />
        </label>
      </div>
    </div>
  );
}
