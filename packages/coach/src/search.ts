import MiniSearch from 'minisearch';

import { TOPICS, type Topic } from '@vena/core/content';

import { normalise, toWords } from './language/text';
import { FILLERS } from './vocabulary/cues';

/** Keywords that help to rank topics, but by themselves are no sign of one. */
const WEAK = new Set(
  toWords(`
  eat eating diet food source drink drinking rest night hour minute week lose loss free based red oil rich limit upper dose false change reference energy afternoon quality tip routine
  regular improve enough cannot fall heart rate blood pressure dry january before test lab liver enzyme kidney thyroid hair nail vitamin pill plant intake winter sick
  muscle recovery after easy light cold ice empty stomach base zero warm longer phone shift blue lag standing ultra stage workout run training
  gehen essen ernaehrung trinken lebensmittel stunden dosis
`)
);

function stem(word: string): string {
  // "Weights" are lifted, and are not the plural of what one weighs.
  return word.length > 3 && word !== 'weights' ? word.replace(/(?<!s)s$/, '') : word;
}

const index = new MiniSearch<Topic>({
  fields: ['keywords', 'title', 'text'],
  tokenize: text => toWords(normalise(text)),
  processTerm: word => (FILLERS.has(word) ? null : stem(word)),
  searchOptions: {
    boost: { keywords: 4, title: 3, text: 0.4 },
    fuzzy: word => (word.length >= 8 ? 1 : false),
  },
});
index.addAll(TOPICS);

const DRAW =
  /\b(?:tests?|draws?|bloods?|bloodwork|labs?|appointment|blutabnahme|bluttest|nuechtern)\b/;

/** These topics join two subjects, and fit only a question that names the second too. */
const NEEDS: Partial<Record<string, RegExp>> = {
  'fasting-draw': DRAW,
  'training-draw': DRAW,
  'training-food': /\b(?:eat\w*|fuel\w*|food|fasted|stomach|gels?|meal|essen)\b/,
};

const MAX_QUERY_WORDS = 60;

/** The general answer that best fits these words, if one of them is a telling keyword of it. */
export function findTopic(words: string[]): Topic | undefined {
  const query = words.slice(-MAX_QUERY_WORDS).join(' ');
  const hit = index.search(query).find(({ id, match }) => {
    if (NEEDS[String(id)]?.test(query) === false) return false;
    const keywords = Object.keys(match).filter(word => match[word]?.includes('keywords'));
    return keywords.length >= 2 || keywords.some(word => !WEAK.has(word) && !/^\d$/.test(word));
  });
  return hit && findTopicById(String(hit.id));
}

export function findTopicById(id: string): Topic | undefined {
  return TOPICS.find(topic => topic.id === id);
}
