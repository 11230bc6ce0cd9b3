import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactNode } from 'react';

import {
  Button,
  Card,
  Column,
  Divider,
  Icon,
  Row,
  Section,
  SplitRow,
  Text,
  Touchable,
} from '@/components/common';
import { StatusBadge } from '@/components/health';
import { useUnits } from '@/hooks';
import { CHANGE_NAMES, presentPoint, type MarkerPoint } from '@vena/core/body';
import { formatDay } from '@vena/core/dates';

import type { MarkerView } from './useMarker';

const FIRST_ROWS = 5;

/** The chart as a list, newest first, each row leading to its test. */
export function History({
  latest,
  points,
}: {
  latest: MarkerPoint;
  points: MarkerView['points'];
}): ReactNode {
  const { navigate } = useNavigation();
  const units = useUnits();
  const [whole, setWhole] = useState(false);
  const rows = (whole ? [...points] : points.slice(-FIRST_ROWS)).reverse();
  return (
    <Section title="Your results">
      <Card>
        {rows.map((point, index) => {
          const notes =
            'calculated' in point
              ? [point.change && CHANGE_NAMES[point.change], point.calculated && 'Calculated']
              : [];
          return (
            <Fragment key={point.testId}>
              {index > 0 && <Divider />}
              <Touchable onPress={() => navigate('Test', { id: point.testId })}>
                <Row>
                  <Column flex={1}>
                    <SplitRow>
                      <Text>{formatDay(point.drawnAt)}</Text>
                      <Text type="label">{presentPoint(point, latest, units).text}</Text>
                    </SplitRow>
                    <SplitRow>
                      <Text type="caption" tone="secondary">
                        {notes.filter(Boolean).join(' · ')}
                      </Text>
                      <StatusBadge result={point} />
                    </SplitRow>
                  </Column>
                  <Icon name="chevron-forward" size={18} tone="muted" />
                </Row>
              </Touchable>
            </Fragment>
          );
        })}
      </Card>
      {rows.length < points.length && (
        <Button kind="link" label={`All ${points.length} results`} onPress={() => setWhole(true)} />
      )}
    </Section>
  );
}
