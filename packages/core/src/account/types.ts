import type { Day } from '../dates';
import type { UnitSystem } from '../units';

export const SEXES = ['female', 'male', 'other'] as const;
export const GOALS = ['heart_health', 'energy', 'sleep', 'fitness', 'weight', 'longevity'] as const;
export const ACTIVITY_LEVELS = ['sedentary', 'light', 'moderate', 'high'] as const;
export const DIETS = ['omnivore', 'pescatarian', 'vegetarian', 'vegan'] as const;
export const CONSENT_PURPOSES = ['analytics', 'marketing', 'research', 'wearables'] as const;

export type Role = 'member' | 'doctor' | 'admin';
export type Sex = (typeof SEXES)[number];
export type Goal = (typeof GOALS)[number];
export type ActivityLevel = (typeof ACTIVITY_LEVELS)[number];
export type Diet = (typeof DIETS)[number];
export type ConsentPurpose = (typeof CONSENT_PURPOSES)[number];
export type Consents = Record<ConsentPurpose, boolean>;

export interface Profile {
  name: string | null;
  sex: Sex | null;
  birthDate: Day | null;
  heightCm: number | null;
  weightKg: number | null;
  /** In the member's order of importance. */
  goals: Goal[];
  activity: ActivityLevel | null;
  sleepHours: number | null;
  diet: Diet | null;
  /** These three lists are in the member's own words. */
  conditions: string[];
  medicines: string[];
  allergies: string[];
  pregnant: boolean;
  /** Null until the app has sent its locale's default or the member has chosen. */
  units: UnitSystem | null;
  timeZone: string | null;
  /** ISO 3166-1 alpha-2, for emergency numbers and the order of dates on reports. */
  country: string | null;
}

export const EMPTY_PROFILE: Profile = {
  name: null,
  sex: null,
  birthDate: null,
  heightCm: null,
  weightKg: null,
  goals: [],
  activity: null,
  sleepHours: null,
  diet: null,
  conditions: [],
  medicines: [],
  allergies: [],
  pregnant: false,
  units: null,
  timeZone: null,
  country: null,
};

/** What `GET /me` and `PATCH /me` return. */
export interface Account extends Profile {
  id: string;
  email: string;
  role: Role;
  /** True for the fixed member behind "Explore with sample data". */
  sample: boolean;
  /** False until the consent screen and the lifestyle profile are behind the member. */
  onboarded: boolean;
  consents: Consents;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface SignInStatus {
  emailVerified: boolean;
  password: boolean;
  apple: boolean;
}

export interface ConsentChange {
  purpose: ConsentPurpose | 'health_data';
  granted: boolean;
  changedAt: string;
}

export const CONSENT_NAMES: Record<ConsentChange['purpose'], string> = {
  health_data: 'Health data',
  analytics: 'Analytics',
  marketing: 'Marketing',
  research: 'Research',
  wearables: 'Wearables',
};
