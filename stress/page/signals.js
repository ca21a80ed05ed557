{
  // The console is the one way out of a page that does not wait for its thread to be free.
  const signal = (name) => console.debug(`signal ${name}`);

  const { transaction } = IDBDatabase.prototype;
  IDBDatabase.prototype.transaction = function (...wanted) {
    const opened = transaction.apply(this, wanted);
    if (opened.mode !== 'readonly') {
      signal('opened');
      for (const end of ['complete', 'abort']) opened.addEventListener(end, () => signal('closed'));
    }
    return opened;
  };

  /** Signals the next tap or key, and then the first change to the page after which it shows what is described. */
  window.awaitResult = ({ selector, text = '', gone = false }) => {
    const stop = new AbortController();
    const shown = () => [...document.querySelectorAll(selector)].some((found) => found.textContent.includes(text));
    function begin() {
      stop.abort();
      signal('begun');
      new MutationObserver((_, observer) => {
        if (shown() === gone) return;
        observer.disconnect();
        signal('done');
      }).observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
    }
    if (shown() !== gone) throw new Error(`The result shows before the tap: ${selector} ${text}`);
    for (const type of ['click', 'keydown']) addEventListener(type, begin, { capture: true, signal: stop.signal });
  };
}
