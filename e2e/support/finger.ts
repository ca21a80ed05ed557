const STEPS = 10;

/** Real touches, which the browser may take for a scroll or a gesture of its own. Needs `hasTouch`. */
export async function drag(page, from, to) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const at = (share) => ({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share });
  await touch('touchStart', from);
  for (let step = 1; step <= STEPS; step++) await touch('touchMove', at(step / STEPS));
  // A finger that stops before it lifts starts no fling.
  await page.waitForTimeout(200);
  await touch('touchEnd');
  await page.waitForTimeout(300);
}
