import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Column,
  EmergencyCard,
  Icon,
  Notice,
  Row,
  Text,
  Touchable,
} from '@/components/common';
import { SourceLink } from '@/components/health/SourceLink';
import { PALETTE, SPACE } from '@/constants';
import { DISCLAIMER } from '@vena/core/api';
import type { Exchange } from '@vena/core/coach';

import { MarkerCards } from './MarkerCards';

const BULLET = '• ';

function ReplyText({ text }: { text: string }): ReactNode {
  return text
    .trim()
    .split(/\n{2,}/)
    .map((paragraph, index) => (
      <Column key={index} gap={6}>
        {paragraph.split('\n').map((line, at) =>
          line.startsWith(BULLET) ? (
            <Row key={at} alignItems="flex-start">
              <Text aria-hidden tone="mint">
                •
              </Text>
              <Text selectable fill>
                {line.slice(BULLET.length)}
              </Text>
            </Row>
          ) : (
            <Text key={at} selectable>
              {line}
            </Text>
          )
        )}
      </Column>
    ));
}

interface ExchangeProps {
  exchange: Exchange;
  arriving: boolean;
  /** Null while nothing can be sent. */
  onResend: (() => void) | null;
}

export function ExchangeView({ exchange, arriving, onResend }: ExchangeProps): ReactNode {
  const navigation = useNavigation();
  const { question, reply, status, emergency, markers, sources, remembered } = exchange;
  const disclaimer = (
    <Text type="caption" tone="secondary">
      {DISCLAIMER}
    </Text>
  );
  return (
    <Column gap="sm">
      <Column
        alignSelf="flex-end"
        maxWidth="85%"
        paddingHorizontal="md"
        paddingVertical={10}
        borderRadius="card"
        borderBottomRightRadius={4}
        backgroundColor={PALETTE.mint}
      >
        <Text selectable tone="ink">
          {question}
        </Text>
      </Column>
      {emergency && (
        <>
          <EmergencyCard advice={emergency} />
          {disclaimer}
        </>
      )}
      {!emergency && (arriving || reply !== '') && (
        <Card testID="coach-reply">
          <Column gap="between" aria-live="polite" aria-busy={arriving}>
            {reply !== '' && <ReplyText text={reply} />}
          </Column>
          {arriving && (
            <ActivityIndicator
              aria-label="The coach is writing"
              color={PALETTE.mint}
              style={styles.spinner}
            />
          )}
          {sources.length > 0 && (
            <Column>
              {sources.map(id => (
                <SourceLink key={id} evidenceId={id} />
              ))}
            </Column>
          )}
          {disclaimer}
        </Card>
      )}
      {status === 'stopped' && (
        <Text type="caption" tone="secondary">
          You stopped this reply.
        </Text>
      )}
      {status === 'unfinished' && !arriving && (
        <Notice kind="attention" title="Unfinished" text="The reply did not arrive in full.">
          <Button
            kind="secondary"
            compact
            icon="refresh"
            label="Resend"
            disabled={!onResend}
            onPress={() => onResend?.()}
          />
        </Notice>
      )}
      {markers.length > 0 && <MarkerCards codes={markers} />}
      {remembered.map(({ id, summary }) => (
        <Touchable key={id} onPress={() => navigation.navigate('Memories')} style={styles.memory}>
          <Icon name="bookmark" size={16} tone="mint" />
          <Text type="small" tone="secondary" fill>{`Remembered: ${summary}`}</Text>
          <Icon name="chevron-forward" size={16} tone="muted" />
        </Touchable>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'flex-start' },
  memory: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
});
