import { Fragment, type ReactNode } from 'react';

import {
  Card,
  Column,
  Divider,
  Icon,
  Notice,
  RoundButton,
  Row,
  Text,
  Touchable,
} from '@/components/common';
import { useEdit, useTask, useToday } from '@/hooks';
import { saveSession } from '@/services/training';
import type { Day } from '@vena/core/dates';
import {
  describeSession,
  listWeek,
  nameWeekday,
  SESSION_NAMES,
  type PlanSession,
} from '@vena/core/training';

import type { SessionDraft } from './SessionSheet';

interface WeekGridProps {
  monday: Day;
  sessions: PlanSession[];
  onEdit: (session: SessionDraft) => void;
}

export function WeekGrid({ monday, sessions, onEdit }: WeekGridProps): ReactNode {
  const [today, edit, ticking] = [useToday(), useEdit(), useTask()];
  const renderSession = (session: PlanSession): ReactNode => {
    const { id, date, type, targetMin, done } = session;
    const name = `${nameWeekday(date)}: ${describeSession(session)}`;
    return (
      <Row key={id} gap={0}>
        {type !== 'rest' && (
          <Touchable
            role="checkbox"
            aria-label={name}
            aria-checked={done}
            onPress={() => ticking.run(() => edit(saveSession({ ...session, done: !done })))}
          >
            <Icon
              name={done ? 'checkmark-circle' : 'ellipse-outline'}
              size={28}
              tone={done ? 'mint' : 'muted'}
            />
          </Touchable>
        )}
        <Column flex={1}>
          <Touchable aria-label={`Change ${name}`} onPress={() => onEdit(session)}>
            <Row flexWrap="wrap" rowGap={0}>
              <Text type="label">{SESSION_NAMES[type]}</Text>
              {type !== 'rest' && <Text type="small" tone="secondary">{`${targetMin} min`}</Text>}
            </Row>
          </Touchable>
        </Column>
      </Row>
    );
  };
  return (
    <Card>
      <Column gap="xs">
        {listWeek(monday).map((date, index) => (
          <Fragment key={date}>
            {index > 0 && <Divider />}
            <Row gap="between">
              <Column minWidth={40} alignItems="center">
                <Text type="caption" tone={date === today ? 'mint' : 'muted'}>
                  {date === today ? 'Today' : nameWeekday(date).slice(0, 3)}
                </Text>
                <Text type="strong" tone={date === today ? 'mint' : 'text'}>
                  {Number(date.slice(8))}
                </Text>
              </Column>
              <Column flex={1}>
                {sessions.filter(session => session.date === date).map(renderSession)}
              </Column>
              <RoundButton
                bare
                icon="add"
                label={`Add a session on ${nameWeekday(date)}`}
                onPress={() => onEdit({ date })}
              />
            </Row>
          </Fragment>
        ))}
      </Column>
      <Notice kind="danger" text={ticking.problem} />
    </Card>
  );
}
