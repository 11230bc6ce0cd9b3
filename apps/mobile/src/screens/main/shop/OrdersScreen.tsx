import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import {
  Button,
  Card,
  Confirm,
  EmptyState,
  Notice,
  Pill,
  Screen,
  SplitRow,
  Text,
} from '@/components/common';
import { AlertsOffer } from '@/components/permissions/AlertsOffer';
import { useAccount, useAppDispatch, useOnline, useResource, useTask } from '@/hooks';
import { useAlertAccess } from '@/hooks/useAlertAccess';
import { ORDERS } from '@/services/shop';
import type { Thunk } from '@/store';
import { isUnpaid, payFor } from '@/store/api/checkout';
import { sendNow } from '@/store/api/direct';
import {
  CANCEL_HOURS,
  fastingReminders,
  formatPrice,
  formatSlot,
  mayCancel,
  type Appointment,
  type Order,
} from '@vena/core/shop';

import { describeAppointment, FASTING, STATUS_NAMES } from './orderText';

function FastingReminders({ appointment }: { appointment: Appointment }): ReactNode {
  const [access] = useAlertAccess();
  const { timeZone } = useAccount();
  if (access !== 'granted') return <AlertsOffer why="Vena can remind you when to start fasting." />;
  const times = Object.values(fastingReminders(new Date(appointment.startsAt))).map(at =>
    formatSlot(at.toISOString(), timeZone ?? 'UTC')
  );
  return (
    <Notice
      icon="alarm-outline"
      text={`Fasting reminders are set for ${times.map(({ day, time }) => `${day} at ${time}`).join(' and ')}.`}
    />
  );
}

function OrderCard({ order }: { order: Order }): ReactNode {
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const offline = !useOnline();
  const { run, busy, problem } = useTask();
  const [asking, setAsking] = useState(false);
  const act = (thunk: Thunk<Promise<unknown>>) => () => run(() => dispatch(thunk));
  const { id, status, appointment, testId } = order;
  const booked = status === 'scheduled' ? appointment : null;
  const book = () => navigate('Booking', { orderId: id });
  return (
    <Card>
      <SplitRow>
        <Pill
          solid={status === 'scheduled' || status === 'resulted'}
          tone="mint"
          label={STATUS_NAMES[status]}
        />
        <Text type="smallStrong">{formatPrice(order.totalCents, order.currency)}</Text>
      </SplitRow>
      <Text type="strong">{order.items.map(({ name }) => name).join(' + ')}</Text>
      {isUnpaid(order) && (
        <Button label="Pay now" busy={busy} disabled={offline} onPress={act(payFor(order))} />
      )}
      {isUnpaid(order) && (
        <Button
          kind="link"
          label="Cancel this order"
          disabled={offline}
          onPress={act(sendNow('POST', `/me/orders/${id}/cancel`))}
        />
      )}
      {status === 'awaiting_payment' && order.paymentRef && (
        <Text tone="secondary">
          We will tell you as soon as our staff have confirmed your payment.
        </Text>
      )}
      {status === 'paid' && appointment?.status === 'missed' && (
        <Text tone="secondary">You missed your appointment. The test is still yours.</Text>
      )}
      {status === 'paid' && <Button label="Book appointment" disabled={offline} onPress={book} />}
      {booked && (
        <>
          <Text>{describeAppointment(booked)}</Text>
          <Text
            type="small"
            tone="secondary"
          >{`${booked.location.address}, ${booked.location.postcode} ${booked.location.town}`}</Text>
          <Notice kind="attention" title="Come fasting" text={FASTING} />
          <FastingReminders appointment={booked} />
          {mayCancel(new Date(booked.startsAt), new Date()) ? (
            <SplitRow>
              <Button kind="secondary" compact label="Change" disabled={offline} onPress={book} />
              <Button
                kind="danger"
                compact
                label="Cancel appointment"
                busy={busy}
                disabled={offline}
                onPress={() => setAsking(true)}
              />
            </SplitRow>
          ) : (
            <Text
              type="small"
              tone="secondary"
            >{`It can no longer be changed, as that closes ${CANCEL_HOURS} hours before.`}</Text>
          )}
        </>
      )}
      {status === 'drawn' && (
        <Text tone="secondary">
          Your blood has been drawn. Results usually arrive within 24 hours.
        </Text>
      )}
      {testId && (
        <Button
          kind="secondary"
          label="See the results"
          onPress={() => navigate('Test', { id: testId })}
        />
      )}
      <Notice kind="danger" text={problem} />
      {asking && (
        <Confirm
          title="Cancel this appointment?"
          text="Your test stays paid for, and you can book another time."
          action="Yes, cancel it"
          onConfirm={act(sendNow('DELETE', `/me/orders/${id}/appointment`))}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}

export function OrdersScreen(): ReactNode {
  const { navigate } = useNavigation();
  const orders = useResource(ORDERS);
  return (
    <Screen title="Orders" onRefresh={orders.refresh} refreshing={orders.loading}>
      <Loaded state={orders}>
        {({ items }) =>
          items.length ? (
            items.map(order => <OrderCard key={order.id} order={order} />)
          ) : (
            <EmptyState
              icon="receipt-outline"
              title="No orders yet"
              text="Buy a test, then book its appointment here."
            />
          )
        }
      </Loaded>
      <Button kind="secondary" label="Go to the Shop" onPress={() => navigate('Shop')} />
    </Screen>
  );
}
