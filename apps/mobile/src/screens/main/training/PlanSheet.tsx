import type { ReactNode } from 'react';

import { ChoiceField, FormSheet, optionsOf, Text } from '@/components/common';
import { useEdit, useSchemaForm } from '@/hooks';
import { generatePlan } from '@/services/training';
import type { Day } from '@vena/core/dates';
import { planSchema, WEEKDAYS, type Plan } from '@vena/core/training';

const GOALS = optionsOf<Plan['goal']>({
  fitness: 'General fitness',
  running: 'Run further',
  cycling: 'Ride further',
  strength: 'Get stronger',
});
const DAYS = WEEKDAYS.map((name, value) => ({ value, label: name.slice(0, 3) }));

export function PlanSheet({
  weekOf,
  last,
  onClose,
}: {
  weekOf: Day;
  last: Plan | null;
  onClose: () => void;
}): ReactNode {
  const edit = useEdit();
  const form = useSchemaForm(planSchema, {
    weekOf,
    goal: last?.goal ?? 'fitness',
    freeDays: last?.freeDays ?? [],
  });
  return (
    <FormSheet
      title="Generate plan"
      form={form}
      onSave={form.submit(request => edit(generatePlan(request)).then(onClose))}
      onClose={onClose}
    >
      <ChoiceField control={form.control} name="goal" label="Goal" options={GOALS} />
      <ChoiceField
        control={form.control}
        name="freeDays"
        label="Days you are free to train"
        options={DAYS}
        multiple
      />
      <Text type="small" tone="secondary">
        Sessions that you added, changed or did stay as they are.
      </Text>
    </FormSheet>
  );
}
