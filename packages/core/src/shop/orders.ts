import type { Day } from '../dates';
import type { MarkerCode } from '../markers';
import type { Product } from './types';

export const ORDER_STATUSES = [
  'awaiting_payment',
  'paid',
  'scheduled',
  'drawn',
  'resulted',
  'cancelled',
  'refunded',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export interface Appointment {
  id: string;
  startsAt: string;
  status: 'booked' | 'completed' | 'missed' | 'cancelled';
  location: {
    id: string;
    name: string;
    address: string;
    postcode: string;
    town: string;
    timeZone: string;
  };
}

/** What was bought, as it was then. */
export interface OrderContent {
  items: Pick<Product, 'id' | 'kind' | 'name' | 'priceCents'>[];
  markerCodes: MarkerCode[];
}

export interface Order extends OrderContent {
  id: string;
  status: OrderStatus;
  /** What is left to pay after credits. */
  totalCents: number;
  creditsUsedCents: number;
  currency: string;
  paymentRef: string | null;
  /** The latest one, unless it was cancelled. */
  appointment: Appointment | null;
  testId: string | null;
  createdAt: string;
  changedAt: string;
}

export interface StaffOrder extends Order {
  memberName: string | null;
  memberEmail: string;
}

export interface Membership {
  endsOn: Day;
  testsRemaining: number;
}

export interface Wallet {
  referralCode: string;
  creditsCents: number;
  /** No friend's code has been entered, and no lab test has been resulted. */
  mayBeReferred: boolean;
  /** The running membership, if any. */
  membership: Membership | null;
}

export const CURRENCY = 'EUR';
export const REFERRAL_CREDIT_CENTS = 2000;

export function formatPrice(cents: number, currency = CURRENCY): string {
  return new Intl.NumberFormat('en-GB', { style: 'currency', currency }).format(cents / 100);
}

/** Codes are compared without case, spaces or dashes, and with the letters that look like digits read as those. */
export function normaliseCode(typed: string): string {
  return typed
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export function formatCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
