import { EMPTY_PROFILE } from '../../account';
import { testOf, WOMAN } from '../../results/__tests__/fixtures';

export function memberOf({
  results,
  context,
  memories = [],
  habits = [],
  wearables = null,
  today = '2027-01-06',
  ...profile
} = {}) {
  const person = { ...EMPTY_PROFILE, ...WOMAN, ...profile };
  return {
    today,
    profile: person,
    habits,
    wearables,
    tests: results ? [testOf(results, { person, context })] : [],
    memories: memories.map((summary, index) => ({ id: String(index), summary })),
  };
}
