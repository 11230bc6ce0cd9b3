import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';

import { PALETTE } from '@/constants';
import { TYPE } from '@/theme/fonts';
import { formatDay, isDay } from '@vena/core/dates';

import type { DayInputProps } from './dayInputProps';
import { Field, fieldStyles } from './Field';

const { fontFamily, fontSize } = TYPE.body;
const INPUT: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: 52,
  border: 0,
  background: 'none',
  color: PALETTE.text,
  colorScheme: 'dark',
  fontFamily,
  fontSize,
};

/** The browser prints the day in digits, whose order varies, so it is repeated in words. */
export function DayInput({ value, onChange, min, max, ...field }: DayInputProps): ReactNode {
  return (
    <Field
      {...field}
      hint={[isDay(value) && formatDay(value), field.hint].filter(Boolean).join('. ')}
    >
      <View style={[fieldStyles.box, field.error ? fieldStyles.invalid : null]}>
        <input
          type="date"
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          value={value ?? ''}
          min={min}
          max={max}
          onChange={event => onChange(event.target.value || null)}
          style={INPUT}
        />
      </View>
    </Field>
  );
}
