import { storePhotos } from './support/photos';
import { expectTidy } from './support/audit';
import { button, expect, goHome, homeShows, seed, test } from './support/board';

const show = (page) => page.getByLabel('Slide show', { exact: true });

/** A wide JPEG, red at the top left and otherwise blue, with an EXIF orientation. */
async function jpeg(page, orientation) {
  const url = await page.evaluate(() => {
    const context = Object.assign(document.createElement('canvas'), { width: 400, height: 300 }).getContext('2d');
    Object.assign(context, { fillStyle: 'blue' }).fillRect(0, 0, 400, 300);
    Object.assign(context, { fillStyle: 'red' }).fillRect(0, 0, 200, 150);
    return context.canvas.toDataURL('image/jpeg');
  });
  const exif = `ffd8ffe100224578696600004d4d002a0000000800010112000300000001000${orientation}000000000000`;
  const buffer = Buffer.concat([Buffer.from(exif, 'hex'), Buffer.from(url.split(',')[1], 'base64').subarray(2)]);
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

const redCorner = (image) => {
  const context = document.createElement('canvas').getContext('2d');
  context.drawImage(image, 0, 0, 20, 20);
  return [
    [5, 5],
    [15, 5],
    [15, 15],
    [5, 15],
  ].findIndex(([x, y]) => context.getImageData(x, y, 1, 1).data[0] > 200);
};

test('check 1, cases 10, 16 and 18: the idle clock changes day and place, and a double tap only wakes', async ({
  page,
  open,
}) => {
  await open({ now: '2027-03-10T23:52:00Z' });
  const gear = await button(page, 'Settings').boundingBox();
  await page.waitForTimeout(1000);
  await page.clock.fastForward('06:00');
  const before = await show(page).getByText('Wednesday 10 March').boundingBox();
  await page.clock.fastForward('03:00');
  expect((await show(page).getByText('Thursday 11 March').boundingBox()).y).not.toBe(before.y);
  await page.mouse.dblclick(gear.x + 30, gear.y + 30, { delay: 40 });
  await page.waitForTimeout(500);
  await homeShows(page);
});

for (const [orientation, corner] of [
  [3, 2],
  [6, 1],
]) {
  test(`cases 14 and 15: a photo of orientation ${orientation} is upright and whole in grid, panel and show`, async ({
    page,
    open,
  }) => {
    await open();
    await button(page, 'Choose family photos').click();
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add photos').click()]);
    await chooser.setFiles([
      await jpeg(page, orientation),
      { name: 'menu.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Soup') },
    ]);
    await expect(page.getByText(/menu\.jpg/)).toBeVisible();
    const upright = async () => {
      await expect(page.locator('img').last()).toHaveCSS('object-fit', 'contain');
      await expect.poll(() => page.locator('img').last().evaluate(redCorner)).toBe(corner);
    };
    await upright();
    await expectTidy(page);
    await goHome(page);
    await page.reload();
    await upright();
    await button(page, 'Photos').click();
    await expect(show(page)).toBeVisible();
    await upright();
  });
}

test('check 10: with the camera refused, the toggle stays off and the notice appears', async ({ page, open }) => {
  await page.addInitScript(
    () => (navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotAllowedError'))),
  );
  await open();
  await button(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Door trigger' }).click();
  await expect(page.getByText('Camera access needed for door detection.')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Door trigger' })).not.toBeChecked();
});

test('a swipe and the keyboard turn the show, which resumes after a reload and frees what it has shown', async ({
  page,
  open,
}) => {
  await page.addInitScript(() => {
    const { createObjectURL, revokeObjectURL } = URL;
    window.held = new Set();
    URL.createObjectURL = (blob) => [...window.held.add(createObjectURL(blob))].at(-1);
    URL.revokeObjectURL = (address) => window.held.delete(address) && revokeObjectURL(address);
  });
  // Of these, only the fourth is upright.
  const upright = () =>
    page
      .locator('img')
      .last()
      .evaluate((image) => image.naturalHeight > image.naturalWidth);
  await open();
  await seed(page, { photos: await storePhotos(page, 5), settings: { slideIntervalSec: 60 } });
  await button(page, 'Photos').click();
  await button(page, 'Wake the board').hover({ position: { x: 900, y: 300 } });
  await page.mouse.down();
  await page.mouse.move(500, 300, { steps: 4 });
  await page.mouse.up();
  for (let slide = 0; slide < 12; slide++) await button(page, 'Next photo').press('Enter');
  await expect.poll(upright).toBe(true);
  // Two photos, each with its thumbnail.
  await expect.poll(() => page.evaluate(() => window.held.size)).toBeLessThanOrEqual(4);
  await page.reload();
  await expect.poll(upright).toBe(true);
});

test('case 18: a double tap only wakes over a dialog too', async ({ page, open }) => {
  await open();
  await button(page, /^Timer/).click();
  await button(page, /^Custom/).click();
  await button(page, '5').click();
  const key = await button(page, '5').boundingBox();
  await page.clock.fastForward('06:00');
  await expect(show(page)).toBeVisible();
  await page.mouse.dblclick(key.x + 30, key.y + 30, { delay: 40 });
  await page.waitForTimeout(500);
  await expect(page.getByRole('dialog').getByRole('img', { name: /\b5 seconds/ })).toBeVisible({ timeout: 1000 });
});
