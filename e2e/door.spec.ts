import { mkdirSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { button, expect, goHome, homeShows, test } from './support/board';
import { launchOptions } from './support/browser';
import { drag } from './support/finger';

// Ten frames a second: the camera warms up, sees a dim room, and after eight seconds a bright light.
const levels = Array.from({ length: 200 }, (_, frame) => (frame < 80 ? 16 + Math.min(frame, 10) * 5 : 220));
const frame = (level) => [Buffer.from('FRAME\n'), Buffer.alloc(160 * 120, level), Buffer.alloc(80 * 120, 128)];
const clip = resolve(`test-results/door-${process.pid}.y4m`);
const args = [
  ...launchOptions.args,
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  `--use-file-for-fake-video-capture=${clip}`,
];
test.use({ launchOptions: { ...launchOptions, args } });

test('check 9 and case 17: light, not warming up, shows Home; the camera is otherwise off', async ({ page, open }) => {
  mkdirSync('test-results', { recursive: true });
  writeFileSync(
    clip,
    Buffer.concat([Buffer.from('YUV4MPEG2 W160 H120 F10:1 Ip A1:1 C420jpeg\n'), ...levels.flatMap(frame)]),
  );
  await page.addInitScript(() => {
    const ask = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    window.streams = [];
    navigator.mediaDevices.getUserMedia = async (wanted) => window.streams[window.streams.push(await ask(wanted)) - 1];
    const read = CanvasRenderingContext2D.prototype.getImageData;
    window.seen = [];
    CanvasRenderingContext2D.prototype.getImageData = function (...area) {
      const image = read.apply(this, area);
      window.seen.push(image.data[0]);
      return image;
    };
  });
  const cameraOn = () => page.evaluate(() => window.streams.some((stream) => stream.active));
  await open({ settings: { doorTriggerOn: true } });
  await button(page, 'Settings').click();
  await button(page, 'Test the door').waitFor();
  expect(await cameraOn()).toBe(false);
  await page.clock.fastForward('06:00');
  await expect(page.getByLabel('Slide show', { exact: true })).toBeVisible();
  await button(page, 'Settings').waitFor();
  await expect.poll(cameraOn).toBe(false);
  // The very first bright sample woke it, and samples are half a second apart.
  expect(await page.evaluate(() => window.seen.filter((level) => level > 150).length)).toBe(1);

  await button(page, 'Settings').click();
  await button(page, 'Test the door').click();
  await expect(page.getByText(/wakes at/)).toBeVisible();
  await goHome(page);
  await homeShows(page);
  await expect.poll(cameraOn).toBe(false);
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test('the slider follows a tap and a slide, but not a scroll that starts on it', async ({ page, open }) => {
    await open({ settings: { doorTriggerOn: true } });
    await button(page, 'Settings').click();
    const below = page.getByRole('switch', { name: /^Also wake/ });
    const sensitivity = button(page, /Sensitivity/i)
      .first()
      .locator('..');
    /** From one share of the slider's width to another, while moving `down`. */
    async function slide(from, to, down) {
      await below.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      const { x, y, width } = await below.boundingBox();
      await drag(page, { x: x + width * from, y: y - 40 }, { x: x + width * to, y: y - 40 + down });
    }
    await slide(0.25, 0.25, 0);
    await expect(sensitivity).toContainText('3');
    await slide(0.25, 0.75, 20);
    await expect(sensitivity).toContainText('8');
    await slide(0.15, 0.15, 200);
    await expect(sensitivity).toContainText('8', { timeout: 1000 });
  });
});
