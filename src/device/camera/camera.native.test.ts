import { VisionCamera, type CameraFactory } from 'react-native-vision-camera';
import { camera } from './camera';

let mockOnFrame;
jest.mock('react-native-vision-camera', () => ({ VisionCamera: {}, CommonResolutions: {} }));
jest.mock('react-native-worklets', () => ({ scheduleOnRN: (call, value) => call(value) }));
jest.mock('react-native-vision-camera-worklets', () => ({
  provider: { createRuntimeForThread: () => ({ setOnFrameCallback: (_output, onFrame) => (mockOnFrame = onFrame) }) },
}));

const answer = (parts: Partial<CameraFactory>) => Object.assign(VisionCamera, parts);
const withFront = (device) => answer({ createDeviceFactory: async () => ({ getDefaultCamera: () => device }) });

const watcher = { onSample: jest.fn(), onLost: jest.fn(), onReexpose: jest.fn() };
const lock = jest.fn(async () => {});

/** Starts a working camera, and answers its session with each listener as `tell`. */
async function started() {
  const controller = {
    device: { supportsExposureLocking: true, supportsExposureMetering: true },
    resetFocus: async () => {},
    lockCurrentExposure: lock,
    focusTo: lock,
  };
  const tell = {};
  const listen = (name) => (listener) => (tell[name] = listener) && { remove: () => (tell[name] = undefined) };
  const session = {
    tell,
    configure: jest.fn(async () => [controller]),
    stop: jest.fn(),
    start: jest.fn(),
    dispose: jest.fn(),
    addOnErrorListener: listen('error'),
    addOnInterruptionStartedListener: listen('interrupted'),
    addOnInterruptionEndedListener: listen('resumed'),
  };
  answer({
    cameraPermissionStatus: 'authorized',
    createFrameOutput: () => ({}),
    createNormalizedMeteringPoint: () => ({}),
    createCameraSession: async () => session,
  });
  withFront({});
  expect(await camera.start(watcher, false)).toBe('started');
  return session;
}

beforeEach(() => jest.useFakeTimers().clearAllMocks());
afterEach(() => camera.stop());

test('refused and missing cameras are told apart, and an empty kitchen is never asked for permission', async () => {
  answer({ cameraPermissionStatus: 'not-determined', requestCameraPermission: jest.fn(async () => false) });
  expect([await camera.start(watcher, false), await camera.start(watcher, true)]).toEqual(['denied', 'denied']);
  expect(VisionCamera.requestCameraPermission).toHaveBeenCalledTimes(1);
  answer({ cameraPermissionStatus: 'authorized' });
  withFront(undefined);
  expect(await camera.start(watcher, true)).toBe('missing');
});

test('a working camera is sampled twice a second, and locks its exposure again in the dark', async () => {
  await started();
  // Each row ends in white padding, which must not be read.
  const pixels = Uint8Array.from({ length: 64 * 48 }, (_, index) => (index % 64 < 48 ? 36 : 255));
  const frame = {
    width: 48,
    height: 48,
    dispose: jest.fn(),
    getPlanes: () => [{ bytesPerRow: 64, getPixelBuffer: () => pixels.buffer }],
  };
  [frame, frame].forEach((each) => mockOnFrame(each));
  expect(watcher.onSample.mock.calls).toEqual([[new Array(16).fill(36)]]);
  expect(frame.dispose).toHaveBeenCalledTimes(2);

  pixels.fill(4);
  for (let sample = 1; sample <= 400; sample++) {
    jest.advanceTimersByTime(500);
    mockOnFrame(frame);
  }
  expect(lock).toHaveBeenCalledTimes(2);
  expect(watcher.onReexpose).toHaveBeenCalledTimes(1);
  expect(watcher.onLost).not.toHaveBeenCalled();
});

test.each([
  ['fails', (tell) => tell.error(new Error('Fatal')), 'stopped'],
  ['sends nothing', () => {}, 'stopped'],
  ['is taken on iOS', (tell) => tell.interrupted('video-device-in-use-by-another-client'), 'busy'],
  ['is taken on Android', (tell) => tell.interrupted('unknown'), 'busy'],
  ['is too hot', (tell) => tell.interrupted('video-device-not-available-due-to-system-pressure'), undefined],
])('a camera that %s', async (_what, happen, problem) => {
  happen((await started()).tell);
  jest.advanceTimersByTime(15_000);
  expect(watcher.onLost.mock.calls[0]?.[0]).toBe(problem);
});

test('stopping gives up the session and its listeners', async () => {
  const session = await started();
  await camera.stop();
  expect(session.configure).toHaveBeenLastCalledWith([], {});
  expect([session.stop.mock.calls.length, session.dispose.mock.calls.length, session.tell]).toEqual([1, 1, {}]);
  expect(jest.getTimerCount()).toBe(0);
});
