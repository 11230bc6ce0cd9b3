import { array, boolean, object, string, type InferType } from 'yup';

import { dayField, decimalField, textField, todayOf } from '../api';
import { isDay, isTimeZone } from '../dates';
import { MARKER_CODES } from '../markers';
import { testSchema } from '../results';
import { parseHours } from './booking';

const id = string().uuid().required();

export const orderSchema = object({ productIds: array(id).required().max(20) });
export const paymentSchema = object({ paymentRef: textField(200).required() });
export const codeSchema = object({ code: textField(60).required('Enter the code') });
export const appointmentSchema = object({
  locationId: id,
  startsAt: string().datetime({ allowOffset: true }).required(),
});
export const locationQuerySchema = object({ search: textField(60) });

export const giftCodeSchema = object({
  productId: string().uuid().required('Choose a product'),
  expiresAt: dayField()
    .required('Choose the last day')
    .test(
      'ahead',
      'That day has passed',
      (day, { options }) => !isDay(day) || day >= todayOf(options)
    ),
});

export const productSchema = object({
  kind: string()
    .oneOf(['membership', 'single', 'addon'] as const)
    .required('Choose a kind'),
  name: textField(80).required('Enter a name'),
  description: textField(400).default(''),
  priceCents: decimalField()
    .integer('Enter whole cents')
    .min(0)
    .max(10_000_000)
    .required('Enter a price'),
  markerCodes: array(string().oneOf(MARKER_CODES).required())
    .required()
    .min(1, 'Choose at least one marker')
    .max(MARKER_CODES.length),
  onSale: boolean().default(true),
});

function degrees(limit: number) {
  const message = `Enter degrees from -${limit} to ${limit}`;
  // Degrees never reach a thousand, so a comma is always the decimal mark.
  return decimalField()
    .transform((cast: unknown, typed: unknown) =>
      typeof typed === 'string' && typed.trim()
        ? Number(typed.replace(',', '.').replace('−', '-'))
        : cast
    )
    .min(-limit, message)
    .max(limit, message)
    .required(message);
}

export const locationSchema = object({
  name: textField(120).required('Enter a name'),
  address: textField(200).required('Enter the street address'),
  postcode: textField(16).required('Enter the postcode'),
  town: textField(80).required('Enter the town'),
  lat: degrees(90),
  lng: degrees(180),
  timeZone: textField(64)
    .required('Enter a time zone')
    .test('zone', 'Use a name such as Europe/Berlin', zone => !zone || isTimeZone(zone)),
  hours: textField(300)
    .required('Enter the opening hours')
    .test(
      'hours',
      'Write them as Mon-Fri 07:00-11:00; Sat 08:00-10:00',
      text => !text || parseHours(text) !== null
    ),
  seats: decimalField().integer('Enter a whole number').min(1).max(50).default(1),
  open: boolean().default(true),
});

/** Whose results these are, copied from the laboratory's report. */
export const patientSchema = object({
  name: textField(120).required('Enter the name on the report'),
  birthDate: dayField().required('Enter the birth date on the report'),
});

export const labResultsSchema = testSchema.shape({ patient: patientSchema });

export const ORDER_VIEWS = ['payment', 'booked', 'drawn', 'overdue', 'all'] as const;
export type OrderView = (typeof ORDER_VIEWS)[number];

export const staffOrdersQuerySchema = object({
  view: string().oneOf(ORDER_VIEWS).default('all'),
  email: textField(254).lowercase(),
  cursor: decimalField().integer().min(0).default(0),
});

export type LocationInput = InferType<typeof locationSchema>;
export type PatientInput = InferType<typeof patientSchema>;
