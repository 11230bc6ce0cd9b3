import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/common';

export function CycleRow(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon="calendar-outline"
      title="Cycle"
      detail="Periods, symptoms and mood"
      onPress={() => navigate('Cycle')}
    />
  );
}
