import { useState, type ComponentProps, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { RoundButton, TextField } from '@/components/common';

type Props<Values extends FieldValues> = ComponentProps<typeof TextField<Values>> & {
  choosing?: boolean;
};

export function PasswordField<Values extends FieldValues>({
  choosing,
  ...field
}: Props<Values>): ReactNode {
  const [revealed, setRevealed] = useState(false);
  return (
    <TextField
      {...field}
      icon="lock-closed-outline"
      hint={choosing ? 'At least 8 characters' : undefined}
      secureTextEntry={!revealed}
      autoCapitalize="none"
      autoComplete={choosing ? 'new-password' : 'current-password'}
      trailing={
        <RoundButton
          bare
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          label={revealed ? 'Hide what I typed' : 'Show what I typed'}
          onPress={() => setRevealed(!revealed)}
        />
      }
    />
  );
}
