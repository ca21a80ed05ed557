import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { Backup, type Preview } from '../../board/safety/backup';
import { backupWords as say } from '../../i18n/en/backup';
import { words } from '../../i18n/en/common';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Progress } from '../../ui/Progress';
import { Problem, Text } from '../../ui/Text';
import { Comparison } from './Comparison';
import { instantWords } from './instantWords';

function Contents({ preview }: { preview: Preview }): ReactNode {
  const { date, time } = instantWords(useBoard(), preview.createdAt);
  return (
    <>
      <Text size="label">{say.made(date, time)}</Text>
      <Comparison counts={preview.counts} other={say.inBackup} spoken={say.comparison} />
      <Problem>{preview.missingPhotos > 0 ? say.unavailable(preview.missingPhotos) : null}</Problem>
      <Text size="caption" tone="muted">
        {say.previewDetail}
      </Text>
    </>
  );
}

/** Whatever a backup or a restore has to show: its progress, its preview, or why it stopped. */
export const BackupDialog = observer(function BackupDialog(): ReactNode {
  const backup = useStore(Backup);
  const { state } = backup;
  if (!state) return null;
  const close = (): void => backup.cancel();
  const cancel = <Button grow label={state.step === 'failed' ? words.close : words.cancel} onPress={close} />;

  if (state.step === 'working') {
    return (
      <Dialog key="working" title={say.working[state.work]} onClose={close} actions={cancel}>
        <Progress label={say.working[state.work]} value={state.percent / 100} />
        <Text size="label" tone="muted">
          {say.percent(state.percent)}
        </Text>
      </Dialog>
    );
  }
  if (state.step === 'failed') {
    const saving = state.work === 'saving';
    return (
      <Dialog key="failed" title={saving ? say.notSavedTitle : say.notRestoredTitle} onClose={close} actions={cancel}>
        <Problem>{saving && state.fault === 'tooLarge' ? say.boardTooLarge : say.faults[state.fault]}</Problem>
      </Dialog>
    );
  }
  const actions = (
    <>
      {cancel}
      <Button grow kind="primary" label={say.restore} onPress={() => backup.restore()} />
    </>
  );
  return (
    <Dialog key="preview" title={say.previewTitle} onClose={close} actions={actions}>
      <Contents preview={state.preview} />
    </Dialog>
  );
});
