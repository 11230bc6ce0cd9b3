import { phrases } from '../language/text';

function compile(table: Record<string, string>): [string, RegExp][] {
  return Object.entries(table).map(([label, names]) => [label, phrases(names)]);
}

export const RELATIVES =
  'wife|husband|partner|girlfriend|boyfriend|son|daughter|kids?|child|children|toddler|mum|mom|mother|dad|father|parents|sister|brother|friend|colleague|coworker|neighbou?r|aunt|uncle|grand\\w+|cousin|boss|dog|cat|frau|mann|sohn|tochter|kind|mutter|vater|schwester|bruder|freund*|kolleg*';

export const SELF = 'im|i am|ive been|i have been|as an?|being|bin|als';

export const FOOD_NAMES = compile({
  nuts: '(tree ?)?nuts?|walnuts?|almonds?|cashews?|hazelnuts?|pistachios?|pecans?|(wal|hasel)?(nuss|nüssen?)|mandeln?',
  peanuts: 'peanuts?|erdnuss|erdnüssen?',
  fish: 'fish(?! oil)|seafood|salmon|sardines?|mackerel|tuna|fisch|lachs',
  shellfish: 'shellfish|seafood|shrimps?|prawns?|mussels|oysters|meeresfrüchte|schalentiere',
  meat: '(?<!red )meats?|chicken|fleisch',
  'red meat': 'red meat|beef|steak',
  dairy: 'dairy|(?<!(oat|soy|almond) )milk|cheese|yog(h)?urt|milch(produkte)?|käse',
  lactose: 'la[ck]tose',
  eggs: 'eggs?|eier',
  gluten: 'gluten|wheat|weizen',
  oats: 'oats?|oatmeal|porridge|hafer*',
  soy: 'soya?|tofu|soja',
  sesame: 'sesame?',
  pulses: 'beans|lentils|legumes|pulses|chickpeas|hülsenfrüchte|linsen|bohnen',
});

export const SPORTS = compile({
  running: 'running|jogging|laufen|joggen',
  swimming: 'swimming|schwimmen',
  cycling: 'cycling|biking|radfahren',
  'the gym': 'gyms?|lifting|weights',
});

export const BODY_PARTS = compile({
  knee: 'knee(s|caps?)?|menisc*|acl|mcl|patella*|knie*|menisk*|kreuzband*',
  ankle: 'ankles?|achilles*|knöchel*|sprunggelenk*',
  foot: 'foot|heel|toe|plantar|fuß|ferse*',
  leg: 'leg|shins?|calf|hamstrings?|bein|wade',
  hip: 'hips?|hüft*',
  back: '(my|bad|lower|upper|sore|dodgy|chronic) back|back (pain|injury|problems?|issues?|surgery|trouble)|backache|dis[ck]|sciatica|spine|rücken*|bandscheibe*',
  shoulder: 'shoulders?|rotator cuff|schulter*',
  wrist: 'wrists?|handgelenk*',
  elbow: 'elbows?|ell(en)?bogen*',
});

export const AILMENTS = compile({
  'type 1 diabetes': 'type (1|one) diabet*|t1d|typ 1 diabet*|diabetes typ 1',
  'type 2 diabetes': 'type (2|two) diabet*|t2d|typ 2 diabet*|diabetes typ 2',
  prediabetes: 'pre ?diabet*|prädiabet*',
  diabetes: 'diabetes|diabetic|diabetiker*',
  'high blood pressure': 'high blood pressure|hypertension|bluthochdruck|hohen blutdruck',
  'kidney disease':
    'kidney (disease|failure|problems?)|ckd|niereninsuffizienz|nierenerkrankung|nierenkrank',
  'liver disease': 'liver disease|fatty liver|cirrhosis|hepatitis|fettleber',
  'heart disease':
    'heart (disease|condition|failure|problems?)|angina|a stent|herzkrank*|herzschwäche|herzinsuffizienz',
  'atrial fibrillation': 'atrial fibrillation|a ?fib|vorhofflimmern',
  'an underactive thyroid':
    'hypothyroid*|hashimoto*|underactive thyroid|(schilddrüsen)?unterfunktion',
  'an overactive thyroid': 'hyperthyroid*|graves|overactive thyroid|(schilddrüsen)?überfunktion',
  haemochromatosis: 'h(a?e|a)mochromatos*|iron overload',
  'coeliac disease': 'co?eliac|zöliakie',
  'irritable bowel syndrome': 'ibs|irritable bowel|reizdarm*',
  'inflammatory bowel disease': 'crohns?|colitis|ibd',
  asthma: 'asthma*',
  PCOS: 'pcos|pco',
  endometriosis: 'endometrios*',
  gout: 'gout|gicht',
  osteoporosis: 'osteoporos*',
  epilepsy: 'epilep*',
  'sleep apnoea': 'sleep apno?ea|schlafapnoe',
  'heavy periods': '(heavy|starke) (periods?|periode|regel*|blutungen)',
  'a history of an eating disorder': 'eating disorder|anorexi*|bulimi*|essstörung|magersucht',
});

