import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Chips, optionsOf } from '@/components/common';

import { ConsolePage } from '../ConsolePage';

const PAGES = {
  AdminOrders: 'Orders',
  AdminLocations: 'Locations',
  AdminProducts: 'Catalogue',
  AdminGifts: 'Gift codes',
};

export function AdminPage({ children }: { children: ReactNode }): ReactNode {
  const { navigate } = useNavigation();
  const name = useRoute().name as keyof typeof PAGES;
  return (
    <ConsolePage
      title={PAGES[name]}
      menu={
        <Chips
          label="Page"
          options={optionsOf(PAGES)}
          selected={[name]}
          onPick={page => navigate(page)}
        />
      }
    >
      {children}
    </ConsolePage>
  );
}
