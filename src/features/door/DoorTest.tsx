import { useEffect, type ReactNode } from 'react';
import { useStore } from '../../board/context';
import { Door } from '../../board/door/door';
import { doorWords as say } from '../../i18n/en/door';
import { Card } from '../../ui/Box';
import { Screen } from '../../ui/Screen';
import { Indicator } from './Indicator';
import { Tuning } from './Tuning';

export function DoorTest(): ReactNode {
  const door = useStore(Door);
  useEffect(() => {
    door.test(true);
    return () => door.test(false);
  }, [door]);
  return (
    <Screen back scroll title={say.test}>
      <Indicator />
      <Card>
        <Tuning />
      </Card>
    </Screen>
  );
}
