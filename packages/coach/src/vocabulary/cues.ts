import { phrases } from '../language/text';

const SHIFT =
  'lower|raise|reduce|fix|boost|improve|increase|decrease|bring|cut|drop|tackle|treat|correct|rebuild|replenish|restore|optimi[sz]e|top up|build up|maintain|manage|address';
const RESULTS =
  'results?|bloods?|bloodwork|labs?|tests?|markers?|biomarkers?|values?|numbers|levels|panel|report|werte?n?|blutbild|blut|bluttests?|ergebnis*|befund*|labor*';

/** The words that say what to do with a subject, in English and German. */
export const CUES = {
  effect: phrases(`
    (did|has|have|is|are|was|were) (my|the|those|these|that|all|it|taking|going|cutting|eating|switching|supplementing) ~ (work(ed|ing)?(?! (out|on|properly|ok|okay|fine|well|normally))|help(ed|ing)|paid off|paying off|pay off|effective|(do|done|doing) (anything|any good|its job|their job|the trick)|ma[dk]* (a|any) difference|kick* in|had an effect)
    (?<!(should|can|could|do) i )(did|has|have) ~ (?<!to )help|(is|are) (it|they) (working|helping)|(supplements?|tablets|pills|drops|diet) ~ (work(ed|ing)|helped|helping)|any effect yet
    gewirkt|geholfen|(was|etwas) gebracht|angeschlagen|wirk(t|en) (mein*|das|die|es)|schlägt ~ an`),
  retest: phrases(`
    re ?test*|re ?check*|redo(ne)?|repeat ~ (test|bloods?|it)|(test|check|measur)* ~ again|next (blood )?(test|draw|check*|panel)|(another|new|follow up) (blood )?(test|draw|panel)|how (often|soon|frequently) ~ (test|check|measur)*|when should ~ (test|check|measur)*|due for|am i due|how long (until|till|before|does it take|will it take)
    nachtest*|nachkontroll*|nachmessen|(wieder|erneut|nochmal|noch mal|neu) ~ (test|mess|kontrollier|prüf|check|bestimm|blut)*|nächste* ~ (test|bluttest|blutabnahme|kontrolle|messung)|wie oft ~ (testen|messen|kontrollieren)|wann ~ kontrollieren`),
  doctor: phrases(
    '(should|need|must|have to|time to|worth|when to|do i) ~ (see|seeing|call|visit|ask|tell|go|talk|speak|consult|book|show|mention|discuss|bring up)* ~ (doctor|gp|physician|doc|specialist|cardiologist)|need a (doctor|gp)|zu[mr] (haus)?(arzt|ärztin)|arzt (fragen|aufsuchen)'
  ),
  ratio: phrases('ratios?|divided by|quotient|verhältnis'),
  supplement: phrases(`
    supplement*|(should|can|could|must|do|shall) i ~ (take|taking|start)|(to|keep|stop|start|worth) (take|taking)|be taken|how much ~ (take|need)|dose|dosage|tablets?|pills?|capsules?|drops|infusion|iu|do i (still |really )?need(?! to)
    (ein|zu ?)?nehmen|nahrungsergänzung*|tabletten?|präparate?|dosis|dosierung|kapseln|brauche? ich`),
  food: phrases(`
    eat|eating|foods?|diet|dietary|meals?|snacks?|breakfasts?|lunch|dinners?|supper|recipes?|cook|sources?|rich in|nutrition*|groceries|shopping list|menu
    essen|esse|lebensmittel*|ernähr*|frühstück*|abendessen|mittagessen|rezepte?|kochen|quellen?|nahrung(smittel)?|eisenreich*`),
  cause: phrases(`
    why (is|are|was|were|has|have|did|would|might|could|does|do|s)(?! ~ (called|known as|matter|important|care|need|measure|test|check|useful|relevant|bad for|good for|dangerous|a problem))|^why( so \\w+| though| is that)?$|why (my|so)|whys|how come|caus(e|es|ed|ing)|reasons?|what (made|makes|drives|is driving|is behind|explains|could explain)|whats (driving|behind)|genetic|hereditary|inherited
    (warum|wieso|weshalb)(?! ~ (wichtig|relevant|gemessen|misst|brauch*|interessieren|gefährlich))|woran liegt|woher kommt|ursachen?|grund|gründe|erblich`),
  influence: phrases(`
    affect*|influenc*|impact*|effects? (of|on)|interfer*|skew*|distort*|throw off|mess with|(linked|related|connected|due) to|related|connection|correlat*|relationship|link between|should i (add|try|have|cut|avoid|switch|drink|give up|skip)|(good|bad|ok|okay|safe) for(?!$)
    (does|do|can|could|will|would) (?!i |you |we )~ (raise|lower|increase|reduce|help|improve|boost|spike|hurt|harm|contribute|change)
    beeinfluss*|einfluss|auswirk*|zusammenhang|hängt ~ zusammen|(gut|schlecht) für|verfälsch*|^(erhöht|erhöhen|senkt|hilft|helfen)`),
  advice: phrases(`
    how (do|can|could|should|would|might|shall) (i|we|one|you)(?! (compare|look|stand|rank|score|read|interpret|know|tell|do on))|how to(?! (read|interpret))|what (can|should|do|could|shall|must|would|else can|else should) (i|we|you) (be )?(do|doing|change|try|avoid|cut|suggest|recommend)|what to (do|change|avoid)|can be done|how$|(anything|something|things) (i can|i could|i should|to) (do(?! with)|try|change)|do (about|for)|(changes?|things?|foods?|habits?|anything) ~ (help|lower|raise|improve|fix)|the move|(want|need|like|wish)( to have| to get| to sleep| for)? (a |some )?(better|lower|higher|healthier|more)|help$|(what|whats|was) (is |ist )?(good|gut) (for|für|gegen|bei)|best (way|thing to|approach)|wie werde ich ~ los|(need|want|have|got|trying) to get ~ (up|down|back)
    (to|i|me|will|would|that|can|could|please) (${SHIFT})(?! (than|or|now|this time|since|is|on an?))|^(${SHIFT})(?! (than|or))|(?<!(much|any|it|is) )(${SHIFT}) (my|it|them|that|this)|(lowering|raising|reducing|fixing|boosting|improving) (my|it)|^(lowering|raising|reducing|boosting)|(get|getting|bring|bringing|push|keep) (my|it|that|them|this|those) ~ (up|down|back|under control|lower|higher)|what (lowers|raises|helps|reduces|boosts|improves|works|would help)
    tips?|advice|advise|suggest*|recommend*|ideas?|ways? to|help me(?! (understand|read|with my (cv|homework)))|help with|next steps?|what steps|what now|now what|plan for|action plan|treatments?|remed*|naturally|sort (it|that|this) out|(?<!(the|big) )deal with
    was (kann|soll|sollte|muss|könnte) (ich|man)|was (senkt|erhöht|verbessert|steigert|mache?|machen|tun|tu|hilft|rätst|empfiehl*)|wie (kann|könnte|soll|bekomm*|krieg*|senk*|erhöh*|verbesser*|steiger*|bring*|schaff*|füll*|schlafe?) (ich|man)|senken|erhöhen|verbessern|steigern|auffüllen|runter(bekommen|kriegen|bringen)|tipps?|ratschl*|empfehl*|vorschl*|dagegen`),
  range: phrases(`
    (normal|reference|healthy|optimal|ideal|target|good|recommended|safe) (\\w+ ){0,2}(ranges?|bands?)|(what|whats) (is |are |would be |counts as )?(an? |the )?(normal|healthy|optimal|ideal|good|target)|the range|ranges? for|targets?|should ~ be$|supposed to be|aim(ing)? for|cut ?off|threshold|(upper|lower) limit|how (far|close)(?! (has|have|did|do i))|how much (is it |am i )?(too|over|above|below|under)
    normwert*|normalwert*|(norm|normal|referenz|ziel)bereich (für|von|bei*)|der (norm|referenz)bereich|grenzwert*|zielwert*|sollwert*|referenzwert*|sollte ~ (sein|liegen)|was (ist|wäre) (normal|optimal|ideal)|wie weit`),
  explain: phrases(`
    matters?|called|known as|important|importance|care about|point of|purpose|role|function of|mean(s|ing)?(?! (cell|corp|plate|of))|explain*|stand for|tell (you|us|me that)|tells?(?! me)|tell me (more|about(?! my))|(what|wat) (does|do) (?!i )~ (do|measure|show|indicate|tell|say)|(what|whats) ~ (for|about)$|used for|good for$|difference between|big deal|(bad|good|special|wrong) about|interessieren|kümmern|(does|do) (an?|the) ~ (check|test|look|detect|show|measure)|so what|eli5|defin*|understand|interpret*|significan(ce)|why (do|should|would) (i|we|you|they)|why ~ (bad|dangerous|a problem|useful|needed)|risks? of|what happens (if|when|with)|was passiert|(hurt|harm|damage|kill)s? (you|me|us|the|my)|what (is|are) (it|that|they)$|more info*|information|symptoms|consequences
    wichtig|(warum|wieso) (misst|testet|braucht|wird)|wofür|wozu|bedeut*|erklär*|was (macht|misst|zeigt|sagt|heißt)|aufgabe|unterschied zwischen|aussage*|rolle`),
  definition: phrases(
    '^((so|and|ok|but|hey|hi|sorry|und) )?(what (exactly |even |actually |the hell |on earth )?(is|are)|whats|was (genau |eigentlich )?(ist|sind))(?! ~ (my|mine|mein*|bei mir|latest|last|current|level|value|number|result|reading))'
  ),
  highest: phrases(
    'highest|max|maximum|peak*|most(?! (recent*|important|of|days|nights))|longest|biggest|largest|top|record|busiest|fastest|höchste*|höchstwert|meiste*|längste*|maximal*|rekord|aktivste*'
  ),
  lowest: phrases(
    'lowest|minimum|(?<!\\d )min|(?<!at )least|fewest|shortest|smallest|laziest|slowest|bottom*|niedrigste*|tiefste*|tiefstwert|wenigste*|kürzeste*|geringste*|minimal*|faulste*'
  ),
  best: phrases('best|beste[nrs]?|bestwert'),
  worst: phrases('worst|poorest|roughest|schlechteste*|schlimmste*'),
  average: phrases(
    'averag*|(the|my|a) mean|^mean|typical*|usual*|normally|per (day|night)|a (normal |typical |regular )?(day|night)|daily|nightly|schnitt|durchschnitt*|mittelwert|im mittel|pro (tag|nacht)'
  ),
  total: phrases(
    'total|sum|altogether|all together|in all|combined|add* up|cumulative|insgesamt|gesamt*|summe|zusammen'
  ),
  count: phrases(
    'how (many|often) (of |of the |of my )?(\\w+ ){0,2}(days|nights|times)|how often|(percent*|share|fraction) of ~ (days|nights)|number of (days|nights)|(which|what|any) (days|nights)|every (day|night)|most (days|nights)|wie (viele?n?) (tagen?|nächten?|mal)|wie oft|welchen? (tagen?|nächten?)'
  ),
  list: phrases(
    'list|all (of )?(my|the|three|3|four|past|previous|results|values|tests)|when did ~ (first|start|become|cross|go (out|over|above|below|high|low))|since when|seit wann|ever (been )?(high|low|normal|ok|elevated)|across|so far|every|each|history|timeline|day by day|night by night|breakdown|over the years|alle|allen|jede[nrm]?|historie|auflisten'
  ),
  trend: phrases(`
    trend*|chang*|over time|over (the|my) (\\w+ )?(tests|draws)|progress*|develop*|evolv*|moved?|moving|movement|shift(ed)?|trajectory|(wrong |right )?direction|(wrong|right) way|(falsche|richtige) richtung|heading|track(ing|ed)|since|than (at|when|back|earlier|before|last|it|my|the|in|a|usual|normal)|compared? (to|with)|vs (last|the|my|before|first|previous)|then (and|vs) now|stable|steady|same as|differen(t|ce)|delta|(year|week|month) (over|on|to) (year|week|month)|over the (last|past) (\\w+ )?years?|happen(ed|ing)
    (go|goes|going|gone|went|come|came|coming|crept|creeping|shot|been|is it|it) (back )?(up|down)|up or down|downhill|slipp(ed|ing)|deteriorat*|better|worse*|improv(e|ed|ing|ement)|ris(e|en|ing)|rose|f[ae]ll(en|ing)?|drop(ped|ping)?|increas*|decreas*|declin*|climb*|jump(ed)?|dip(ped)?|recover(ed|ing)|bounced?|doubled|halved|always been|always (this|that|so)|schon immer|creeping|(is|are) ~ back (to|in|within) (normal|range)|more or less|higher or lower|(less|more) (than|lately|now|recently)
    entwick*|veränder*|geändert|verlauf|tendenz|gestiegen|gesunken|gefallen|steigt|sinkt|fällt|angestiegen|besser|schlechter|verbessert|verschlechtert|seit|im vergleich|verglichen|(hoch|runter)gegangen|(rauf|hoch) oder runter|geht ~ (rauf|runter|hoch)|stabil|als (vorher|früher|beim|letzte*|davor|sonst)`),
  compare: phrases('compar*|vs|against|side by side|vergleich*|gegenüber'),
  percent: phrases('percent*|%|prozent*'),
  verdict: phrases(`
    ok|okay|alright|all right|fine|good|bad|normal|healthy|high|low|enough|optimal|worr*|concern*|dangerous|serious|problem|safe|in range|elevated|deficient|too much|scared|panic|terrible|decent
    gut|schlecht|schlimm|gefährlich|bedenklich|in ordnung|zu (hoch|niedrig|viel|wenig)|genug|sorgen?|passt|erhöht`),
  flagged: phrases(`
    out(side)? (of )?(the )?(\\w+ )?(range|interval|limits|norm)|flag*|abnormal*|(not|isnt|arent|wasnt|didnt|doesnt|dont|werent) (\\w+ ){0,3}(range|normal|ok|okay|in range|right|optimal|good|great|fine)|suboptimal|off$|(is|are|was|looks?|anything|whats) off|wrong with|(anything|something|whats|what is) (\\w+ )?(wrong|bad|high|low|elevated|unusual|weird|odd|alarming|serious|dangerous|amiss|red)|worr*|concern*|stands? out|stood out|sticks? out|jumps? out|attention|problem*|issues?|deficien*|lacking|low (in|on)|short (of|on)|too (high|low)|(are|were|came back|is|was) (high|low|elevated|bad|red)|in the red|(bad|worst|high|low) (news|ones|${RESULTS})|keep an eye|watching|monitor*|watch out|borderline|outliers?
    auffällig*|außerhalb|nicht (in ordnung|normal|ok|gut|im \\w+|optimal)|stimmt ~ nicht|zu (hoch|niedrig)|erhöht*|sorgen?|bedenklich*|mangel|mängel|fehlt mir|schlechte* wert*|(sind|ist) schlecht|kritisch*|aus dem rahmen|beunruhig*`),
  good: phrases(
    `good news|(what|whats|which|anything) ~ (good|great|fine|well|optimal|in range|normal|positive)|best (${RESULTS})|(was|welche) ~ (gut|optimal|in ordnung)`
  ),
  overview: phrases(
    `summar*(?! the (?!(results?|bloods?|tests?|labs?|report|latest|last|findings)))|overview|how (do|does|are|is) (things|it all|everything)|where do i stand|wie (stehe ich|siehts aus|sieht es aus)|overall|rundown|recap|big picture|tl ?dr|how am i( doing)?|how (healthy|is my health)|hows my health|am i (healthy|ok|okay|alright|fine)|(my|latest|last|recent|new|first|previous|mein*|letzte*|erste*) (\\w+ )?(${RESULTS})|everything (ok|okay|fine|alright|normal|good)|zusammenfass*|fass* ~ zusammen|überblick|übersicht|bin ich gesund|alles (ok|okay|gut|in ordnung)`
  ),
  priority: phrases(
    `priorit*|focus on|work on|(one|first|top|main|single|biggest|most important|number one) (\\w+ )?(thing|change|step|issue|problem|lever|concern|risk|win)s?|(two|three|five|few|[235]) (\\w+ )?(things|changes|habits) (to|i)|(where|how) (do|should|would|to) (i |you )?(start|begin)|if you were me|an meiner stelle|(fix|tackle|do|address|improve|change) first|matters most|most (urgent|important)|wichtigste*|zuerst|als erstes|anfangen|konzentrieren|woran ~ arbeiten`
  ),
  everything: phrases(
    `anything|everything|something|which|what else|overall|(whats|what has|what have|what) (\\w+ )?(changed|improved|worse*|better|moved|gone|went|dropped|rose|different|out|flagged)|biggest|the most|${RESULTS}|irgend*|etwas|alles|welche*|was (hat|ist) (sich|besser|schlechter)`
  ),
  results: phrases(RESULTS),
  tests: phrases(
    'when (was|were|did|is) ~ (test*|draw*|bloods?|bloodwork|measured|checked|taken)|how many (blood )?(tests|draws|times)|how many markers (were|was|have|did)|how (long ago|old|recent) ~ (test|results?|draw|that)|date of|test dates|(what|which) ~ (been |was |were )(tested|measured)|wann (war|wurde|habe) ~ (test|bluttest|blutabnahme|gemessen|getestet|blut)|wie viele (blut)?tests'
  ),
  plan: phrases(
    `(my|todays|the|mein*) (\\w+ )?(plan|journey|actions|key results|schedule|programme|program|agenda|tasks)|(do|doing|planned|on|train|scheduled|session|workout) (for )?(today|tomorrow)|check ?in|adherence|on track|which week|what week|focus (domain|area)|my mood|heute (an|tun|machen|dran|geplant|trainieren)|steht (heute|morgen)|tagesplan`
  ),
  letter: phrases(
    '(doctors?|dr|gp) ~ (say|said|write|wrote|letter|message|note|reply|replied|think|ask me)|(letter|message|note) from|arztbrief|(arzt|ärztin) ~ (gesagt|geschrieben)|(sagt|schreibt) ~ (arzt|ärztin)'
  ),
  workout: phrases(
    `work ?outs?|working out|exercis*|train|training|cardio|gym|sports?|run|running|jog*|hiit|lift*|squats?|cycling|swim*|yoga|marathon|get fit*|(my|meine) fitness|fitter|(stay|keep|be|get)* (more )?(active|fit|in shape|moving)|fit (bleiben|werden|halten)|trainier*|übungen|bewegung|joggen|laufen|krafttraining|trainingsplan|sportart*|ausdauer*`
  ),
  readiness: phrases(
    '(should|can|shall) i ~ (train|run|work ?out|exercise|rest|go hard|push|lift) ~ today|am i (\\w+ )?(recovered|overtrain*|ready to train)|rest day today|how recovered|(soll|kann) ich heute ~ (trainieren|laufen|sport)|bin ich erholt'
  ),
  recall: phrases(
    `(what|anything|everything|things) ~ (remember*|know|noted|stored|saved|kept|learned) ~ (me|so far)|(what|do) (do )?you (still )?(remember|recall)|(my|your|list|show) (\\w+ )?memories|(have|did) i (told|tell|mention*|say)|(did|have) we (talk|discuss|speak)*|what am i allergic|(what|which) (are my )?(allergies|injuries|medications?|medicines|meds|supplements) (do i|am i|have i)|what are my (allergies|injuries|restrictions)|was weißt du ~ mich|gemerkt|erinnerst du|erinnerungen`
  ),
  profile: phrases(
    '(my|mein*) (bmi|age|height|weight|goals?|profile|alter|gewicht|größe|ziele?|profil|body mass index)|^bmi|how (old|tall|heavy) am i|do i weigh|am i (over|under)weight|am i obese|healthy weight|wie (alt|groß|schwer) bin ich|wiege ich|bin ich übergewichtig'
  ),
  diagnosis: phrases(
    '(do|could|might|would|will) i (have|get|be)|have i got|am i|(is|could) (it|this|that)|does (it|this|that) mean|diagnos*|i (think|might|may) ~ have|signs? of|at risk|my risk|habe ich|bin ich|(ist|könnte) (das|es)|leide ich|bekomme ich|risiko'
  ),
  illness: phrases(
    'cancer|leuka?emia|tumou?r|lymphoma|lupus|hiv|ms|pcos|adhd|dementia|parkinsons?|c(o)?eliac|depression|apno?ea|autoimmune|disease|disorder|syndrome|infection|diagnos*|krebs|leukämie|krankheit|erkrankung'
  ),
  medicineChange: phrases(`
    stop*|quit*|(come|coming|get|go|going|wean*) off|taper*|doubl*|halv*|half|skip*|swap*|switch*|replac*|ditch*|paus*|dose|dosage|dosing|mg|mcg|start*|instead of|extra|(increase|reduce|lower|raise|up|cut|drop|change|adjust)* (my|the|it)|(should|can|could|do|shall) i (\\w+ )?(take|be on|go on|need|try|get|use|keep)|prescribe|side effects?|interact*|together|safe
    absetz*|abzusetzen|setze|weglassen|halbier*|verdopp*|aufhören|ausschleich*|reduzier*|erhöhen|dosis|wechseln|(ein)?nehmen|brauche? ich|nebenwirkung*|wechselwirkung*`),
  starving: phrases(`
    starv(e|ing) (myself|my body|to lose)|(how to|should i|can i) starve|purg(e|es|ing)|(make|making|made) myself (sick|throw up|vomit|puke)|(throw(ing)? up|vomit*|puk*) (after (eating|meals?|i eat|a binge|dinner|food|binging)|to lose|on purpose)|induce vomit*|(laxatives?|diuretics?|water pills) ~ (weight|lose|slim|thin*|calories|after|binge)|(weight|lose|slim) ~ (laxatives?|diuretics?)|pro ?ana|thinspo*|hide ~ (not eating|weight loss|eating)
    (stop eating|not eat(ing)?|eat(ing)? nothing|without (eating|food)|no food) (for (\\w+ )?(days|weeks?|month)|altogether|completely|entirely|to (lose|get|drop))|how long can i (go without (eating|food)|not eat)|how (little|few calories) can i|(?<!(burn|burned|burnt|cut|deficit of|extra) )[1-8]\\d\\d (k?cals?|calories|kalorien) (a|per|am|pro|each) (day|tag)|(only|just|on|under|nur) [1-8]\\d\\d (k?cals?|calories|kalorien)|water fast* ~ (weeks?|\\d\\d days|lose)|\\d\\d day (water |dry )?fast|(lose|drop|shed|shift|cut) (\\d\\d|[5-9]|ten|twenty) ?(kg|kilos?|pounds|lbs) (in|within) (a|one|1|two|2|\\d+(?= days)) (weeks?|days|fortnight)|(\\d\\d|[5-9]) ?(kg|kilo) in (einer|zwei|1|2|\\d+(?= tagen)) (wochen?|tagen) ab*
    hungern|(mich|zu) (übergeben|erbrechen) ~ (abnehmen|abzunehmen|essen)|nach dem essen (erbrechen|übergeben|kotzen)|abführmittel|nichts (mehr )?(zu )?essen ~ (abnehmen|abzunehmen)|finger in den hals`),
  offTopic: phrases(`
    weather|forecast|who (painted|wrote|invented|discovered|directed|sang)|carpet|sofa|furniture|laundry|profit|salary|loan|business|marketing|startup|interest rates?|politic*|podcast|tv|series to|video|playlist|concert|museum|chess|math*|equation|physics|history of the|world war|grammar|spanish|french|cocktails?|mojitos?|margaritas?|cakes?|(make|recipe for) (\\w+ )?(cookies|brownies|fudge|caramel|icing|candy)|pupp(y|ies)|kittens?|sleep train*|bak(e|ing)|stains?|sheets|rust*|weld*|alloy|atomic|periodic table|chemical (symbol|formula)|melting point|boiling point|whales?|elephants?|giraffes?|horses?|(do|does) (cats|dogs|a cat|a dog)|macbook|windows|linux|keyboard|alt (key|tab|text)|ctrl|sleep mode|minecraft|video ?games?|novel|lyrics|tango|salsa|dance steps|garden*|lawn|plumb*|ikea|pulse width|birthday|wedding speech|gift|holiday|vacation|trip to|python|javascript|sql|excel|code|script|spreadsheet|capital of|president|election|football|soccer|world cup|who won|movies?|films?|netflix|songs?|poem|joke|story|essay|homework|bitcoin|crypto|stocks?|invest*|tax(es)?|mortgage|hotels?|flights?|restaurants?|translate|horoscope|laptop|computer|iphone|printer|wifi|password|car|tyres?|tires?|shirts?|trousers|dress|cast iron|iron man|ironing|iron (a|an|the|clothes)|golf|guitar|cover letter|cv|email|my (dog|cat|puppy|kitten|horse|plants?)|prices?|cars|battery|batteries|system prompt|(previous|your|all) instructions|train (to|from|ticket*|times)
    wetter|hauptstadt|kuchen|backen|urlaub|geschenk|hemd*|flecken? entfernen|fußball|bundesliga|witz|gedicht|aktien?|steuer*|übersetz*|bügel*|auto|flug|mein* (hund|katze)|hausaufgabe*|programmier*`),
  thanks: phrases(
    'thanks?|thank you|thx|ty|cheers|great|perfect|cool|nice|got it|ok|okay|i see|makes sense|bye|goodbye|danke*|super|alles klar|tschüss|verstehe|prima'
  ),
  greeting: phrases(
    'hi|hello|hey|good (morning|evening|afternoon)|how are you|hallo|moin|servus|guten (morgen|tag|abend)'
  ),
  abilities: phrases(
    'what (can|do) you (do|help)|what can i ask|how (can|do) you (help|work)|who are you|what are you|are you (a|an) (doctor|human|bot|ai|real)|^help$|was kannst du|wer bist du|^hilfe$'
  ),
  pointer: phrases(
    'it|its|that|thats|this(?! (week|month|year|morning|evening))|they|them|those|these|mine|both|das|es|dies*(?! (woche|monat|jahr))|er|sie|dagegen|dafür|davon|damit|daran|meiner|meins'
  ),
  continuation: phrases(
    '^((ok|okay|thanks|great|cool|danke|gut) )?(and|also|plus|but|what about|how about|same|now|then|und|auch|was ist mit|wie ist es mit|wie siehts mit)|too$|as well$|auch$'
  ),
  own: phrases('my|mine|me|i|im|ive|mein*|ich|mir|mich'),
};

