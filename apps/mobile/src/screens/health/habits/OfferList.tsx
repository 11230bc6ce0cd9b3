import { useState, type ReactNode } from 'react';

import {
  Button,
  Card,
  Column,
  Icon,
  IconDisc,
  Notice,
  Row,
  Sheet,
  Text,
} from '@/components/common';
import { ACTION_ICONS } from '@/components/health/actionIcons';
import { SourceLink } from '@/components/health/SourceLink';
import { useResource, useToday } from '@/hooks';
import { HABITS } from '@/services/habits';
import type { Habit } from '@vena/core/habits';
import { findHabitAction, formatFrequency, type Offer } from '@vena/core/knowledge';

import { HabitSheet } from './HabitSheet';

const HABIT_KINDS: Partial<Record<Offer['kind'], Habit['kind']>> = {
  food: 'diet',
  supplement: 'supplement',
  training: 'training',
  routine: 'other',
};

type Reasoned = Offer & { rationale?: string };

function describeDose({ dose, frequencyPerWeek }: Offer): string {
  return frequencyPerWeek ? `${dose} · ${formatFrequency(frequencyPerWeek)}` : dose;
}

function OfferSheet({
  offer,
  kept,
  onClose,
}: {
  offer: Reasoned;
  kept: boolean;
  onClose: () => void;
}): ReactNode {
  const [noting, setNoting] = useState(false);
  const kind = HABIT_KINDS[offer.kind];
  if (noting)
    return (
      <HabitSheet habit={{ kind, name: offer.title, actionId: offer.actionId }} onClose={onClose} />
    );
  const parts = offer.rationale
    ? { How: offer.how, Why: offer.rationale }
    : { How: offer.how, 'What to expect': offer.expected };
  return (
    <Sheet title={offer.title} onClose={onClose}>
      <Text type="strong" tone="mint">
        {describeDose(offer)}
      </Text>
      {Object.entries(parts).map(([title, text]: [string, string]) => (
        <Column key={title}>
          <Text type="label">{title}</Text>
          <Text tone="secondary">{text}</Text>
        </Column>
      ))}
      <SourceLink titled evidenceId={offer.evidenceId} />
      {kept ? (
        <Notice kind="success" text="This is one of your habits." />
      ) : (
        kind && <Button kind="secondary" label="Add to my habits" onPress={() => setNoting(true)} />
      )}
    </Sheet>
  );
}

/** Actions with their dose. Each opens to its how, its why and its source, and can become a habit. */
export function OfferList({ offers }: { offers: Reasoned[] }): ReactNode {
  const today = useToday();
  const habits = useResource(HABITS).data?.items ?? [];
  const [open, setOpen] = useState<Reasoned | null>(null);
  const kept = new Set(
    habits
      .filter(habit => (habit.endsOn ?? today) >= today)
      .map(habit => findHabitAction(habit)?.id)
  );
  return (
    <>
      {offers.map(offer => (
        <Card key={offer.actionId} testID="offer" onPress={() => setOpen(offer)}>
          <Row gap="between">
            <IconDisc
              name={ACTION_ICONS[offer.kind]}
              tone={offer.kind === 'medical' ? 'attention' : 'mint'}
            />
            <Column flex={1}>
              <Text type="label">{offer.title}</Text>
              <Text type="small" tone="secondary">
                {describeDose(offer) + (kept.has(offer.actionId) ? ' · in your habits' : '')}
              </Text>
            </Column>
            <Icon name="chevron-forward" size={18} tone="muted" />
          </Row>
          {offer.rationale ? (
            <Text type="small" tone="secondary">
              {offer.rationale}
            </Text>
          ) : null}
        </Card>
      ))}
      {open && (
        <OfferSheet offer={open} kept={kept.has(open.actionId)} onClose={() => setOpen(null)} />
      )}
    </>
  );
}
