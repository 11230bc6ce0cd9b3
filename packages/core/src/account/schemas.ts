import { array, boolean, object, string, type InferType } from 'yup';

import { dayField, decimalField, textField, todayOf } from '../api';
import { ageOn, isDay, isTimeZone } from '../dates';
import { UNIT_SYSTEMS } from '../units';
import { ACTIVITY_LEVELS, DIETS, GOALS, SEXES } from './types';

const email = textField(254)
  .lowercase()
  .required('Enter your email address')
  .email('Enter a valid email address');

export const CODE_DIGITS = 8;

const withoutSpaces = (text: unknown): unknown =>
  typeof text === 'string' ? text.replace(/\s/g, '') : text;

export const signInSchema = object({
  email,
  password: string().required('Enter your password').max(1024),
  /** From a member of staff's authenticator app. */
  code: string().transform(withoutSpaces).max(20),
});

export const newPasswordField = string()
  .required('Choose a password')
  .min(8, 'Use at least 8 characters')
  .max(1024, 'Use at most 1,024 characters');

export const registerSchema = object({
  email,
  password: newPasswordField,
  /** Registering records this consent; a form that asks for it may not send a refusal. */
  healthDataConsent: boolean().isTrue('Vena cannot read your results without this consent'),
});

export const emailCodeSchema = object({
  code: string()
    .transform(withoutSpaces)
    .required('Enter the code from the mail')
    .length(CODE_DIGITS, `The code has ${CODE_DIGITS} digits`),
});
export const forgottenSchema = object({ email });
export const resetSchema = emailCodeSchema.shape({ email, password: newPasswordField });
export const changePasswordSchema = object({
  current: string().required('Enter your current password').max(1024),
  password: newPasswordField,
});

export const appleSignInSchema = object({
  identityToken: string().required().max(8192),
  nonce: string().required().max(200),
  /** Needed only where this sign-in would create the account. */
  healthDataConsent: boolean(),
});

const TYPE_DELETE = 'Type DELETE, in capitals, to confirm';
export const deletionSchema = object({
  confirm: string().trim().required(TYPE_DELETE).oneOf(['DELETE'], TYPE_DELETE),
});

export const consentsSchema = object({
  analytics: boolean(),
  marketing: boolean(),
  research: boolean(),
  wearables: boolean(),
});

function between(low: number, high: number, unit: string) {
  const message = `Enter ${low} to ${high} ${unit}`;
  return decimalField().min(low, message).max(high, message).nullable();
}

const ownWords = array(textField(120).required()).max(40, 'List at most 40');

export const profileSchema = object({
  name: textField(80).nullable(),
  sex: string().oneOf(SEXES).nullable(),
  birthDate: dayField()
    .nullable()
    .test(
      'adult',
      'Vena is for adults of 18 and over',
      (day, { options }) => !isDay(day) || ageOn(day, todayOf(options)) >= 18
    ),
  heightCm: between(90, 250, 'cm'),
  weightKg: between(25, 400, 'kg'),
  goals: array(string().oneOf(GOALS).required()).max(GOALS.length),
  activity: string().oneOf(ACTIVITY_LEVELS).nullable(),
  sleepHours: between(2, 14, 'hours'),
  diet: string().oneOf(DIETS).nullable(),
  conditions: ownWords,
  medicines: ownWords,
  allergies: ownWords,
  pregnant: boolean(),
  units: string().oneOf(UNIT_SYSTEMS).nullable(),
  timeZone: textField(64)
    .nullable()
    .test('zone', 'Unknown time zone', zone => zone == null || isTimeZone(zone)),
  country: string()
    .uppercase()
    .matches(/^[A-Z]{2}$/, 'Use a two-letter country code')
    .nullable(),
  onboarded: boolean(),
});

export type SignInInput = InferType<typeof signInSchema>;
export type AppleSignInInput = InferType<typeof appleSignInSchema>;
export type RegisterInput = InferType<typeof registerSchema>;
export type ConsentsInput = InferType<typeof consentsSchema>;
export type ProfileInput = InferType<typeof profileSchema>;
