import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/common';
import { useResource } from '@/hooks';
import { ORDERS } from '@/services/shop';

import type { NextAction } from './nextAction';
import { describeAppointment, STATUS_NAMES } from '../shop/orderText';

export function useBookingAction(): NextAction | null {
  const { navigate } = useNavigation();
  const order = useResource(ORDERS).data?.items.find(({ status }) => status === 'paid');
  if (!order) return null;
  return {
    icon: 'calendar-outline',
    title: 'Book your blood test',
    text: 'It is paid for. Choose a place and a morning.',
    buttons: [
      { label: 'Book appointment', onPress: () => navigate('Booking', { orderId: order.id }) },
    ],
  };
}

/** The test that is under way, else the way to the next one. */
export function OrderRow(): ReactNode {
  const { navigate } = useNavigation();
  const order = useResource(ORDERS).data?.items.find(({ status }) =>
    ['awaiting_payment', 'scheduled', 'drawn'].includes(status)
  );
  if (!order)
    return (
      <ListRow
        icon="flask-outline"
        title="Shop"
        detail="Tests, add-ons and membership"
        onPress={() => navigate('Shop')}
      />
    );
  const detail =
    order.status === 'scheduled' && order.appointment
      ? describeAppointment(order.appointment)
      : STATUS_NAMES[order.status];
  return (
    <ListRow
      icon="calendar-outline"
      title="Your blood test"
      detail={detail}
      onPress={() => navigate('Orders')}
    />
  );
}
