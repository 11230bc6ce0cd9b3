import { useState, type ReactNode } from 'react';

import { Chips, Column, Notice, SplitRow, Text } from '@/components/common';
import { Legend, ResultCard } from '@/components/health';
import { useUnits } from '@/hooks';
import { countResults, describeCounts, describeStep, type MarkerSummary } from '@vena/core/body';
import { formatDay, type Day } from '@vena/core/dates';
import { needsAttention } from '@vena/core/results';

export interface MarkerListProps {
  markers: MarkerSummary[];
  /** A result from before this day shows its own date. */
  lastDraw: Day;
}

export function MarkerCards({ markers, lastDraw }: MarkerListProps): ReactNode {
  const units = useUnits();
  return markers.map(marker => (
    <ResultCard
      key={marker.series}
      result={marker.latest}
      step={describeStep(marker, units)}
      note={
        marker.latest.drawnAt === lastDraw
          ? undefined
          : `Tested ${formatDay(marker.latest.drawnAt)}`
      }
    />
  ));
}

const FILTER = [{ value: true, label: 'Only out of range' }];

/** One category: its summary, the out-of-range filter and its markers, flagged first. */
export function MarkerList({ markers, lastDraw }: MarkerListProps): ReactNode {
  const [filtered, setFiltered] = useState(false);
  if (!markers.length)
    return (
      <Notice text="None of your tests has a marker of this category. Upload another report to add some." />
    );
  const listed = filtered ? markers.filter(({ latest }) => needsAttention(latest)) : markers;
  return (
    <>
      <SplitRow>
        <Column gap={2} maxWidth="100%">
          <Text type="small">
            {describeCounts(countResults(markers.map(marker => marker.latest)))}
          </Text>
          <Legend
            entries={[
              { tone: 'optimal', label: 'Optimal' },
              { tone: 'referenceBar', label: 'Reference' },
            ]}
          />
        </Column>
        <Chips
          kind="checkbox"
          label="Filter"
          options={FILTER}
          selected={[filtered]}
          onPick={() => setFiltered(!filtered)}
        />
      </SplitRow>
      <MarkerCards markers={listed} lastDraw={lastDraw} />
      {!listed.length && <Notice text="Nothing in this category is out of range." />}
    </>
  );
}
