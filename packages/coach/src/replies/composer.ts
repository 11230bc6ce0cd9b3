import { collectSeries, type MarkerPoint } from '@vena/core/body';
import { screenMember, type Screening } from '@vena/core/knowledge';
import type { SeriesCode } from '@vena/core/markers';
import type { MemberRecord } from '@vena/core/member';
import type { UnitSystem } from '@vena/core/units';

import type { CoachReply } from '../types';

export type Sentence = string | false | null | undefined;

const MAX_CARDS = 4;
const MAX_SOURCES = 5;

/** A member's facts, and the reply that is being written from them. No sentence is said twice. */
export class Composer {
  readonly system: UnitSystem;
  private readonly paragraphs: string[] = [];
  private readonly said = new Set<string>();
  private readonly cards = new Set<SeriesCode>();
  private readonly sources = new Set<string>();
  private readonly series = new Map<SeriesCode, MarkerPoint[]>();
  private fixed = false;
  private screened: Screening | undefined;

  constructor(readonly member: MemberRecord) {
    this.system = member.profile.units ?? 'si';
  }

  get screening(): Screening {
    return (this.screened ??= screenMember(this.member));
  }

  /** Oldest first. */
  pointsOf(code: SeriesCode): MarkerPoint[] {
    let points = this.series.get(code);
    if (!points) {
      const tests = this.member.tests.map(test => ({
        ...test,
        results: test.results.filter(({ series }) => series === code),
      }));
      points = collectSeries(tests).get(code) ?? [];
      this.series.set(code, points);
    }
    return points;
  }

  latestOf(code: SeriesCode): MarkerPoint | undefined {
    return this.pointsOf(code).at(-1);
  }

  /** The newest result of every marker that was ever measured. */
  latestResults(): MarkerPoint[] {
    return [...this.screening.latest.values()];
  }

  say(...sentences: Sentence[]): void {
    const fresh = this.keepFresh(sentences);
    if (fresh.length) this.paragraphs.push(fresh.join(' '));
  }

  list(lead: string, items: Sentence[]): void {
    const fresh = this.keepFresh(items);
    if (fresh.length) this.paragraphs.push([lead, ...fresh.map(item => `• ${item}`)].join('\n'));
  }

  show(series: SeriesCode): void {
    this.cards.add(series);
  }

  cite(...evidenceIds: string[]): void {
    for (const id of evidenceIds) this.sources.add(id);
  }

  /** Marks the wording as one that no language model may change. */
  fix(): void {
    this.fixed = true;
  }

  /** Whether one line of the reply already holds all of these, in whatever wording. */
  hasSaid(...parts: string[]): boolean {
    return this.paragraphs
      .flatMap(paragraph => paragraph.toLowerCase().split('\n'))
      .some(line => parts.every(part => line.includes(part.toLowerCase())));
  }

  get isEmpty(): boolean {
    return this.paragraphs.length === 0;
  }

  finish(): Omit<CoachReply, 'remember' | 'forget'> {
    return {
      text: this.paragraphs.join('\n\n'),
      markers: [...this.cards].slice(0, MAX_CARDS),
      sources: [...this.sources].slice(0, MAX_SOURCES),
      fixed: this.fixed,
    };
  }

  private keepFresh(sentences: Sentence[]): string[] {
    return sentences.filter((sentence): sentence is string => {
      if (!sentence || this.said.has(sentence)) return false;
      this.said.add(sentence);
      return true;
    });
  }
}
