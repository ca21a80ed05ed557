import { strToU8 } from 'fflate';
import { writeCalendar } from '../../formats/ical/writeCalendar';
import { words } from '../../i18n/en/common';
import { exchangeSettingsWords as say } from '../../i18n/en/exchangeSettings';
import type { Board } from '../board';

const CHUNK_CHARACTERS = 100_000;

/** Saves every event as one .ics file, wherever the family chooses. */
export async function exportCalendar(board: Board): Promise<void> {
  const events = board.records.events.all;
  if (events.length === 0) return board.notices.say(say.nothingToExport);
  const { zone, today } = board.clock;
  const outcome = await board.presence.during(() =>
    board.use('files', (files) =>
      files.save(say.exportName(today), 'text/calendar', async (write) => {
        let chunk = '';
        for (const text of writeCalendar(events, { name: words.appName, zone, today, now: board.clock.now() })) {
          if (chunk.length > CHUNK_CHARACTERS) {
            await write(strToU8(chunk));
            chunk = '';
          }
          chunk += text;
        }
        await write(strToU8(chunk));
      }),
    ),
  );
  if (outcome === 'saved') board.notices.say(say.exported(events.length));
}
