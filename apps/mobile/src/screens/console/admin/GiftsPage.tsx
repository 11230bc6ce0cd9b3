import { useState, type ReactNode } from 'react';

import { Pages } from '@/components/app/Pages';
import {
  Button,
  Card,
  ChoiceField,
  DayField,
  ListRow,
  Notice,
  Pill,
  Row,
  Text,
} from '@/components/common';
import { useAppDispatch, useResource, useSchemaForm, useTask, useToday } from '@/hooks';
import { resource } from '@/services/resource';
import { PRODUCTS } from '@/services/shop';
import { sendNow } from '@/store/api/direct';
import type { List } from '@vena/core/api';
import { addDays, formatDay } from '@vena/core/dates';
import { giftCodeSchema, type GiftCode } from '@vena/core/shop';

import { AdminPage } from './AdminPage';

export function GiftsPage(): ReactNode {
  const dispatch = useAppDispatch();
  const today = useToday();
  const giftable = (useResource(PRODUCTS).data?.items ?? []).filter(({ kind }) => kind !== 'addon');
  const [made, setMade] = useState<{ code: string }>();
  const { control, submit, problem, busy } = useSchemaForm(giftCodeSchema, {
    productId: null,
    expiresAt: addDays(today, 365),
  });
  const withdrawal = useTask();
  const withdraw = ({ id }: GiftCode) =>
    withdrawal.run(() => dispatch(sendNow('DELETE', `/admin/gift-codes/${id}`)));
  return (
    <AdminPage>
      <Card>
        <ChoiceField
          control={control}
          name="productId"
          label="Gift"
          options={giftable.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <DayField control={control} name="expiresAt" label="Valid until" min={today} />
        <Row>
          <Button
            compact
            label="Make a code"
            busy={busy}
            onPress={submit(async body =>
              setMade(await dispatch(sendNow('POST', '/admin/gift-codes', body)))
            )}
          />
        </Row>
        {made && (
          <Notice kind="success" text="Copy it now. It is shown only once.">
            <Text type="value" selectable testID="gift-code">
              {made.code}
            </Text>
          </Notice>
        )}
      </Card>
      <Notice kind="danger" text={problem ?? withdrawal.problem} />
      <Pages
        pageAt={(cursor = '0') => resource<List<GiftCode>>(`/admin/gift-codes?cursor=${cursor}`)}
        empty={<Notice text="No code has been made yet." />}
      >
        {gifts =>
          gifts.map(gift => (
            <ListRow
              key={gift.id}
              title={`${gift.productName}, ending in ${gift.ending}`}
              detail={`Valid until ${formatDay(gift.expiresAt)}`}
              trailing={
                gift.redeemed ? (
                  <Pill label="Used" />
                ) : (
                  <Button compact kind="danger" label="Withdraw" onPress={() => withdraw(gift)} />
                )
              }
            />
          ))
        }
      </Pages>
    </AdminPage>
  );
}
