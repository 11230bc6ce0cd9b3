import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import Spinner from 'react-native-loading-spinner-overlay';

import {
  Button,
  Card,
  Column,
  Disclosure,
  Icon,
  Notice,
  RoundButton,
  Row,
  Screen,
  Section,
  SplitRow,
  Text,
  Touchable,
} from '@/components/common';
import { PALETTE } from '@/constants';
import { useAppDispatch, useOnline, useTask } from '@/hooks';
import { payFor } from '@/store/api/checkout';
import { sendNow } from '@/store/api/direct';
import { formatDay } from '@vena/core/dates';
import { MARKERS, type MarkerCode } from '@vena/core/markers';
import { formatPrice, quoteOrder, type Order, type Product, type Wallet } from '@vena/core/shop';

import { GiftCodeForm } from './CodeForm';

interface ItemProps {
  product: Product;
  price: string;
  note?: string;
  chosen: boolean;
  onPress: () => void;
}

function Item({
  product: { kind, name, description, markerCodes },
  price,
  note,
  chosen,
  onPress,
}: ItemProps): ReactNode {
  const [on, off] =
    kind === 'addon'
      ? (['checkbox', 'square-outline'] as const)
      : (['radio-button-on', 'radio-button-off'] as const);
  return (
    <Card outline={chosen ? 'mint' : undefined}>
      <Touchable
        role={kind === 'addon' ? 'checkbox' : 'radio'}
        aria-checked={chosen}
        aria-label={`${name}, ${price}`}
        onPress={onPress}
      >
        <Row gap="between" alignItems="flex-start">
          <Icon name={chosen ? on : off} size={24} tone={chosen ? 'mint' : 'muted'} />
          <Column flex={1} gap="xs">
            <SplitRow>
              <Text type="strong">{name}</Text>
              <Text type="strong" tone="mint">
                {price}
              </Text>
            </SplitRow>
            <Text type="small" tone="secondary">
              {note ?? description}
            </Text>
          </Column>
        </Row>
      </Touchable>
      <Disclosure title={`${markerCodes.length} markers`}>
        <Text type="small" tone="secondary">
          {markerCodes.map(code => MARKERS[code].name).join(', ')}
        </Text>
      </Disclosure>
    </Card>
  );
}

/** The membership's test if there is one to use, else a single test, with the add-ons that these markers need. */
function suggest(products: Product[], { membership }: Wallet, markers: MarkerCode[]): string[] {
  const test = products.find(
    ({ kind }) => kind === (membership?.testsRemaining ? 'membership' : 'single')
  );
  const lacking = markers.filter(code => !test?.markerCodes.includes(code));
  const addOns = products.filter(
    ({ kind, markerCodes }) => kind === 'addon' && lacking.some(code => markerCodes.includes(code))
  );
  return [...(test ? [test] : []), ...addOns].map(({ id }) => id);
}

export function Basket({
  products,
  wallet,
  markers,
}: {
  products: Product[];
  wallet: Wallet;
  markers: MarkerCode[];
}): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const { run, busy, problem } = useTask();
  const [picked, setPicked] = useState<string[]>();
  const chosenIds = picked ?? suggest(products, wallet, markers);
  const chosen = products.filter(({ id }) => chosenIds.includes(id));
  const quote = quoteOrder(chosen, wallet);
  const { membership } = wallet;

  function toggle(product: Product): void {
    const kept = chosen.filter(
      other => other !== product && (product.kind === 'addon' || other.kind === 'addon')
    );
    setPicked(
      [...kept, ...(product.kind === 'addon' && chosen.includes(product) ? [] : [product])].map(
        ({ id }) => id
      )
    );
  }

  async function checkOut(): Promise<void> {
    const order = await dispatch(
      sendNow<Order>('POST', '/me/orders', { productIds: chosen.map(({ id }) => id) })
    );
    // A price that is not the one shown waits under Orders for the member to accept it.
    if ('totalCents' in quote && order.totalCents <= quote.totalCents)
      await dispatch(payFor(order));
    navigation.dispatch(StackActions.replace('Orders'));
  }

  const item = (product: Product) => {
    const mine = product.kind === 'membership' ? membership : null;
    const price = mine
      ? mine.testsRemaining
        ? 'Included'
        : 'Used'
      : formatPrice(product.priceCents, product.currency);
    const note = mine
      ? `You are a member until ${formatDay(mine.endsOn)}, and can renew here after that. Tests remaining: ${mine.testsRemaining}.`
      : undefined;
    return (
      <Item
        key={product.id}
        {...{ product, price, note }}
        chosen={chosen.includes(product)}
        onPress={() => toggle(product)}
      />
    );
  };
  const footer = (
    <>
      {/* Nothing may change the basket, or leave it, while a payment runs. */}
      {busy && <Spinner visible color={PALETTE.mint} overlayColor={PALETTE.scrim} />}
      <Notice kind="danger" text={problem} />
      <Notice
        text={online ? ('refusal' in quote ? quote.refusal : null) : 'Buying needs a connection.'}
      />
      {'totalCents' in quote && quote.creditsUsedCents > 0 && (
        <Text
          type="small"
          centred
        >{`${formatPrice(quote.creditsUsedCents)} of your credit is applied.`}</Text>
      )}
      <Button
        label={
          'totalCents' in quote && quote.totalCents > 0
            ? `Pay ${formatPrice(quote.totalCents)}`
            : 'Order'
        }
        busy={busy}
        disabled={!online || 'refusal' in quote}
        onPress={() => run(checkOut)}
      />
    </>
  );
  return (
    <Screen
      title="Shop"
      footer={footer}
      actions={
        <RoundButton
          icon="receipt-outline"
          label="Orders"
          onPress={() => navigation.navigate('Orders')}
        />
      }
    >
      <Notice
        text={
          markers.length
            ? `Chosen for your retest of ${markers.map(code => MARKERS[code].name).join(', ')}.`
            : null
        }
      />
      <Text tone="secondary">
        Buy now, and book a time at a partner location when it suits you. Results usually arrive
        within 24 hours.
      </Text>
      {products.filter(({ kind }) => kind !== 'addon').map(item)}
      <Section title="Add to the same draw">
        {products.filter(({ kind }) => kind === 'addon').map(item)}
      </Section>
      <Section title="Have a gift?">
        <GiftCodeForm />
      </Section>
    </Screen>
  );
}
