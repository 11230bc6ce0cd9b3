import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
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
import { useEdit, useTask, useToday } from '@/hooks';
import { tickAction } from '@/services/journey';
import type { CycleView } from '@vena/core/journey';
import { countTicks } from '@vena/core/journey/calendar';

/** Today's actions, each ticked with one tap. */
export function TodayList({ cycle }: { cycle: CycleView }): ReactNode {
  const { navigate } = useNavigation();
  const [today, edit, { run, problem }] = [useToday(), useEdit(), useTask()];
  const rows = cycle.actions.map(action => {
    const done = cycle.ticks[today]?.includes(action.id) ?? false;
    return {
      action,
      done,
      resting: !done && countTicks(cycle, action.id, today) >= action.frequencyPerWeek,
    };
  });
  if (rows.length === 0) return null;
  const count = `${rows.filter(({ done }) => done).length} of ${rows.filter(({ resting }) => !resting).length}`;
  return (
    <Section
      title="Today"
      aside={
        <Pill solid tone="mint" label={rows.every(({ resting }) => resting) ? 'Rest day' : count} />
      }
    >
      <Card testID="today">
        {rows.map(({ action: { id, title, dose, frequency }, done, resting }, index) => (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <Row gap={0}>
              <Touchable
                role="checkbox"
                aria-checked={done}
                style={styles.tick}
                onPress={() => run(() => edit(tickAction(today, id, !done)))}
              >
                <Row gap="between">
                  <Icon
                    name={done ? 'checkmark-circle' : 'ellipse-outline'}
                    size={32}
                    tone={done ? 'mint' : 'muted'}
                  />
                  <Column flex={1}>
                    <Text type="label">{title}</Text>
                    <Text type="small" tone="secondary">
                      {resting ? 'Done for this week' : `${dose} · ${frequency}`}
                    </Text>
                  </Column>
                </Row>
              </Touchable>
              <Button
                kind="link"
                label="Why"
                spoken={`Why: ${title}`}
                onPress={() => navigate('JourneyAction', { id })}
              />
            </Row>
          </Fragment>
        ))}
      </Card>
      <Notice kind="danger" text={problem} />
    </Section>
  );
}

const styles = StyleSheet.create({ tick: { flex: 1 } });
