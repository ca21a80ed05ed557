import type { ReactNode } from 'react';
import { choreWords as say } from '../../i18n/en/chores';
import { Row } from '../../ui/Box';
import { Field } from '../../ui/Field';
import { IconDisc } from '../../ui/IconDisc';
import { Press } from '../../ui/Press';
import { themedStyles, useTheme } from '../../ui/theme';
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
  const { target } = useTheme();
  const styles = useStyles();
  const chosen = pictures.of(value.icon);
  const typed = value.title.trim() !== '' && value.title !== chosen.name;
  return (
    <Field label={say.picture}>
      <Row gap="none" wrap role="radiogroup" aria-label={say.picture}>
        {pictures.all.map(({ key, name, icon, color }) => (
          <Press
            key={key}
            role="radio"
            label={name}
            aria-checked={key === chosen.key}
            onPress={() => onChange({ icon: key, title: typed ? value.title : key === 'other' ? '' : name })}
            style={[styles.option, key === chosen.key && styles.chosen]}
          >
            <IconDisc icon={icon} color={color} size={target - 4} solid={key === chosen.key} />
          </Press>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles(({ colors, target }) => ({
  option: { padding: 3, borderRadius: target, borderWidth: 3, borderColor: 'transparent' },
  chosen: { borderColor: colors.text },
}));
