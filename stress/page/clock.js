// A clock that moves only when told to. Playwright's waits for a real timer after each one that it fires, which is too
// slow for a month, and cannot tell when storage and pictures have caught up.
{
  const real = { Date, setTimeout: setTimeout.bind(window) };
  /** A wait this short only yields the thread, so it is over as soon as the page is free. */
  const YIELD_MS = 4;
  const PATIENCE_MS = 60_000;
  const timers = new Map();
  let origin = Number(sessionStorage.getItem('now') ?? window.startsAt);
  let elapsed = 0;
  let lastId = 0;
  let working = 0;
  let whenFree = () => {};

  const now = () => origin + elapsed;
  window.Date = new Proxy(Date, {
    construct: (_, parts) => (parts.length > 0 ? new real.Date(...parts) : new real.Date(now())),
    get: (target, name) => (name === 'now' ? now : target[name]),
  });
  performance.now = () => elapsed;
  addEventListener('pagehide', () => sessionStorage.setItem('now', now()));

  const turns = [];
  const { port1, port2 } = new MessageChannel();
  port1.onmessage = () => turns.shift()();
  const nextTurn = () => new Promise((resume) => port2.postMessage(turns.push(resume)));

  /** Holds the clock still until a promise has settled. */
  function waitFor(promise) {
    const finish = () => --working === 0 && whenFree();
    working++;
    promise.then(finish, finish);
    return promise;
  }
  /** Leaves no listener behind, since the page's listeners are counted. */
  const ending = (target, ...events) =>
    new Promise((ended) => {
      const end = () => ended(events.forEach((event) => target.removeEventListener(event, end)));
      events.forEach((event) => target.addEventListener(event, end));
    });

  function watch(prototype, method, endOf = (promise) => promise) {
    const original = prototype[method];
    prototype[method] = function (...wanted) {
      const result = original.apply(this, wanted);
      waitFor(endOf(result));
      return result;
    };
  }
  watch(IDBFactory.prototype, 'open', (request) => ending(request, 'success', 'error'));
  watch(IDBDatabase.prototype, 'transaction', (transaction) => ending(transaction, 'complete', 'abort'));
  watch(Blob.prototype, 'arrayBuffer');

  function fire(id) {
    const timer = timers.get(id);
    if (timer?.every) timer.at = elapsed + timer.every;
    else timers.delete(id);
    try {
      timer?.run();
    } catch (error) {
      reportError(error);
    }
  }
  const starter =
    (repeats) =>
    (callback, delay, ...values) => {
      const id = ++lastId;
      const ms = Math.max(Number(delay) || 0, repeats ? 1 : 0);
      timers.set(id, { at: elapsed + ms, every: repeats && ms, run: () => callback(...values) });
      if (!repeats && ms <= YIELD_MS) waitFor(nextTurn().then(() => fire(id)));
      return id;
    };
  window.setTimeout = starter(false);
  window.setInterval = starter(true);
  window.clearTimeout = window.clearInterval = (id) => void timers.delete(id);

  const seen = new WeakSet();
  /** Waits until React, storage and pictures have nothing left to do. */
  async function settle() {
    for (let calm = 0; calm < 3; calm++) {
      await nextTurn();
      for (const image of document.images) {
        if (image.complete || seen.has(image)) continue;
        seen.add(image);
        // A picture that leaves the page early may never report.
        waitFor(Promise.race([ending(image, 'load', 'error'), sleep(250)]));
      }
      if (working === 0) continue;
      await new Promise((free) => (whenFree = free));
      calm = -1;
    }
  }
  const sleep = (ms) => new Promise((woken) => real.setTimeout(woken, ms));

  function earliest() {
    let first = [0, { at: Infinity }];
    for (const entry of timers) if (entry[1].at < first[1].at) first = entry;
    return first;
  }

  /** Every timer fires, in order, and the page settles after each. */
  async function live(ms) {
    const end = elapsed + ms;
    for (let [id, timer] = earliest(); timer.at <= end; [id, timer] = earliest()) {
      elapsed = Math.max(elapsed, timer.at);
      fire(id);
      // Most timers are the camera's samples, which start nothing.
      await (timer.every && working === 0 ? null : settle());
    }
    elapsed = end;
    await settle();
  }

  window.clock = {
    live,
    settle,
    sleep,
    waitFor,
    /** As if the page had been frozen: each timer that fell due fires once. */
    skip(ms) {
      elapsed += ms;
      return live(0);
    },
    /** As if someone had set the device's clock. */
    set: (time) => void (origin = time - elapsed),
    timers: () => timers.size,
    /** Lets time pass in steps, with real pauses for what the clock cannot see, such as code being loaded. */
    async until(what, found, step = 0) {
      const from = real.Date.now();
      for (await settle(); !found(); await live(step)) {
        if (real.Date.now() - from > PATIENCE_MS) throw new Error(`Gave up waiting for ${what} at ${new Date()}`);
        await sleep(10);
      }
      return found();
    },
  };
}
