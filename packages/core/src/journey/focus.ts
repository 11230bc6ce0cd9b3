import { countOf } from '../body';
import { DOMAIN_MARKERS, DOMAIN_NAMES, DOMAINS, GOAL_DOMAINS, sideOfOptimal } from '../knowledge';
import type { Situation } from './situation';
import type { Focus } from './types';

/** The domain with the most measured markers outside their optimal band. The member's goals break ties. */
export function chooseFocus({ member, screening: { latest } }: Situation): Focus {
  const counts = DOMAINS.map(domain => ({
    domain,
    markers: DOMAIN_MARKERS[domain].filter(
      series => !latest.get(series)?.calculated && sideOfOptimal(latest.get(series))
    ),
  }));
  const most = Math.max(...counts.map(({ markers }) => markers.length));
  const leaders = counts.filter(({ markers }) => markers.length === most);
  const [wished] = member.profile.goals.flatMap(goal =>
    leaders.filter(({ domain }) => domain === GOAL_DOMAINS[goal])
  );
  const { domain, markers } = wished ?? leaders[0] ?? { domain: DOMAINS[0], markers: [] };
  const withoutFindings = member.tests.length > 0 ? 'all_optimal' : 'no_test';
  return {
    domain,
    markers,
    byGoal: wished !== undefined,
    basis: most === 0 ? withoutFindings : leaders.length > 1 ? 'tie' : 'results',
  };
}

export function explainFocus({ domain, basis, byGoal, markers }: Focus): string {
  const count = countOf(markers.length, 'marker');
  const decided = byGoal ? 'your goal decided' : 'we began with heart and metabolism';
  switch (basis) {
    case 'results':
      return `${DOMAIN_NAMES[domain]} had ${count} outside the optimal band, more than any other area.`;
    case 'tie':
      return `${DOMAIN_NAMES[domain]} tied with another area at ${count} outside the optimal band${byGoal ? ', and your goal decided' : ''}.`;
    case 'all_optimal':
      return `No marker that habits move was outside its optimal band, so ${decided}.`;
    case 'no_test':
      return `There was no blood test to go by, so ${decided}.`;
  }
}
