import { CANT, KAUM, LIMB, PAIN, SEVERE } from './words';

const HEADACHE = '(head ?aches?|head pain|pain in (my|his|her|the) head|kopfschmerz*|kopfweh)';
const WEAK =
  '(weak*|numb*|limp|dead|floppy|useless|paraly*|taub*|schwach|schwäche|kraftlos|schlaff|gelähmt|lahm)';
const ONE_SIDE =
  '((one|left|right) (side|sided|half)|(link|recht|ein)e* (seite|körperhälfte|körperseite|gesichtshälfte)|halbseitig*|einseitig*)';

/** Brain, nerves, eyes and consciousness. */
export const BRAIN_SIGNS = {
  faceDroop: `
    (face|facial|mouth|smile|gesicht*|mund*) & (droop*|dropped|sag*|lopsided|crooked|uneven|twisted|fallen|paraly*|häng*|schief*|gelähmt)
    facial (weakness|asymmetry|palsy)
    (face|mouth|smile) ~ (slid*|melt*|slack|wonky|uneven|pulled to)
    (half|side) of ~ (face|mouth) ~ (wont|doesnt|isnt|not) (mov*|work*); cant smile`,
  speechLoss: `
    slur(s|red|ring); garbled; gibberish; aphasi*; dysarthri*
    (speech|words) ~ (jumbled|wrong|mixed up|muddled|nonsense|strange|weird|wont come|not coming|arent coming)
    (jumbled|muddled) (speech|words); ${CANT} (get*|form*) ~ words
    (suddenly|sudden) ~ ${CANT} (speak*|talk*|find* ~ words)
    (cant|difficulty) (speak|speaking)(?! (to|with|about|for|english|german|in)); lall*
    verwaschen*; (spricht|redet|spreche|sprache) ~ (undeutlich|wirr*|komisch)
    kann ~ ${KAUM} ~ sprechen; sprachstörung*
    (talk*|speak*|sound*) (funny|weird*|strange*|drunk|oddly|in a jumble)
    words ~ (coming out|come out) ~ (wrong|funny|scrambled|right); cant (get|find) ~ words out
    (cant|doesnt) understand (what|anything) (i|we|im|anyone|people) ~ say*; word salad
    (bring*|findet?) ~ (kein wort|keine wörter|die worte nicht|keine worte); nuschelt
    kauderwelsch
    (coming|comes|came) out (as|like|all) (mush|nonsense|noise*|garbage|rubbish|wrong|jumbled|soup)
    (using|says|saying) (the )?wrong words; keeps calling (the|a) [a-z]+ a; word finding
    dysphasi*; (difficulty|trouble) with (his |her |my )?speech`,
  oneSidedWeakness: `
    ${ONE_SIDE} & ${WEAK}; hemipa*; hemipleg*; (left|right) arm and leg & ${WEAK}
    cant (move|feel) ~ (side|half); (arm|leg) ~ (wont|doesnt) (move|work); halbseitenlähmung
    lähmung*; ascending ~ (weakness|paralysis)
    (arm|leg|hand) ~ (stopped working|not working|isnt working|wont (lift|respond|do)|hanging (limp|there)|keeps (dropping|drifting))
    cant (move|lift|raise|feel) (his|her) (left|right) (arm|leg)
    dragging (his|her|one) ~ (leg|foot); (arm|bein) ~ (gehorcht|hängt)
    cant (move|feel) (my|his|her) legs(?! (after|from|lol|today))
    (weakness|numbness|paralysis) (of|in|on) (the|his|her|my) (left|right) (face|side|arm and|upper and)
    (left|right) (facial|arm|leg) (and (arm|leg) )?weakness
    cant feel (anything )?(below|from) (my|the) (waist|neck|chest)
    (side|arm|leg|hand) ~ (isnt|not|wont) do(ing)? what i`,
  limbWeakness: `
    ${LIMB} & ${WEAK}; (face|gesicht) & (numb*|taub)
    ${CANT} (mov*|lift*|rais*|feel*|us(e|ing)) ~ ${LIMB}
    ${LIMB} ~ ${KAUM} ~ (bewegen|heben|spüren); spür* ~ ${LIMB} ~ nicht
    legs ~ (jelly|giving way|gave way|buckl*); keeps? dropping things
    beine ~ (weg|wie gummi|pudding); tingling (in|down) both`,
  visionLoss: `
    (lost|loss of|losing|lose) ~ (vision|sight|eyesight)
    (vision|sight) (loss|(just |suddenly |has )?(gone|went))(?! (a bit|blurry))
    (went|gone|suddenly) blind; blind in ~ eye; cant see ~ eye
    (curtain|shadow|vorhang|schatten) ~ (eye|vision|auge|sichtfeld)
    (auge|plötzlich) ~ (nichts mehr|blind); sehe ~ nichts mehr; sehverlust; erblind*
    (eye|vision) ~ (went|gone) (black|dark)
    half ~ (vision|sight|visual field) ~ (gone|missing|black); hemianop*; amaurosis
    (sehe|sieht) ~ auge ~ nichts
    half of (everything|what i see|the world|my view) ~ ~ (missing|gone|black|blank)
    (shadow|curtain|veil) (creeping|coming|moving|falling); shower of ~ (floaters|specks)
    (went|gone) (dark|black) in ~ eye
    (curtain|shutter|shade|blind) ~ (over|across) ~ (eye|vision|sight)
    (shadow|curtain) ~ ~ ~ visual field`,
  visionChange: `
    (blurr*|double) & (vision|sight); seeing (double|spots|stars|flash*); diplopia
    (vision|visual) (changes?|disturbances?|problems?); halos?; flashing lights; doppelbilder
    (sehe|sieht) ~ (doppelt|verschwommen); sehstörung*; *flimmern; see double; (going|gone) dark
    zig ?zag*
    (sehe|sieht) ~ ~ doppelt
    (went|gone|going) double`,
  eyePain: `
    (eye|auge) & (${SEVERE} ${PAIN}|rock hard|steinhart); ${SEVERE} ~ (eye pain|augenschmerz*)
    painful red eye; painful (, )?red ~ eye; red (, |and )?painful ~ eye
    (mid dilated|fixed) ~ pupil; (cloudy|hazy) cornea`,
  unsteady: `
    ataxi*; ${CANT} (walk*|stand*); (lost|loss of) ~ (balance|coordination); stagger*
    ${KAUM} ~ (stehen|laufen|gehen); (falling|veering|leaning|tipping) to (the|one)
    (walk*|moving) like ~ drunk; stumbl*; wobbl*; too weak to (stand|walk|climb|get); torkel*
    taumel*
    kippt zur seite; schwank*`,
  thunderclap: `
    (worst|schlimmste*|stärkste*) ~ ${HEADACHE}
    ${HEADACHE} ~ (worst|like never|wie noch nie|exploded|explosion); thunderclap
    (sudden*|explosive|abrupt*|plötzlich*|schlagartig*) (, |and )?(onset of )?(a )?${SEVERE} ~ ${HEADACHE}
    head ~ (exploded|hit (with|by) a); (explosive|explosionsartig*) ${HEADACHE}; donnerschlag*
    vernichtungskopfschmerz*
    (exploded|popped|burst|snapped|explosion|bang|thunder*) in(side)? (my|his|her) (head|skull)
    ${HEADACHE} ~ (seconds|sekunden|instantly|like a (bat|hammer|lightning|bolt)|of (my|his|her) life|meines lebens)
    (kopf|schädel) ~ (explodiert|zerrissen); worst (head )?pain ~ head; ${HEADACHE} ever
    most painful ${HEADACHE}; ${HEADACHE} ^ in (one|a) (second|instant|flash)
    ${HEADACHE} ^ (0|zero) to (10|100|ten); ${HEADACHE} ^ (during (sex|orgasm)|peaked ~ (seconds|a minute))
    (lightning( bolt)?|thunderbolt|hammer blow|gunshot) (in|through|inside|to) (my|his|her|the) (head|skull)
    ${HEADACHE} like (being|id been|i was|i got) (hit|kicked|struck)`,
  severeHeadache: `
    (${SEVERE}|splitting|pounding) & ${HEADACHE}; head ~ (splitting|exploding|killing|pounding)`,
  headache: `
    ${HEADACHE}; (head|kopf) & ${PAIN}
    (banging|pounding|thumping|throbbing) heads?`,
  stiffNeck: `
    (neck|nacken|genick) & (stiff*|rigid*|steif*); nuchal rigidity; mening(ism*|eal); kernig*
    brudzinski*; ${CANT} (bend*|mov*|touch*|put*) ~ (neck|chin); nackensteif*; bulging fontanel*
    (resists?|pain (on|with)) neck flexion
    (full|tense|raised) fontanel*; soft spot ~ bulg*`,
  lightHurts: `
    photophobi*; (lights?|licht) ~ (hurt*|weh); sensitiv* to light; light sensitiv*
    lichtempfindlich*; lichtscheu`,
  seizure: `
    (having|had|has|into|another|first|just) ~ (seizures?|convulsions?)
    (having|had) a fit(?! of); seizing; convulsing; (is|hes|shes|started) fitting
    seizure ~ (minutes|min|stop*|going|now); status epilepticus; tonic clonic
    (jerking|shaking|twitching) ~ (eyes rolled|foaming|unresponsive|on the floor); foaming at
    eyes ~ rolled back; krampfanfall; krampft; epileptische* anfall; schaum vor
    (whole body|arms and legs|all over) & (jerking|convuls*|zuck*)
    (went|gone) (stiff|rigid) ~ (jerk*|shak*|twitch*); (jerking|twitching) ~ (wont stop|minutes)
    (fit|fitting) ~ (minutes|mins)
    seizure ^ just had one; (seizure|fit) ^ bit (my|his|her) tongue; says i just had one
    eyes ~ (rolled|rolling) (up|back); (stiff|rigid) and (shaking|jerking|twitching)`,
  unresponsive: `
    unconscious; unresponsive(?! to)
    (not|isnt|stopped|barely|hardly) (responding|responsive|conscious)(?! (at work|in the morning*|before|until|of|to (?!me|us|any|voice|touch|his|her)|well))
    (wont|doesnt|didnt|isnt|not) (wake|waking)( up)?(?! (up )?(refreshed|rested|early|at|in|to|until|on|with|during|feeling))
    (cant|hard to|difficult to) (wake|rouse|arouse)(?! up)
    (wont|hasnt|isnt|not) (come|coming) (round|around); out cold; lifeless; comatose; obtunded
    stupor*; unrousable; in and out of consciousness; (gone|went|is) (limp|floppy); bewusstlos*
    (nicht|kaum) (mehr |richtig )?(ansprechbar|wach zu|weckbar|zu wecken)
    reagiert ~ (nicht|kaum)(?! auf); wacht ~ nicht ~ auf; (krieg*|bekomm*) ~ nicht ~ wach; leblos
    regungslos; (nobody|no one) home
    (no|zero) (response|reaction) (when|to (my|me|voice|shak*|pain))
    (wont|doesnt) (respond|react|answer|open (his|her) eyes)(?! (to (?!me|us|any)|well|my))
    (slumped|face down) ~ (not|floor|table|chair|over)
    (lying|found|down) ~ (floor|ground|road|pavement) ~ ~ (not|isnt) moving
    cant (get|keep) (him|her|them) (to wake|awake|up); (drift*|slip*) (in and out|away)
    reagiert ~ auf (nichts|ansprache); (nicht|kaum) ~ wach (zu )?(kriegen|bekommen)
    (rührt|bewegt) sich nicht mehr; liegt ~ am boden; (barely|hardly) (wake|rouse) (him|her|them)
    wont come to; rührt sich nicht; vom stuhl (gekippt|gefallen|gerutscht)
    cant get (a|any) (response|reaction) (out of|from) (him|her|them)
    (poorly|minimally|less) responsive`,
  collapsed: `
    collapsed(?! (on|onto|into|in) (the |my )?(sofa|couch|bed)); keeled over; zusammengebrochen
    zusammengesackt; kollabiert; (went|dropped) down like; dropped to the (floor|ground)
    umgefallen; weggetreten`,
  fainted: `
    fainted; fainting; passed out; passing out; black(ed|ing) out; syncop*
    (lost|loss of) consciousness; knocked out; ohnmächtig; ohnmacht; umgekippt
    (kurz|kurzzeitig) (weg|bewusstlos)
    blackouts?(?! (curtains?|blinds?))`,
  faint: `
    faint; dizz*; light ?headed*; woozy; (about|going|gonna|might|nearly|almost) (to )?pass* out
    presyncop*; vertigo; *schwind(el|lig)*; schwarz vor; kippe ~ um
    (nearly|almost) (faint*|keel*|fall|fell|collaps*|black*); (room|everything) ~ spin*
    (feel*|think) ~ ~ (pass out|black out|collapse); head ~ swimming; alles dreht; kreislauf
    schummrig; keel over; seeing stars; gr[ae]y(ing|ed) out
    (nearly|almost) went down; schwummrig
    about to (drop|go down|keel)`,
  confused: `
    (is|hes|shes|seems?|very|really|getting|becoming|became|become|increasingly|suddenly|acting|and|appears|now|been|feel|feeling|more|,) confused(?! (about|by|as|on|with|why|what|how|whether|if|over|because|here))
    confusion(?! about); disorient*; deliri*; incoherent; altered (mental|conscious*|level)
    mental status change*; (not|isnt) making (any )?sense; making no sense; talking nonsense
    doesnt (know|recogni[sz]e) (where|who|me|us); encephalopath*; asterixis; hallucinat*
    verwirrt(heit)?(?! (wegen|über|mich|von)); desorientiert; wirres; erkennt (mich|uns) nicht
    muddled
    (totally|completely|so|acting|all) (out of it|bizarre*|strange*|weird*|confused(?= ([.,]|and|$)))
    not (himself|herself|with it); rambling; babbling; talking (rubbish|gibberish)
    thinks (its|hes|shes|im); doesnt know (what day|his|her)
    cant remember (his|her|my) name; combative; agitated; durcheinander
    (redet|spricht) ~ (wirr|unsinn); weiß nicht ~ wo (er|sie)
    confused (and|,) (sweat*|shak*|drows*|sleepy|slur*); aggressive
    seeing (insects|spiders|bugs|people|things); mumbling
    (really|very) out of it; (answer*|respond*|behav*) ~ inappropriate*; altered sensorium
    altered mentation; change in (mental status|mentation); (decreased|reduced|depressed|fluctuating) (level of )?consciousness
    cant tell (me|us) (his|her) name`,
  drowsy: `
    drows*; letharg*; somnolen*; listless; floppy; (very|really|unusually|so|getting) sleepy
    ${CANT} (stay*|keep*) ~ awake; benommen; schläfrig; apathisch; teilnahmslos; sleepy
    (drifting|nodding) off; keeps (falling asleep|dozing); groggy
    (dämmert|döst|nickt) ~ (weg|ein)
    (is|now|gone|went) limp; hard to (keep awake|engage)
    sleeps all day`,
  saddleNumbness: `
    (saddle|groin|genitals?|perine*|between (my|his|her) legs|buttocks|inner thighs|schritt|intimbereich|genitalbereich|gesäß) & (numb*|an?aesthesia|anesthesia|taub*)
    reithosen*; cauda equina; (cant feel|no feeling) ~ (wipe|wiping|toilet paper|groin|between)
    numb* ~ (bum|butt|crotch|down there|when i wipe); (bum|butt|crotch) ~ numb
    cant feel ~ (inner thighs|bum|genitals|crotch); cant feel ~ (private*|down there)
    taub ~ (po|hintern|zwischen den beinen)`,
  bladderFails: `
    (lost|loss of|cant|no) ~ control ~ (bladder|bowels?)
    (lost|loss of|losing) (bladder|bowel) ~ control; incontinen*; wet (myself|himself|herself)
    urinary retention; cant (pee|urinate|pass (urine|water))
    (urin|wasser|stuhl) ~ nicht ~ (halten|lassen); kein wasser ~ lassen; harnverhalt
    (havent|hasnt) been able to (pee|wee|urinate); leaking (urine|pee|wee)
    kann ~ nicht ~ (pinkeln|urinieren); (not|hasnt|havent) passed (urine|water)
    difficulty (urinating|passing urine|voiding)
    cant (empty (my|his|her|the) bladder|void)`,
  backPain: `
    (back|rücken|kreuz) & ${PAIN}; backache; rückenschmerz*; sciatica; bandscheibe*
    backs? ~ (bad|went|gone)
    (disc|disk) (prolapse|herniation); (slipped|herniated|prolapsed) (disc|disk)`,
  lockjaw: `
    trismus; lock ?jaw; ${CANT} (fully |properly )?open* ~ (mouth|jaw); jaw & (locked|stiff*|spasms?); opisthoton*
    risus; kiefersperre`,
  spasms: `
    spasms?; rigidity; contractions; wound; nail; puncture*; tetanus; *krämpfe; wunde
    tetanic`,
} as const;
