import type { ReactNode } from 'react';

import {
  Button,
  Chips,
  Column,
  Field,
  Input,
  Row,
  Sheet,
  Text,
  type Option,
} from '@/components/common';
import { ReportPage } from '@/components/health/ReportPage';
import { MARKERS } from '@vena/core/markers';
import type { Comparator } from '@vena/core/results';
import { unitChoices } from '@vena/core/units';

import { useRow } from './useRow';

const SIGNS: Option<Comparator | null>[] = [
  { value: null, label: 'Exactly' },
  { value: '<', label: 'Less than (<)' },
  { value: '>', label: 'More than (>)' },
];

interface RowSheetProps {
  index: number;
  /** The route of the report's pages, if there is a report. */
  pagesUrl: string | null;
  onChangeMarker: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export function RowSheet({
  index,
  pagesUrl,
  onChangeMarker,
  onRemove,
  onClose,
}: RowSheetProps): ReactNode {
  const { row, errors, change, check } = useRow(index);
  if (!row) return null;
  const units = [...new Set([...unitChoices(row.markerCode), row.unit])].filter(Boolean);
  const close = () => {
    check();
    onClose();
  };
  return (
    <Sheet title={MARKERS[row.markerCode].name} onClose={close}>
      {pagesUrl && row.place && (
        <ReportPage url={`${pagesUrl}/${row.place.page}`} line={row.place} />
      )}
      {row.printedName ? (
        <Text type="small" tone="secondary">{`On the report: ${row.printedName}`}</Text>
      ) : null}
      <Input
        label="Value"
        inputMode="decimal"
        value={row.value}
        onChangeText={value => change({ value })}
        onBlur={check}
        error={errors.value?.message}
      />
      <Chips
        label="Sign"
        options={SIGNS}
        selected={[row.comparator]}
        onPick={comparator => change({ comparator })}
      />
      <Field label="Unit, as printed" error={errors.unit?.message}>
        <Chips
          label="Unit"
          options={units.map(unit => ({ value: unit, label: unit }))}
          selected={[row.unit]}
          onPick={unit => change({ unit })}
        />
      </Field>
      <Row alignItems="flex-start" gap="between">
        <Column flex={1}>
          <Input
            label="Range from"
            inputMode="decimal"
            value={row.refLow}
            onChangeText={refLow => change({ refLow })}
            error={errors.refLow?.message}
          />
        </Column>
        <Column flex={1}>
          <Input
            label="Range to"
            inputMode="decimal"
            value={row.refHigh}
            onChangeText={refHigh => change({ refHigh })}
            error={errors.refHigh?.message}
          />
        </Column>
      </Row>
      <Text type="caption" tone="muted">
        Leave the range empty if your report prints none, and Vena uses its own.
      </Text>
      <Button label="Done" onPress={close} />
      <Row justifyContent="space-between" flexWrap="wrap">
        <Button kind="link" label="It is another marker" onPress={onChangeMarker} />
        <Button kind="danger" compact icon="trash-outline" label="Remove" onPress={onRemove} />
      </Row>
    </Sheet>
  );
}
