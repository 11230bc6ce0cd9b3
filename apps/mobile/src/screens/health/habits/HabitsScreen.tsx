import { useState, type ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import {
  Button,
  EmptyState,
  ListRow,
  Screen,
  Section,
  Text,
  type IconName,
} from '@/components/common';
import { useResource, useToday } from '@/hooks';
import { HABITS } from '@/services/habits';
import { formatDay } from '@vena/core/dates';
import type { Habit } from '@vena/core/habits';

import { HabitSheet } from './HabitSheet';

const ICONS: Record<Habit['kind'], IconName> = {
  supplement: 'medical-outline',
  diet: 'nutrition-outline',
  training: 'barbell-outline',
  fasting: 'time-outline',
  other: 'leaf-outline',
};

function describePeriod({ startsOn, endsOn }: Habit): string {
  return endsOn ? `${formatDay(startsOn)} to ${formatDay(endsOn)}` : `Since ${formatDay(startsOn)}`;
}

function HabitList({
  habits,
  onEdit,
}: {
  habits: Habit[];
  onEdit: (habit: Habit) => void;
}): ReactNode {
  const today = useToday();
  if (!habits.length)
    return (
      <EmptyState
        icon="leaf-outline"
        title="No habits noted yet"
        text="Add a supplement, a way of eating, fasting or training, with its dates. It then shows on your charts, beside what your results did."
      />
    );
  const newestFirst = [...habits].sort((a, b) => b.startsOn.localeCompare(a.startsOn));
  const isOver = ({ endsOn }: Habit) => endsOn !== null && endsOn < today;
  const groups = {
    Now: newestFirst.filter(habit => !isOver(habit)),
    Earlier: newestFirst.filter(isOver),
  };
  return (
    <>
      <Text tone="secondary">
        These periods show on your charts. A result that moved at the same time may have had another
        cause.
      </Text>
      {Object.entries(groups).map(
        ([title, listed]) =>
          listed.length > 0 && (
            <Section key={title} title={title}>
              {listed.map(habit => (
                <ListRow
                  key={habit.id}
                  icon={ICONS[habit.kind]}
                  title={habit.name}
                  detail={describePeriod(habit)}
                  onPress={() => onEdit(habit)}
                />
              ))}
            </Section>
          )
      )}
    </>
  );
}

export function HabitsScreen(): ReactNode {
  const habits = useResource(HABITS);
  const [editing, setEditing] = useState<Habit | 'new' | null>(null);
  return (
    <Screen
      title="Habits and supplements"
      onRefresh={habits.refresh}
      footer={<Button icon="add" label="Add a habit" onPress={() => setEditing('new')} />}
    >
      <Loaded state={habits}>
        {({ items }) => <HabitList habits={items} onEdit={setEditing} />}
      </Loaded>
      {editing && (
        <HabitSheet habit={editing === 'new' ? {} : editing} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}
