import type { IconName } from '@/components/common';

/** What Home's leading card asks the member to do. */
export interface NextAction {
  icon: IconName;
  title: string;
  text: string;
  urgent?: boolean;
  buttons: { label: string; onPress: () => unknown }[];
}
