import { formatDay, type Day } from '@vena/core/dates';

import { phrases } from '../language/text';
import { findPeriods } from '../question/period';
import { FILLERS } from '../vocabulary/cues';
import { findMedicines, SUPPLEMENTS } from '../vocabulary/medicines';
import {
  AILMENTS,
  BODY_PARTS,
  FOOD_NAMES,
  LIFE_FACTS,
  SELF,
  SPORTS,
  WEEKDAY_NAMES,
} from '../vocabulary/personal';

/** Something that a clause says about whoever it is about. */
export interface Fact {
  summary: string;
  /** Matches the summaries of the same fact and of any that it contradicts. */
  key: RegExp;
  /** Where in the clause it is said, and in which words. */
  at: number;
  words: string;
  /** The clause says that it no longer holds. */
  ended?: boolean;
}

type Finder = (clause: string, today: Day) => Fact[];

function factAt(match: RegExpExecArray, summary: string, key: string, ended = false): Fact {
  return { summary, key: new RegExp(`^(?:${key})`), at: match.index, words: match[0], ended };
}

function namedIn(table: [string, RegExp][], text: string): string[] {
  return table.filter(([, names]) => names.test(text)).map(([label]) => label);
}

const findLifeFacts: Finder = clause =>
  LIFE_FACTS.flatMap(({ says, ends, summary, key = summary }) => {
    const ending = ends?.exec(clause);
    const match = ending ?? says.exec(clause);
    return match ? factAt(match, summary, key, Boolean(ending)) : [];
  });

const HAS = phrases(
  `(?:${SELF}|have|has|got|diagnosed with|suffer from|living with|leide (?:an|unter)|habe|my|mein*)(?: \\w+){0,4}$`
);

const findAilments: Finder = clause =>
  AILMENTS.flatMap(([label, names]) => {
    const match = names.exec(clause);
    const lead = clause.slice(0, match?.index);
    if (
      !match ||
      !(HAS.test(lead.trimEnd()) || /^(?:\w+ ){1,3}here$/.test(clause)) ||
      /\b(?:risk|marker|number|test|prevent|avoid|against|worried|scared|afraid|angst|family|get|about|think|might|may|maybe|glaube)\b/.test(
        clause.slice(0, match.index + match[0].length + 8)
      )
    )
      return [];
    return factAt(
      match,
      `Has ${label}.`,
      label.includes('diabetes') ? 'Has (?:type . |pre)?diabetes' : `Has ${label}`
    );
  })
    .slice(0, 3)
    .filter(
      (fact, index, all) => all.findIndex(({ key }) => key.source === fact.key.source) === index
    );

const ALLERGIC_TO = phrases(
  '(?:allerg*|anaphyla*|intoleran*) (?:reactions? )?(?:to|gegen|auf) (?<after>.+)|(?:gegen|auf) (?<amid>.+) allergisch|vertrage keine?n? (?<german>.+)'
);
const ALLERGY = phrases(
  '(?<before>(?:\\w+ (?:and|und) )?\\w+?) ?(?:allerg*|intoleran*|unverträglich*)'
);
const REACTION = phrases(
  '(?<before>(?:\\w+ ){0,4}\\w+) (?:(?:sends?|sent|puts?|land*) me (?:to|in|into) (?:the )?(?:hospital|er|a and e|icu|anaphyla*|shock)|kill(?:ed)? me|(?:gives?|gave) me (?:hives|a rash|anaphylaxis|an? (?:\\w+ )?reaction)|(?:brings?|brought) me out in|ma[kd]es? (?:my (?:throat|lips|face|tongue|mouth)|me) (?:swell|close|itch|tingl|wheez|break out)*|(?:closes?|swells?) (?:up )?my throat)|(?:epi ?pen (?:for|because of)|react* (?:badly )?to|(?:swell* up|hives|a rash|throat (?:closes|swells)(?: up)?) (?:from|after|with|when i (?:eat|have))|(?:von|nach|bei)(?= \\w+ (?:bekomme?|kriege?) ich (?:\\w+ )?(?:atemnot|ausschlag|quaddeln|schock))) (?<amid>.+)'
);
const END_OF_LIST =
  / (?:so|but|what|which|since|because|please|just|though|btw|by the way|und ich|and (?:i|im|my|have|it))\b.*/;

