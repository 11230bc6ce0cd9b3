import type { ReactNode } from 'react';

import { Card, Section, SplitRow, Text } from '@/components/common';
import { useUnits } from '@/hooks';
import { describeContext, describeRangeSource, type MarkerPoint } from '@vena/core/body';
import { formatBounds, presentResult, type DrawContext } from '@vena/core/results';

/** The limits that the latest result was judged by, and whose they are. */
export function RangeCard({
  latest,
  context,
}: {
  latest: MarkerPoint;
  context: DrawContext | null;
}): ReactNode {
  const units = useUnits();
  const { range, series } = latest;
  const shown = presentResult(latest, units);
  const rows = [
    ...(range.candidates?.map(({ label, ref }) => ({
      label,
      limits: formatBounds(series, ref, units),
    })) ?? [{ label: 'Reference', limits: shown.reference }]),
    { label: 'Optimal', limits: shown.optimal },
  ];
  const notes = [
    describeRangeSource(range),
    range.note,
    latest.flag === 'optimal' &&
      !range.optimal &&
      'We know of no narrower optimal band, so anywhere in this range counts as optimal.',
  ];
  return (
    <Section title="Your range">
      <Card>
        {rows.map(
          ({ label, limits }, index) =>
            limits && (
              <SplitRow key={index}>
                <Text>{label}</Text>
                <Text type="label">{`${limits} ${shown.unit}`}</Text>
              </SplitRow>
            )
        )}
        <Text type="small" tone="secondary">
          {notes.filter(Boolean).join(' ')}
        </Text>
        {context && (
          <Text
            type="small"
            tone="secondary"
          >{`This draw: ${describeContext(context).toLowerCase()}`}</Text>
        )}
      </Card>
    </Section>
  );
}
