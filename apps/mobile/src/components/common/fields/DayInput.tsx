import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { formatDay, type Day } from '@vena/core/dates';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { DayInputProps } from './dayInputProps';
import { Field, fieldStyles } from './Field';

/** The picker works in local instants; noon stays on its day through any clock change. */
function noonOf(day: Day): Date {
  return new Date(`${day}T12:00:00`);
}

export function DayInput({ value, onChange, min, max, ...field }: DayInputProps): ReactNode {
  const [open, setOpen] = useState(false);
  const start = value ?? max ?? min;
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${value ? formatDay(value) : 'not set'}`}
        onPress={() => setOpen(!open)}
        style={[fieldStyles.box, field.error ? fieldStyles.invalid : null]}
      >
        <Icon name="calendar-outline" tone="muted" />
        <Text fill tone={value ? 'text' : 'muted'}>
          {value ? formatDay(value) : 'Choose a date'}
        </Text>
      </Touchable>
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant="dark"
          value={start ? noonOf(start) : new Date()}
          minimumDate={min ? noonOf(min) : undefined}
          maximumDate={max ? noonOf(max) : undefined}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            setOpen(Platform.OS === 'ios');
            onChange(format(date, 'yyyy-MM-dd'));
          }}
        />
      )}
    </Field>
  );
}
