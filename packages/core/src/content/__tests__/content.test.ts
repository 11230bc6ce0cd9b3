import { expect, it } from 'vitest';

import { MARKER_TEXTS, TOPICS } from '..';
import { findEvidence } from '../../knowledge';
import { LESSONS } from '../../learning';
import { SERIES_CODES } from '../../markers';

const FIELDS = ['what', 'why', 'low', 'high', 'movedBy', 'distortedBy', 'seeDoctor', 'retest'];

it.each(SERIES_CODES)('explains %s in full', code => {
  expect(FIELDS.filter(field => !/^\S.{15,}[."]$/.test(MARKER_TEXTS[code][field]))).toEqual([]);
});

it('says nothing twice across markers', () => {
  const sentences = [...new Set(Object.values(MARKER_TEXTS))].flatMap(text =>
    FIELDS.flatMap(field => text[field].split(/(?<=\.) /))
  );
  expect(sentences.filter((sentence, index) => sentences.indexOf(sentence) < index)).toEqual([]);
});

it('cites only evidence that has a link', () => {
  const ids = [...Object.values(MARKER_TEXTS), ...TOPICS, ...LESSONS].flatMap(
    ({ evidenceIds }) => evidenceIds
  );
  expect(ids.filter(id => !findEvidence(id)?.url.startsWith('https://'))).toEqual([]);
});

it('has eight courses, and twelve sourced explainers that markers link to', () => {
  const explainers = LESSONS.filter(
    ({ kind, markers, evidenceIds }) => kind === 'explainer' && markers.length && evidenceIds.length
  );
  expect([LESSONS.filter(({ kind }) => kind === 'course').length, explainers.length]).toEqual([
    8, 12,
  ]);
});
