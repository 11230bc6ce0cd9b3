import { planSchema, sessionSchema, workoutSchema } from '@vena/core/training';

import { route } from '../http';
import type { Subject } from '../services';
import { deleteSession, generatePlan, loadSessions, loadTraining, saveSession } from './sessions';
import { deleteWorkout, listWorkouts, loadWorkout, saveWorkout } from './workouts';

export { loadSessions };

export const training: Subject = {
  routes: [
    route({
      method: 'GET',
      url: '/me/training',
      summary: 'The last plan, and the sessions from twelve weeks ago on',
      role: 'member',
      handle: ({ me }) => loadTraining(me),
    }),
    route({
      method: 'POST',
      url: '/me/training/plan',
      summary: 'Plan a week from a goal and free days',
      role: 'member',
      body: planSchema,
      handle: ({ me, body }) => generatePlan(me, body),
    }),
    route({
      method: 'PUT',
      url: '/me/training/sessions/:id',
      summary: 'Add, move or tick a session, under an id that the app chose',
      role: 'member',
      body: sessionSchema,
      handle: ({ me, params, body }) => saveSession(me, { ...body, id: params.id }),
    }),
    route({
      method: 'DELETE',
      url: '/me/training/sessions/:id',
      summary: 'Delete a session',
      role: 'member',
      handle: ({ me, params }) => deleteSession(me, params.id),
    }),
    route({
      method: 'GET',
      url: '/me/workouts',
      summary: 'The latest 200 workouts, without their routes',
      role: 'member',
      handle: async ({ me }) => ({ items: await listWorkouts(me) }),
    }),
    route({
      method: 'GET',
      url: '/me/workouts/:id',
      summary: 'A workout with its route',
      role: 'member',
      handle: ({ me, params }) => loadWorkout(me, params.id),
    }),
    route({
      method: 'PUT',
      url: '/me/workouts/:id',
      summary: 'Save a workout, under an id that the app chose',
      role: 'member',
      body: workoutSchema,
      handle: ({ me, params, body }) => saveWorkout(me, { ...body, id: params.id }),
    }),
    route({
      method: 'DELETE',
      url: '/me/workouts/:id',
      summary: 'Delete a workout',
      role: 'member',
      handle: ({ me, params }) => deleteWorkout(me, params.id),
    }),
  ],
};
