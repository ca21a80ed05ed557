/** The second half of a double tap lands before the picker has opened. */
const OPENING_MS = 1000;
const ABANDONED_MS = 10 * 60_000;

/** The browser's file chooser. The answer is empty if nothing was chosen. */
export const chooseFiles = (options: { accept?: string; multiple?: boolean } = {}): Promise<File[]> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true }, options);
    // Before Safari 16.4 and Chrome 113 there is no "cancel" event. The next use of the page stands in for it.
    const signs = ['pointerdown', 'keydown'];
    const timeouts = [
      setTimeout(() => signs.forEach((sign) => addEventListener(sign, finish, true)), OPENING_MS),
      setTimeout(finish, ABANDONED_MS),
    ];
    function finish(): void {
      timeouts.forEach((timeout) => clearTimeout(timeout));
      signs.forEach((sign) => removeEventListener(sign, finish, true));
      input.remove();
      resolve([...(input.files ?? [])]);
    }
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no "change" to an input outside the document.
    document.body.append(input);
    input.click();
  });
