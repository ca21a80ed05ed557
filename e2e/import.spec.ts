import { readFileSync } from 'node:fs';
import { CONTACTS, SCHOOL, ics, vevent } from '../test/calendarFiles';
import { aPerson } from '../test/records';
import { expectAccessible, expectTidy } from './support/audit';
import { SIZES, button, expect, test } from './support/board';

async function pick(page, text, name = 'Import calendar or contacts') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles({ name: 'export.ics', mimeType: 'text/plain', buffer: Buffer.from(text) });
}

test('a calendar imported through Settings is stored, updates without duplicates and exports', async ({
  page,
  open,
}) => {
  await open();
  await button(page, /^Settings/).click();
  await pick(page, SCHOOL);
  await expect(page.getByText('3 events to add')).toBeVisible();
  await button(page, 'Import').dblclick();
  await expect(button(page, 'Imported calendars')).toContainText('1 calendar');
  await page.reload();
  await button(page, /^Settings/).click();
  await pick(page, SCHOOL.replace('Farm trip', 'Zoo trip'));
  await expect(page.getByText('1 event to change')).toBeVisible();
  await button(page, 'Import').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export calendar').click();
  const exported = readFileSync(await (await download).path(), 'utf8');
  expect(exported.match(/^SUMMARY:.*/gm).sort()).toEqual([
    'SUMMARY:Spring play',
    'SUMMARY:Swimming',
    'SUMMARY:Zoo trip',
  ]);
});

for (const [index, [name, size]] of Object.entries(SIZES).entries()) {
  test(`the import screens fit the ${name} screen`, async ({ page, open }) => {
    await page.setViewportSize(size);
    await open({
      people: [aPerson('Maya', 'pink'), aPerson('Sam')],
      settings: { themeMode: index % 2 ? 'night' : 'day' },
    });
    if (size.width < 1000) await page.addStyleTag({ content: 'html { font-size: 130% }' });
    async function check(shows) {
      await expect(page.getByText(shows).first()).toBeVisible();
      await expectTidy(page, shows);
      await expectAccessible(page, shows);
    }
    await button(page, /^Settings/).click();
    await pick(page, 'Dear parents');
    await check('not a calendar or contacts file');
    await pick(
      page,
      SCHOOL + (index % 2 ? ics(vevent(`SUMMARY:${'Long '.repeat(30)}|DTSTART:20270401`)) : ''),
      'Choose another file',
    );
    await check('3 events to add');
    await button(page, 'Import').click();
    await button(page, 'Imported calendars').click();
    await check('3 events, imported');
    await button(page, 'Edit Oakfield School').click();
    await check('Edit calendar');
    await button(page, 'Cancel').click();
    await pick(page, CONTACTS, 'Import a file');
    await check('3 birthdays ticked');
  });
}
