import type { Caution } from './types';

/** Patterns in English and German, matched against lower-case text without accents. */
type Words = Partial<Record<Caution, RegExp>>;

/** These count in the list of allergies, and elsewhere beside a word of `AVOIDING`. */
export const FOODS: Words = {
  nut_allergy:
    /\b(tree ?|pea|wal|hazel|ground|pine)?nuts?\b|(?<!kokos|muskat|ge)nue?ss|almond|\bmandel|cashew|pistac|pistaz|pecan|macadamia|schalenfr/,
  fish_allergy:
    /fish|fisch|seafood|meeresfr|salmon|lachs|\btuna|mackerel|makrele|sardin|herring|hering|shrimp|prawn|garnele|crustac|krustent/,
  legume_allergy:
    /\bso[yj]|tofu|legume|pulses|lentil|linsen|chickpea|kichererbs|\bbeans?\b|bohnen|\bpeas?\b|erbsen|hulsenfr|lupin/,
  gluten: /gluten|wheat|weizen|\boat|hafer|barley|gerste|\brye\b|roggen|grain|getreide|porridge/,
  no_alcohol: /alcohol|alkohol/,
  no_caffeine: /caffeine|coffee|koffein|kaffee/,
  vegetarian: /\bmeat|fleisch/,
};

/** The other foods that actions name, by the German word that an allergy may be written in. */
export const GERMAN_FOODS: [string, string][] = [
  ['beere', 'berries'],
  ['birne', 'pear'],
  ['karotte', 'carrots'],
  ['mohre', 'carrots'],
  ['brokkoli', 'broccoli'],
  ['spinat', 'spinach'],
  ['pilz', 'mushrooms'],
  ['paprika', 'peppers'],
  ['zitrus', 'citrus'],
  ['oliven', 'olive'],
  ['raps', 'rapeseed'],
  ['flohsamen', 'psyllium'],
];

export const AVOIDING =
  /allerg|intoleran|unvertrag|vertrag|anaphyla|sensitiv|avoid|dislike|hates?\b|\breact|free\b|frei\b|\b(not|no|never|cannot|kein\w*|nicht|ohne)\b|n.t\b/;

