import type { ReactNode } from 'react';

import { PALETTE } from '@/constants';

import { Column, Row } from '../Stacks';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldError, type FieldProps } from './Field';

export interface ToggleProps extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** The whole row is the switch, so that its words can be tapped too. */
export function Toggle({ label, hint, error, value, onChange, disabled }: ToggleProps): ReactNode {
  return (
    <Column gap="xs">
      <Touchable
        role="switch"
        aria-label={label}
        accessibilityHint={hint}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
      >
        <Row gap="between">
          <Column flex={1}>
            <Text type="label">{label}</Text>
            {hint ? (
              <Text type="small" tone="secondary">
                {hint}
              </Text>
            ) : null}
          </Column>
          <Row
            width={50}
            padding={3}
            borderRadius="pill"
            borderWidth={1}
            borderColor={value ? PALETTE.mint : PALETTE.muted}
            backgroundColor={value ? PALETTE.mint : PALETTE.inset}
            justifyContent={value ? 'flex-end' : 'flex-start'}
          >
            <Column
              width={22}
              height={22}
              borderRadius="pill"
              backgroundColor={value ? PALETTE.ink : PALETTE.muted}
            />
          </Row>
        </Row>
      </Touchable>
      <FieldError error={error} />
    </Column>
  );
}