const findAllergies: Finder = clause => {
  const match = ALLERGIC_TO.exec(clause) ?? ALLERGY.exec(clause) ?? REACTION.exec(clause);
  if (!match) return [];
  const { after, before, amid, german } = match.groups ?? {};
  const object = (after ?? amid ?? german ?? before ?? '').replace(END_OF_LIST, '');
  const known = [...namedIn(FOOD_NAMES, object), ...findMedicines(object)];
  const word = object.split(' ').find(one => /^[a-z]{3,20}$/.test(one) && !FILLERS.has(one));
  const things = known.length || !word || !after ? known : [word];
  const verb = /intoleran|vertra/.test(match[0]) ? 'intolerant' : 'allergic';
  return things.map(thing =>
    factAt(
      match,
      `Is ${verb} to ${thing}.`,
      `Is (?:allergic|intolerant) to ${thing}|Does not eat ${thing}`
    )
  );
};

const AVOIDS = phrases(
  '(?:dont|do not|never|cant|cannot|wont|no longer) (?:really )?(?:eat|like|stand|have|do|touch|tolerate|digest|go near) (?<a>.+)|(?:havent|have not) (?:eaten|touched) .+ (?:years|ages|decades?)|(?:darf|kann) keine?n? \\w+ (?:mehr )?essen|^\\w+ free (?:household|home|here)|(?:hate|dislike|avoid|gave up|cut out|given up|stopped eating|quit eating|steer clear of|stay away from|(?:im|am) off|^no|verzichte auf|not a fan of|hasse) (?<b>.+)|(?:esse|mag) (?:keine?n?|nie) (?<c>.+)|(?:im|i am|i eat|esse) (?<d>\\w+?) ?(?:free|frei)'
);
const NOT_FOR_ME = phrases(
  '\\w+ (?:is |are )?(?:not for me|off the menu|off limits|a no go|a no for me|and i dont mix|dont agree with me|doesnt agree with me)'
);
const RESUMES = phrases(
  '(?:eat|eating|esse) (?:\\w+ ){1,2}(?:again|now)|(?:back to|started) eating \\w+|esse (?:jetzt )?wieder \\w+'
);

const findAvoided: Finder = clause => {
  const resumed = RESUMES.exec(clause);
  const match = resumed ?? AVOIDS.exec(clause) ?? NOT_FOR_ME.exec(clause);
  if (
    !match ||
    /allerg|intoleran/.test(clause) ||
    (!resumed && /^(?:dont|do not) have/.test(match[0]))
  )
    return [];
  const object = match[0].replace(END_OF_LIST, '').split(' ').slice(0, 8).join(' ');
  const foods = namedIn(FOOD_NAMES, object).map(food =>
    factAt(match, `Does not eat ${food}.`, `Does not eat ${food}`, Boolean(resumed))
  );
  const sports = /hate|dislike|like|stand|fan|hasse|mag/.test(object)
    ? namedIn(SPORTS, object)
    : [];
  return [
    ...foods,
    ...sports.map(sport => factAt(match, `Dislikes ${sport}.`, `Dislikes ${sport}`)),
  ];
};

const HURT = phrases(
  'injur*|physio*|snapped|popped|cracked|smashed|bruised|inflamed|wonky|gammy|creaky|stiff|bust|screwed|ruined|destroyed|arthroscopy|impingement|bursitis|spur|bandscheibe*|damaged?|hyperextend*|tweaked|buggered|knackered|done in|did (?:my \\w+ in|something to)|shot|swollen|gives? (?:way|out)|giving me (?:grief|gyp|hell)|in plaster|macht nicht mehr mit|streikt|acting up|playing up|flar*|bum|weak|in a (?:cast|brace|sling|boot)|crutches|rehab*|verdreht|gezerrt|umgeknickt|entzündet|geprellt|lädiert|zwickt|tore|torn|tear|sprain*|strain*|twist*|rolled|broke|broken|fractur*|ruptur*|pulled|hurt*|bad(?! for)|dodgy|wrecked|busted|blew|messed up|sore|pain*|ach(?:e|es|ing|y)|killing me|surgery|operat*|replacement|reconstruct*|arthritis|tend[io]nitis|tendinopathy|slipped|herniated|dislocat*|frozen|problems?|issues?|trouble|splints|fasciitis|sciatica|runners|tennis|\\w*(?:verletz|schmerz|gerissen|riss|gebrochen|verstaucht|kaputt|operiert|vorfall|problem|arthrose)*|tut weh|op'
);
const BLAMED = phrases('(?:because of|due to|thanks to) my|wegen (?:meine*|de[smr])');
const HEALED = phrases(
  'healed|recovered|(?:is|feels?) (?:all |much |totally )?(?:fine|better|ok|okay|good)|(?:pain|injury) is gone|no longer hurts?|doesnt hurt any ?more|pain free|verheilt|ausgeheilt|wieder (?:gut|fit|in ordnung|ok)'
);
const NOT_A_BODY_PART =
  /\b(?:came?|comes|coming|get|got|go|went|bounced?|is|are|cut|bring|brought|be|results?) back\b|back (?:to|on|in|up|down|then)\b/g;

