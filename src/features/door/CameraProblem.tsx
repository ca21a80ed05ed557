import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useBoard, useStore } from '../../board/context';
import { Door } from '../../board/door/door';
import { words } from '../../i18n/en/common';
import { doorWords as say } from '../../i18n/en/door';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';

/** Why the camera gave up, once the notice that says so has gone. */
export const CameraProblem = observer(function CameraProblem(): ReactNode {
  const { notices, system } = useBoard();
  const { problem } = useStore(Door);
  if (!problem) return null;
  const text = say.problems[problem];
  return (
    <>
      {notices.notice?.text !== text && (
        <Text size="label" tone="danger" weight="medium">
          {text}
        </Text>
      )}
      {problem === 'denied' && system.platform !== 'web' && (
        <Button label={words.openSettings} onPress={() => system.openSettings()} />
      )}
    </>
  );
});
