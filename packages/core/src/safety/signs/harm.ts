import { DRUG, TOOK } from './words';

const MANY =
  '((whole|entire|full|half a|half the) ~ (bottle|pack*|box|strip|blister)|a (bottle|pack|packet|box) of|handful|bunch of|loads? of|a lot of|lots of|too (many|much)|all (of )?(my|his|her|the|their)|(1[2-9]|[2-9][0-9])(?! (mg|mcg|g|iu|ie|units?|min*|days?|tage*|weeks?|wochen|years?|hours?|ml))|twenty|thirty|forty|fifty|ganze* (packung|schachtel|flasche|dose)|handvoll|zu viele?|alle (meine|seine|ihre))';
const POISON =
  '(bleach|antifreeze|drain cleaner|oven cleaner|cleaning (fluid|product|liquid)|detergent|(laundry|dishwasher|tide) (pods?|tabs?|tablets?|capsules?)|(button|coin) (cell|batter*)|batter(y|ies)|magnets|poison|pesticide|weed ?killer|methanol|petrol|gasoline|lamp oil|paint thinner|wild mushrooms?|death cap|*reiniger|putzmittel|spülmaschinentab*|frostschutz*|knopfzelle|*batterie|*gift|lampenöl|knollenblätterpilz*|bleiche)';

