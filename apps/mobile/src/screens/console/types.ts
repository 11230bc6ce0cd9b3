import type { ComponentType } from 'react';

import type { ScreenProps, StackParams } from '@/navigation/types';

/** One role's console. Its first screen is where it opens; paths are under `/console/`. */
export type ConsoleScreens = {
  [Name in keyof StackParams]?: { path: string; Component: ComponentType<ScreenProps<Name>> };
};
