import History from 'lucide-react-native/icons/history';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { listWords as say } from '../../i18n/en/lists';
import { useGo } from '../../ui/navigation';
import { LinkRow } from '../../ui/rows';

export function ListsSettings(): ReactNode {
  const go = useGo();
  return (
    <>
      <LinkRow label={say.keys} detail={say.keysDetail} icon={Keyboard} onPress={() => go.to('ShortcutEditor')} />
      <LinkRow label={say.aisles} detail={say.aislesDetail} icon={Signpost} onPress={() => go.to('Aisles')} />
      <LinkRow label={say.purchases} detail={say.purchasesDetail} icon={History} onPress={() => go.to('Purchases')} />
    </>
  );
}
