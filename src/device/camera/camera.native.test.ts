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

test('refused, missing and failed cameras are told apart, and a working one is sampled twice a second', async () => {
  const watcher = { onSample: jest.fn(), onLost: jest.fn(), onReexpose: jest.fn() };
  answer({ cameraPermissionStatus: 'not-determined', requestCameraPermission: async () => false });
  expect(await camera.start(watcher)).toBe('denied');
  answer({ cameraPermissionStatus: 'authorized' });
  withFront(undefined);
  expect(await camera.start(watcher)).toBe('missing');

  const lock = jest.fn(async () => {});
  const controller = {
    device: { supportsExposureLocking: true, supportsExposureMetering: true },
    resetFocus: async () => {},
    lockCurrentExposure: lock,
    focusTo: lock,
  };
  const session = {
    configure: async () => [controller],
    stop: jest.fn(),
    start: jest.fn(),
    addOnErrorListener: jest.fn(),
    addOnInterruptionStartedListener: jest.fn(),
  };
  answer({
    createFrameOutput: () => ({}),
    createNormalizedMeteringPoint: () => ({}),
    createCameraSession: async () => session,
  });
  withFront({});
  expect(await camera.start(watcher)).toBe('started');
  // Each row ends in white padding, which must not be read.
  const pixels = Uint8Array.from({ length: 64 * 48 }, (_, index) => (index % 64 < 48 ? 36 : 255));
  const frame = {
    width: 48,
    height: 48,
    dispose: jest.fn(),
    getPlanes: () => [{ bytesPerRow: 64, getPixelBuffer: () => pixels.buffer }],
  };
  jest.spyOn(Date, 'now').mockReturnValue(1e12);
  [frame, frame].forEach((each) => mockOnFrame(each));
  expect(watcher.onSample.mock.calls).toEqual([[new Array(16).fill(36)]]);
  expect(frame.dispose).toHaveBeenCalledTimes(2);

  session.addOnErrorListener.mock.calls[0][0](new Error('In use'));
  session.addOnInterruptionStartedListener.mock.calls[0][0]('video-device-not-available-with-multiple-foreground-apps');
  expect(watcher.onLost.mock.calls).toEqual([['stopped'], ['busy']]);

  // Night falls. Exposure was locked at the start, and is locked once more for the dark.
  pixels.fill(4);
  for (let sample = 1; sample <= 400; sample++) {
    jest.mocked(Date.now).mockReturnValue(1e12 + sample * 500);
    mockOnFrame(frame);
  }
  expect(lock).toHaveBeenCalledTimes(2);
  expect(watcher.onReexpose).toHaveBeenCalledTimes(1);

  await camera.stop();
  expect(session.stop).toHaveBeenCalled();
  session.start.mockRejectedValue(new Error('No start'));
  await expect(camera.start(watcher)).rejects.toThrow('No start');
});
