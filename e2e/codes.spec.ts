import { anItem } from '../test/records';
import { expectAccessible, expectTidy } from './support/audit';
import { SIZES, button, expect, test } from './support/board';
import { scan } from './support/qr';

const NAMES = ['Crème fraîche', 'Jalapeños 🌶️', 'Müsli', 'Cake for 👨‍👩‍👧', 'חלה', 'Milk'];

for (const [count, themeMode, size] of [
  [1, 'day', 'phone'],
  [1, 'night', 'landscape'],
  [30, 'day', 'portrait'],
  [30, 'night', 'phone'],
  [200, 'day', 'landscape'],
  [200, 'night', 'small'],
]) {
  test(`the codes for ${count} items read back exactly, by ${themeMode} on the ${size} screen`, async ({
    page,
    open,
  }) => {
    const texts = Array.from({ length: count }, (_, index) => `${NAMES[index % NAMES.length]} ${index}`);
    const listItems = texts.map((text, index) => anItem(text, { quantity: (index % 2) + 1 }));
    await page.setViewportSize(SIZES[size]);
    await open({ settings: { themeMode }, listItems: [anItem('Bought', { done: true }), ...listItems] });
    await button(page, /^Shopping/).click();
    await button(page, 'Show QR code').click();
    await expectTidy(page);
    await expectAccessible(page);

    const codes = [await scan(page)];
    const next = button(page, 'Next code');
    while ((await next.isVisible()) && (await next.isEnabled())) {
      await next.click();
      await expect(page.getByText(`Code ${codes.length + 1} of`)).toBeVisible();
      codes.push(await scan(page));
    }
    const parts = codes.map((code) => code.split('\n'));
    expect(parts.map(([title]) => title)).toEqual(
      codes.map((_, index) => (count === 1 ? 'Shopping list' : `Shopping list (${index + 1}/${codes.length})`)),
    );
    expect(parts.flatMap((lines) => lines.slice(1))).toEqual(
      texts.map((text, index) => `• ${text}${index % 2 ? ' ×2' : ''}`),
    );

    await button(page.getByRole('dialog'), 'Tick everything sent').click();
    await expect(button(page, 'Show QR code')).toBeDisabled();
  });
}
