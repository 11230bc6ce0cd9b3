import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow, Notice, Pill } from '@/components/common';
import { useResource } from '@/hooks';
import { INBOX } from '@/services/doctor';
import { REVIEW_TEXTS } from '@vena/core/doctor';

/** Where a test's review stands, and the way to its letter. Nothing for a test that needs none. */
export function ReviewNotice({ testId }: { testId: string }): ReactNode {
  const { navigate } = useNavigation();
  const { data } = useResource(INBOX);
  const waiting = data?.waiting.find(review => review.testId === testId);
  const thread = data?.items.find(item => item.testId === testId);
  return (
    <>
      <Notice kind="attention" icon="time-outline" text={waiting && REVIEW_TEXTS[waiting.state]} />
      {thread && (
        <ListRow
          icon="document-text-outline"
          title={`A letter from ${thread.doctorName}`}
          detail={waiting ? undefined : REVIEW_TEXTS.reviewed}
          trailing={thread.unread && <Pill solid tone="mint" label="Unread" />}
          onPress={() => navigate('Thread', { id: testId })}
        />
      )}
    </>
  );
}