const findInjuries: Finder = clause => {
  const healed = HEALED.exec(clause);
  const match = healed ?? BLAMED.exec(clause) ?? HURT.exec(clause);
  if (!match) return [];
  const near = clause
    .replace(NOT_A_BODY_PART, words => '_'.repeat(words.length))
    .slice(Math.max(0, match.index - 32), match.index + match[0].length + 32);
  return namedIn(BODY_PARTS, near).map(part => {
    const detail = /\b(?:meniscus|acl|achilles|rotator cuff)\b/
      .exec(near)?.[0]
      .replace('acl', 'ACL');
    return factAt(
      match,
      `Has ${/^[ae]/.test(part) ? 'an' : 'a'} ${part} injury${detail ? ` (${detail})` : ''}.`,
      `Has an? ${part} injury`,
      Boolean(healed)
    );
  });
};

const TAKES = phrases(
  `(?:i (?:\\w+ )?take|(?:${SELF}|been|started|began|now|currently) (?:\\w+ )?(?:taking|on|using|supplementing)|(?:i|just|recently|^) ?(?:started|began)|^(?:taking|on)|put me on|prescribed(?: me)?|i supplement|nehme)(?! (?:off|track))`
);
const STOPPED = phrases(
  'stopped|quit|came off|(?:took|taken) me off|(?:im|am) off|no longer (?:take|taking|on)|(?:dont|not) (?:take|taking|on)|finished|abgesetzt|nehme (?:kein*|\\w+ nicht)'
);
const OWN_MEDICINE = /\b(?:my|meine?n?) (?=\w)/;

const findIntake: Finder = (clause, today) => {
  const stopped = STOPPED.exec(clause);
  const taken = TAKES.exec(clause);
  const match = stopped ?? taken;
  const object = match
    ? clause
        .slice(match[0] === 'abgesetzt' ? 0 : match.index)
        .replace(/ (?:so|but|for my|because|to (?:help|raise|lower|fix)|and (?:my|i|it))\b.*/, '')
    : '';
  const dated = findPeriods(object, today).at(-1)?.from;
  const since =
    dated && /\b(?:start|began|since|seit|been|for)/.test(clause)
      ? ` (since about ${formatDay(dated)})`
      : '';
  if (match) {
    const things = [
      ...findMedicines(object),
      ...namedIn(
        SUPPLEMENTS,
        object.replace(/\b(?:low|short) on .*|\bmy \w+( \w+)? (?:is|was|level).*/, '')
      ),
    ];
    return /\b(?:low|short) on\b/.test(clause)
      ? []
      : things.map(thing =>
          factAt(match, `Takes ${thing}${since}.`, `Takes ${thing}\\b`, Boolean(stopped))
        );
  }
  const own = /\b(?:thinking|leftover|borrow)/.test(clause) ? null : OWN_MEDICINE.exec(clause);
  const named = own ? findMedicines(clause.slice(own.index).split(' ').slice(0, 4).join(' ')) : [];
  return own ? named.map(thing => factAt(own, `Takes ${thing}.`, `Takes ${thing}\\b`)) : [];
};

const NO_TRAINING = phrases(
  '(?:never|cant|cannot|dont|no|nie|nicht|kein*) ~ (?:train*|work ?outs?|exercise|run|sessions?|sport)|never on|(?:train*|sport) ~ (?:nie|nicht)'
);

const findDaysOff: Finder = clause => {
  const match = NO_TRAINING.exec(clause);
  return match
    ? namedIn(WEEKDAY_NAMES, clause).map(day =>
        factAt(match, `Does not train on ${day}s.`, `Does not train on ${day}`)
      )
    : [];
};

const FINDERS = [
  findLifeFacts,
  findAllergies,
  findAilments,
  findAvoided,
  findInjuries,
  findIntake,
  findDaysOff,
];

export function findFacts(clause: string, today: Day): Fact[] {
  return FINDERS.flatMap(find => find(clause, today));
}
