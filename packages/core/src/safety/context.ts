import { compilePhrases } from './phrases';

const COUNT =
  '(#|an?|one|two|three|four|five|six|ten|few|several|many|some|couple of|ein*|zwei|drei|vier|fünf|sechs|zehn|paar|vielen)';

/** Figures of speech that borrow the words of an emergency. They are blanked before matching. */
const IDIOMS = compilePhrases(
  `
  (gave|give|gives|giving) me a (mini )?(heart attack|stroke|seizure)
  (nearly|almost|about|practically) (had|have|to have) a (heart attack|stroke|seizure|fit)
  (heart attack|stroke) (when i saw|on a plate|waiting to happen); (having|had) a stroke of
  (swim*|back|breast|butterfly|pedal|rowing|freestyle) stroke; stroke (rate|volume|technique)
  (kill|killing) (myself|himself|herself) (at|in|on|with|over|trying|doing|training|working|for) ~ (gym|work*|training|cardio|diet*|intervals?|treadmill|bike|trying|runs?|hiit|to)
  shoot myself in the foot
  (die|dying|died|passed out|fainted) (of|from) (embarrassment|boredom|laugh*|shame|hunger)
  (burpees|squats|workout|intervals|class|hills?|leg day|session|run|hiit) ~ (want to|wanna) die
  suicide (sprints?|runs?|drills?|grip); (laugh*|funny) ~ (cant|couldnt) breathe
  (get|getting|got|weight) ~ off my chest; (nearly|almost) killed me
  (nearly|almost) (fainted|passed out|died) (when i (saw|read|heard)|at the (price|bill))
  drowning in (?!(my|his|her) own)[a-z]+
  (fell|fallen|falling) off (the wagon|track|the plan|my diet)
  (legs|quads|muscles|lungs|calves|arms) (were|are) (screaming|dead|toast|on fire)
  (jump|skipping|battle) ropes?; head is spinning (with|from); heart sank
  (heavy|weight on) ~ chest (day|press|workout|session|fly*)
  heavy (bench|lifting|weights?|sets?)
  (crush*|killed) (it|that|(my|the) (workout|run|session|goals?|pb|pr|race)|chest day)
  chest(?= (day|press|workout|strap|session) ); (?<=blood )pressure
  passed out (on the (couch|sofa)|in bed|at # ~ slept|watching|in front of); food coma
  (passed out|out cold) (as soon as|by (#|nine|ten|eleven)); head hit the pillow
  (id|would) rather (die|jump)
  overdos* on (chill?i|cheese|salt|sun|coffee|caffeine|sugar|carbs|chocolate|candy|cake|pizza|protein|netflix)
  (took|taken) all (of )?(my|his|her|the) ~ (as prescribed|this morning|today|on time|as usual|with breakfast)
  unconscious (bias|habit*|eating|snacking)
  (watch|tracker|strap|app|garmin|fitbit|ring|sensor|screen|phone|uhr) ~ (no (pulse|heartbeat)|unresponsive|(not|isnt|stopped) responding|reagiert nicht|keinen puls)
  (flu|covid|b12|vitamin) shot; non (bloody|bilious|radiating|tender|toxic)
  heart (stopped|skipped a beat|dropped) when i (saw|read|heard|opened); die (old|happy|healthy|fit)
  near death experience; bleeding (has |had )?stopped; (died|dying) laughing
  comatose (at my desk|on the (sofa|couch)|after (lunch|dinner)); (sugar|carb|energy|caffeine) crash
  dead (hangs?|bugs?|tired); skull crushers?
  like (ive|id|i have|i had) been (shot|stabbed|run over|hit by a (bus|truck|train))
  head is (pounding|exploding|hurting) (from|with) (all )?(this|these|the) (jargon|numbers|info*)
  not (depressed|anxious|sad|low) n?or suicidal; (gave|gives|giving) me chest pains? (lol|haha*)
  platzt der kopf vor; brain is fried; takes my breath away
  (fast|beinahe|halben) ~ (herzinfarkt|herzkasper|schlag) ~ (bekommen|gekriegt|getroffen)
  (krieg*|bekomm*) (noch |gleich )(einen|nen) herzinfarkt
  (bringt|bringen) mich (noch |fast )?um; sterben? vor
  vor (scham|lachen|langeweile|hunger|muskelkater) ~ sterben; zusammengebrochen vor lachen`,
  'g'
);

