import { phrases } from '../language/text';
import type { OtherOperation, SubjectOperation } from '../question/types';

/*
 * Weaker signs than the cues: single words and idioms that lean one way. They are read, in order,
 * only when no cue has settled the operation.
 */

export const MARKER_HINTS: [SubjectOperation, RegExp][] = [
  [
    'retest',
    phrases(
      'redone|again|(test|check|measur)* ~ next|when (do|shall|to|must|can) ~ (test|check|measur)*|wann ~ (test|mess|prüf)*|next time|how soon|interval|follow up|(when|whens|time) ~ (tested|checked|measured|drawn|done)(?<!(was|were|did) .{0,40})|wieder|nochmal|kontroll*'
    ),
  ],
  [
    'cause',
    phrases(
      '(push|driv|keep|mak|bring|drag|drain|lower|rais)ing (my|it|them)|why|behind|blame|culprit|explanation|where ~ (com(e|ing) from)|wo kommt|liegt (das|es|an)|kommt (das|es)|schuld|treibt'
    ),
  ],
  [
    'advice',
    phrases(`plan|fix*|help*|habits?|lifestyle|strateg*|sort*|solution|options?|actions?|protocol|routine|hacks?|tricks?|avoid|cut|tackl*|combat|fight|boost*|lower|raise|reduce|prevent*|rid of|under control|back (to|in|into) (normal|range)|(get|getting) (more|enough|extra)|where (do|can|should) (i|you) (get|find)|(want|need|like|love|trying|have|got) to(?! (know|see|say|check|hear|ask))|do i do|should i|can i
    tun|mach*|hilfe|hilft|hebel|maßnahme*|gegen|griff|(mehr|genug) ~ (bekomm|krieg)*|woher (bekomm|krieg)*|(möchte|will|muss)(?! ~ (wissen|sehen|fragen))|loswerden`),
  ],
  [
    'trend',
    phrases(
      'headway|along|gaining|losing|slid*|sink*|sank|tank*|plummet*|crash*|spik*|soar*|surg*|swing*|fluctuat*|vary|varied|budg*|settl*|pick* up|turn* around|rebound*|still|used to|past|earlier|older|back then|graph|chart|plot|pattern|journey|story|upwards?|downwards?|gain*|lost|rauf|runter|früher|damals|bisher*|immer|noch|kurve|bewegt|erholt'
    ),
  ],
  [
    'range',
    phrases(
      '(over|above|below|under)(?! (the (last|past|years?|months)|time|all|my))|limit|drüber|drunter|darüber|darunter|grenze'
    ),
  ],
  [
    'explain',
    phrases(
      'cares?|deal|fuss|bother|relevan*|useful|job|about$|heard|never heard|learn|teach|simple terms|plain english|laymans?|like im|anyway|even|to do with|body|linked|predict*|indicat*|measur(e|es|ing)|marker (of|for)|eigentlich|überhaupt|körper|gut für|zuständig|steckt'
    ),
  ],
];

export const METRIC_HINTS: [SubjectOperation, RegExp][] = [
  [
    'lowest',
    phrases(
      'tank*|crash*|plummet*|dip*|calmest|quietest|lightest|weakest|barely|hardly|low point|trough|floor|ruhigste*|schwächste*|tiefpunkt|kaum'
    ),
  ],
  [
    'highest',
    phrases(
      'spik*|soar*|high point|high score|strongest|hardest|furthest|farthest|personal best|pb|greatest|stärkste*|spitze*'
    ),
  ],
  [
    'advice',
    phrases(
      '(want|need|like|love|trying|wish) ~ (more|longer|better|deeper|up|down)|fix*|plan|help*|habits?|routine|hacks?|tricks?|boost*|(möchte|will) ~ (mehr|länger|besser)|hilfe|hilft'
    ),
  ],
  [
    'trend',
    phrases(
      'more|less|fewer|longer|shorter|higher|lower|up|down|slipp*|mehr|weniger|länger|kürzer|höher|niedriger'
    ),
  ],
  ['explain', phrases('cares?|deal|fuss|even|anyway|eigentlich|überhaupt')],
];

