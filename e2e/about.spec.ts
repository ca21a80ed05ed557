import { button, expect, test } from './support/board';

test('the self-test reports what works, and About shows the licences', async ({ page, open }) => {
  await open();
  await button(page, 'Settings').click();
  await button(page, 'Check this tablet').click();
  for (const step of ['Storage', 'Time zones', 'Sound']) await button(page, `Try ${step}`).click();
  await button(page, 'Yes: Sound').click();
  await expect(page.getByText(/Storage: Works\s+Time zones: Works\s+Sound: Works/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'About').click();
  await expect(page.getByText(/^Version \d/)).toBeVisible();
  await button(page, 'Show the licences').click();
  await button(page, /^mobx-react-lite/).click();
  await expect(page.getByRole('dialog')).toContainText('Permission is hereby granted');
});
