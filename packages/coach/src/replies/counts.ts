import { countOf } from '@vena/core/body';
import { formatDay } from '@vena/core/dates';
import { joinWithAnd } from '@vena/core/knowledge';
import type { WearableMetric } from '@vena/core/wearables';

import { phrases } from '../language/text';
import { hasCue, type Question } from '../question';
import type { Composer } from './composer';
import { describeAverage, ENOUGH_SLEEP_MIN, METRICS, type Reading } from './readings';
import { NUMBER, readNumber, type Period } from '../question/period';

const LIMIT = phrases(
  `(?<side>under|below|less than|fewer than|shorter than|unter|weniger als|<|over|above|more than|longer than|über|mehr als|>|at least|mindestens|hit|reach*|get|got|manage*|walk*|sle[ep]*|geschafft|break|crack*|top*|exceed*) (?:the |my )?(?!(?:an?|ein*) )(?<amount>${NUMBER})(?<thousands> ?k| thousand)?(?! (?:days|nights|weeks|tage*))(?<rest> \\w+(?: \\w+){0,2})?`
);

export function sayCount(
  composer: Composer,
  { text }: Question,
  metric: WearableMetric,
  period: Period,
  readings: Reading[]
): void {
  const { name, format, span } = METRICS[metric];
  const plain = text.replace(/\b(?:in|over|for|of) the (?:last|past) \w+ \w+/, '');
  const typed =
    LIMIT.exec(plain)?.groups ??
    /(?<amount>\d{4,5}|\d+(?= ?k\b| h))(?<thousands> ?k)?(?<rest>.*)/.exec(plain)?.groups;
  const amount = typed && readNumber(typed.amount) * (typed.thousands ? 1000 : 1);
  const limit = amount
    ? metric === 'sleepMin' && amount <= 24
      ? amount * 60
      : amount
    : metric === 'sleepMin' && /enough|genug|short|too little|zu wenig/.test(text)
      ? ENOUGH_SLEEP_MIN
      : null;
  if (limit === null) {
    composer.say(
      `I have a ${name} reading for ${countOf(readings.length, span)} ${period.label}.`,
      describeAverage(metric, readings, period)
    );
    return;
  }
  const side = typed?.side ?? (/short|little|wenig/.test(text) ? 'under' : '');
  const below = /^(?:under|below|less|fewer|shorter|unter|weniger|<)/.test(side);
  const strict = /^(?:over|above|more|longer|ue?ber|mehr|>|exceed)/.test(side);
  const hits = readings.filter(({ value }) =>
    below ? value < limit : strict ? value > limit : value >= limit
  );
  const dates =
    hits.length > 0 && hits.length <= 4
      ? `: ${joinWithAnd(hits.map(({ date, value }) => `${formatDay(date)} (${format(value)})`))}`
      : '';
  const lead =
    metric === 'sleepMin' ? 'You slept' : metric === 'steps' ? 'You walked' : `Your ${name} was`;
  composer.say(
    `${lead} ${below ? 'under' : strict ? 'over' : 'at least'} ${format(limit)} on ${hits.length} of the ${countOf(readings.length, span)} recorded ${period.label}${hasCue(text, 'percent') ? ` (${Math.round((hits.length / readings.length) * 100)}%)` : ''}${dates}.`
  );
}
