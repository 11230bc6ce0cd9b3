import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactNode } from 'react';

import { Button, Confirm, Notice, Screen } from '@/components/common';
import { useAppDispatch, useAppSelector, useTask } from '@/hooks';
import {
  discardRecording,
  pauseRecording,
  resumeRecording,
  saveRecording,
} from '@/store/api/tracker';
import { countSeconds, type Recording } from '@vena/core/tracker';
import { SESSION_NAMES } from '@vena/core/training';

import { Figures } from './Figures';
import { RouteMap } from './RouteMap';
import { TrackerOptions } from './TrackerOptions';

const AWAKE_TAG = 'tracker';
const SIGNAL_LOST_MS = 20_000;

function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 500);
    return () => clearInterval(timer);
  }, []);
  return now;
}

function useAwakeScreen(wanted: boolean): void {
  useEffect(() => {
    if (!wanted) return;
    // A browser may refuse either call.
    activateKeepAwakeAsync(AWAKE_TAG).catch(() => undefined);
    return () => void deactivateKeepAwake(AWAKE_TAG).catch(() => undefined);
  }, [wanted]);
}

export function LiveWorkout({
  recording,
  onSaved,
}: {
  recording: Recording;
  onSaved: () => void;
}): ReactNode {
  const [dispatch, task, now] = [useAppDispatch(), useTask(), useNow()];
  const { heartRate, keepAwake } = useAppSelector(state => state.tracker);
  const [discarding, setDiscarding] = useState(false);
  const { type, distanceM, lines, bearing, resumedAt } = recording;
  const paused = resumedAt === null;
  const searching = !paused && (!bearing || now - bearing.last.time > SIGNAL_LOST_MS);
  useAwakeScreen(keepAwake && !paused);
  const controls = paused ? (
    <>
      <Button
        icon="play"
        label="Resume"
        disabled={task.busy}
        onPress={() => task.run(() => dispatch(resumeRecording()))}
      />
      <Button
        kind="secondary"
        label="Finish and save"
        busy={task.busy}
        onPress={() => task.run(() => dispatch(saveRecording(recording)).then(onSaved))}
      />
    </>
  ) : (
    <Button icon="pause" label="Pause" onPress={() => task.run(() => dispatch(pauseRecording()))} />
  );
  return (
    <Screen title={paused ? 'Paused' : SESSION_NAMES[type]} footer={controls}>
      <Notice kind="danger" text={task.problem} />
      <Figures
        type={type}
        seconds={countSeconds(recording, now)}
        metres={distanceM}
        rate={heartRate}
        rateLabel="Heart rate"
      />
      <Notice
        icon="navigate-outline"
        text={searching ? 'Looking for a good GPS signal. Open sky helps.' : null}
      />
      <RouteMap lines={lines} />
      <TrackerOptions />
      {paused && (
        <Button kind="danger" compact label="Discard workout" onPress={() => setDiscarding(true)} />
      )}
      {discarding && (
        <Confirm
          title="Discard this workout?"
          text="Its time and route are not saved."
          action="Discard"
          onConfirm={() => dispatch(discardRecording())}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Screen>
  );
}
