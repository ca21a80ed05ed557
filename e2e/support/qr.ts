import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { expect } from './board';

/** Reads the QR code on screen from a screenshot of the whole page, with a reader that shares no code with the board. */
export async function scan(page) {
  await expect(page.getByRole('img', { name: 'QR code' }).locator('svg')).toBeVisible();
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  const code = jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' });
  return Buffer.from(code.binaryData).toString();
}
