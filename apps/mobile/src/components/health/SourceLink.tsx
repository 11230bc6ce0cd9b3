import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Icon, Row, Text, Touchable } from '@/components/common';
import { useTask } from '@/hooks';
import { findEvidence } from '@vena/core/knowledge';

/** A citation that opens its publication. */
export function SourceLink({
  evidenceId,
  titled,
}: {
  evidenceId: string | null | undefined;
  titled?: boolean;
}): ReactNode {
  const { run, problem } = useTask();
  const evidence = findEvidence(evidenceId ?? '');
  if (!evidence) return null;
  return (
    <Touchable role="link" onPress={() => run(() => Linking.openURL(evidence.url))}>
      {titled && (
        <Text type="small" tone="secondary">
          {evidence.title ?? evidence.subject}
        </Text>
      )}
      <Row gap={6}>
        <Icon name="open-outline" size={16} tone="mint" />
        <Text type="small" tone="mint" fill>
          {evidence.citation}
        </Text>
      </Row>
      {problem && (
        <Text
          type="small"
          tone="error"
          selectable
        >{`No browser opened. The address is ${evidence.url}`}</Text>
      )}
    </Touchable>
  );
}
