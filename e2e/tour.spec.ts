import { accessFaults, layoutFaults } from './support/audit';
import { SIZES, button, expect, seed, test } from './support/board';
import { aBoard } from './support/boards';
import { storePhotos } from './support/photos';
import { showAt, walk } from './support/walk';

for (const { themeMode, scale, use24h, axeAt } of [
  { themeMode: 'day', scale: 1, use24h: true, axeAt: 'landscape' },
  { themeMode: 'night', scale: 1.3, use24h: false, axeAt: 'phone' },
]) {
  test(`every screen of an overfull board is tidy and accessible by ${themeMode}, with text ×${scale}`, async ({
    page,
    open,
  }) => {
    test.setTimeout(900_000);
    const faults = [];
    async function check(stop) {
      for (const name of ['portrait', 'small', 'phone', 'landscape']) {
        await showAt(page, SIZES[name], scale);
        const found = [...(await layoutFaults(page)), ...(name === axeAt ? await accessFaults(page) : [])];
        faults.push(...found.map((fault) => `${stop}, ${name}: ${fault}`));
      }
    }
    await open();
    await seed(page, {
      ...aBoard({ overfull: true }),
      photos: await storePhotos(page, 4),
      settings: { themeMode, use24h, idleMinutes: 30 },
    });
    await walk(page, check);
    const ringing = button(page.getByRole('alertdialog', { name: 'Time’s up' }), 'Dismiss');
    for (const left of [3, 2, 1]) {
      await expect(ringing).toHaveCount(left);
      await ringing.first().click();
    }
    await expect(page.getByRole('alertdialog', { name: 'Reminder' })).toBeVisible();
    await check('Reminder');
    expect(faults).toEqual([]);
  });
}
