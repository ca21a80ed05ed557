import { expectAccessible, expectTidy } from './support/audit';
import { SIZES, button, expect, test } from './support/board';

for (const [name, themeMode] of [
  ['landscape', 'day'],
  ['phone', 'night'],
]) {
  test(`the self-test and About work and fit on the ${name} screen`, async ({ page, open }) => {
    const audit = async (where) => {
      await expectTidy(page, where);
      await expectAccessible(page, where);
    };
    await page.setViewportSize(SIZES[name]);
    await open({ settings: { themeMode } });
    await button(page, /^Settings/).click();
    await button(page, /^Check this tablet/).click();
    for (const step of ['Storage', 'Time zones', 'Sound']) await button(page, `Try ${step}`).click();
    await expect(button(page, 'Yes: Sound')).toBeVisible();
    await audit('self-test');
    await button(page, 'Yes: Sound').click();
    await expect(page.getByText(/Storage: Works\s+Time zones: Works\s+Sound: Works/)).toBeVisible();

    await button(page, 'Back').click();
    await button(page, /^About/).click();
    await expect(page.getByText(/^Version \d/)).toBeVisible();
    await audit('About');
    await button(page, 'Show the licences').click();
    await button(page, /^mobx-react-lite/).click();
    await expect(page.getByRole('dialog')).toContainText('Permission is hereby granted');
    await audit('a licence');
  });
}
