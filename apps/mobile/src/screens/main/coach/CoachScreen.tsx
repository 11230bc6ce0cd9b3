import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { Loaded } from '@/components/app/Loaded';
import {
  Button,
  Column,
  Confirm,
  EmptyState,
  Notice,
  RoundButton,
  Screen,
  Text,
} from '@/components/common';
import { useAccount, useToday } from '@/hooks';
import type { ScreenProps, StackParams, TabParams } from '@/navigation/types';
import type { Exchange } from '@vena/core/coach';
import { dayIn, formatDay } from '@vena/core/dates';

import { Composer } from './Composer';
import { ExchangeView } from './ExchangeView';
import { Suggestions } from './Suggestions';
import { useCoach } from './useCoach';
import { useHistory } from './useHistory';

export function CoachScreen({ route }: ScreenProps<'Coach'>): ReactNode {
  const navigation = useNavigation<NavigationProp<StackParams & TabParams, 'Coach'>>();
  const { timeZone } = useAccount();
  const today = useToday();
  const history = useHistory();
  const coach = useCoach(history.add);
  const scroller = useRef<ScrollView>(null);
  const [clearing, setClearing] = useState(false);

  const { live, unfinished } = coach;
  // Where the server holds the whole of a reply that broke off here, that one is shown.
  const stored = history.exchanges.filter(({ id }) => id !== live?.id);
  const broken = unfinished.filter(
    ({ id }) => id !== live?.id && !stored.some(exchange => exchange.id === id)
  );
  const exchanges = [...stored, ...broken, ...(live ? [live] : [])];
  const canAsk = coach.reachable && !live;

  const handedOver = route.params?.question;
  const askHandedOver = useEffectEvent((question: string) => {
    navigation.setParams({ question: undefined });
    coach.ask(question);
  });
  useEffect(() => {
    if (handedOver && canAsk) askHandedOver(handedOver);
  }, [handedOver, canAsk]);

  // A long reply is read from its top, so the view follows the newest question and not the last line.
  const follow = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (!history.task.busy)
      scroller.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  };
  const dayOf = (exchange?: Exchange): string | undefined =>
    exchange && dayIn(timeZone, new Date(exchange.createdAt));

  function renderExchange(exchange: Exchange, index: number): ReactNode {
    const day = dayOf(exchange) ?? today;
    return (
      <View key={exchange.id} onLayout={index === exchanges.length - 1 ? follow : undefined}>
        <Column gap="between" paddingTop="xs">
          {day !== dayOf(exchanges[index - 1]) && (
            <Text type="caption" tone="muted" centred>
              {day === today ? 'Today' : formatDay(day)}
            </Text>
          )}
          <ExchangeView
            exchange={exchange}
            arriving={exchange === live}
            onResend={canAsk ? () => coach.ask(exchange.question, exchange.id) : null}
          />
        </Column>
      </View>
    );
  }

  return (
    <Screen
      overline="From your own data"
      title="Coach"
      scrollRef={scroller}
      footer={<Composer coach={coach} />}
      actions={
        <>
          {exchanges.length > 0 && (
            <RoundButton
              icon="trash-outline"
              label="Clear the conversation"
              disabled={Boolean(live)}
              onPress={() => setClearing(true)}
            />
          )}
          <RoundButton
            icon="bookmark-outline"
            label="Memories"
            onPress={() => navigation.navigate('Memories')}
          />
        </>
      }
    >
      <Notice kind="danger" text={history.task.problem} />
      {history.loadEarlier && (
        <Button
          kind="link"
          label="Show earlier messages"
          busy={history.task.busy}
          onPress={history.loadEarlier}
        />
      )}
      {exchanges.length === 0 && (
        <Loaded state={history.latest}>
          {() => (
            <EmptyState
              icon="chatbubble-ellipses-outline"
              title="Ask about your own numbers"
              text="Your results, sleep and training, and what to do about them. Tell the coach of an allergy, injury or diet and it will remember."
            />
          )}
        </Loaded>
      )}
      {exchanges.map(renderExchange)}
      {canAsk && !exchanges.at(-1)?.emergency && (
        <Suggestions
          asked={exchanges.map(({ question }) => question)}
          count={exchanges.length > 0 ? 2 : 4}
          onAsk={coach.ask}
        />
      )}
      {clearing && (
        <Confirm
          title="Clear the conversation?"
          text="Every message is deleted for good. Memories stay until you delete them."
          action="Clear"
          onClose={() => setClearing(false)}
          onConfirm={() => {
            coach.discardUnfinished();
            return history.clear();
          }}
        />
      )}
    </Screen>
  );
}
