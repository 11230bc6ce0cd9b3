import { useState, type ReactNode } from 'react';

import { Pages } from '@/components/app/Pages';
import {
  Button,
  Card,
  Chips,
  Confirm,
  Input,
  Notice,
  optionsOf,
  Pill,
  Row,
  SplitRow,
  Text,
} from '@/components/common';
import { useAppDispatch, useTask } from '@/hooks';
import { describeAppointment, STATUS_NAMES } from '@/screens/main/shop/orderText';
import { resource } from '@/services/resource';
import { sendNow } from '@/store/api/direct';
import type { List } from '@vena/core/api';
import { formatPrice, type OrderStatus, type OrderView, type StaffOrder } from '@vena/core/shop';

import { AdminPage } from './AdminPage';
import { ResultsEntry } from './ResultsEntry';

const VIEWS = optionsOf<OrderView>({
  all: 'All',
  payment: 'Payment to confirm',
  booked: 'Booked',
  drawn: 'Awaiting results',
  overdue: 'Waiting over 24 hours',
});

const STEPS: { path: string; label: string; from: OrderStatus[]; warning?: string }[] = [
  {
    path: 'confirm-payment',
    label: 'Confirm payment',
    from: ['awaiting_payment'],
    warning: 'Confirm only once you have seen the money arrive.',
  },
  { path: 'complete', label: 'Blood drawn', from: ['scheduled'] },
  { path: 'miss', label: 'Missed', from: ['scheduled'] },
  {
    path: 'cancel',
    label: 'Cancel order',
    from: ['awaiting_payment', 'paid', 'scheduled', 'drawn'],
    warning: 'The member is told, and gets back any credit or membership test.',
  },
  {
    path: 'refund',
    label: 'Record refund',
    from: ['paid', 'scheduled', 'drawn', 'cancelled'],
    warning:
      'This ends the order and tells the member. Vena moves no money: pay it back in your payment service.',
  },
];

function OrderCard({ order, onEnter }: { order: StaffOrder; onEnter: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const { run, busy, problem } = useTask();
  const [asking, setAsking] = useState<(typeof STEPS)[number]>();
  const take = (path: string) =>
    run(() => dispatch(sendNow('POST', `/admin/orders/${order.id}/${path}`)));
  const facts = [
    order.items.map(({ name }) => name).join(' + '),
    formatPrice(order.totalCents, order.currency),
    order.paymentRef,
    order.appointment && describeAppointment(order.appointment),
  ];
  return (
    <Card>
      <SplitRow>
        <Text type="strong">{`${order.memberName ?? 'No name'} · ${order.memberEmail}`}</Text>
        <Pill
          tone="mint"
          label={`${STATUS_NAMES[order.status]} since ${new Date(order.changedAt).toLocaleString('en-GB', { dateStyle: 'medium', timeStyle: 'short' })}`}
        />
      </SplitRow>
      <Text type="small" tone="secondary">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <Row flexWrap="wrap">
        {order.status === 'drawn' && <Button compact label="Enter results" onPress={onEnter} />}
        {STEPS.filter(step => step.from.includes(order.status)).map(step => (
          <Button
            key={step.path}
            compact
            kind="secondary"
            label={step.label}
            disabled={busy}
            onPress={() => (step.warning ? setAsking(step) : take(step.path))}
          />
        ))}
      </Row>
      <Notice kind="danger" text={problem} />
      {asking && (
        <Confirm
          title={`${asking.label}?`}
          text={asking.warning ?? ''}
          action={`Yes, ${asking.label.toLowerCase()}`}
          onConfirm={() => take(asking.path)}
          onClose={() => setAsking(undefined)}
        />
      )}
    </Card>
  );
}

export function OrdersPage(): ReactNode {
  const [view, setView] = useState<OrderView>('all');
  const [email, setEmail] = useState('');
  const [entering, setEntering] = useState<StaffOrder>();
  if (entering) return <ResultsEntry order={entering} onDone={() => setEntering(undefined)} />;
  const filter = new URLSearchParams({ view, email }).toString();
  return (
    <AdminPage>
      <Chips kind="tab" label="Orders" options={VIEWS} selected={[view]} onPick={setView} />
      <Input
        label="A member's email address, then Enter"
        icon="search"
        inputMode="email"
        onSubmitEditing={({ nativeEvent }) => setEmail(nativeEvent.text)}
      />
      <Pages
        key={filter}
        pageAt={(cursor = '0') =>
          resource<List<StaffOrder>>(`/admin/orders?${filter}&cursor=${cursor}`)
        }
        empty={<Notice text="No order is here." />}
      >
        {orders =>
          orders.map(order => (
            <OrderCard key={order.id} order={order} onEnter={() => setEntering(order)} />
          ))
        }
      </Pages>
    </AdminPage>
  );
}
