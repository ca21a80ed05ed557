import GalleryHorizontal from 'lucide-react-native/icons/gallery-horizontal';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Images from 'lucide-react-native/icons/images';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { useBoard } from '../../board/context';
import { photoWords as say } from '../../i18n/en/photos';
import { Row } from '../../ui/Box';
import { useGo } from '../../ui/navigation';
import { LinkRow, Section, Stepper, Toggle } from '../../ui/rows';
import { TimeField } from '../../ui/TimeField';
import { screens } from './screens';

export const SlideShowSettings = observer(function SlideShowSettings(): ReactNode {
  const { preferences, records } = useBoard();
  const { settings } = preferences;
  const go = useGo();
  // If this fails, it fails again and says so when the row is tapped.
  useEffect(() => void screens.Photos.load().catch(() => {}), []);
  return (
    <Section title={say.show} icon={Images}>
      <LinkRow
        icon={ImagePlus}
        label={say.title}
        detail={say.total(records.photos.all.length)}
        onPress={() => go.to('Photos')}
      />
      <Stepper
        icon={Hourglass}
        label={say.idle}
        min={1}
        max={30}
        format={say.minutes}
        value={settings.idleMinutes}
        onChange={(idleMinutes) => preferences.change({ idleMinutes })}
      />
      <Stepper
        icon={GalleryHorizontal}
        label={say.interval}
        min={5}
        max={60}
        step={5}
        format={say.seconds}
        value={settings.slideIntervalSec}
        onChange={(slideIntervalSec) => preferences.change({ slideIntervalSec })}
      />
      <Toggle
        icon={MoonStar}
        label={say.sleep}
        detail={say.sleepDetail}
        value={settings.sleepOn}
        onChange={(sleepOn) => preferences.change({ sleepOn })}
      />
      {settings.sleepOn && (
        <Row>
          <TimeField
            grow
            label={say.sleepStart}
            value={settings.sleepStart}
            onChange={(sleepStart) => preferences.change({ sleepStart })}
          />
          <TimeField
            grow
            label={say.sleepEnd}
            value={settings.sleepEnd}
            onChange={(sleepEnd) => preferences.change({ sleepEnd })}
          />
        </Row>
      )}
    </Section>
  );
});
