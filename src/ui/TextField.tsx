import { useContext, useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { ActivityContext } from './activity';
import { Column } from './Box';
import { Field } from './Field';
import { Problem } from './Text';
import { themedStyles, useTheme } from './theme';

interface TextFieldProps extends Omit<
  TextInputProps,
  'onChange' | 'onChangeText' | 'maxLength' | 'onFocus' | 'onBlur'
> {
  label: string;
  /** For a field whose purpose is plain from its place. The label then serves as the placeholder. */
  hideLabel?: boolean;
  value: string;
  onChange: (text: string) => void;
  problem?: string | null;
  grow?: boolean;
  ref?: Ref<TextInput>;
}

/** It has no `maxLength`: that would cut pasted text silently. The rules refuse long text with a message. */
export function TextField({
  label,
  hideLabel,
  onChange,
  problem,
  grow,
  style,
  multiline,
  ...rest
}: TextFieldProps): ReactNode {
  const { colors, night } = useTheme();
  const styles = useStyles();
  const onActivity = useContext(ActivityContext);
  const [focused, setFocused] = useState(false);
  const input = (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(problem)}
      placeholder={hideLabel ? label : undefined}
      placeholderTextColor={colors.muted}
      keyboardAppearance={night ? 'dark' : 'light'}
      allowFontScaling={false}
      autoComplete="off"
      disableFullscreenUI
      multiline={multiline}
      onChangeText={(text) => {
        onActivity();
        onChange(text);
      }}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[
        styles.input,
        multiline && styles.multiline,
        focused && styles.focused,
        Boolean(problem) && styles.invalid,
        style,
      ]}
      {...rest}
    />
  );
  return (
    <Column gap="half" grow={grow}>
      {hideLabel ? input : <Field label={label}>{input}</Field>}
      <Problem>{problem}</Problem>
    </Column>
  );
}

const useStyles = themedStyles(({ colors, dp, fonts, gap, half, target }) => ({
  input: {
    minHeight: target,
    minWidth: 0,
    paddingHorizontal: gap,
    paddingVertical: half,
    borderRadius: dp(18),
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: fonts.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: fonts.body.lineHeight * 3 + gap, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent, outlineColor: colors.accent, outlineWidth: 1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
