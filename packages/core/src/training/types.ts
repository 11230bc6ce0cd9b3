import type { InferType } from 'yup';

import type { planSchema, sessionSchema, SPORTS, workoutSchema } from './schemas';

export type Sport = (typeof SPORTS)[number];
export type PlanRequest = InferType<typeof planSchema>;
export type PlanSession = InferType<typeof sessionSchema> & {
  id: string;
  /** Made by a plan and not moved or resized since, so a new plan may replace it. */
  generated: boolean;
};

/** The last plan that was made, with the reasons for it. `weekOf` is its Monday. */
export interface Plan extends PlanRequest {
  reasons: string[];
}

/** What `GET /me/training` returns. */
export interface TrainingView {
  plan: Plan | null;
  sessions: PlanSession[];
}

export type Coordinate = [longitude: number, latitude: number];

/** GeoJSON (RFC 7946), with one line for each stretch between pauses. */
export interface Route {
  type: 'MultiLineString';
  coordinates: Coordinate[][];
}

export type Workout = InferType<typeof workoutSchema> & { id: string };
export type WorkoutSummary = Omit<Workout, 'route'>;
