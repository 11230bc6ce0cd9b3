import type { ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import { Screen } from '@/components/common';
import { useResource } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { PRODUCTS, WALLET } from '@/services/shop';
import { isMarkerCode } from '@vena/core/markers';

import { Basket } from './Basket';

export function ShopScreen({ route }: ScreenProps<'Shop'>): ReactNode {
  const [products, wallet] = [useResource(PRODUCTS), useResource(WALLET)];
  if (products.data && wallet.data) {
    return (
      <Basket
        products={products.data.items}
        wallet={wallet.data}
        markers={route.params?.markers?.split(',').filter(isMarkerCode) ?? []}
      />
    );
  }
  return (
    <Screen title="Shop">
      <Loaded<unknown> state={products.data ? wallet : products}>{() => null}</Loaded>
    </Screen>
  );
}
