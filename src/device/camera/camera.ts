import { Platform } from 'react-native';
import {
  CommonResolutions,
  VisionCamera,
  type CameraController,
  type CameraFrameOutput,
  type CameraSession,
  type Frame,
  type InterruptionReason,
} from 'react-native-vision-camera';
import { provider } from 'react-native-vision-camera-worklets';
import { scheduleOnRN } from 'react-native-worklets';
import { GRID, SAMPLE_MS } from '../../domain/door/detector';
import type { Camera, Watcher } from './types';

/** Points read in each cell, each way. */
const POINTS = 6;
/** Exposure settles for this many samples before it is locked, all within the detector's warm-up. */
const SETTLE_SAMPLES = 3;
/** A picture that stays near black or white for a minute could hide a rise, so exposure starts afresh, once. */
const EXTREME = { black: 24, white: 215, samples: 120 };
/** Fewer frames mean less heat, and longer exposures in the dark. */
const FRAMES_A_SECOND = 15;
/** A camera that sends nothing for this long has gone. */
const SILENCE_MS = 15_000;
const TAKEN = ['video-device-in-use-by-another-client', 'video-device-not-available-with-multiple-foreground-apps'];

let output: CameraFrameOutput | null = null;
let controller: CameraController | undefined;
let release: (() => Promise<void>) | null = null;
let watcher: Watcher | null = null;
let heard = false;
let samples = 0;
let extreme = 0;

/** Auto-exposure cancels a step of light. The detector also works unlocked, so a refusal is ignored. */
async function lockExposure(camera: CameraController): Promise<void> {
  if (Platform.OS === 'ios' && camera.device.supportsExposureLocking) return camera.lockCurrentExposure();
  if (!camera.device.supportsExposureMetering) return;
  const centre = VisionCamera.createNormalizedMeteringPoint(0.5, 0.5);
  await camera.focusTo(centre, { modes: ['AE'], adaptiveness: 'locked', autoResetAfter: null });
}

function deliver(cells: number[]): void {
  heard = true;
  const level = cells.reduce((sum, cell) => sum + cell, 0) / cells.length;
  extreme = level < EXTREME.black || level > EXTREME.white ? extreme + 1 : 0;
  if (extreme === EXTREME.samples) {
    samples = 0;
    watcher?.onReexpose();
  }
  samples++;
  if (samples === 1) controller?.resetFocus().catch(() => {});
  if (samples === SETTLE_SAMPLES && controller) lockExposure(controller).catch(() => {});
  watcher?.onSample(cells);
}

function onFrame(frame: Frame): void {
  'worklet';
  const runtime = globalThis as { lastDoorSample?: number };
  try {
    const now = Date.now();
    if (Math.abs(now - (runtime.lastDoorSample ?? 0)) < SAMPLE_MS) return;
    runtime.lastDoorSample = now;
    const plane = frame.getPlanes()[0];
    if (!plane) return;
    // On Android the plane's own width includes padding, so the bounds come from the frame.
    const [brightness, stride, { width, height }] = [new Uint8Array(plane.getPixelBuffer()), plane.bytesPerRow, frame];
    const side = GRID * POINTS;
    const cells = new Array<number>(GRID * GRID).fill(0);
    for (let y = 0; y < side; y++) {
      for (let x = 0; x < side; x++) {
        const point =
          brightness[Math.floor(((y + 0.5) * height) / side) * stride + Math.floor(((x + 0.5) * width) / side)] ?? 0;
        const cell = Math.floor(y / POINTS) * GRID + Math.floor(x / POINTS);
        cells[cell] = (cells[cell] ?? 0) + point / (POINTS * POINTS);
      }
    }
    scheduleOnRN(deliver, cells);
  } finally {
    frame.dispose();
  }
}

/** Made once and kept: each frame output leaves a worklet runtime behind. */
function makeOutput(): CameraFrameOutput {
  const made = VisionCamera.createFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    // The default format cannot be read by the CPU on Android.
    pixelFormat: 'yuv',
    dropFramesWhileBusy: true,
    allowDeferredStart: false,
    enableCameraMatrixDelivery: false,
    enablePhysicalBufferRotation: false,
    enablePreviewSizedOutputBuffers: false,
  });
  provider.createRuntimeForThread(made.thread).setOnFrameCallback(made, onFrame);
  return made;
}

/** Reports a camera that has stopped sending, and returns the function that ends the watch. */
function guard(session: CameraSession): () => void {
  let interruption: InterruptionReason | null = null;
  const lost = (): void => watcher?.onLost(VisionCamera.cameraPermissionStatus === 'authorized' ? 'stopped' : 'denied');
  const listeners = [
    session.addOnErrorListener(lost),
    session.addOnInterruptionStartedListener((reason) => {
      interruption = reason;
      if (TAKEN.includes(reason)) watcher?.onLost('busy');
    }),
    session.addOnInterruptionEndedListener(() => {
      interruption = null;
      heard = true;
    }),
  ];
  heard = false;
  const checking = setInterval(() => {
    // Android calls a camera in use "unknown", and retries for ever. iOS's other reasons, such as heat, pass.
    if (!heard && interruption === 'unknown') watcher?.onLost('busy');
    else if (!heard && !interruption) lost();
    heard = false;
  }, SILENCE_MS);
  return () => {
    clearInterval(checking);
    listeners.forEach((listener) => listener.remove());
  };
}

export const camera: Camera = {
  async start(next, attended) {
    // After one refusal Android can report "not-determined", so the request's own answer decides.
    const allowed =
      VisionCamera.cameraPermissionStatus === 'authorized' ||
      (attended && (await VisionCamera.requestCameraPermission()));
    if (!allowed) return 'denied';
    const input = (await VisionCamera.createDeviceFactory()).getDefaultCamera('front');
    if (!input) return 'missing';
    output ??= makeOutput();
    // A new one each time: on Android a session never starts again once its activity has been destroyed.
    const session = await VisionCamera.createCameraSession(false);
    const unguard = guard(session);
    release = async () => {
      unguard();
      await session.stop();
      // Frees the output for the next session.
      await session.configure([], {}).finally(() => session.dispose());
    };
    const constraints = [{ resolutionBias: output }, { fps: FRAMES_A_SECOND }];
    [controller] = await session.configure([{ input, outputs: [{ output, mirrorMode: 'off' }], constraints }], {});
    watcher = next;
    samples = extreme = 0;
    await session.start();
    return 'started';
  },
  async stop() {
    const releasing = release;
    watcher = release = null;
    controller = undefined;
    await releasing?.();
  },
};
