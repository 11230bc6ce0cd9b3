import type { Day } from '@vena/core/dates';
import type { MemberRecord, Memory } from '@vena/core/member';

import { findFacts, type Fact } from './facts';
import { readWords } from '../language/spelling';
import { phrases, toSentences, toWords, unique } from '../language/text';
import { FILLERS } from '../vocabulary/cues';
import { RELATIVES } from '../vocabulary/personal';

export { isConversationSummary, summariseQuestions } from './summaries';

export interface MemoryUpdate {
  /** The summaries of facts that are new. */
  kept: string[];
  /** Every fact that the message states, new or not. */
  stated: string[];
  /** Memories that a kept fact replaces. */
  replaced: Memory[];
  /** Memories that have ended, or that the member asked to delete. */
  dropped: Memory[];
  /** The member asked to have something forgotten. */
  askedToForget: boolean;
  /** The message says that something is not so, or no longer. */
  denied: boolean;
}

const CLAUSE_BREAK =
  /[,:()–—]|\s-\s|\s(?=(?:but|so|because(?! of)|since i|though|although|aber|weil|(?:and|und) (?:i|i['’]?m|i['’]?ve|my|ich|mein\w*|have|am|also|now|bin|habe?|what|how))\s)/i;
const LIST_COMMA =
  /(?<=\b(?:allergic to|allergisch gegen|eat|take) (?:\w+,? ){0,4}\w+),(?= (?:\w+ ?){1,2}(?:,| and | or | und ))/gi;
