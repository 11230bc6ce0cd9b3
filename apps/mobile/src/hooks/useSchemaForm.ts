import { yupResolver } from '@hookform/resolvers/yup';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

import { ApiError, messageOf } from '@/services/apiError';

import { useToday } from './store';

export interface SchemaForm<Values extends FieldValues, Valid> extends UseFormReturn<Values> {
  /** Makes a button's handler. If `save` throws, the error is shown beside its fields and in `problem`. */
  submit: (save: (valid: Valid) => unknown) => () => Promise<void>;
  problem: string | undefined;
  busy: boolean;
}

/** A form under the same schema as its route. `Values` is what is typed; `save` gets what the schema makes of it. */
export function useSchemaForm<Shape extends AnyObjectSchema, Values extends FieldValues>(
  schema: Shape,
  defaultValues: Values
): SchemaForm<Values, InferType<Shape>> {
  const form = useForm<Values>({
    resolver: yupResolver(schema) as Resolver<Values>,
    context: { today: useToday() },
    defaultValues: defaultValues as DefaultValues<Values>,
    mode: 'onTouched',
  });
  const { errors, isSubmitting } = form.formState;

  function show(error: unknown): void {
    const fields = Object.entries((error instanceof ApiError && error.body.fields) || {});
    const placed = fields.filter(([path]) => (path.split(/[.[]/)[0] ?? '') in defaultValues);
    for (const [path, message] of placed)
      form.setError(path.replace(/\[(\d+)\]/g, '.$1') as FieldPath<Values>, { message });
    if (!placed.length) form.setError('root', { message: messageOf(error) });
  }

  return {
    ...form,
    submit: save => () =>
      form.handleSubmit(async valid => {
        try {
          await save(valid);
        } catch (error) {
          show(error);
        }
      })(),
    problem: errors.root?.message,
    busy: isSubmitting,
  };
}
