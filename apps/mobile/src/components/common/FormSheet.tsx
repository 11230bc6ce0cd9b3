import { useState, type ReactNode } from 'react';

import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface FormSheetProps {
  title: string;
  form: { formState: { isDirty: boolean }; problem: string | undefined; busy: boolean };
  onSave: () => unknown;
  onClose: () => void;
  children: ReactNode;
  /** Goes under the Save button. */
  after?: ReactNode;
}

/** A form in a sheet, which asks before what was typed is thrown away. */
export function FormSheet({
  title,
  form,
  onSave,
  onClose,
  children,
  after,
}: FormSheetProps): ReactNode {
  const [asking, setAsking] = useState(false);
  const { isDirty } = form.formState;
  return (
    <Sheet
      title={asking ? 'Discard your changes?' : title}
      onClose={isDirty ? () => setAsking(!asking) : onClose}
    >
      {asking ? (
        <>
          <Text tone="secondary">What you entered has not been saved.</Text>
          <Button kind="danger" label="Discard" onPress={onClose} />
          <Button kind="secondary" label="Keep editing" onPress={() => setAsking(false)} />
        </>
      ) : (
        <>
          {children}
          <Notice kind="danger" text={form.problem} />
          <Button label="Save" busy={form.busy} onPress={onSave} />
          {after}
        </>
      )}
    </Sheet>
  );
}
