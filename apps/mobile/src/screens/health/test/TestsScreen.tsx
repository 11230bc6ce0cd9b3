import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import { Column, EmptyState, Screen } from '@/components/common';
import { TestRow } from '@/components/health';
import { useResource } from '@/hooks';
import { TEST_SUMMARIES } from '@/services/body';

export function TestsScreen(): ReactNode {
  const { navigate } = useNavigation();
  const tests = useResource(TEST_SUMMARIES);
  return (
    <Screen title="Your tests" scrolls={false} refreshing={tests.loading && Boolean(tests.data)}>
      <Loaded state={tests} skeleton={[78, 78, 78]}>
        {({ items }) => (
          <FlashList
            data={items}
            keyExtractor={test => test.id}
            ListEmptyComponent={
              <EmptyState
                icon="flask-outline"
                title="No tests yet"
                text="Upload a lab report from My Body."
              />
            }
            renderItem={({ item }) => (
              <Column paddingBottom="between">
                <TestRow test={item} onPress={() => navigate('Test', { id: item.id })} />
              </Column>
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
