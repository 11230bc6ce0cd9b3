import type { LinkingOptions } from '@react-navigation/native';
import type { ComponentType } from 'react';

import { FEATURES } from './features';
import { lazyScreen } from './lazyScreen';
import type { StackParams } from './types';

function collect<Entry extends { load: () => Promise<unknown> }>(
  tables: (Record<string, Entry> | undefined)[]
) {
  return tables
    .flatMap(table => Object.entries(table ?? {}))
    .map(([name, entry]) => ({
      name,
      ...entry,
      ...lazyScreen(entry.load as () => Promise<ComponentType>),
    }));
}

type Values<Table> = NonNullable<NonNullable<Table>[keyof NonNullable<Table>]>;
type Feature = (typeof FEATURES)[number];

export const TABS = collect<Values<Feature['tabs']>>(FEATURES.map(feature => feature.tabs));
export const SCREENS = collect<Values<Feature['screens']>>(
  FEATURES.map(feature => feature.screens)
);

/** Loads every screen's code ahead, so that each opens at once and also offline. */
export async function preloadScreens(): Promise<void> {
  for (const { preload } of [...TABS, ...SCREENS]) await preload().catch(() => undefined);
}

function pathsOf(entries: { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(entries.map(({ name, path }) => [name, `app/${path}`]));
}

export const LINKING: LinkingOptions<StackParams> = {
  prefixes: ['vena://'],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(SCREENS) },
  },
};