export const CIRCUMSTANCES: Words = {
  pregnant:
    /pregnan|expecting|schwanger|breast.?feed|\bnursing|\bstill(e|t|zeit)\b|trimester|\bssw\b|trying (to conceive|for a baby)|kinderwunsch/,
  vegan: /vegan|plant.based/,
  vegetarian: /vegetari|veggie/,
  gluten: /c(o?e)liac|z(o|oe)liakie|\bsprue/,
  no_alcohol: /teetotal|\bsober\b|abstinen|does(n.t| not) drink\W*$/,
  alcohol_dependence:
    /alcoholi[cs]m|(?<!non.?)\balcoholic\b|alcohol (use disorder|dependen|addict|abuse|problem|withdrawal)|dependent on alcohol|alkoholi(ker|smus)|alkohol(abhang|sucht|krank|problem)|drinks? (heavily|problem)|heavy drink|disulfiram|antabus|acamprosat|campral|naltrexon/,
  kidney: /kidney|\brenal|\bckd\b|nephr|dialys|niere/,
  heart:
    /\bheart(?!burn| health)|\bherz|cardi(ac|omy)|kardio|coronary|koronar|angina|infar[ck]t|\bstents?\b|bypass|arrhythm|fibrillation|\ba-?fib\b|\baf\b|flimmern|pacemaker|schrittmacher|\bstroke|schlaganfall|aneurysm|aort|hyperten|hyperton|blood pressure|high bp|blut(hoch)?druck|chest pain|brustschmerz|palpitat|faint|synco?p|ohnmacht|\b(khk|chd|cad|chf)\b|long qt|myo[ck]ard|(biso|meto|ate|propra|nebi)\w*olol|carvedilol|beta.?block|concor|beloc|amiodaron|flecainid|digo?(it)?oxin|nitrogly|entresto|amlodipin/,
  lungs: /asthma|\bcopd|emphysem|pulmonary|\blung|salbutamol|ventolin/,
  joint:
    /injur|verletz|\bknee|\bknie|\bhips?\b|huft|ankle|knochel|shoulder|schulter|\bback (pain|problem|ache)|(bad|lower) back|rucken|\bdisc\b|bandscheib|sciatic|ischias|arthr|rheuma|menis[ck]|ligament|\bacl\b|kreuzband|tend[oi]n|sehne|achilles|fractur|fraktur|broken|bruch|sprain|osteopor|plantar|shin splint|(cannot|can.t) (run|jog|lift)|\bjoint|gelenk|hernia|surgery|operation/,
  cannot_walk:
    /wheelchair|rollstuhl|crutch|krucke|(cannot|can.t|unable to|not able to) walk|parapleg|querschnitt|broken (leg|foot|ankle|hip)|beinbruch/,
  exertion: /\bcfs\b|chronic fatigue|myalgic|(long|post).?covid|post.?exertion|rhabdo/,
  bowel:
    /crohn|colitis|\bib[sd]\b|irritable bowel|reizdarm|diverti[ck]|obstruction|darmverschluss|strictur|gastropares|dysphag|swallow|schluck|fodmap|stoma\b/,
  gout: /\bgout|\bgicht|hyperuri|allopurinol|zyloric|febuxostat|adenuric/,
  cancer: /cancer|krebs|[ck]ar[cz]inom|leuk(a?e|a)mi|lymphom|myelom|tumou?r|chemo/,
  sterol_disorder: /(sito|phyto)sterol/,
  shift_work: /\bshifts?\b|schicht|works? (at )?nights/,
  insomnia: /insomni|schlaflos|schlafstor|zolpidem|zopiclon/,
  eating_disorder:
    /anorex|bulimi|eating disorder|disordered eating|binge.eat|essstor|magersucht|orthorex|arfid/,
  underweight: /underweight|untergewicht/,
  anaemia: /\bana?emi[ac]|anamie|blutarmut/,
  iron_overload:
    /h(a?e|a)mochromatos|iron overload|eisen(uberlad|speicherkrank)|thalass|sickle|sichelzell/,
  high_calcium:
    /hyper[ck]al[cz]|hyperparathy|sar[ck]oid|kidney stone|nierenstein|thiazid|\bhctz?\b|indapamid|chlorth?alidon|digo?(it)?oxin|calcitriol|lithium/,
  blood_thinner:
    /warfarin|coumadin|marevan|jantoven|ma[r]?[ck]umar|falithrom|phenprocoumon|acenocoumarol|sintrom|xaban|eliquis|xarelto|lixiana|savaysa|dabigatran|pradaxa|parin\b|clexane|lovenox|clopidogrel|plavix|grelor|bril(inta|ique)|prasugrel|aspirin|\bass\b|blood.?thinn|anti[ck]oagul|blutverdunn|gerinnungshemm|h(a?e|a)mophil/,
  glucose_lowering:
    /insulin(?!.?resist)|lantus|levemir|tresiba|toujeo|novo(rapid|log)|humalog|fiasp|gliclazid|glimepirid|glipizid|glibenclamid|glyburid|amaryl|diamicron|glinid|sul(f|ph)onyl|type? ?(1|i)\b|\bt1d/,
  folate_medicine:
    /methotrexat|\bmtx\b|metex|lantarel|phenytoin|phenobarbital|primidon|carbamazepin|tegretol|valpro|fluorouracil|capecitabin|epilep/,
  raises_potassium:
    /[a-z]{3}pril\b|sartan|spironolacton|aldacton|eplerenon|amilorid|triamteren|entresto|ace.(inhib|hemm)|delix|atacand|cozaar/,
};

/** Matched only against what the member takes, so "low vitamin D" is not read as a supplement. */
export const SUPPLEMENTS: Words = {
  takes_vitamin_d:
    /vit(amin)?\.? ?-?d(?![a-z])|\bd3\b|calciferol|vigantol|dekristol|fultium|adcal|multi.?vit|cod liver|lebertran|prenatal/,
  takes_folic_acid:
    /folic|folat|folsaure|\bfolio\b|femibion|elevit|b.?[ck]omplex|multi.?vit|prenatal/,
  takes_b12: /b.?12|cobalamin|b.?[ck]omplex/,
  takes_iron: /\biron\b|\beisen|ferr(o|ous|ic)|tardyferon|floradix|ferinject/,
};

export const TAKING = /\b(takes?|taking|uses|supplement\w*|is on|nimmt|nehme)\b/;

/** A whole entry that only denies something: "none", "not pregnant", "Is no longer vegan." */
export const DENIAL =
  /^(?:(?:is|has|does|i am|i have) )?(?:no|not|none|nothing|n\/a|kein\w*|nichts?)\b(?! (?:able|sure|well|eat|drink))(?:(?!but|aber|except|ausser|\band\b|\bund\b)[^,;.]){0,40}\.?$/;