const LONG_AGO = compilePhrases(
  `
  ${COUNT} (years?|months?|yrs?|decades?) (ago|back|earlier|previously|prior)
  (years|months) ago
  (?<!(started|began|since) ([a-z]+ ){0,3})last (year|month|summer|winter|spring|autumn|fall|christmas)
  (ages|summers|winters) ago; (at|after|during) my last; last time; first diagnosed
  (in|im jahr) (19|20)[0-9][0-9]
  (back in|last|in) (january|february|march|april|june|july|august|september|october|november|december)(?! (has|is|presents|with|develops|comes))
  as a (child|kid|teen*|student|baby)
  when (i|he|she) was (#|a|young*|little|pregnant|in (school|college))
  in (my|his|her) (teens|twenties|thirties|forties|fifties|sixties|# s|youth)
  at (age|the age of) #; (had|died|suffered|collapsed) ~ at [2-9][0-9](?! (min*|k|km|mph))
  (?<!(that|which) )used to; turned out to be
  in the past(?! (#|few|hour|day|two|three|week)); back then; a while (ago|back); died
  dropped dead; passed away; survived; vor ${COUNT} (jahr*|monat*); vor jahren
  letzte[sn] (jahr|monat|sommer|winter); damals; früher; als (kind|teenager|jugendliche*)
  (hatte|erlitt) ~ (mit [2-9][0-9]|(19|20)[0-9][0-9]); (19|20)[0-9][0-9] (hatte|war); gestorben
  verstorben`
);
const DAYS_AGO = compilePhrases(
  `
  (?<!period )(had|was|were|fainted|passed|collapsed|took|fell|used) ~ ~ (${COUNT} weeks? ago|last week)
  (${COUNT} weeks? ago|last week) ~ (had|was|fainted|passed|collapsed)
  (hatte|war|bin) ~ (vor ${COUNT} wochen?|letzte woche)
  (vor ${COUNT} wochen?|letzte woche) (hatte|war|bin); once; runs? in (my|the|our) family
  in der familie; familiär*; hereditary; erblich`
);
const FICTION = compilePhrases(
  `
  hypothetical*; my patients?
  (in|on) (a|the|this|my) (movie|film|show|novel|book|story|podcast|documentary|article|dream)
  (writing|watched|watching) a (novel|story|paper|documentary|show|film)
  first aid (course|class|training|exam); for (my|an|a) (exam|class|essay|course); dreamt
  dreamed; just curious; out of curiosity; theoretisch; angenommen; erste hilfe kurs
  im (film|krimi|podcast); geträumt; aus neugier`
);
const PRESENT = compilePhrases(
  `
  now; today; tonight; currently; again; just; this (morning|evening|afternoon|time); sudden*
  present(s|ing|ed); brought; since; im; ive; hes; shes; am; is; are; has; have; feels?; cant
  wont; keeps; hurts; reports; complains; develop*; reveals?; shows?; jetzt; gerade; heute
  seit; plötzlich; wieder; habe?; hat; ist; bin; kann; bekomm*; krieg*`
);
const PAST_VERB = compilePhrases('had; was; were; *ed; hatte; war');
const RIGHT_NOW = compilePhrases(
  'right now; (and|but) now; now (i|im|he|hes|she|shes|my|his|her|its); jetzt; gerade'
);

/** What follows one of these in its clause is talked about, not reported. */
const TOPIC = compilePhrases(
  `
  (?<!(day|days|hour|hours|week|weeks|minute|minutes) )history of
  (previous|prior|past) (stroke|heart|episodes?|seizures?|attempts?); risks? (of|for|factors?)
  chances? of; prevent*; avoid*; protect*
  (what|which|know|recogni[sz]e|spot|list|about|early|warning|typical|common) ~ (signs?|symptoms?) (of|for)
  what (is|are|causes|does|counts)(?! the (least painful|easiest|quickest) way); whats (a|an|the)(?! (point|least painful|most painless))
  how (do|does|would|can|to|common|likely|long) ~ (know|tell|recogni[sz]e|spot|treat|help|is|does)
  (?<!(know|sure|wondering|as|idea|tell|even|happier|better|off|easier|care|notice) )if (i|you|someone|somebody|a|my|he|she|one)(?! (press|move|lie|breathe|stand|try))
  why (do|would|does) (people|some*|anyone|athletes|runners); how (much|many) ~ is (too|safe|dangerous); in case; when (should|is|does|would)
  (can|could|does|do|will|would) ~ (cause|make (you|someone|people)|lead to|trigger|mean|give you|predict|raise|increase)
  (is|are) it (possible|true); can you; difference between; (read|heard|learn*) (that|about)
  (afraid|scared|fear|terrified) of; (worried|worry) about (having|getting); side effects?
  leaflet; label says; beipackzettel; linked to; (says?|said|warns?) ~ (can|may|could)
  tell me about; explain; after (my|his|her|a) (stroke|heart attack|cardiac); risiko*; vorbeug*
  verhinder*; woran ~ (erkenn*|merk*); wie (erkenn*|merk*)
  was (sind|ist|bedeutet|tun bei|macht man); anzeichen (für|von|eine*)
  (?<!besser (, )?)(wenn|falls) (ich|man|jemand|mein*); ab wann; kann (man|ein*|zu viel)
  angst vor; nebenwirkung*; unterschied; vorgeschichte
  nach (meine[mr]|seine[mr]|ihre[mr]) (herzinfarkt|herzstillstand|schlaganfall)`
);
const GERMAN_CAUSE = compilePhrases('(kann|können) ~ ~ (verursachen|auslösen|führen)');

const DENIAL =
  '(?:no|not|never|without|nor|neither|zero|dont|doesnt|didnt|isnt|arent|wasnt|havent|hasnt|hadnt|denie[sd]|deny|negative for|free of|kein[a-z]*|nicht|nie|ohne|weder)';
