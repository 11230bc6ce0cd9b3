import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';

import { Button, ChoiceField, ListRow, Section, Sheet, Text, TextField } from '@/components/common';
import { ReportPage } from '@/components/health/ReportPage';
import { useSchemaForm } from '@/hooks';
import type { MarkerCode } from '@vena/core/markers';
import { otherResultSchema } from '@vena/core/results';
import type { UnreadRow } from '@vena/core/uploads';

import type { TableValues } from './draft';
import { MarkerPicker } from './MarkerPicker';

const BLANK: UnreadRow = { name: '', value: '', unit: null, range: null, flag: null, place: null };
const FLAGS = [
  { value: null, label: 'None' },
  { value: 'low', label: 'Low' },
  { value: 'high', label: 'High' },
  { value: 'abnormal', label: 'Abnormal' },
];

interface OtherSheetProps {
  other: UnreadRow;
  pagesUrl: string | null;
  onSave: (other: UnreadRow) => void;
  onClose: () => void;
  children: ReactNode;
}

function OtherSheet({ other, pagesUrl, onSave, onClose, children }: OtherSheetProps): ReactNode {
  const { control, submit } = useSchemaForm(otherResultSchema, other);
  return (
    <Sheet title="Another result" onClose={onClose}>
      {pagesUrl && other.place && (
        <ReportPage url={`${pagesUrl}/${other.place.page}`} line={other.place} />
      )}
      {children}
      <TextField control={control} name="name" label="Name" />
      <TextField control={control} name="value" label="Value" />
      <TextField control={control} name="unit" label="Unit" />
      <TextField control={control} name="range" label="Printed range" />
      <ChoiceField control={control} name="flag" label="The laboratory's flag" options={FLAGS} />
      <Button label="Keep as printed" onPress={submit(valid => onSave({ ...other, ...valid }))} />
    </Sheet>
  );
}

/** Lines that matched no marker. They are kept as printed unless the member maps or removes them. */
export function OtherResults({
  pagesUrl,
  onMap,
}: {
  pagesUrl: string | null;
  onMap: (other: UnreadRow, code: MarkerCode) => void;
}): ReactNode {
  const { control } = useFormContext<TableValues>();
  const { fields, append, update, remove } = useFieldArray({ control, name: 'others' });
  const [open, setOpen] = useState<{ index: number; mapping?: boolean } | null>(null);
  const close = () => setOpen(null);
  const index = open?.index ?? -1;
  const other = fields[index];
  const drop = () => {
    remove(index);
    close();
  };
  return (
    <Section title="Other results">
      {fields.length > 0 && (
        <Text type="small" tone="secondary">
          Vena did not recognise these. They are kept as printed, and not interpreted. Tap one to
          match it to a marker or remove it.
        </Text>
      )}
      {fields.map(({ id, name, value, unit, flag }, at) => (
        <ListRow
          key={id}
          title={name}
          detail={[value, unit, flag && `(${flag})`].filter(Boolean).join(' ')}
          onPress={() => setOpen({ index: at })}
        />
      ))}
      <Button
        kind="link"
        icon="add"
        label="Add a result that Vena does not list"
        onPress={() => setOpen({ index: -1 })}
      />
      {open && !open.mapping && (
        <OtherSheet
          other={other ?? BLANK}
          pagesUrl={pagesUrl}
          onClose={close}
          onSave={saved => {
            if (other) update(index, saved);
            else append(saved);
            close();
          }}
        >
          {other && (
            <Button
              kind="secondary"
              compact
              label="Match it to a marker"
              onPress={() => setOpen({ index, mapping: true })}
            />
          )}
          {other && <Button kind="danger" compact label="Remove" onPress={drop} />}
        </OtherSheet>
      )}
      {open?.mapping && other && (
        <MarkerPicker
          onClose={close}
          onPick={code => {
            onMap(other, code);
            drop();
          }}
        />
      )}
    </Section>
  );
}
