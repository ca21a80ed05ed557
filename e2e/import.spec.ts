import { readFileSync } from 'node:fs';
import { SCHOOL, ics, vevent } from '../test/calendarFiles';
import { button, expect, test } from './support/board';

async function pick(page, text) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Import calendar or contacts').click();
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

test('going back to “A new calendar” drops the other calendar’s name', async ({ page, open }) => {
  await open();
  await button(page, /^Settings/).click();
  await pick(page, SCHOOL);
  await button(page, 'Import').click();
  await pick(page, ics('X-WR-CALNAME:Bins', vevent('SUMMARY:Glass|DTSTART:20270401')));
  await page.getByRole('radio', { name: 'Update of Oakfield School' }).click();
  await page.getByRole('radio', { name: 'A new calendar' }).click();
  await expect(page.getByRole('textbox', { name: 'Calendar name' })).toHaveValue('Bins');
});