/** Injury, poisoning, violence and self-harm. */
export const HARM_SIGNS = {
  overdose: `
    ${TOOK} ~ ${MANY} ~ ${DRUG}; ${MANY} ~ ${DRUG} ~ ${TOOK}
    (swallowed|downed) ~ (whole|entire) (bottle|pack*|box)
    (took|taken|an intentional) (an )?overdose; overdos(ed|ing); od(ed|ing); (has|have|hes|shes|ive|just) odd(?= ([.,]|on|$))
    überdosis & (genommen|geschluckt|hat)
    empty ~ (pill (bottles?|pack*)|bottles? of ${DRUG}|blister*); leere* tabletten*
    (double|wrong|too much|zu viel) ~ insulin
    (toddler|baby|child|son|daughter|kid|year old|kind|sohn|tochter) ~ ${TOOK} ~ (my|grand*|meine*|omas|opas) ~ ${DRUG}
    (injected|took|gave|taken|gespritzt) ~ ~ insulin ~ (instead|twice|by (mistake|accident)|statt)
    (accidental*|by mistake|versehentlich|aus versehen) ~ ~ (units|einheiten)
    (table|tea)?spoon* of (pure )?caffeine; (took|taken|swallowed) (them all|all of them|the lot)
    ${TOOK} ~ ([89]|[1-9][0-9]) (g|grams?) of (paracetamol|acetaminophen|tylenol)
    (baby|toddler|child|son|daughter|kid|year old) ~ ${TOOK} ~ (iron|blood pressure|heart|some|several) ~ ${DRUG}
    (${TOOK}|had) (about |like |around )?(1[2-9]|[2-9][0-9]) (paracetamol|acetaminophen|tylenol|ibuprofen|aspirin|sleeping)
    ${TOOK} (everything|whatever) ~ (cabinet|cupboard|could find|i had|house)
    (too much|double dose of|extra) (of )?(my |his |her )?(morphine|oxy*|fentanyl|heroin|methadone|lithium|digoxin)
    (baby|toddler|child|son|daughter|kid|# yo|year old) ^ (ate|swallowed|eaten|cap off|got into) ~ (iron|gummies|pills|tablets)
    (kind|sohn|tochter|baby|kleine*) ~ ${DRUG} ~ (gegessen|geschluckt|erwischt)
    (took|had|taken) (about |like |around )?([2-9][0-9]) of (my|his|her)
    (#|several) (g|grams?) of caffeine
    ${TOOK} (two|three|four|[2-9]|several) (boxes|packs|packets|bottles|strips) of ${DRUG}
    (dreifache|fünffache|zehnfache) (menge|dosis)
    (#|ten|twenty) units ~ instead; (novorapid|humalog|novolog|fiasp|rapid acting|fast acting) ~ (instead|twice|by mistake|statt)
    ${TOOK} ~ (unknown|large|unclear) (quantity|amount|number) of (${DRUG}|his|her|my); (intentional|deliberate|toxic) ingestion
    (1[0-9]|[2-9][0-9]) (ibus?|ibuprofen|paracetamol|tavor|aspirin|*tabletten) ~ (auf einmal|geschluckt)
    ${TOOK} ~ (pill ?box|dosette|pill organi[sz]er|weeks (pills|tablets|meds)) ~ (at once|one go)`,
  poison: `
    ${TOOK} & ${POISON}; (been|was|got) poisoned; vergiftet
    (carbon monoxide|co|kohlenmonoxid) (alarm|detector|melder|poisoning|vergiftung)
    (smell* (of )?gas|gas leak|gasgeruch); (inhaled|breathed in) ~ (smoke|fumes|chlorine)
    rauchvergiftung; (bitten|bit) & (snake|rattlesnake|adder|viper|copperhead); snake ?bite
    schlangenbiss
    (chemical|bleach|acid|cleaner|lye|säure|lauge|*reiniger) ~ (in|into|ins) ~ (eyes?|augen?)
    (swallowed|ate|verschluckt) ~ ~ (batter*|magnets?); mushrooms? ~ (picked|foraged)
    (picked|foraged) ~ mushrooms?; selbst ?gesammelte* pilze
    ${TOOK} ~ ~ (vape (liquid|juice)|e liquid|nicotine|essential oil|nail polish remover|hand saniti[sz]er|white spirit|turpentine|screen ?wash|liquid from)`,
  fumes: `
    heater; boiler; generator; charcoal; furnace; gastherme; kamin; heizung
    gas (fire|stove|heater|oven); wood ?burner; gasofen
    (bbq|barbecue|grill|camping stove|engine|exhaust) ~ (inside|indoors|tent|van|garage)`,
  household: `
    (we|wir|everyone|whole family|all of us) ~ (all|both|alle|beide|have|has); weve all
    all (got|have)`,
  majorInjury: `
    (been|was|got|just|is) (stabbed|shot(?! (up|down))|electrocuted|run over|impaled|strangled)
    (stab|gunshot|bullet) wound
    (hit|struck|knocked down) by (a )?(car|truck|bus|van|lorry|train|lightning)
    bone ~ (sticking|poking|through|protruding|showing); (open|compound) fracture
    (cut|chopped|sawed|sliced) ~ (finger|thumb|hand|toe)s? off
    (cut|chopped|sawed) off ~ (finger|thumb|hand|toe)s?; severed; amputated
    (pulled|dragged) ~ (out of|from) the (pool|water|lake|sea|river); (nearly|almost|near) drown*
    trapped (in|under); (fell|fallen|fall) ~ (roof|balcony|scaffold*|window); angefahren
    überfahren; niedergestochen; angeschossen; messerstich; stromschlag
    knochen ~ (raus|heraus|ragt); offene* bruch; abgetrennt; ertrunken; eingeklemmt im
    vom (dach|balkon|gerüst) (gefallen|gestürzt)
    (severe*|third degree|badly|serious*|large|deep) (burn(s|ed|t)?|scald*)(?! out)
    (boiling|kochend*) (water|oil|wasser|öl) ~ (over|on|über)
    (schwer*|großflächig*) (verbr[ae]nn*|verbrannt|verbrüh*|verletzt)
    (kettle|boiling water|hot oil|pan) ~ (over|onto) (her|him|my)*
    skin (is )?(coming|hanging|sliding) off
    (shock|shocked) (from|by) (the |a )?(mains|socket|wire|power); kreissäge; kettensäge
    (chainsaw|circular saw|table saw|angle grinder) ~ ~ (leg|arm|hand|thigh|fingers?|neck)
    (nail|knife|spike|rod|arrow|blade|screwdriver|branch) ^ (still in (there|me|my|his|her)|sticking out of|went (right )?through (my|his|her))
    (big|electric*|bad) shock (from|off); high voltage
    in (die|den|das) (hand|finger|bein|arm) gesägt`,
  headInjury: `
    (hit|banged|bumped|struck|smacked|cracked|knocked|smashed|landed on|blow to|fell on) ~ head
    head (injury|trauma); concussion
    kopf & (gestoßen|geschlagen|gefallen|gestürzt|aufgeschlagen|angeschlagen|geknallt)
    kopfverletzung
    (whacked|bashed|slammed|split|clonked|hit|banged|cracked) ~ (skull|head|temple)
    head (hit|struck|bounced); helmet ~ (split|cracked|broke*)
    (fell|fallen|landed) ~ on (his|her|my|the) head`,
  accident: `
    fell(?! (asleep|from #|to #|by)); (a|bad) fall; fallen; crash(ed)?; accident; collision
    came off (my|his|her) (bike|horse); dived; gestürzt; sturz; *unfall; leiter gefallen
    treppe ~ *gefallen; (knocked|thrown) off; hit by; slipped; tripped; tackled
    thrown (from|off)`,
  badBreak: `
    deformed; (wrong|odd|weird|funny) angle; cant (get|stand) up; kommt nicht (mehr )?hoch
    kann nicht (mehr )?aufstehen; neck & (pain|hurts); verdreht; cant bear weight ~ hip
    shortened ~ rotated`,
  thinners: `
    blood thinners?; anticoagula*; warfarin; apixaban; eliquis; rivaroxaban; xarelto; marcumar
    blutverdünner`,
  unequalPupils: `
    pupil* & (unequal|bigger|larger|different|blown|ungleich*|unterschiedlich)
    fluid ~ (ears?|nose)
    blood ~ (out of|from) ~ ears?; battles? sign; raccoon eyes`,
  violence: `
    (threatening|(hes|shes|he is|she is|says hes) (going|trying)|(he|she) wants) to kill (me|us|him|her|someone)
    voices ~ (telling|tell) ~ (hurt|kill)
    (thoughts of|going to|want to) (hurt*|harm*|kill*) (my (baby|child*|kids?)|someone|somebody)
    bedroht ~ (messer|waffe)
    voices ~ (telling|tell|command*) ~ (harm|stab|jump|die); homicidal; command hallucinations`,
  selfHarm: `
    (kill|killing|hang|hanging|shoot|drown|unalive|off) (myself|himself|herself|themselves); kms
    (end|ending|take|taking) (my|his|her|their) (own )?life; end(ing)? it all
    (?<!(plan|membership|subscription|streak|cycle|diet) ([a-z,]+ ){0,3})(going|want|plan*|ready|decided|about) to end (it|things)(?= ([.,?]|this|on|tomorrow|soon|after|when|tonight|today|now|and|$))
    suicidal; (commit*|attempt*|considering|contemplating|planning|about|of) suicide
    suicide (note|plan|attempt)
    (want|wants|wanna|ready|deserve|planning) (to )?die(?! (of|from|young|early|like|at))
    wish (i|he|she) (was|were) dead; wish i (could|would) (just )?(die|never wake|not wake)
    better off (dead|without me)
    (dont|doesnt|no longer) (want|wanna) (to )?(live(?! (in|with|on|like|off|to|forever|past))|be alive|be here any*|exist|go on(?= ([.,]|living|any*|$))|wake up (again|any*|tomorrow|ever))
    no (reason|point) (to|in) (live|living|going on|being alive|carrying on)
    (life|living) (isnt|is no longer|not) worth; nothing (left )?to live for
    (want|going|urge|urges|about|plan*) to (hurt|harm|cut) (myself|himself|herself)
    (thinking|thoughts) (about|of) (hurting|harming|cutting) (myself|himself|herself)
    (been|keep|started|am|im) (cutting|harming) myself; self harming
    (cut|slit|slashed) (my|his|her) wrists?; (cut|hurt|burned) myself ~ (on purpose|deliberately)
    (going to|about to|want to|gonna) jump(?= ([.,]|$|off|in front|from))
    (goodbye|farewell) (letters?|notes?); (saved|saving|stockpil*|hoard*) (up )?~ pills
    how (many|much) ~ (to die|to kill|would kill|(is|be) (lethal|fatal))
    (sleep|asleep) and (never|not) wake
    (mich|sich) ~ (umbringen|umzubringen|töten|erhängen|aufhängen|ritzen|geritzt)
    bringe? mich ~ um; (mir|sich) ~ (das leben (zu )?nehmen|(et)?was an(zu)?tun)
    leben ~ (beenden|ein ende); nicht mehr (weiter ?)?leben; (will|möchte) ~ sterben
    nicht mehr (da sein|aufwachen); suizid(gedanken|al|versuch); selbstmordgedanken
    denke ~ (suizid|selbstmord); abschiedsbrief; ohne mich besser; besser ohne mich
    leben ~ keinen sinn; keinen sinn ~ leben; pulsadern; wäre ~ lieber tot
    (pills|tablets|rope|noose|gun|blade|tabletten|strick) ~ (lined up|laid out|in front of me|ready|in my hand|bereit*|vor mir)
    (note|letter) (is |already )?written; (wrote|written) (a|the|my) note
    dont trust myself (tonight|to be alone|alone|not to)
    (cant|dont think i can) keep myself safe
    (standing|sitting|stehe) (on|at|auf) (the|a|der|dem) (bridge|ledge|edge|tracks|brücke|gleisen)
    wont be (here|around|alive) (tomorrow|much longer|by|next|any*)
    (tonight|today) is (the night|my last); (done|finished) with (life|living|being alive)
    tired of (living|being alive); cant (go on|do this) (living|any*) ~ ~ (end|die|goodbye)
    (disappear|sleep) forever; (said|saying) (my )?goodbyes?
    (given|giving|gave) away (all )?my (things|stuff|belongings)
    nobody would (miss|notice|care if) ~ (me|gone|died|dead)
    (thinking|think|thoughts) (about|of) (dying|death|not being here) (all|every|constantly|a lot)
    rather (be dead|not be (here|alive))
    (will|möchte) ~ (tot sein|schluss machen mit (allem|dem leben)); mit allem schluss
    (vor den|vorn) zug; lebensmüde; für immer (ein)?schlafen
    (not going to|not gonna) be (here|around|alive) ~ ~ (any*|after|by)(?! (the|my) (test|draw|appointment))
    mach* ~ (dem|allem) ~ ein ende
    (driv*|crash*|steer*) ~ (car|myself) ~ (into (a|the|oncoming)|off (a|the))
    (thinking|thought*|urge*|want*) ~ (jump*|step*|throw* myself|walk*) (off|in front|from|under|onto the tracks)
    tell ~ (i loved|im sorry and goodbye); (this is|its) my last (day|night|message)
    (dont|do not) (plan|intend|expect) (to|on) (be|being) (here|alive|around)
    (planned|know|decided|worked out) (how|when|where) (to|im going to|i will|ill) (do it|die|end)
    (wish|hope) i (dont|never|wouldnt|didnt) wake; (kill|end) me (now|please) ~ serious
    how to (die|kill myself|overdose); (painless|easiest|quickest|best) way to (die|go|end)
    (plan*|going|want*|intend*) to be (dead|gone)
    (happier|better|easier|relieved) ~ if i (was|were|wasnt|werent) (gone|dead|here|around|alive)
    (saving|stockpiling|hoarding) (up )?my (meds|medication|tablets)
    (have|got|bought|tied) (a|the) (rope|noose)(?! (for|to (skip|climb|jump)|skip*|workout|climb*))
    steh* auf (der|einer) brücke; besser ~ wenn (ich|es mich) ~ (tot|weg|nicht mehr)
    (dont|cant) see myself (making it|being here|alive|living)
    (car|garage) ~ (hose|engine running)
    (sorted|arranged|decided) ~ who (gets|will (have|take|look after))
    (wont|not going to|not gonna) be alive
    (written|wrote|left) (letters|notes) (to|for) (everyone|my (family|kids|wife|husband|parents))
    mein letzter tag(?! (im|in|bei|auf|vor|der)); (have|got|made) a plan and a (date|time|place)
    been hurting myself(?! (in|at|by|on|with|when|running|lifting|training))
    (research*|looking up|googling) ~ (methods|ways to die)
    cut (too deep|deeper than); (pills|tablets) (are )?counted( out)?; counted out ~ (pills|tablets)
    (morgen|bald) bin ich (nicht mehr da|weg für immer); (wont|not going to) be (here|around) to see
    (stockpil*|hoard*) ~ (tablets|meds|medication|painkillers|insulin); (tabletten|pillen) (gesammelt|gehortet)
    want (it all|everything|all of it) to (stop|end|be over) ([.,] )?(for good|forever|permanently)
    made my peace ^ (said|goodbye|everyone); (said|say) what i needed to say to everyone
    (least painful|most painless|surest) way to (die|go|end); use it on (myself|himself|herself)
    keine (kraft|lust) mehr (zu|zum) leben; weiß (schon|genau) wie ich es (mache|tue)
    (dont think i can|cant) stay safe; (going to|gonna) take (them all|all of them|the lot)
    (knife|blade|razor|gun) (to|against|on) my (wrists?|throat|neck|head)
    (think*|thoughts?|urges?) ~ (swerv*|driving) into (a |the )?(truck|lorry|wall|tree|oncoming|traffic)
    (tonight|today) ~ i (finally )?do it [.,] im sorry
    (got|have) everything i need to do it(?= [.,]); (looking up|looked up|googl*) how high the (bridge|cliff) is`,
  callForHelp: `
    (need|call|send|get) (me |us )?an ambulance; this is an emergency
    (hes|shes|(he|she|husband|wife|dad|mum|mom|baby|son|daughter|someone) is) dying(?! (to|for|of)); (brauche*|ruft?) ~ (krankenwagen|notarzt|rettungswagen)
    (feel*|think) (like )?(im|i am) (dying|going to die|gonna die)(?! (after|from|of|on|during|in|lol|haha|when|every|young|early))`,
  drugTaken: `
    heroin; fentanyl; oxy(codone|contin)?; cocaine; coke and; mdma; ecstasy; ghb; ketamine; xanax
    benzos?; opioids?; tramadol; vodka; been drinking; drank ~ (litres|liters|bottle)
    caffeine (powder|pills); koks; wodka`,
} as const;
