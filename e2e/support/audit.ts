import { expect } from '@playwright/test';
import axe from 'axe-core';

/** Runs in the page. Names controls that are too small or off the screen, and text that is cut or split. */
function findLayoutFaults() {
  const least = Math.min(innerWidth, innerHeight) < 520 ? 48 : 64;
  const faults = [];
  const shown = (element) => element.checkVisibility() && !element.closest('[inert], [aria-hidden="true"]');
  const nameOf = (element) => (element.getAttribute('aria-label') ?? element.textContent).slice(0, 50);
  const scrolls = (element, axis) => ['auto', 'scroll'].includes(getComputedStyle(element)[axis]);
  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch', 'slider'].map((role) => `[role=${role}]`);

  for (const control of [...document.querySelectorAll(`${roles}, textarea, input:not([type=file])`)].filter(shown)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < least - 0.6)
      faults.push(`small (${Math.round(width)}×${Math.round(height)}): ${nameOf(control)}`);
  }

  const leaves = [...document.querySelectorAll(`${roles}, [dir=auto]`)].filter(shown);
  for (const element of leaves) {
    const box = element.getBoundingClientRect();
    const free = { x: false, y: false };
    for (let parent = element.parentElement; parent && box.width > 0; parent = parent.parentElement) {
      free.x ||= scrolls(parent, 'overflowX');
      free.y ||= scrolls(parent, 'overflowY');
      const clips = getComputedStyle(parent).overflowX !== 'visible' || parent.matches(roles.join());
      if (!clips || parent.matches('[dir=auto]')) continue;
      const edge = parent.getBoundingClientRect();
      const outX = box.left < edge.left - 1.5 || box.right > edge.right + 1.5;
      const outY = box.top < edge.top - 1.5 || box.bottom > edge.bottom + 1.5;
      if ((outX && !free.x) || (outY && !free.y)) {
        faults.push(`clipped: ${nameOf(element)}`);
        break;
      }
    }
  }

  for (const text of [...document.querySelectorAll('[dir=auto]')].filter(shown)) {
    if (text.firstChild?.nodeType !== Node.TEXT_NODE) continue;
    for (const { 0: word, index } of text.firstChild.data.matchAll(/\b[A-Za-z]{2,8}\b/g)) {
      const range = document.createRange();
      range.setStart(text.firstChild, index);
      range.setEnd(text.firstChild, index + word.length);
      const [first, ...others] = range.getClientRects();
      if (others.some(({ top }) => top > first.top + 2)) faults.push(`split word: ${word}`);
    }
  }
  return faults;
}

/** What is clipped or too small to tap on screen now. A list may need a few frames to place its rows. */
export async function layoutFaults(page) {
  for (let tries = 1; ; tries++) {
    const faults = await page.evaluate(findLayoutFaults);
    if (faults.length === 0 || tries === 10) return [...new Set(faults)];
    await page.waitForTimeout(200);
  }
}

/** The axe violations on screen now. */
export async function accessFaults(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

export const expectTidy = async (page, where = '') => expect(await layoutFaults(page), where).toEqual([]);
export const expectAccessible = async (page, where = '') => expect(await accessFaults(page), where).toEqual([]);
