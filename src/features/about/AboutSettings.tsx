import Info from 'lucide-react-native/icons/info';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { aboutWords } from '../../i18n/en/about';
import { selfTestWords } from '../../i18n/en/selfTest';
import { useGo } from '../../ui/navigation';
import { LinkRow } from '../../ui/rows';

export function AboutSettings(): ReactNode {
  const go = useGo();
  return (
    <>
      <LinkRow
        icon={Stethoscope}
        label={selfTestWords.title}
        detail={selfTestWords.detail}
        onPress={() => go.to('SelfTest')}
      />
      <LinkRow icon={Info} label={aboutWords.title} detail={aboutWords.detail} onPress={() => go.to('About')} />
    </>
  );
}
