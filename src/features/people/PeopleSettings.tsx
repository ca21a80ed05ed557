import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useStore } from '../../board/context';
import { People } from '../../board/people/people';
import { peopleWords as say } from '../../i18n/en/people';
import { useGo } from '../../ui/navigation';
import { LinkRow } from '../../ui/rows';

export const PeopleSettings = observer(function PeopleSettings(): ReactNode {
  const names = useStore(People).all.map(({ name }) => name);
  const go = useGo();
  return (
    <LinkRow icon={Users} label={say.title} detail={names.join(', ') || say.detail} onPress={() => go.to('People')} />
  );
});
