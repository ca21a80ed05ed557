import { GRID, SAMPLE_MS } from '../../domain/door/detector';
import type { Camera, CameraProblem } from './types';

/** Pixels a cell, each way. */
const CELL = 8;
const SIDE = GRID * CELL;
const PROBLEMS: Record<string, CameraProblem> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'missing',
  OverconstrainedError: 'missing',
};

let release = (): void => {};

function cellsOf({ data }: ImageData): number[] {
  const cells = new Array<number>(GRID * GRID).fill(0);
  for (let pixel = 0; pixel < SIDE * SIDE; pixel++) {
    const [red = 0, green = 0, blue = 0] = [data[pixel * 4], data[pixel * 4 + 1], data[pixel * 4 + 2]];
    const cell = Math.floor(pixel / SIDE / CELL) * GRID + Math.floor((pixel % SIDE) / CELL);
    cells[cell] = (cells[cell] ?? 0) + (0.299 * red + 0.587 * green + 0.114 * blue) / CELL ** 2;
  }
  return cells;
}

export const camera: Camera = {
  async start(watcher) {
    if (!navigator.mediaDevices) return 'needsHttps';
    const stream = await navigator.mediaDevices
      .getUserMedia({ video: { facingMode: 'user', width: 160, height: 120, frameRate: 10 } })
      .catch((error: Error) => PROBLEMS[error.name] ?? 'busy');
    if (typeof stream === 'string') return stream;

    const video: HTMLVideoElement = Object.assign(document.createElement('video'), {
      muted: true,
      playsInline: true,
      srcObject: stream,
    });
    const canvas = Object.assign(document.createElement('canvas'), { width: SIDE, height: SIDE });
    const context = canvas.getContext('2d', { willReadFrequently: true });
    const sampling = setInterval(() => {
      if (!context || video.readyState < video.HAVE_CURRENT_DATA) return;
      context.drawImage(video, 0, 0, SIDE, SIDE);
      watcher.onSample(cellsOf(context.getImageData(0, 0, SIDE, SIDE)));
    }, SAMPLE_MS);
    release = () => {
      clearInterval(sampling);
      stream.getTracks().forEach((track) => track.stop());
      video.srcObject = null;
    };
    // A track ends by itself when permission is withdrawn or the camera goes away.
    stream.getTracks().forEach((track) => track.addEventListener('ended', () => watcher.onLost('stopped')));
    await video.play();
    return 'started';
  },
  stop: async () => release(),
};
