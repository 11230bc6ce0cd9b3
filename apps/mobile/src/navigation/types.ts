import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';

import type { IconName } from '@/components/common';

/** Each feature adds its routes and their parameters to these two by augmentation. */
export interface TabRoutes {
  Home: undefined;
}

export interface StackRoutes {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

export type TabParams = { [Name in keyof TabRoutes]: TabRoutes[Name] };
export type StackParams = { [Name in keyof StackRoutes]: StackRoutes[Name] };
type AllParams = TabParams & StackParams;

export interface ScreenProps<Name extends keyof AllParams> {
  route: { params: AllParams[Name] };
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation is typed through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}

export interface ScreenEntry<Name extends keyof AllParams> {
  /** Under `/app/` on the web, and `vena://app/` on a phone. */
  path: string;
  load: () => Promise<ComponentType<ScreenProps<Name>>>;
  /** Slides up, and cannot be swiped away. */
  modal?: boolean;
}

export interface TabEntry<Name extends keyof TabParams> extends ScreenEntry<Name> {
  label: string;
  /** The filled icon; the idle tab shows its outline. */
  icon: IconName;
}

/** What one part of the product adds to the app. Listed in features/index.ts. */
export interface Feature {
  tabs?: { [Name in keyof TabParams]?: TabEntry<Name> };
  screens?: { [Name in keyof StackParams]?: ScreenEntry<Name> };
  /** Mounted, with nothing to show, for as long as a member is signed in. */
  background?: ComponentType;
}
