import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import { Button, ListRow, Section, Text } from '@/components/common';
import { useResource } from '@/hooks';
import { useMoment } from '@/hooks/useMoment';
import { WORKOUTS } from '@/services/training';
import { formatClock, formatDistance, SESSION_NAMES } from '@vena/core/training';

const PAGE = 10;

export function WorkoutList(): ReactNode {
  const [navigation, formatMoment, workouts] = [
    useNavigation(),
    useMoment(),
    useResource(WORKOUTS),
  ];
  const [count, setCount] = useState(PAGE);
  return (
    <Section title="Workouts">
      <Loaded state={workouts} skeleton={[76]}>
        {({ items }) => (
          <>
            {!items.length && (
              <Text tone="secondary">Runs and rides that you track appear here.</Text>
            )}
            {items.slice(0, count).map(({ id, type, distanceM, durationS, startedAt }) => (
              <ListRow
                key={id}
                icon={type === 'run' ? 'walk-outline' : 'bicycle-outline'}
                title={`${SESSION_NAMES[type]}, ${formatDistance(distanceM)} in ${formatClock(durationS)}`}
                detail={formatMoment(startedAt)}
                onPress={() => navigation.navigate('Workout', { id })}
              />
            ))}
            {items.length > count && (
              <Button kind="link" label="Show more" onPress={() => setCount(count + PAGE)} />
            )}
          </>
        )}
      </Loaded>
    </Section>
  );
}
