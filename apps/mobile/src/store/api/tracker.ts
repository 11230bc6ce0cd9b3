import { randomUUID } from 'expo-crypto';

import { speak } from '@/services/tracker/cues';
import { endOnLockScreen, showOnLockScreen } from '@/services/tracker/lockScreen';
import { startTracking, stopTracking } from '@/services/tracker/positions';
import { strap } from '@/services/tracker/strap';
import { saveWorkout, workoutResource } from '@/services/training';
import {
  addFix,
  addHeartRate,
  beginRecording,
  findCue,
  pause,
  recover,
  resume,
  summarise,
  type Fix,
  type Recording,
} from '@vena/core/tracker';
import type { Sport } from '@vena/core/training';

import type { Thunk } from '..';
import { sendEdit } from './edits';
import { cached } from '../slices/cache';
import { trackerChanged } from '../slices/tracker';

const CHECKPOINT_MS = 5000;

/** False until this run of the app has taken charge of the recording. */
let inCharge = false;
let checkpointAt = 0;
let leaveStrap: (() => void) | undefined;

/** Timers may not run behind a locked screen, so storing is driven by the changes themselves. */
function change(apply: (recording: Recording) => Recording): Thunk {
  return async (dispatch, getState, { save }) => {
    const before = getState().tracker.recording;
    if (!before) return;
    const recording = apply(before);
    dispatch(trackerChanged({ recording }));
    const cue = findCue(before, recording);
    if (cue) void speak(cue);
    const due = Math.abs(Date.now() - checkpointAt) >= CHECKPOINT_MS;
    if (!due && !cue && recording.resumedAt === before.resumedAt) return;
    checkpointAt = Date.now();
    await Promise.all([save(), showOnLockScreen(recording)]);
  };
}

export function recordFixes(fixes: Fix[]): Thunk {
  return async (dispatch, getState) => {
    if (!getState().session.account || !getState().tracker.recording) return stopTracking();
    const revived = dispatch(reviveRecording());
    await Promise.all([revived, dispatch(change(recording => fixes.reduce(addFix, recording)))]);
  };
}

function listenToStrap(): Thunk<void> {
  return (dispatch, getState) => {
    leaveStrap?.();
    const { strapId, recording } = getState().tracker;
    dispatch(trackerChanged({ heartRate: null }));
    leaveStrap =
      strapId && recording
        ? strap?.listen(strapId, heartRate => {
            const current = getState().tracker.recording;
            dispatch(
              trackerChanged({
                heartRate,
                recording: current && heartRate ? addHeartRate(current, heartRate) : current,
              })
            );
          })
        : undefined;
  };
}

export function chooseStrap(strapId: string | null): Thunk<void> {
  return dispatch => {
    dispatch(trackerChanged({ strapId }));
    dispatch(listenToStrap());
  };
}

function track(): Thunk {
  return dispatch => startTracking(fixes => dispatch(recordFixes(fixes)));
}

export function startRecording(type: Sport): Thunk {
  return async (dispatch, _getState, { save }) => {
    const recording = beginRecording(randomUUID(), type, Date.now());
    inCharge = true;
    dispatch(trackerChanged({ recording }));
    try {
      await dispatch(track());
    } catch (error) {
      dispatch(trackerChanged({ recording: null }));
      throw error;
    }
    dispatch(listenToStrap());
    await Promise.all([save(), showOnLockScreen(recording)]);
  };
}

export function pauseRecording(): Thunk {
  return async dispatch => {
    await dispatch(change(recording => pause(recording, Date.now())));
    await stopTracking();
  };
}

export function resumeRecording(): Thunk {
  return async dispatch => {
    await dispatch(track());
    await dispatch(change(recording => resume(recording, Date.now())));
  };
}

/** After the app was ended in the middle of a workout. */
export function reviveRecording(): Thunk {
  return async (dispatch, getState) => {
    if (inCharge) return;
    inCharge = true;
    await dispatch(change(recording => recover(recording, Date.now())));
    dispatch(listenToStrap());
    if (!getState().tracker.recording?.resumedAt) return stopTracking();
    await dispatch(track()).catch(() => dispatch(pauseRecording()));
  };
}

/** Android also unmounts the screens of an app that is swiped away, and then tracking goes on. */
export function releaseSensors(): Thunk {
  return async (_dispatch, getState) => {
    if (getState().session.account && getState().tracker.recording) return;
    inCharge = false;
    leaveStrap?.();
    leaveStrap = undefined;
    await Promise.all([stopTracking(), endOnLockScreen()]);
  };
}

export function discardRecording(): Thunk {
  return async (dispatch, _getState, { save }) => {
    dispatch(trackerChanged({ recording: null, heartRate: null }));
    await save();
  };
}

/** The recording is let go only once the server or the queue holds the workout. */
export function saveRecording(recording: Recording): Thunk {
  return async dispatch => {
    const workout = summarise(recording, Date.now());
    await dispatch(sendEdit(saveWorkout(workout)));
    dispatch(
      cached({ path: workoutResource(workout.id).path, data: workout, fetchedAt: Date.now() })
    );
    await dispatch(discardRecording());
  };
}
