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
