import {
  MARKER_CODES,
  MARKERS,
  PANEL_CODES,
  type AddOn,
  type MarkerCode,
} from '@vena/core/markers';
import type { Product } from '@vena/core/shop';

function markersOf(addOn: AddOn): MarkerCode[] {
  return MARKER_CODES.filter(code => MARKERS[code].addOn === addOn);
}

/** What a new database sells. The prices are starting values for the operator to replace. */
export const FIRST_PRODUCTS: Omit<Product, 'id' | 'currency'>[] = [
  {
    kind: 'membership',
    name: 'Membership',
    description:
      'One full blood test a year at a partner location, with results and follow-up in the app.',
    priceCents: 19900,
    markerCodes: PANEL_CODES,
  },
  {
    kind: 'single',
    name: 'Single test',
    description: 'The full panel once: for a baseline, or a retest at any time.',
    priceCents: 14900,
    markerCodes: PANEL_CODES,
  },
  {
    kind: 'addon',
    name: 'Hormones',
    description: 'Sex and stress hormones, from the same draw.',
    priceCents: 7900,
    markerCodes: markersOf('hormones'),
  },
  {
    kind: 'addon',
    name: 'Iron',
    description: 'Iron stores and transport, from the same draw.',
    priceCents: 2900,
    markerCodes: markersOf('iron'),
  },
  {
    kind: 'addon',
    name: 'Hereditary heart risk',
    description: 'Lipoprotein(a) and related markers, from the same draw.',
    priceCents: 4900,
    markerCodes: markersOf('heart'),
  },
  {
    kind: 'addon',
    name: 'Advanced markers',
    description: 'A closer look at insulin, kidneys, thyroid and more, from the same draw.',
    priceCents: 6900,
    markerCodes: markersOf('advanced'),
  },
];
