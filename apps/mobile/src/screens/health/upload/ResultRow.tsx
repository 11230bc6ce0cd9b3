import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Chips,
  Column,
  FieldError,
  Icon,
  Input,
  Row,
  Text,
  Touchable,
} from '@/components/common';
import { MARKERS } from '@vena/core/markers';
import { IMPLAUSIBLE } from '@vena/core/results';

import { asTyped, splitSign, type DraftRow } from './draft';
import { useRow } from './useRow';

function describeRange({ refLow, refHigh }: DraftRow): string {
  if (refLow && refHigh) return `Range ${refLow}–${refHigh}`;
  if (refHigh) return `Range up to ${refHigh}`;
  return refLow ? `Range from ${refLow}` : 'No printed range';
}

export const ResultRow = memo(function ResultRow({
  index,
  onOpen,
}: {
  index: number;
  onOpen: (index: number) => void;
}): ReactNode {
  const { row, errors, change, check } = useRow(index);
  if (!row) return null;
  const { name } = MARKERS[row.markerCode];
  const error = (
    errors.value ??
    errors.unit ??
    errors.markerCode ??
    errors.refLow ??
    errors.refHigh
  )?.message;
  const alternatives = (row.alternatives ?? []).map(value => ({
    value,
    label: `Use ${value.comparator ?? ''}${value.value} ${value.unit}`,
  }));
  return (
    <Card
      outline={error ? 'error' : row.doubt ? 'attention' : undefined}
      testID={`row-${row.markerCode}`}
    >
      <Row flexWrap="wrap" justifyContent="flex-end">
        <Touchable
          aria-label={`${name}: details`}
          onPress={() => onOpen(index)}
          style={styles.name}
        >
          <Text type="label">{name}</Text>
          <Text type="caption" tone="secondary">
            {describeRange(row)}
          </Text>
        </Touchable>
        <Column width={88}>
          <Input
            unlabelled
            label={`${name} value`}
            aria-invalid={Boolean(errors.value)}
            inputMode="decimal"
            value={(row.comparator ?? '') + row.value}
            onChangeText={text => change(splitSign(text))}
            onBlur={check}
          />
        </Column>
        <Touchable
          aria-label={`${name} unit: ${row.unit || 'none'}`}
          onPress={() => onOpen(index)}
          style={styles.unit}
        >
          <Text type="caption" tone={row.unit ? 'text' : 'attention'} style={styles.unitText}>
            {row.unit || 'Unit'}
          </Text>
          <Icon name="chevron-down" size={14} tone="muted" />
        </Touchable>
      </Row>
      <FieldError error={error} />
      {error?.startsWith(IMPLAUSIBLE) && (
        <Button
          kind="secondary"
          compact
          label="My report does say this"
          onPress={() => change({ confirmed: true, doubt: null })}
        />
      )}
      {row.doubt ? (
        <>
          <Text type="small" tone="attention">
            {row.doubt}
          </Text>
          {alternatives.length > 0 && (
            <Chips
              label={`Other values of ${name}`}
              options={alternatives}
              selected={[]}
              onPick={other => change({ ...asTyped(other), doubt: null })}
            />
          )}
          <Row flexWrap="wrap" columnGap="lg">
            <Button
              kind="secondary"
              compact
              icon="checkmark"
              label="Looks right"
              spoken={`${name} looks right`}
              onPress={() => change({ doubt: null })}
            />
            {row.place && (
              <Button kind="link" label="See it on the page" onPress={() => onOpen(index)} />
            )}
          </Row>
        </>
      ) : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexBasis: 110 },
  unit: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
    minWidth: 68,
  },
  unitText: { flexShrink: 1 },
});
