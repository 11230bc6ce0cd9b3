import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { Button, Chips, Notice, optionsOf, Screen, Skeleton } from '@/components/common';
import { AccessPrimer } from '@/components/permissions/AccessPrimer';
import { useAppDispatch, useAppSelector, useTask } from '@/hooks';
import {
  askForLocation,
  getLocationAccess,
  type LocationAccess,
} from '@/services/tracker/location';
import { startRecording } from '@/store/api/tracker';
import type { Sport } from '@vena/core/training';

import { LiveWorkout } from './LiveWorkout';
import { TrackerOptions } from './TrackerOptions';

const SPORTS = optionsOf<Sport>({ run: 'Run', ride: 'Ride' });

function Preparation(): ReactNode {
  const [dispatch, task] = [useAppDispatch(), useTask()];
  const [sport, setSport] = useState<Sport>('run');
  const [access, setAccess] = useState<LocationAccess>();
  useEffect(() => void getLocationAccess().then(setAccess, () => setAccess('unasked')), []);
  const start = (): Promise<void> => task.run(() => dispatch(startRecording(sport)));
  return (
    <Screen
      title="Tracker"
      footer={
        access === 'granted' && (
          <Button icon="play" label={`Start ${sport}`} busy={task.busy} onPress={start} />
        )
      }
    >
      {!access && <Skeleton />}
      {access === 'granted' && (
        <>
          <Chips label="Sport" options={SPORTS} selected={[sport]} onPick={setSport} />
          <TrackerOptions />
        </>
      )}
      {access && access !== 'granted' && (
        <AccessPrimer
          icon="navigate-outline"
          what="location"
          why="The tracker needs your precise location to measure distance and draw your route, and cannot start without it."
          blocked={access === 'denied'}
          onAsk={() => askForLocation().then(setAccess, () => setAccess('denied'))}
        />
      )}
      <Notice
        kind="danger"
        text={task.problem && 'Tracking could not start. Check that location is switched on.'}
      />
    </Screen>
  );
}

export function TrackerScreen(): ReactNode {
  const navigation = useNavigation();
  const recording = useAppSelector(state => state.tracker.recording);
  return recording ? (
    <LiveWorkout
      recording={recording}
      onSaved={() => navigation.dispatch(StackActions.replace('Workout', { id: recording.id }))}
    />
  ) : (
    <Preparation />
  );
}
