import { joined, openByName } from '../lists/items';
import type { ListItem } from '../records/lists';
import type { Change } from '../records/tables';
import { matchKey } from '../text';

const openName = (item: ListItem | null): string | null =>
  item?.list === 'shopping' && !item.done ? matchKey(item.text) : null;

/** Changes to list items, in which one that comes back beside an open item of its name joins that one instead. */
export function joiningTwins(current: readonly ListItem[], changes: readonly Change[]): Change[] {
  const changed = new Set(changes.map(({ id }) => id));
  const open = openByName(current.filter(({ id }) => !changed.has(id)));
  return changes.flatMap((change) => {
    const [before, after] = [change.before, change.after] as [ListItem | null, ListItem | null];
    const name = openName(after);
    const twin = name !== null && name !== openName(before) && open.get(name);
    if (!after || !twin) return change;
    return [
      { ...change, after: null },
      { table: 'listItems', id: twin.id, before: twin, after: joined(twin, after) },
    ];
  });
}
