import { createTamagui } from '@tamagui/core';

import { PALETTE, RADIUS, SPACE } from '@/constants';

export const tamagui = createTamagui({
  tokens: { color: PALETTE, space: SPACE, radius: RADIUS, size: {}, zIndex: {} },
  themes: { dark: { background: PALETTE.indigo, color: PALETTE.text } },
  fonts: {},
  settings: { disableSSR: true },
});

type VenaTamagui = typeof tamagui;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui is typed by augmentation.
  interface TamaguiCustomConfig extends VenaTamagui {}
}
