import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import type { DraftRow, TableValues } from './draft';

export interface RowState {
  row: DraftRow | undefined;
  errors: Partial<Record<keyof DraftRow, { message?: string }>>;
  change: (changes: Partial<DraftRow>) => void;
  check: () => void;
}

/** One row of the table, for its card and its sheet alike. */
export function useRow(index: number): RowState {
  const { control, setValue, trigger, getFieldState } = useFormContext<TableValues>();
  const name = `results.${index}` as const;
  const row = useWatch({ control, name }) as DraftRow | undefined;
  const { errors } = useFormState({ control, name });
  const check = () => void trigger(name);
  return {
    row,
    errors: errors.results?.[index] ?? {},
    check,
    change(changes) {
      // A value that was confirmed is questioned afresh once it, its unit or its marker changes.
      const reopened = 'value' in changes || 'unit' in changes ? { confirmed: false } : {};
      for (const [key, value] of Object.entries({ ...reopened, ...changes }))
        setValue(`${name}.${key as 'value'}`, value as string);
      if (getFieldState(name).invalid) check();
    },
  };
}
