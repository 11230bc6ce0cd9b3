import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import { Button, Chips, EmptyState, Notice, Screen, Text } from '@/components/common';
import { useAccount, useAppDispatch, useOnline, useResource, useTask } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { slotsResource } from '@/services/shop';
import { sendNow } from '@/store/api/direct';
import { formatSlot, type Location } from '@vena/core/shop';

import { FASTING } from './orderText';
import { PlacePicker } from './PlacePicker';

function SlotPicker({
  orderId,
  place,
  onBack,
}: {
  orderId: string;
  place: Location;
  onBack: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const { run, busy, problem } = useTask();
  const state = useResource(slotsResource(place.id));
  const [pickedDay, setDay] = useState<string>();
  const [startsAt, setStartsAt] = useState<string>();
  const slots = (state.data?.items ?? []).map(value => ({
    value,
    ...formatSlot(value, place.timeZone),
  }));
  const days = [...new Set(slots.map(slot => slot.day))];
  const day = pickedDay ?? days[0];
  const chosen = slots.find(slot => slot.value === startsAt);

  async function book(): Promise<void> {
    await dispatch(
      sendNow('PUT', `/me/orders/${orderId}/appointment`, { locationId: place.id, startsAt })
    );
    navigation.dispatch(StackActions.popTo('Orders'));
  }

  const footer = (
    <>
      <Notice kind="danger" text={problem} />
      <Button
        label={chosen ? `Book ${chosen.day}, ${chosen.time}` : 'Choose a time'}
        busy={busy}
        disabled={!chosen || !online}
        onPress={() => run(book)}
      />
    </>
  );
  return (
    <Screen title="Choose a time" onBack={onBack} footer={footer}>
      <Text type="strong">{place.name}</Text>
      <Text
        type="small"
        tone="secondary"
      >{`${place.address}, ${place.postcode} ${place.town}. Times are local there.`}</Text>
      <Loaded state={state}>
        {() =>
          days.length ? (
            <>
              <Chips
                kind="tab"
                label="Day"
                options={days.map(label => ({ value: label, label }))}
                selected={[day]}
                onPick={setDay}
              />
              <Chips
                label="Time"
                options={slots
                  .filter(slot => slot.day === day)
                  .map(({ value, time }) => ({ value, label: time }))}
                selected={[startsAt]}
                onPick={setStartsAt}
              />
            </>
          ) : (
            <Notice text="Nothing is free here in the next four weeks. Go back and try another location." />
          )
        }
      </Loaded>
      <Notice kind="attention" title="Come fasting" text={FASTING} />
    </Screen>
  );
}

export function BookingScreen({ route }: ScreenProps<'Booking'>): ReactNode {
  const { navigate } = useNavigation();
  const { name, birthDate } = useAccount();
  const [place, setPlace] = useState<Location>();
  if (place)
    return (
      <SlotPicker orderId={route.params.orderId} place={place} onBack={() => setPlace(undefined)} />
    );
  return (
    <Screen title="Book appointment">
      {name && birthDate ? (
        <PlacePicker onPick={setPlace} />
      ) : (
        <EmptyState
          icon="person-outline"
          title="Who is coming?"
          text="The laboratory needs your name and date of birth, so that your results reach you and no one else."
        >
          <Button label="Complete your profile" onPress={() => navigate('Lifestyle')} />
        </EmptyState>
      )}
    </Screen>
  );
}
