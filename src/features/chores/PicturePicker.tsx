import type { ReactNode } from 'react';
import { choreWords as say } from '../../i18n/en/chores';
import { LookPicker } from '../../ui/LookPicker';
import type { Pictures } from './pictures';

interface Titled {
  readonly icon: string;
  readonly title: string;
}

interface PicturePickerProps {
  pictures: Pictures;
  value: Titled;
  onChange: (value: Titled) => void;
}

/** A picture also fills in the name, unless the family has typed their own. */
export function PicturePicker({ pictures, value, onChange }: PicturePickerProps): ReactNode {
  const chosen = pictures.of(value.icon);
  const typed = value.title.trim() !== '' && value.title !== chosen.name;
  return (
    <LookPicker
      label={say.picture}
      looks={pictures.all}
      value={chosen.key}
      onChange={({ key, name }) => onChange({ icon: key, title: typed ? value.title : key === 'other' ? '' : name })}
    />
  );
}
