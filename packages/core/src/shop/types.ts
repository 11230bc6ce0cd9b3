import type { MarkerCode } from '../markers';

export interface Product {
  id: string;
  kind: 'membership' | 'single' | 'addon';
  name: string;
  description: string;
  priceCents: number;
  /** ISO 4217. */
  currency: string;
  markerCodes: MarkerCode[];
}

export interface GiftCode {
  id: string;
  /** Its last four characters. The whole code is shown once, when it is made. */
  ending: string;
  productName: string;
  expiresAt: string;
  redeemed: boolean;
}
