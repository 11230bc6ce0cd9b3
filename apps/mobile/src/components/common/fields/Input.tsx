import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { PALETTE, SPACE } from '@/constants';
import { TYPE } from '@/theme/fonts';

import { Icon, type IconName } from '../Icon';
import { Field, fieldStyles, type FieldProps } from './Field';

export interface InputProps extends FieldProps, TextInputProps {
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  hint,
  error,
  unlabelled,
  icon,
  trailing,
  onBlur,
  style,
  ...input
}: InputProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, hint, error, unlabelled }}>
      <View
        style={[
          fieldStyles.box,
          focused && fieldStyles.focused,
          error ? fieldStyles.invalid : null,
        ]}
      >
        {icon && <Icon name={icon} tone="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={PALETTE.muted}
          keyboardAppearance="dark"
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[TYPE.body, styles.input, input.multiline && styles.lines, style]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The box's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACE.between,
    color: PALETTE.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: { minHeight: 96, textAlignVertical: 'top' },
});
