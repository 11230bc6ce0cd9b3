import type { ReactNode } from 'react';

import type { List } from '@vena/core/api';
import { MARKERS } from '@vena/core/markers';
import type { Product } from '@vena/core/shop';
import { Loaded } from '@/components/app/Loaded';
import { Card, Screen, SplitRow, Text } from '@/components/common';
import { useResource } from '@/hooks';
import { resource } from '@/services/resource';

export function ShopScreen(): ReactNode {
  const products = useResource(resource<List<Product>>('/products'));
  return (
    <Screen title="Shop">
      <Loaded state={products}>
        {({ items }) =>
          items.map(({ id, name, description, priceCents, currency, markerCodes }) => (
            <Card key={id}>
              <SplitRow>
                <Text type="strong">{name}</Text>
                <Text type="strong" tone="mint">
                  {new Intl.NumberFormat('en-GB', { style: 'currency', currency }).format(
                    priceCents / 100
                  )}
                </Text>
              </SplitRow>
              <Text tone="secondary">{description}</Text>
              <Text type="small" tone="muted">
                {markerCodes.map(code => MARKERS[code].name).join(', ')}
              </Text>
            </Card>
          ))
        }
      </Loaded>
    </Screen>
  );
}
