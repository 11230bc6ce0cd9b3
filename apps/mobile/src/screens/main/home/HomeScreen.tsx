import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import {
  Button,
  Card,
  Column,
  Disclaimer,
  IconDisc,
  ListRow,
  Notice,
  RoundButton,
  Row,
  Screen,
  Text,
} from '@/components/common';
import { useAccount, useAppDispatch, useToday } from '@/hooks';
import { outdated } from '@/store/slices/requests';

import { InboxButton, useLetterAction, useRetestAction } from './doctor';
import { JourneyProgress, useCheckInAction, useWeek12TestAction } from './journey';
import type { NextAction } from './nextAction';
import { OrderRow, useBookingAction } from './orders';
import { LatestResults, useBaselineAction, useCriticalAction } from './results';

function NextActionCard({ icon, title, text, urgent, buttons }: NextAction): ReactNode {
  return (
    <Card feature outline={urgent ? 'error' : undefined} testID="next-action">
      <Row gap="between">
        <IconDisc name={icon} tone={urgent ? 'error' : 'mint'} />
        <Column flex={1}>
          <Text type="strong" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text type="small" tone="secondary">
            {text}
          </Text>
        </Column>
      </Row>
      <Column gap="between">
        {buttons.map((button, index) => (
          <Button key={button.label} kind={index ? 'secondary' : 'primary'} {...button} />
        ))}
      </Column>
    </Card>
  );
}

export function HomeScreen(): ReactNode {
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const { name, sample } = useAccount();
  const today = new Date(useToday()).toLocaleDateString('en-GB', {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  const firstName = name?.trim().split(' ')[0];
  // Most pressing first.
  const next = [
    useCriticalAction(),
    useLetterAction(),
    useCheckInAction(),
    useBookingAction(),
    useRetestAction(),
    useWeek12TestAction(),
    useBaselineAction(),
  ].find(Boolean);
  return (
    <Screen
      overline={today}
      title={firstName ? `Hello, ${firstName}` : 'Hello'}
      onRefresh={() => dispatch(outdated())}
      actions={
        <>
          <InboxButton />
          <RoundButton icon="person-outline" label="Profile" onPress={() => navigate('Profile')} />
        </>
      }
    >
      {next && <NextActionCard {...next} />}
      <JourneyProgress />
      <LatestResults />
      <OrderRow />
      <ListRow
        icon="school-outline"
        title="Explore"
        detail="Short modules and explainers"
        onPress={() => navigate('Explore')}
      />
      {sample && <Notice text="This is a sample member. The results are made up." />}
      <Disclaimer />
    </Screen>
  );
}
