import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card, ListRow } from '@/components/common';
import { CycleHeading, nameWeekday } from '@/components/journey/CycleHeading';
import { TodayList } from '@/components/journey/TodayList';
import { useResource } from '@/hooks';
import { useCycle } from '@/hooks/useJourney';
import { JOURNEY } from '@/services/journey';
import { formatDay } from '@vena/core/dates';

import type { NextAction } from './nextAction';

export function useCheckInAction(): NextAction | null {
  const { navigate } = useNavigation();
  const calendar = useCycle()?.calendar;
  if (!calendar?.due) return null;
  const checkIn = { label: 'Check in', onPress: () => navigate('CheckIn') };
  if (calendar.asksToPause)
    return {
      icon: 'pause-outline',
      title: 'Would a pause help?',
      text: 'It has been three weeks or more since a check-in. There is nothing to catch up on.',
      buttons: [
        checkIn,
        { label: 'Pause or carry on', onPress: () => navigate('Tabs', { screen: 'Journey' }) },
      ],
    };
  return {
    icon: 'clipboard-outline',
    title: `Your week ${calendar.week} check-in is due`,
    text: `It takes under a minute, and is open until ${nameWeekday(calendar.closesOn)}.`,
    buttons: [checkIn],
  };
}

export function useWeek12TestAction(): NextAction | null {
  const { navigate } = useNavigation();
  const dated = useCycle();
  const days = dated?.cycle.needsRetest && dated.calendar.retestWindow;
  if (!days) return null;
  return {
    icon: 'water-outline',
    title: 'Plan your retest',
    text: `A draw between ${formatDay(days[0])} and ${formatDay(days[1])} shows what moved in time for week 12.`,
    buttons: [{ label: 'Book a test', onPress: () => navigate('Shop') }],
  };
}

export function JourneyProgress(): ReactNode {
  const { navigate } = useNavigation();
  const { data } = useResource(JOURNEY);
  const dated = useCycle();
  const open = () => navigate('Tabs', { screen: 'Journey' });
  if (data?.status === 'none')
    return (
      <ListRow
        icon="compass-outline"
        title="Start your Journey"
        detail="A 12-week plan that adapts each week"
        onPress={open}
      />
    );
  if (!dated) return null;
  return (
    <>
      <Card onPress={open} testID="journey-progress">
        <CycleHeading {...dated} leads />
      </Card>
      {dated.calendar.status === 'active' && <TodayList cycle={dated.cycle} />}
    </>
  );
}