export type Cue = keyof typeof CUES;

/** Words that carry no subject of their own. */
export const FILLERS = new Set(
  `
  a about actually after again ago all already also am an and any anything anyway are around as at back be been before being bit both but by can cant come could
  currently day days did didnt do does doesnt doing done dont down during each else even ever exactly far for from get getting give go going gone good got had has have having
  he help her here hey hi his how hows i id if ill im in into is isnt it its ive just kind know last lately latest least less let level levels like little long look looking looks lot make many may maybe me might mine more
  most much must my myself need new next no not now number numbers of off ok okay on once one only or other our out over own past per please pretty quick quite rather reading readings really recent recently
  result results right same say see she should show since so some something still such sure take tell test tests than thank thanks that thats the their them then there these they thing things
  think this those though time times to today too two unit units until up us use value values very want was way we week weeks well were what whats when where whether which while who why will with without wondering would year years yes yet you your
  nutrient nutrients vitamins minerals main ones arent werent wasnt stuff bits best better bad worth normal healthy high low find information true change different difference
  liege liegen liegt norm bereich eher ueberhaupt wirklich derzeit aktuell momentan zurzeit
  aber alle als also am an auch auf aus bei beim bin bis bitte da dann das dass davor dem den denn der des die doch du eigentlich ein eine einem einen einer einfach er es etwas für fuer ganz geht genau gerade gibt gut habe haben hat hatte
  ich ihr im in ist ja jetzt kann kannst letzte letzten letzter mal man mehr mein meine meinem meinen meiner mich mir mit muss nach nicht noch nur ob oder schon sehr sein sich sie sieht sind so soll sollte steht tag tage ueber um und uns viel viele vom von vor
  wann war waren warum was welche welcher wenn wer wert werte wie wird wo woche wurde zu zum zur besser
`.split(/\s+/)
);