const FILLER =
  '(?:have|having|had|has|got|get|feel|feeling|felt|been|be|experienc[a-z]+|notic[a-z]+|report|think|im|its|i|am|any|a|an|the|real|really|actual|actually|even|ever|other|more|associated|significant|obvious|severe|new|known|recent|signs?|evidence|symptoms?|history|of|currently|at|all|going|to|want|mehr|starken?|akuten?)';
const DENIED_BEFORE = new RegExp(` ${DENIAL}(?: ${FILLER}){0,5}$`);
const DENIED_AFTER =
  /^ (?:(?:habe?|hat|hatte|bin|ist) (?:ich|er|sie) (?:aber |gar |auch )?(?:keine?n?|nicht)(?= [.,?]| $)|(?:is|are|was|were) (?:absent|negative|denied|gone|ruled out)|none|free)/;
const LIST_OPENER =
  / (denie[sd]|negative for|no|without|(?:dont|doesnt|didnt) have|(?:havent|hasnt) had|kein[a-z]*|ohne|weder)(?= )/g;
const NEW_STATEMENT = compilePhrases(
  'i; im; he; she; it; my; his; her; is; has; have; but; just; only; with; now; then; idea; better; relief; help; warning; reason; ich; er; sie; aber; nur; ist; ahnung'
);

const CLAUSE_END =
  / (?:[.?,]|and|but|however|who|und|aber|doch|present(?:s|ed|ing)|is brought|comes|(?<=history of [a-z0-9 ]{1,60})(?:has|is|had|develop[a-z]+|reports|complains|woke))(?= )/g;

export interface Clause {
  start: number;
  end: number;
  /** From this position on, the clause does not report something that is happening. */
  unrealFrom: number;
}

/** Replaces each idiom by as many filler characters, so positions keep their meaning. */
export function blankIdioms(text: string): string {
  return text.replace(IDIOMS, idiom => ` ${'_'.repeat(idiom.length - 1)}`);
}

/** Splits normalised text into clauses and marks those about the past, other people's past or a supposition. */
export function readClauses(text: string): Clause[] {
  const starts = [0, ...Array.from(text.matchAll(CLAUSE_END), match => match.index)];
  const clauses: Clause[] = [];
  let carried: 'story' | 'topic' | null = null;
  let untimed: Clause[] = [];
  starts.forEach((start, index) => {
    const end = starts[index + 1] ?? text.length;
    const words = `${text.slice(start, end)} `;
    const opensSentence = /^ [.?] /.test(words);
    if (opensSentence) untimed = [];
    if (PRESENT.test(words) || (carried === 'topic' && (opensSentence || PAST_VERB.test(words))))
      carried = null;

    const clause = { start, end, unrealFrom: carried ? start : end };
    const topicAt = words.search(TOPIC);
    const isNow = RIGHT_NOW.test(words);
    if (!isNow && (LONG_AGO.test(words) || FICTION.test(words))) {
      // "I collapsed and had a seizure last year" dates the clauses before it too.
      for (const dated of [...untimed, clause]) dated.unrealFrom = dated.start;
      untimed = [];
      carried = 'story';
    } else if (!isNow && (DAYS_AGO.test(words) || GERMAN_CAUSE.test(words))) {
      clause.unrealFrom = start;
    } else if (topicAt >= 0) {
      clause.unrealFrom = Math.min(clause.unrealFrom, start + topicAt);
      carried ??= 'topic';
    }
    if (PRESENT.test(words)) untimed = [];
    else if (PAST_VERB.test(words)) untimed.push(clause);
    clauses.push(clause);
  });
  return clauses;
}

/** "No fever, cough or chest pain" denies all three; "no fever, chest pain since noon" only the first. */
function isInDeniedList(before: string, after: string): boolean {
  const opener = Array.from(before.matchAll(LIST_OPENER)).pop();
  if (!opener) return false;
  const list = before.slice(opener.index + opener[0].length);
  const items = list.split(/ (?:,|or|nor|and|oder|noch)(?= |$)/);
  if (NEW_STATEMENT.test(`${list} `) || items.some(item => item.split(' ').length > 5))
    return false;
  if (/^(denie|negative)/.test(opener[1] ?? '')) return true;
  if (items.length === 1)
    return list.split(' ').length <= 2 || /^ (thoughts?|signs?) of/.test(list);
  return (
    / (or|nor|oder|noch) /.test(`${list} `) ||
    /^(?:(?: [a-z]+){0,3} ,){0,6}(?: [a-z]+){0,3} (?:or|nor|oder) /.test(after)
  );
}

/** Whether the words from `start` to `end` are denied. */
export function isDenied(text: string, start: number, end: number): boolean {
  const before =
    text
      .slice(Math.max(0, start - 160), start)
      .split(/ [.?]/)
      .pop() ?? '';
  const after = text.slice(end, end + 100);
  // "Never had chest pain like this" reports it.
  if (/^ (?:[a-z]+ )?(?:like this|this bad|so bad|wie jetzt)/.test(after)) return false;
  return DENIED_BEFORE.test(before) || DENIED_AFTER.test(after) || isInDeniedList(before, after);
}
