import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Chips, type Option } from '../Chips';
import { DayInput } from './DayInput';
import type { DayInputProps } from './dayInputProps';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';
import { Toggle } from './Toggle';

interface Bound<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** Holds what was typed, so a number stays text until the form's schema reads it. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  ...input
}: Bound<Values> & InputProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Input
      {...input}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

interface Choices<Value> extends FieldProps {
  options: readonly Option<Value>[];
  /** The value is a list, in the order of picking. */
  multiple?: boolean;
}

export function ChoiceField<Values extends FieldValues, Value>({
  control,
  name,
  options,
  multiple,
  ...rest
}: Bound<Values> & Choices<Value>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const selected = (multiple ? (field.value ?? []) : [field.value]) as Value[];
  const toggled = (value: Value) =>
    selected.includes(value) ? selected.filter(other => other !== value) : [...selected, value];
  return (
    <Field {...rest} error={fieldState.error?.message}>
      <Chips
        label={rest.label}
        kind={multiple ? 'checkbox' : 'radio'}
        options={options}
        selected={selected}
        onPick={value => field.onChange(multiple ? toggled(value) : value)}
      />
    </Field>
  );
}

export function ToggleField<Values extends FieldValues>({
  control,
  name,
  ...rest
}: Bound<Values> & FieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Toggle
      {...rest}
      value={Boolean(field.value)}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function DayField<Values extends FieldValues>({
  control,
  name,
  ...rest
}: Bound<Values> & Omit<DayInputProps, 'value' | 'onChange'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DayInput
      {...rest}
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