export const WEEKDAY_NAMES = compile({
  Monday: 'mondays?|montags?',
  Tuesday: 'tuesdays?|dienstags?',
  Wednesday: 'wednesdays?|mittwochs?',
  Thursday: 'thursdays?|donnerstags?',
  Friday: 'fridays?|freitags?',
  Saturday: 'saturdays?|samstags?|weekends?',
  Sunday: 'sundays?|sonntags?|weekends?',
});

interface LifeFact {
  summary: string;
  says: RegExp;
  ends?: RegExp;
  /** The start of every summary that this one replaces, as a pattern. */
  key?: string;
}

const DIET = 'Is (?:vegan|vegetarian|pescatarian)';
const EATS = `(?:${SELF}|went|gone|turned|became|eat|eating|follow|switched to|been|lebe|esse|ernähre mich|^) ?(?:\\w+ ){0,4}?`;
const OF_SOMETHING_ELSE =
  '(?! (?:sources?|options?|foods?|recipes?|friend|meals?|protein|iron|omega|snacks?|cheese|burger|ideas))';
const EATS_MEAT =
  '(?<!(?:not|dont|never) )(?:eat|eating) (?:meat|chicken|everything) (?:again|now)|(?:back to|started) eating meat|esse (?:jetzt )?wieder fleisch';

function diet(summary: string, names: string, otherwise: string): LifeFact {
  return {
    summary,
    key: DIET,
    ends: phrases(EATS_MEAT),
    says: phrases(`${EATS}(?:${names})${OF_SOMETHING_ELSE}|${otherwise}`),
  };
}

function race(label: string, names: string): LifeFact {
  return {
    summary: `Is training for ${label}.`,
    key: 'Is training for',
    says: phrases(
      `(?:training|preparing|signed up|prepping|trainiere|running|doing|have|got) (?:for |für |auf )?(?:an?|my|the|einen|den|meinen) (?:first |ersten )?(?:${names})`
    ),
  };
}

