import type { IconName } from '@/components/common';
import type { Offer } from '@vena/core/knowledge';

export const ACTION_ICONS: Record<Offer['kind'], IconName> = {
  food: 'leaf-outline',
  supplement: 'medical-outline',
  training: 'barbell-outline',
  routine: 'time-outline',
  medical: 'medkit-outline',
};
