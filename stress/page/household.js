// A family's days at the board. It runs inside the page, so that no test tool holds on to what is being measured.
{
  const { clock, camera } = window;
  const HOUR_MS = 3_600_000;
  const SLIDE_MS = 5000;
  const counts = { slides: 0, doors: 0, timers: 0, liveMs: 0 };
  const photosSeen = new Set();

  const addresses = new Set();
  const { createObjectURL, revokeObjectURL } = URL;
  URL.createObjectURL = (blob) => {
    const address = createObjectURL(blob);
    addresses.add(address);
    return address;
  };
  URL.revokeObjectURL = (address) => revokeObjectURL((addresses.delete(address), address));

  const { get } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.get = function (key) {
    if (/^photo\d+\.jpg$/.test(key)) photosSeen.add(key);
    return get.call(this, key);
  };

  const control = (name) =>
    [...document.querySelectorAll('[role=button], [role=tab]')].find(
      (found) => !found.closest('[inert]') && (found.ariaLabel ?? found.textContent).startsWith(name),
    );
  const show = () => document.querySelector('[aria-label="Slide show"]');
  const alarm = () => document.querySelector('[role=alertdialog]');
  const tap = async (name) => (await clock.until(name, () => control(name))).click();
  function check(holds, what) {
    if (!holds) throw new Error(`${what} at ${new Date()}`);
  }
  async function live(ms) {
    counts.liveMs += ms;
    await clock.live(ms);
  }

  async function leaveAlone() {
    await clock.settle();
    await clock.skip(61_000);
    await clock.until('the slide show', () => show()?.querySelector('img') && camera.running() === 1);
  }

  async function watchSlides(count) {
    const top = () => [...(show()?.querySelectorAll('img') ?? [])].at(-1);
    for (let slide = 0; slide < count; slide++) {
      const before = top()?.src;
      await live(SLIDE_MS);
      check(show(), 'The slide show ended by itself');
      await clock.until('the next photo', () => top()?.src !== before && top()?.naturalWidth > 0);
      counts.slides++;
    }
  }

  function checkDate(screen) {
    const part = (options) => new Date().toLocaleString('en-GB', options);
    const day = part({ day: 'numeric', month: 'short' });
    const time = part({ hour: '2-digit', minute: '2-digit' });
    const shown = screen.textContent;
    check(new RegExp(`${part({ weekday: 'short' })}[a-z]*,?\\s*${day}`).test(shown), `"${shown}" has the wrong date`);
    check(shown.includes(time), `"${shown}" has the wrong time`);
  }

  async function openDoor() {
    camera.light(true);
    await clock.until('Home after the door opened', () => !show() && control('Settings'), 500);
    camera.light(false);
    await clock.until('the camera to stop', () => camera.running() === 0);
    await live(1000);
    checkDate(document.body);
    counts.doors++;
  }

  /** It runs on over the slide show, and must ring in its last second and not before. */
  async function cook() {
    await tap('Timer');
    await tap('3 min');
    const endsAt = await clock.until('the timer', () => control('Pause') && Date.now() + 180_000);
    await tap('Home');
    await leaveAlone();
    await watchSlides(1);
    await clock.skip(endsAt - Date.now() - 3000);
    await live(2000);
    check(!alarm(), 'The timer rang early');
    await live(1000);
    await clock.until('the alarm', alarm);
    await live(2000);
    await tap('Dismiss');
    await clock.until('the alarm to end', () => !alarm());
    counts.timers++;
  }

  window.household = {
    leaveAlone,

    /** Lives through the end of an hour and a few slides of the next, so every midnight passes unskipped. */
    async hour({ slides, door, timer }) {
      const next = (Math.floor(Date.now() / HOUR_MS) + 1) * HOUR_MS;
      await clock.skip(next - Date.now() - SLIDE_MS);
      await watchSlides(slides);
      checkDate(show());
      if (!door) return;
      await openDoor();
      if (timer) await cook();
      await leaveAlone();
    },

    figures: () => ({ ...counts, photos: photosSeen.size }),
    held: () => ({ timers: clock.timers(), 'image URLs': addresses.size, cameras: camera.running() }),
  };
}