export const LIFE_FACTS: LifeFact[] = [
  diet(
    'Is vegan.',
    'vegan|veganer*|(?:fully |completely |100 % )?plant based|rein pflanzlich|(?<=mich )pflanzlich',
    '(?:stopped eating|dont eat|do not eat|never eat|gave up|given up|cut out|quit|avoid|eat no|^no|keine|nichts) (?:\\w+ ){0,2}(?:animal (?:products?|foods?)|from animals|tierische*)|(?:dont|do not|never|stopped|quit|avoid|nothing|no longer|nichts|kein*|verzichte) ~ ~ (?:from (?:an )?animals?|animal (?:based|derived|origin)|vom tier|von tieren|tierische*)|dont (?:do|touch) (?:any )?animal \\w+|only eat plants|(?:dont eat|no|gave up) meat (?:fish )?(?:(?:or|and) )?(?:dairy|eggs) (?:(?:or|and) )?(?:dairy|eggs)|(?:my|a) (?:diet is )?(?:vegan|plant based)(?: diet| lifestyle|$)'
  ),
  diet(
    'Is vegetarian.',
    'vegetarian|veggie|vegetari(?:sch|er|erin)',
    '(?:dont|do not|never|stopped|quit|gave up|cut out|^no) (?:eat |eating |touch |do )?(?:any )?(?:meat (?:or|and|nor|no) fish|fish (?:or|and|nor) meat)(?! (?:or |and )?(?:dairy|eggs))|(?:weder|kein) fleisch (?:noch|und keinen|oder) fisch'
  ),
  diet('Is pescatarian.', 'pesc[ae]tarian|pes[ck]etari*', 'eat fish but (?:no|not) meat'),
  {
    summary: 'Eats a low-carbohydrate diet.',
    says: phrases(
      `(?:${SELF}|went|eat|doing|follow|started|esse) (?:\\w+ ){0,2}(?:keto*|low carb)`
    ),
  },
  {
    summary: 'Is pregnant.',
    key: 'Is (?:pregnant|trying to conceive)',
    says: phrases(
      `(?:${SELF}|were|we are|^) ?(?!.{0,30}(?:get|become|werden))(?:\\w+ ){0,4}?(?:pregnant|preggers|preggo|with child$|schwanger(?! werden)|expecting(?= (?:a baby|a child|twins|our|my (?:first|second|third)|in (?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|spring|summer|autumn|winter)*)|$)|having a baby|in my \\w+ trimester|\\d+ (?:weeks|months) along)|\\d+ ssw|(?:erwarte|bekomme) ein (?:baby|kind)|baby (?:is )?(?:on the way|due)|due date is|(?:im|i am|were|we are) due (?:in|on|next|this)(?! (?:for|a ))|(?:im|i am) (?:now )?expecting(?! (?:my |the |a |some )?(?:results?|call|letter|news|to|it|that|\\w+ (?:results?|test)))|in der \\d+ (?:ssw|schwangerschaftswoche)|schwangerschaftswoche|(?:first|second|third|1st|2nd|3rd) trimester|positive pregnancy test|pregnancy test (?:was|came back|is) positive|(?:im|am) carrying (?:twins|a baby)|bun in the oven|my (?:12|20) week scan|bin im \\d monat$|(?:bekommen?|erwarten?) (?:nachwuchs|ein baby|ein kind)|my (?:baby is due|pregnancy)`
    ),
    ends: phrases(
      'gave birth|had (?:my|the|our|a) (?:baby|miscarriage)|baby (?:was born|arrived|is here)|miscarried|lost the (?:baby|pregnancy)|entbunden|fehlgeburt'
    ),
  },
  {
    summary: 'Is trying to conceive.',
    says: phrases('trying (?:to (?:conceive|get pregnant)|for a baby)|kinderwunsch'),
  },
  { summary: 'Is breastfeeding.', says: phrases('breast ?feed*|(?:im|am) nursing|ich stille') },
  {
    summary: 'Is past the menopause.',
    says: phrases('post ?menopaus*|(?:through|past) (?:the )?menopause'),
  },
  {
    summary: 'Works shifts.',
    says: phrases(
      '(?:work|working|do|on) (?:\\w+ )?(?:shifts?|nights)|shift worker|(?:arbeite|habe) ~ (?:nacht)?schicht*'
    ),
  },
  {
    summary: 'Smokes.',
    says: phrases('i (?:still )?smoke|(?:im|am) a smoker|ich rauche|bin raucher*'),
    ends: phrases(
      '(?:quit|stopped|gave up) smoking|(?:dont|no longer) smoke|rauche nicht|rauchen aufgehört'
    ),
  },
  {
    summary: 'Does not drink alcohol.',
    says: phrases(
      '(?:dont|do not|never|no longer) drink(?: any)?(?: alcohol| at all| any ?more|$)|(?:quit|stopped|gave up) (?:drinking(?! (?!alcohol|last|in|\\d|a |two))|alcohol)|teetotal*|trinke (?:keinen|nie) alkohol'
    ),
  },
  {
    summary: 'Gives blood.',
    says: phrases('i (?:\\w+ )?(?:donate|give) blood|blood donor|spende (?:\\w+ )?blut'),
  },
  race('a marathon', 'marathon'),
  race('a half marathon', 'half marathon|halbmarathon'),
  race('a triathlon', 'triathlon|ironman'),
  race('a 10 km race', '10 ?km?'),
  race('a 5 km race', '5 ?km?'),
];