export const OTHER_HINTS: [OtherOperation, RegExp][] = [
  [
    'priority',
    phrases(
      '(one|single|1|only|first|just) ~ (habit|change|thing)|focus|fokus|schwerpunkt|biggest bang|most impact|quick wins?|eine sache|größte* hebel'
    ),
  ],
  [
    'flagged',
    phrases(`(anything|something|what|whats) ~ (isnt|arent|not|shouldnt|doesnt|dont) ~ (be|should|ought|right|look|belong|add up)|(which|what) ~ (mention|raise|bring up|discuss|show (her|him|them))|(which|welche) (results|markers|values|werte)|fail*|flunk*|green|red|amber|orange|yellow|all (clear|good|ok|okay|fine|normal)|how bad|alles ~ (norm*|grün*|rahmen|bereich)|clean bill|(below|above|over|under|beyond) (the )?(\\w+ )?(range|limit|normal)|damage|verdict|ugly|nasty|scary|funky|dodgy|iffy|fishy|wonky|whack|surpris*|alarm*|weak spots?|trouble|urgent|notable|noteworthy|circle*|highlight*|should (i )?know|need to know|be aware|(i|we) miss*|highs and lows|am i (dying|sick|ill|in trouble)
    lack*|missing (any|some)*|running low|(sticht|fällt) ~ (heraus|raus|auf|hervor)|beachten|achten|alarm*|komisch|unnormal|ungewöhnlich|ausreißer|baustellen?|schwachstellen?|abweich*|daneben|im (roten|grünen)|rot|grün|passt (alles|was|etwas)|handlungsbedarf|wissen (sollte|muss)|(sollte|muss) ich wissen`),
  ],
];

/** Subjects that are described and not named. */
export const DESCRIPTIONS: [string, RegExp][] = [
  [
    'haemoglobin',
    phrases('(carr|transport)* ~ oxygen|oxygen (carr|transport)*|sauerstoff ?(träger|transport*)'),
  ],
  [
    'white cells',
    phrases(
      '(fight*|against) ~ (infections?|germs|bugs)|(infection|germ) fight*|abwehrzellen|immunzellen'
    ),
  ],
  [
    'platelets',
    phrases('cells? ~ clot*|clot* (cells?|count|things|ones)|blood clot(ting)?$|gerinnung*'),
  ],
  ['b12', phrases('b (twelve|zwölf)')],
  ['rhr', phrases('heart (\\w+ ){0,2}at rest')],
  ['hba1c', phrases('long term one|langzeit(wert)?')],
  ['ldl', phrases('(artery|arteries) clogg*|clog* (up )?(my |the |your )?arteries')],
  [
    'glucose',
    phrases(
      '(sugar|zucker) in (my|the|meinem) (blood|blut)|zucker im blut|(my|mein*) (sugars?|zucker)(?! (intake|consumption|cravings?|habit|konsum))|sugars? (ok|okay|fine|high|low|number|result|reading)|^(and |und )?(sugar|zucker)$'
    ),
  ],
  [
    'sleep',
    phrases(
      '(best|worst|longest|shortest|roughest|many|which|any|bad|good|short|long|rough|terrible|awful|shocking|sleepless|restless) nights?|nights? (were |was )?(under|over|below|above|with)|nights? ~ \\d (h|hours)|(hours|rest) ~ (a|per|last|each) night|how was (my|last) night|in bed|(beste|schlechteste|kürzeste|längste|viele|meine)* (nacht|nächten?)|nächte (unter|über)'
    ),
  ],
  [
    'hrv',
    phrases(
      '(best|worst|lowest|highest|average|poor|good) recovery|recovery (day|score|been|trend)'
    ),
  ],
  [
    'steps',
    phrases(
      '(i|been|im) (been )?(barely |hardly )?(mov(e|ed|ing)|active)|(more|less|most|least) active|(most|least) (sedentary|movement)|my movement|couch potato|(walking|walk) days?|10 ?k (days?|a day)|mich ~ beweg*|aktivste*|faulste*'
    ),
  ],
];
