import type { List } from '@vena/core/api';
import type {
  PlanRequest,
  PlanSession,
  TrainingView,
  Workout,
  WorkoutSummary,
} from '@vena/core/training';

import { preview, resource, type Edit, type Preview, type Resource } from './resource';

export const TRAINING = resource<TrainingView>('/me/training');
export const WORKOUTS = resource<List<WorkoutSummary>>('/me/workouts');

export function workoutResource(id: string): Resource<Workout> {
  return resource(`${WORKOUTS.path}/${id}`);
}

export function generatePlan(request: PlanRequest): Edit {
  return {
    method: 'POST',
    path: `${TRAINING.path}/plan`,
    body: request,
    label: 'Your training plan',
  };
}

function replaceSession(id: string, ...added: PlanSession[]): Preview[] {
  return [
    preview(TRAINING, view => ({
      ...view,
      sessions: [...view.sessions.filter(other => other.id !== id), ...added],
    })),
  ];
}

export function saveSession(session: PlanSession): Edit {
  const { id, date, type, targetMin, done } = session;
  return {
    method: 'PUT',
    path: `${TRAINING.path}/sessions/${id}`,
    body: { date, type, targetMin, done },
    label: 'Your session',
    previews: replaceSession(id, session),
  };
}

export function deleteSession(id: string): Edit {
  return {
    method: 'DELETE',
    path: `${TRAINING.path}/sessions/${id}`,
    label: 'Deleting your session',
    previews: replaceSession(id),
  };
}

function replaceWorkout(id: string, ...added: WorkoutSummary[]): Preview[] {
  return [
    preview(WORKOUTS, ({ items }) => ({
      items: [...added, ...items.filter(other => other.id !== id)],
    })),
  ];
}

export function saveWorkout({ id, route, ...figures }: Workout): Edit {
  return {
    method: 'PUT',
    path: workoutResource(id).path,
    body: { ...figures, route },
    label: 'Your workout',
    previews: replaceWorkout(id, { id, ...figures }),
  };
}

export function deleteWorkout(id: string): Edit {
  return {
    method: 'DELETE',
    path: workoutResource(id).path,
    label: 'Deleting your workout',
    previews: replaceWorkout(id),
  };
}
