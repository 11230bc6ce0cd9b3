import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import { Button, Confirm, Notice, Screen, Text } from '@/components/common';
import { useEdit, useResource, useTask } from '@/hooks';
import { useMoment } from '@/hooks/useMoment';
import type { ScreenProps } from '@/navigation/types';
import { deleteWorkout, workoutResource } from '@/services/training';
import { SESSION_NAMES } from '@vena/core/training';

import { Figures } from './Figures';
import { RouteMap } from './RouteMap';

export function WorkoutScreen({ route: { params } }: ScreenProps<'Workout'>): ReactNode {
  const [navigation, edit, removal, formatMoment] = [
    useNavigation(),
    useEdit(),
    useTask(),
    useMoment(),
  ];
  const state = useResource(workoutResource(params.id));
  const [deleting, setDeleting] = useState(false);
  const remove = (): Promise<void> =>
    removal.run(() => edit(deleteWorkout(params.id)).then(() => navigation.goBack()));
  return (
    <Screen title="Workout">
      <Loaded state={state}>
        {({ type, startedAt, durationS, distanceM, avgHr, route }) => (
          <>
            <Text
              tone="secondary"
              centred
            >{`${SESSION_NAMES[type]} on ${formatMoment(startedAt)}`}</Text>
            <RouteMap lines={route.coordinates} />
            <Figures
              type={type}
              seconds={durationS}
              metres={distanceM}
              rate={avgHr}
              rateLabel="Average heart rate"
            />
            <Notice kind="danger" text={removal.problem} />
            <Button
              kind="danger"
              compact
              label="Delete workout"
              busy={removal.busy}
              onPress={() => setDeleting(true)}
            />
          </>
        )}
      </Loaded>
      {deleting && (
        <Confirm
          title="Delete this workout?"
          text="Its route goes with it."
          action="Delete"
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
