import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import {
  Button,
  ChoiceField,
  Column,
  DayField,
  Input,
  Notice,
  optionsOf,
  Row,
  Section,
  TextField,
  ToggleField,
} from '@/components/common';
import { useAccount, useSchemaForm, useToday } from '@/hooks';
import { profileSchema, type Account, type ProfileInput } from '@vena/core/account';

const SEXES = optionsOf({ female: 'Female', male: 'Male', other: 'Other' });
const ACTIVITY = optionsOf({
  sedentary: 'Mostly sitting',
  light: 'Lightly active',
  moderate: 'Active',
  high: 'Very active',
});
const DIETS = optionsOf({
  omnivore: 'Everything',
  pescatarian: 'Pescatarian',
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
});
const GOALS = optionsOf({
  heart_health: 'Heart health',
  energy: 'Energy',
  sleep: 'Sleep',
  fitness: 'Fitness',
  weight: 'Weight',
  longevity: 'Longevity',
});

function editablePart({
  name,
  birthDate,
  sex,
  heightCm,
  weightKg,
  activity,
  sleepHours,
  diet,
  goals,
  conditions,
  medicines,
  allergies,
  pregnant,
}: Account) {
  return {
    name,
    birthDate,
    sex,
    heightCm,
    weightKg,
    activity,
    sleepHours,
    diet,
    goals,
    conditions,
    medicines,
    allergies,
    pregnant,
  };
}

interface ListFieldProps {
  control: Control<ReturnType<typeof editablePart>>;
  name: 'conditions' | 'medicines' | 'allergies';
  label: string;
  placeholder: string;
}

function ListField({ control, name, ...input }: ListFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const split = (text: string) =>
    text
      .split(/[;\n]|,(?!\d)/)
      .map(item => item.trim())
      .filter(Boolean);
  const error =
    fieldState.error &&
    (fieldState.error.message ?? 'Keep each entry short, and separate them with commas');
  return (
    <Input
      {...input}
      defaultValue={field.value.join(', ')}
      onChangeText={text => field.onChange(split(text))}
      error={error}
    />
  );
}

export function LifestyleForm({
  action,
  onSave,
}: {
  action: string;
  onSave: (profile: ProfileInput) => Promise<void>;
}): ReactNode {
  const today = useToday();
  const { control, submit, problem, busy, formState } = useSchemaForm(
    profileSchema,
    editablePart(useAccount())
  );
  const sex = useWatch({ control, name: 'sex' });
  const invalid = formState.isSubmitted && Object.keys(formState.errors).length > 0;
  return (
    <Column gap="md">
      <TextField control={control} name="name" label="Name" autoComplete="name" />
      <DayField
        control={control}
        name="birthDate"
        label="Date of birth"
        max={today}
        hint="Many ranges depend on age and sex."
      />
      <ChoiceField control={control} name="sex" label="Sex" options={SEXES} />
      <Row alignItems="flex-start" gap="between">
        <Column flex={1}>
          <TextField control={control} name="heightCm" label="Height (cm)" inputMode="decimal" />
        </Column>
        <Column flex={1}>
          <TextField control={control} name="weightKg" label="Weight (kg)" inputMode="decimal" />
        </Column>
      </Row>
      <ChoiceField control={control} name="activity" label="A usual week" options={ACTIVITY} />
      <TextField
        control={control}
        name="sleepHours"
        label="Hours of sleep a night"
        inputMode="decimal"
      />
      <ChoiceField control={control} name="diet" label="What you eat" options={DIETS} />
      <ChoiceField
        control={control}
        name="goals"
        label="Goals"
        hint="Pick the most important first."
        options={GOALS}
        multiple
      />
      <Section title="For your safety">
        <Notice text="These are optional. They keep Vena from suggesting something that is wrong for you. Separate entries with commas." />
        <ListField
          control={control}
          name="conditions"
          label="Conditions"
          placeholder="Such as asthma"
        />
        <ListField
          control={control}
          name="medicines"
          label="Medicines"
          placeholder="Such as levothyroxine"
        />
        <ListField
          control={control}
          name="allergies"
          label="Allergies"
          placeholder="Such as nuts"
        />
        {sex !== 'male' && <ToggleField control={control} name="pregnant" label="I am pregnant" />}
      </Section>
      <Notice
        kind="danger"
        text={problem ?? (invalid ? 'Correct the marked fields above.' : null)}
      />
      <Button
        label={action}
        busy={busy}
        onPress={submit(profile =>
          onSave({ ...profile, pregnant: sex !== 'male' && profile.pregnant })
        )}
      />
    </Column>
  );
}
