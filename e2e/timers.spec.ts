import { aTimer } from '../test/timers';
import { SIZES, button, expect, test } from './support/board';

const alarm = (page) => page.getByRole('alertdialog', { name: 'Time’s up' });

/** Watches the real audio elements, and stands in for what headless Chromium lacks: a screen to lock and keep awake. */
function watchDevice() {
  const device = (window.device = { players: new Set(), notifications: [], locks: [] });
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    device.players.add(this);
    return play.call(this);
  };
  window.Notification = class {
    static permission = 'granted';
    constructor(title) {
      this.title = title;
      device.notifications.push(this);
    }
    close() {
      this.closed = true;
    }
  };
  navigator.wakeLock.request = async () => {
    const lock = { released: false, release: async () => (lock.released = true) };
    device.locks.push(lock);
    return lock;
  };
  device.show = (state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    if (state === 'hidden') device.locks.forEach((lock) => lock.release());
    document.dispatchEvent(new Event('visibilitychange'));
  };
}

const onDevice = (page, read) => expect.poll(() => page.evaluate(read));
const sounding = (page) =>
  onDevice(page, () => [...window.device.players].filter((p) => !p.paused && p.currentTime > 0).map((p) => p.loop));

test.beforeEach(({ page }) => page.addInitScript(watchDevice));

async function startMinute(page) {
  await button(page, /^Timer/).click();
  await button(page, '1 min').click();
  await expect(page.getByRole('timer')).toBeVisible();
}

test('check 8: a one-minute timer notifies while hidden, and is ringing on return', async ({ page, open }) => {
  await open();
  await startMinute(page);
  await page.evaluate(() => window.device.show('hidden'));
  await page.clock.fastForward(70_000);
  await onDevice(page, () => window.device.notifications.map(({ title }) => title)).toEqual(['1-minute timer']);
  await page.evaluate(() => window.device.show('visible'));
  await expect(alarm(page)).toContainText(/Finished \d+ seconds ago/);
  await sounding(page).toEqual([true]);
  await onDevice(page, () => window.device.notifications.map(({ closed }) => closed)).toEqual([true]);
  await button(page, 'Dismiss').click();
  await expect(alarm(page)).toBeHidden();
  await sounding(page).toEqual([]);
});

test('case 19: a browser says beforehand that it cannot ring under a locked screen', async ({ page, open }) => {
  await open({ settings: { keepAwake: false } });
  await startMinute(page);
  await expect(page.getByRole('alert')).toContainText('will not ring while the screen is locked');
  const held = () => onDevice(page, () => window.device.locks.filter((lock) => !lock.released).length);
  await held().toBe(0);
  await button(page, 'Keep screen awake').click();
  await held().toBe(1);
  await page.evaluate(() => ['hidden', 'visible'].forEach(window.device.show));
  await held().toBe(1);
});

test('a timer survives a reload, and Home asks for the tap that allows sound', async ({ page, open }) => {
  await open();
  await startMinute(page);
  await page.reload();
  await expect(button(page, /^Timer/)).toContainText('Tap to allow sound');
  await page.mouse.click(2, 2);
  await expect(button(page, /^Timer/)).not.toContainText('Tap to allow sound');
  await page.clock.fastForward(60_000);
  await sounding(page).toEqual([true]);
});

test('a clock put back keeps a timer’s length; one put forward past its end rings it', async ({ page, open }) => {
  await open();
  await startMinute(page);
  await page.clock.setSystemTime(new Date('2027-03-09T09:00:00Z'));
  await expect(page.getByText(/^Rings at 09:0/)).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^(0:|1:00)/);
  await page.clock.setSystemTime(new Date('2027-03-16T09:00:00Z'));
  await expect(alarm(page)).toContainText('Finished 6 days ago');
});

test('a timer rings and is dismissed by keyboard while storage is full', async ({ page, open }) => {
  await open();
  await startMinute(page);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = IDBObjectStore.prototype.delete = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await page.clock.fastForward(60_000);
  await sounding(page).toEqual([true]);
  await button(page, 'Dismiss').press('Enter');
  await expect(page.getByText('No timers running')).toBeVisible();
  await sounding(page).toEqual([]);
});

test('Settings plays the alarm once and fills the screen', async ({ page, open }) => {
  await open();
  await button(page, 'Settings').click();
  await button(page, /^Test sound/).click();
  await sounding(page).toEqual([false]);
  await button(page, /^Full screen/).click();
  await onDevice(page, () => document.fullscreenElement?.tagName).toBe('HTML');
});

test('a double tap on Dismiss does not reach the timer under the alarm', async ({ page, open }) => {
  await page.setViewportSize(SIZES.small);
  await open({ timers: [aTimer(60), aTimer(3600, { label: 'Roast' })] });
  await button(page, /^Timer/).click();
  const cancel = button(page, /^Cancel.*Roast/);
  await cancel.waitFor();
  await page.clock.fastForward(70_000);
  await expect(alarm(page)).toBeVisible();
  // With time stopped, the two taps are a double tap on a slow machine too.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await button(page, 'Dismiss').click();
  await expect(alarm(page)).toBeHidden();
  await cancel.click({ force: true });
  await page.clock.resume();
  await page.waitForTimeout(500);
  await expect(cancel).toBeVisible({ timeout: 1000 });
  await cancel.click();
  await expect(cancel).toBeHidden();
});
