import CalendarRange from 'lucide-react-native/icons/calendar-range';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { FilePicker } from '../../board/exchange/filePicker';
import { shellWords } from '../../i18n/en/shell';
import { exchangeSettingsWords as say } from '../../i18n/en/exchangeSettings';
import { useGo } from '../../ui/navigation';
import { LinkRow } from '../../ui/rows';

export const ExchangeSettings = observer(function ExchangeSettings(): ReactNode {
  const board = useBoard();
  const picker = useStore(FilePicker);
  const go = useGo();
  const [exporting, setExporting] = useState(false);
  const calendars = board.records.calendars.all.length;
  useEffect(() => picker.prepare(), [picker]);

  async function startImport(): Promise<void> {
    if (await picker.pick()) go.to('Import');
  }

  async function startExport(): Promise<void> {
    setExporting(true);
    await import('../../board/exchange/exportCalendar').then(
      ({ exportCalendar }) => exportCalendar(board),
      () => board.notices.warn(shellWords.screenNotLoaded),
    );
    setExporting(false);
  }

  return (
    <>
      <LinkRow icon={FileDown} label={say.import} detail={say.importDetail} onPress={startImport} />
      {calendars > 0 && (
        <LinkRow
          icon={CalendarRange}
          label={say.calendars}
          detail={say.calendarCount(calendars)}
          onPress={() => go.to('Calendars')}
        />
      )}
      <LinkRow icon={FileUp} label={say.export} detail={say.exportDetail} disabled={exporting} onPress={startExport} />
    </>
  );
});
