import { aFamily } from '../test/family';
import { aNote, anItem } from '../test/records';
import { expectTidy } from './support/audit';
import { SIZES, button, expect, test } from './support/board';

const LONG = 'Something with a name that goes on for sixty whole letters';

for (const [name, size] of Object.entries(SIZES)) {
  test(`an overfull Home fits the ${name} screen, with a button for each place`, async ({ page, open }) => {
    await page.setViewportSize(size);
    await open({
      ...aFamily({ crowded: true }),
      listItems: Array.from({ length: 40 }, (_, index) => anItem(LONG, { list: index % 2 ? 'todo' : 'shopping' })),
      notes: Array.from({ length: 6 }, () => aNote(LONG.repeat(8), { pinned: true })),
    });
    for (const place of ['Calendar', 'Upcoming', 'Shopping', 'To-Do', 'Timer', 'Notes', 'Settings']) {
      await expect(button(page, new RegExp(`^${place}`))).toBeVisible();
    }
    await expectTidy(page);
  });
}
