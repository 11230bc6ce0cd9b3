import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { ChoiceField, ToggleField } from '@/components/common';
import { useAccount } from '@/hooks';
import type { DrawContext } from '@vena/core/results';

const YES_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
  { value: null, label: 'Not sure' },
];
const PHASES = [
  { value: 'follicular', label: 'First half' },
  { value: 'midcycle', label: 'Ovulation' },
  { value: 'luteal', label: 'Second half' },
  { value: 'postmenopausal', label: 'After menopause' },
  { value: null, label: 'Not sure' },
];

/** The circumstances that change how a draw's results are read. */
export function DrawContextFields<Values extends { context: Partial<DrawContext> }>(props: {
  control: Control<Values>;
}): ReactNode {
  const control = props.control as unknown as Control<{ context: DrawContext }>;
  const { sex } = useAccount();
  return (
    <>
      <ChoiceField
        control={control}
        name="context.fasted"
        label="Had you fasted?"
        options={YES_NO}
      />
      <ChoiceField
        control={control}
        name="context.morning"
        label="Was it before ten in the morning?"
        options={YES_NO}
      />
      <ToggleField
        control={control}
        name="context.hardTraining"
        label="Hard training in the week before"
      />
      <ToggleField
        control={control}
        name="context.illness"
        label="Ill at the time, or just before"
      />
      <ToggleField control={control} name="context.biotin" label="Taking biotin" />
      <ToggleField control={control} name="context.creatine" label="Taking creatine" />
      {sex !== 'male' && (
        <ChoiceField
          control={control}
          name="context.cyclePhase"
          label="Where in your cycle?"
          options={PHASES}
        />
      )}
      {sex !== 'male' && (
        <ToggleField control={control} name="context.pregnant" label="Pregnant at the time" />
      )}
    </>
  );
}
