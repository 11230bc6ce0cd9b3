import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTE, RADIUS, SPACE } from '@/constants';

import { Column } from '../Stacks';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Leaves the label to screen readers, where the place already says it. */
  unlabelled?: boolean;
}

export function FieldError({ error }: { error?: string }): ReactNode {
  return error ? (
    <Text role="alert" type="small" tone="error">
      {error}
    </Text>
  ) : null;
}

export function Field({
  label,
  hint,
  error,
  unlabelled,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap={6}>
      {!unlabelled && (
        <Text type="small" tone="secondary">
          {label}
        </Text>
      )}
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <Text type="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.between,
    minHeight: 54,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: PALETTE.featureLine,
    backgroundColor: PALETTE.inset,
  },
  focused: { borderColor: PALETTE.mint },
  invalid: { borderColor: PALETTE.error },
});
