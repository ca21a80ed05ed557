import { Platform } from 'react-native';
import {
  CommonResolutions,
  VisionCamera,
  type CameraController,
  type CameraSession,
  type Frame,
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
/** The other interruptions end by themselves, or do not concern video. */
const TAKEN = ['video-device-in-use-by-another-client', 'video-device-not-available-with-multiple-foreground-apps'];

let rig: { session: CameraSession; controller: CameraController | undefined } | null = null;
let watcher: Watcher | null = null;
let samples = 0;
let extreme = 0;

/** Auto-exposure cancels a step of light. The detector also works unlocked, so a refusal is ignored. */
async function lockExposure(controller: CameraController): Promise<void> {
  if (Platform.OS === 'ios' && controller.device.supportsExposureLocking) return controller.lockCurrentExposure();
  if (!controller.device.supportsExposureMetering) return;
  const centre = VisionCamera.createNormalizedMeteringPoint(0.5, 0.5);
  await controller.focusTo(centre, { modes: ['AE'], adaptiveness: 'locked', autoResetAfter: null });
}

function deliver(cells: number[]): void {
  const controller = rig?.controller;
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

/** Built once and kept: each frame output leaves a worklet runtime behind. */
async function build(): Promise<typeof rig> {
  const input = (await VisionCamera.createDeviceFactory()).getDefaultCamera('front');
  if (!input) return null;
  const output = VisionCamera.createFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    // The default format cannot be read by the CPU on Android.
    pixelFormat: 'yuv',
    dropFramesWhileBusy: true,
    allowDeferredStart: false,
    enableCameraMatrixDelivery: false,
    enablePhysicalBufferRotation: false,
    enablePreviewSizedOutputBuffers: false,
  });
  provider.createRuntimeForThread(output.thread).setOnFrameCallback(output, onFrame);
  const session = await VisionCamera.createCameraSession(false);
  session.addOnErrorListener(() =>
    watcher?.onLost(VisionCamera.cameraPermissionStatus === 'authorized' ? 'stopped' : 'denied'),
  );
  session.addOnInterruptionStartedListener((reason) => {
    if (TAKEN.includes(reason)) watcher?.onLost('busy');
  });
  const [controller] = await session.configure(
    [{ input, outputs: [{ output, mirrorMode: 'off' }], constraints: [{ resolutionBias: output }] }],
    {},
  );
  return { session, controller };
}

export const camera: Camera = {
  async start(next) {
    // After one refusal Android can report "not-determined", so the request's own answer decides.
    if (VisionCamera.cameraPermissionStatus !== 'authorized' && !(await VisionCamera.requestCameraPermission()))
      return 'denied';
    rig ??= await build();
    if (!rig) return 'missing';
    watcher = next;
    samples = extreme = 0;
    await rig.session.start();
    return 'started';
  },
  async stop() {
    watcher = null;
    await rig?.session.stop();
  },
};
