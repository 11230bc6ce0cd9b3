import { array, boolean, mixed, number, object, string } from 'yup';

import { dayField, decimalField } from '../api';
import type { Route } from './types';

export const SESSION_TYPES = ['run', 'ride', 'strength', 'mobility', 'rest'] as const;
export const TRAINING_GOALS = ['fitness', 'running', 'cycling', 'strength'] as const;
export const SPORTS = ['run', 'ride'] as const;
/** Keeps a route within a request's limits and the device's queue. */
export const MAX_ROUTE_POINTS = 2000;

const MINUTES = 'Enter whole minutes, from 1 to 600';

export const sessionSchema = object({
  date: dayField().required('Choose a day'),
  type: string().oneOf(SESSION_TYPES, 'Choose a kind').required('Choose a kind'),
  targetMin: decimalField()
    .required(MINUTES)
    .when('type', ([type], minutes) =>
      type === 'rest'
        ? minutes.transform(() => 0).default(0)
        : minutes.integer(MINUTES).min(1, MINUTES).max(600, MINUTES)
    ),
  done: boolean().default(false),
});

export const planSchema = object({
  goal: string().oneOf(TRAINING_GOALS, 'Choose a goal').required('Choose a goal'),
  /** Monday is 0. */
  freeDays: array(number().integer().min(0).max(6).required())
    .min(1, 'Choose at least one day')
    .max(7)
    .required('Choose at least one day'),
  /** Any day of the week to plan. */
  weekOf: dayField().required('Choose a week'),
});

function isCoordinate(point: unknown): boolean {
  if (!Array.isArray(point) || point.length !== 2) return false;
  return [180, 90].every(
    (limit, axis) => typeof point[axis] === 'number' && Math.abs(point[axis]) <= limit
  );
}

function isRoute(value: unknown): value is Route {
  const { type, coordinates, ...rest } = (value ?? {}) as Record<string, unknown>;
  return (
    type === 'MultiLineString' &&
    Object.keys(rest).length === 0 &&
    Array.isArray(coordinates) &&
    coordinates.every(line => Array.isArray(line) && line.length > 1 && line.every(isCoordinate))
  );
}

export const workoutSchema = object({
  type: string().oneOf(SPORTS).required(),
  startedAt: string()
    .datetime('Give the start as a UTC time')
    .required()
    .test('real', 'That time does not exist', time => !Number.isNaN(Date.parse(time))),
  durationS: number().integer().min(0).max(1e8).required(),
  distanceM: number().integer().min(0).max(1e8).required(),
  avgHr: number().integer().min(1).max(300).nullable().default(null),
  route: mixed(isRoute).typeError('The route must be a GeoJSON MultiLineString').required(),
});
