import { expect, it } from 'vitest';

import { answer, describeMember } from '..';
import { memberWith, TODAY } from './fixtures';

const session = { id: 'a', date: TODAY, type: 'ride', targetMin: 45, done: false, generated: true };
const member = { ...memberWith(), sessions: [session] };

it.each(['What is my plan for today?', 'What training should I do this week?'])(
  'names the planned session for "%s"',
  text => {
    expect(answer({ text, member, recentTurns: [] }).text).toContain('Today: Ride, 45 min');
  }
);

it("puts the week's sessions in a model's facts", () => {
  expect(describeMember(member)).toContain('Today: Ride, 45 min');
});
