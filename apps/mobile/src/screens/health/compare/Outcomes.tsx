import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import {
  Card,
  Column,
  Divider,
  Icon,
  Notice,
  Pill,
  Row,
  Section,
  Text,
  Touchable,
} from '@/components/common';
import { StatusBadge } from '@/components/health';
import type { Tone } from '@/constants';
import { useUnits } from '@/hooks';
import { nameStatus, type ComparedMarker, type Comparison, type Outcome } from '@vena/core/body';
import { MARKERS } from '@vena/core/markers';
import { presentResult } from '@vena/core/results';

const GROUPS: { outcome: Outcome; title: string; tone: Tone; text: string }[] = [
  { outcome: 'worse', title: 'Worse', tone: 'high', text: 'Moved away from the best range.' },
  { outcome: 'better', title: 'Better', tone: 'optimal', text: 'Moved towards the best range.' },
  {
    outcome: 'moved',
    title: 'Changed',
    tone: 'text',
    text: 'A real change, but not clearly for better or worse.',
  },
  {
    outcome: 'unknown',
    title: 'Cannot tell',
    tone: 'text',
    text: 'These could be real changes, or chance.',
  },
  {
    outcome: 'unchanged',
    title: 'Unchanged',
    tone: 'text',
    text: 'No more than the normal variation between two tests.',
  },
];

function ComparedLine({
  marker: { series, before, after, change, outcome },
}: {
  marker: ComparedMarker;
}): ReactNode {
  const { navigate } = useNavigation();
  const units = useUnits();
  const [was, now] = [presentResult(before, units), presentResult(after, units)];
  const { name } = MARKERS[series];
  const doubt = change.verdict === 'unknown' && outcome !== 'unchanged' ? change.text : '';
  return (
    <Touchable
      testID={`compared-${series}`}
      aria-label={`${name}: from ${was.text}, ${nameStatus(before)}, to ${now.text}, ${nameStatus(after)}. ${doubt}`}
      onPress={() => navigate('Marker', { series })}
    >
      <Column gap="xs">
        <Text type="label">
          {name}{' '}
          <Text type="small" tone="muted">
            {[now.unit, after.calculated && 'calculated'].filter(Boolean).join(', ')}
          </Text>
        </Text>
        <Row flexWrap="wrap" rowGap={0}>
          <Row flexWrap="wrap" minWidth="42%" maxWidth="100%">
            <Text tone="secondary">{was.value}</Text>
            <StatusBadge result={before} />
          </Row>
          <Row flexWrap="wrap" maxWidth="100%">
            <Icon name="arrow-forward" size={16} tone="muted" />
            <Text type="strong">{now.value}</Text>
            <StatusBadge result={after} />
          </Row>
        </Row>
        {doubt ? (
          <Text type="caption" tone="secondary">
            {doubt}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

export function Outcomes({ comparison: { markers } }: { comparison: Comparison }): ReactNode {
  if (!markers.length)
    return <Notice text="These two tests have no marker in common. Choose another test." />;
  const groups = GROUPS.map(group => ({
    ...group,
    listed: markers.filter(({ outcome }) => outcome === group.outcome),
  }));
  return (
    <>
      <Card feature>
        <Row flexWrap="wrap" justifyContent="space-around" gap="md">
          {groups
            .filter(({ outcome }) => outcome !== 'moved' && outcome !== 'unknown')
            .map(({ title, tone, listed }) => (
              <Column key={title} alignItems="center">
                <Text type="figure" tone={tone}>
                  {listed.length}
                </Text>
                <Text type="small" tone="secondary">
                  {title}
                </Text>
              </Column>
            ))}
        </Row>
        <Text
          type="small"
          tone="secondary"
          centred
        >{`Out of ${markers.length} in both tests. A change that could be normal variation counts as unchanged.`}</Text>
      </Card>
      {groups.map(
        ({ outcome, title, text, listed }) =>
          listed.length > 0 && (
            <Section key={outcome} title={title} aside={<Pill label={String(listed.length)} />}>
              <Card testID={`outcome-${outcome}`}>
                <Text type="small" tone="secondary">
                  {text}
                </Text>
                {listed.map(marker => (
                  <Column key={marker.series} gap="between">
                    <Divider />
                    <ComparedLine marker={marker} />
                  </Column>
                ))}
              </Card>
            </Section>
          )
      )}
    </>
  );
}