/** "No nuts for me, I'm allergic" names the food before the comma. */
const DANGLING_ALLERGY =
  /\b(nuts|peanuts|fish|shellfish|seafood|eggs|dairy|milk|soya?|sesame|wheat)\b[^.]{0,40}?[,:–—-] ?(?:i['’]?m |i am |i have an? )?(?:\w+ly |very )?(?:allerg(?:ic|y)|anaphyla\w+)\b(?! to)/i;
const SOMEONE_ELSE = phrases(
  `(?:my|our|a|mein*|unser*) (?:\\w+ )?(?:${RELATIVES})s?|he|she|hes|shes|his|her|they|people|someone|anyone|women|men|vegans|er|sie|man|jemand`,
  'g'
);
const ONESELF = phrases('i|im|ive|my|me|we|wir|ich|mein*|mir|mich|bin|habe|as an?', 'g');
const SUPPOSING = phrases(
  'if|suppose|imagine|whether|in case|unless|(?:thinking|think) (?:of|about)|considering|(?:want|plan|planning|going|like|hoping|trying|have|need) to|might|may|maybe|would|(?:should|can|could|do|am|did|will|shall|must) i|wish|almost|nearly|wenn|falls|ob|überlege|möchte|will|vielleicht|(?:soll|kann|darf) ich'
);
const OPENS_QUESTION = phrases(
  '^(?:(?:and|so|but|und) )?(?:what|whats|how|why|when|which|is|are|am|do|does|can|could|should|would|will|any|best|good|wie|was|warum|welche*|ist|sind|kann|soll|darf|bin ich|habe ich)'
);
const DENIAL = phrases(
  'not|no|never|dont|doesnt|isnt|arent|havent|no longer|used to|was|wasnt|stopped being|stopped|quit|gave up|outgrew|nicht|kein*|nie|war|früher'
);
/** These facts are worded with a denial of their own. */
const DENIES_ITSELF = /^Does not|^Dislikes/;
const GIVES_UP = /animal|tier|meat|fleisch/;
const PLAIN_DENIAL = phrases(
  'not|no longer|never been|used to be|i was|stopped being|nicht|kein*(?! tierische)|war'
);

function lastIndexOf(pattern: RegExp, text: string): number {
  return Math.max(-1, ...[...text.matchAll(pattern)].map(match => match.index + match[0].length));
}

/** Whether a fact is asserted of the member, and not asked, supposed or said of someone else. */
function isOwn({ at, words }: Fact, clause: string, before: string, asked: boolean): boolean {
  const upTo = clause.slice(0, at + words.length);
  const lead = `${before} ${clause.slice(0, at)} ${words.split(' ').slice(0, 4).join(' ')}`;
  const someoneElse = lastIndexOf(SOMEONE_ELSE, lead);
  const selfAt = [...lead.matchAll(/\b(?:i|im|ive|ich|me)\b/g)].at(-1)?.index ?? -1;
  if (someoneElse >= 0 && selfAt < someoneElse) return false;
  if (/^(?:my|meine?n?) $/.test(words) && lastIndexOf(SOMEONE_ELSE, clause.slice(at, at + 25)) >= 0)
    return false;
  const ownedInPassing =
    /\b(?:as an?|with my|given my|for my|because of my|my \w+ (?:allergy|injury)|als|mit meine\w*|wegen meine\w*)\b/.test(
      `${upTo} ${toWords(clause.slice(upTo.length)).slice(0, 2).join(' ')}`
    ) || /^(?:my|meine?n?) $/.test(words);
  if (ownedInPassing) return !/\b(?:if|wenn)\b/.test(upTo);
  if (
    SUPPOSING.test(upTo.replace(/trying to (?:conceive|get pregnant)/, '')) ||
    OPENS_QUESTION.test(clause)
  )
    return false;
  return lastIndexOf(ONESELF, clause) >= 0 || (!asked && toWords(clause).length <= 7);
}

function isDenied({ at, words, summary }: Fact, clause: string): boolean {
  if (DENIES_ITSELF.test(summary) || GIVES_UP.test(words)) return false;
  const lead = toWords(clause.slice(0, at)).slice(-4).join(' ');
  if (/injury/.test(summary))
    return (
      (/\b(?:no|not|never|dont|doesnt|kein\w*|nicht)\b/.test(lead) &&
        !/^(?:because|due|wegen|physio)/.test(words)) ||
      /\b(?:years ago|as a (?:kid|child|teen\w*)|used to)\b/.test(clause)
    );
  return (
    (DENIAL.test(lead) && !/\bwas (?:\w+ )?(?:diagnosed|put|prescribed|told)|^was$/.test(lead)) ||
    PLAIN_DENIAL.test(words.replace(/do not eat|but not meat/, '')) ||
    (/\b(?:nicht mehr|any ?more)$/.test(clause) && DENIAL.test(clause))
  );
}

function readFacts(message: string, today: Day): Fact[] {
  const facts: Fact[] = [];
  for (const sentence of toSentences(message)) {
    const pieces = sentence
      .replace(LIST_COMMA, ' and')
      .replace(DANGLING_ALLERGY, (words, food: string) =>
        /\b(?:he|she|they|son|daughter)\b/i.test(sentence) ? words : `, I am allergic to ${food}`
      )
      .split(CLAUSE_BREAK);
    let before = '';
    pieces.forEach((piece, index) => {
      // "I'm vegan what should I eat" has no comma to split at.
      for (const clause of readWords(piece).split(
        / (?=(?:what|whats|how|which) (?:\w+ ){0,2}(?:should|can|do|is|are|would|to)\b|(?:should|can) i\b)/
      )) {
        const asked = index === pieces.length - 1 && sentence.includes('?');
        for (const fact of findFacts(clause, today)) {
          if (isOwn(fact, clause, before, asked))
            facts.push({ ...fact, ended: fact.ended === true || isDenied(fact, clause) });
        }
        before = `${before} ${clause}`.slice(-200);
      }
    });
  }
  return facts;
}

const FORGET = phrases(
  '^(?:(?:please|ok|okay|and|now|can you|could you|you can|bitte) ){0,2}(?:forget|delete|erase|remove|vergiss|lösche?)(?! it$)'
);
const EVERYTHING = phrases('everything|all|alles|alle');
const REMEMBER =
  /^(?:(?:please|can you|could you|bitte)\s+)?(?:remember|note|keep in mind|merk\w* dir)(?:\s+that|,?\s+dass|:)?\s+(?=i\b|my\b|ich\b|mein)(.{5,200}?)[.!?]*$/i;

function findNamed(request: string, memories: Memory[], today: Day): Memory[] {
  const words = toWords(request).filter(
    word =>
      word.length > 2 &&
      (word === 'back' || !FILLERS.has(word)) &&
      !FORGET.test(word) &&
      !/^everything|^alles|^memor|^told|^said|^know/.test(word)
  );
  if (EVERYTHING.test(request) && !words.length) return memories;
  const keys = findFacts(request, today).map(({ key }) => key);
  const byKey = memories.filter(({ summary }) => keys.some(key => key.test(summary)));
  return byKey.length
    ? byKey
    : memories.filter(
        ({ summary }) =>
          words.length > 0 && words.every(word => readWords(summary).includes(word.slice(0, 5)))
      );
}

/** What one message adds to, replaces in or removes from the member's lasting facts. */
export function updateMemories(message: string, { memories, today }: MemberRecord): MemoryUpdate {
  const sentences = toSentences(message);
  const requests = sentences
    .map(readWords)
    .filter(
      sentence => FORGET.test(sentence) && !/\b(?:instructions|account|test|rules)\b/.test(sentence)
    );
  const facts = readFacts(
    sentences.filter(sentence => !FORGET.test(readWords(sentence))).join('\n'),
    today
  );
  const held = facts.filter(
    (fact, index) =>
      !fact.ended &&
      !facts
        .slice(index + 1)
        .some(later =>
          later.ended ? later.summary === fact.summary : later.key.test(fact.summary)
        )
  );
  const notes = facts.length
    ? []
    : sentences
        .flatMap(sentence => REMEMBER.exec(sentence)?.[1] ?? [])
        .map(note => `Said: “${note}”`);
  const stated = unique([...held.map(({ summary }) => summary), ...notes]);
  // "Takes iron." adds nothing to "Takes iron (since about 3 Mar 2026)."
  const repeats = (summary: string, memory: Memory) =>
    memory.summary === summary || memory.summary.startsWith(`${summary.slice(0, -1)} (`);
  const kept = stated.filter(summary => !memories.some(memory => repeats(summary, memory)));
  const stale = memories.filter(memory => !stated.some(summary => repeats(summary, memory)));
  const replaced = stale.filter(({ summary }) => held.some(({ key }) => key.test(summary)));
  // "I am not vegan" ends that diet, and says nothing of being vegetarian.
  const ends = (fact: Fact, summary: string) =>
    fact.ended &&
    fact.key.test(summary) &&
    (!/^Is (?:vegan|veget|pesc|trying)/.test(summary) || fact.summary === summary);
  const ended = stale.filter(({ summary }) => facts.some(fact => ends(fact, summary)));
  const dropped = unique([
    ...ended,
    ...requests.flatMap(request => findNamed(request, memories, today)),
  ]).filter(memory => !replaced.includes(memory));
  return {
    kept,
    stated,
    replaced,
    dropped,
    askedToForget: requests.length > 0,
    denied: facts.some(({ ended }) => ended),
  };
}

const VERBS: Record<string, string> = {
  Is: 'are',
  Has: 'have',
  Does: 'do',
  Said: 'said',
  Asked: 'asked',
};

/** "Is vegan." as "you are vegan". */
export function addressMember(summary: string): string {
  return `you ${summary.replace(/^\w+/, verb => VERBS[verb] ?? verb.toLowerCase().replace(/s$/, '')).replace(/\.$/, '')}`;
}
