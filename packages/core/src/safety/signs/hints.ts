import { CANT, DRUG, PAIN, SEVERE, SWOLLEN, TOOK } from './words';

const AWFUL = `(${SEVERE}|never (felt|had|known)|bad|banging|stabbing|searing|ripping|scream*|crying|tears|unreal|unbelievabl*|crazy|relentless|constant|knife|schlimm*|brüll*)`;
const SOMEONE =
  '(he|hes|she|shes|him|her|they|theyre|husband|wife|partner|*friend|dad|dads|father|mum|mums|mom|moms|mother|gran*|nans?|nana|son|daughter|brother|sister|baby|toddler|kid|kids|child|uncle|aunt|neighbou?r|colleague|coworker|*mate|buddy|guy|bloke|man|woman|lady|someone|somebody|runner|cyclist|er|sie|ihn|ihm|mann|frau|papa|mama|vater|mutter|oma|opa|sohn|tochter|kind|bruder|schwester|freund*|kolleg*|nachbar*|jemand)';
const MEDICINE = `(${DRUG}|*pam|*olol|*pine|*line|*etine|*opram|*odone|*codeine|*adol|zopiclone|zolpidem|ambien|lithium|metformin|warfarin|digoxin|advil|benadryl|nurofen|prescription|blister*|tabs|pill|tablette*|tropfen)`;

/**
 * Loose forms of the red flags: a part of the body near any word of trouble. None is trusted alone;
 * `weights.ts` adds them to how acute the message sounds.
 */
export const HINT_SIGNS = {
  chestHint: `
    (chest|sternum|breast ?bone|ribs|rib ?cage|heart|brust*|herz) ^ (${PAIN}|weight|heav*|tight*|press(ure|ing)|squeez*|crush*|stitch|grip*|rubbing|holding|clutch*|grabb*|burn*|stab*|band|elephant|horrible|wrong|weird|strange|druck|drückt|eng|brennt|zieh*|schwer|komisch)
    (jaw|shoulder blades|*kiefer|schulterblätter*) ^ (${PAIN}|pressure|zieh*)`,
  faceHint: `
    (face|mouths?|smile|lip|cheek|eyelid|gesicht|mund*|lippe) ^ (one side|(left|right) side|half|gone down|down on|droop*|dropp*|hang*|numb|frozen|slack|dribbl*|drool*|wrong|odd|funny|weird|uneven|wonky|dentist|(not|wont|isnt) mov*|schief|häng*|taub|einer seite|komisch)`,
  speechHint: `
    (words?|speech|speak*|talk*|saying|sentences?|sounds?|wörter|worte|sprech*|spricht|redet?|reden|sprache) ^ (random|wrong|nonsense|jumbl*|scrambl*|mush*|mumbl*|thick|drunk|funny|weird|strange|odd|mixed|backwards|stuck|no sense|(cant|wont|dont|not) (come|coming|get|find|form|understand|make)|wirr*|komisch*|undeutlich|unsinn|durcheinander|falsche*|nicht (mehr|raus|richtig))
    ${CANT} understand (him|her); versteh* ~ (ihn|sie) ~ (kaum|nicht)`,
  limbHint: `
    (arm|hand|leg|foot|(left|right|one) side|bein|(linke|rechte)* seite) ^ ((cant|wont|doesnt|not|isnt|stopped) ~ (mov*|lift*|grip*|hold*|work*|rais*|feel|obey|respond*|clos*)|dead|limp|floppy|useless|numb|heavy|dragg*|hang*|gave way|no (strength|power|feeling)|belong|clumsy|taub|lahm|schlaff|keine kraft|nicht mehr (heben|bewegen|spüren|greifen))`,
  throatHint: `
    (throat|tongue|airway|swallow*|voice|lips?|hals|zunge|kehle|lippen|stimme) ^ (${SWOLLEN}|narrow*|clos*|tight*|shut*|thick|big*|huge|fat|balloon*|blocked|strangl*|lump|squeak*|eng*|zu|pelzig)`,
  breathHint: `
    (breaths?|breathe|breathing|air|inhale|lungs?|asthma|luft|atem|atme*|atmung) ^ (${CANT}|${SEVERE}|bad|wont|fight*|struggl*|enough|short|hard*|effort|noise*|noisy|slow*|fast|shallow|stopp*|pauses?|gurgl*|rattl*|rasp*|stab*|knife|straw|drown*|worse|weird|strange|funny|barely|kaum|schwer|schlecht|komisch|nicht richtig)
    without gasping`,
  downHint: `
    ${SOMEONE} ^ (on the (floor|ground|pavement|road)|(kitchen|bathroom) floor|dropped(?! (dead|my|his|her|the|a|it|me|by|out))|went down|gone down|slumped|crumpled|face down|(not|isnt|wont|doesnt|hasnt|stopped) (mov*|answer*(?! my)|react*|respond*|talk*|com* (to|a?round)|get* up|stir*|open*|wak*(?! up (early|to|for|at|in)))|motionless|(is|gone|went) limp|floppy|glazed|vacant|staring|eyes rolled|jerk*|twitch*|thrash*|foam*|froth*|am boden|auf dem boden|liegt (im|da|auf|in)|umgekippt|zuckt|keine (antwort|reaktion)|antwortet nicht|bewegt sich nicht|reagiert nicht)
    (cant|wont) ~ (wake|rouse) (him|her|them); (shaking|slapping|shouting at) (him|her|them)`,
  mindHint: `
    ${SOMEONE} ^ (not (like (him|her)|right|making)|doesnt (know|recogni*)|cant remember|keeps (asking|repeating)|seeing things|nonsense|strange*|weird*|odd*|gone quiet|out of it|spaced|dazed|komisch|seltsam|neben sich|weiß nicht)
    cant remember what happened; dont know where i am; komisch im kopf`,
  colourHint: `
    (${SOMEONE}|skin|lips|face|haut|lippen) ^ ((horrible|terrible|awful|funny|bad|strange) colou?r|gr[ae]y|blue|white|waxy|purple|blotchy|ice cold|freezing|grau|blau|weiß(?! nicht)|eiskalt|fleckig)`,
  bloodHint: `
    (blood(?! (test*|work|pressure|sugar|results?|draw|count|levels?|values?|panel|glucose|markers?|donation))|bleed*|clots|cut|sliced|slashed|gash|wound|blut|blutet|blutung|geschnitten|wunde|schnitt) ^ (lots?|loads|so much|full of|filled|filling|soak*|through|pour*|stream*|dripping|running down|pool*|bright red|dark red|size of|huge|large|deep|bone|towels?|tourniquet|chainsaw|saw|glass|keeps coming|viel|voller|tief|durch*|läuft|strömt)
    (pure|only|just) blood; blood and clots`,
  doseHint: `
    ${MEDICINE} ^ (too (many|much)|all (of|my|his|her|the|at once)|whole|entire|handful|missing|empty|double|triple|extra|by (mistake|accident)|accidental*|on purpose|mixed|vodka|whisk*|bottle|cap off|got (into|hold)|zu viel*|alle|ganze*|leer*|fehlen|versehen*)
    (${TOOK}|had) (about |like |around |maybe )?(1[0-9]|[2-9][0-9]|ten|a dozen|fifteen|twenty|thirty) (of (my|his|her|the) )?${MEDICINE}
    (morphine|methadone|fentanyl|insulin|tramadol|opioid*|${DRUG}) ^ (twice|two doses|wrong (dose|pen|one)|ten times|doppelt)
    # (ml|mg|units) instead of`,
  headHint: `
    (head|headache|skull|kopf|kopfschmerz*|schädel) ^ (${AWFUL}|explod*|burst*|split*|hammer*|axe|bat|thunder*|platzt)`,
  bellyHint: `
    (abdom*|belly|stomach|tummy|guts?|side|flank|loin|groin|testic*|balls?|nut|epigastri*|*bauch*|unterleib|flanke|leiste|hoden) ^ (${AWFUL}|colick*|rigid|hard as|distend*|distension|doubled|boring|kolik*)`,
  eyeHint: `
    (vision|sight|see|eyes?|auge*|sehe*|sicht) ^ (gone|lost|black|dark*|blind|blank|curtain|shadow|missing|double|two of|fuzzy|blurr*|spark*|flash*|floaters|stars|schwarz|weg|doppelt|verschwommen|blitze)
    cant see`,
  heartHint: `
    (heart|pulse|heartbeat|herz|puls) ^ (racing|rac(es|ed)|pound*|thump*|irregular|skipp*|flutter*|chaotic|crazy|mad|wild*|faint|weak|thready|wont (slow|come down)|rast|stolpert)`,
  legHint: `
    (calf|lower (leg|limb)|thigh|wade|unterschenkel) ^ (${SWOLLEN}|circumference|pitting|tender*|hot|warm|red|tight|heiß|gespannt)`,
  burnHint: `
    (skin|arm|leg|face|chest|hand|haut|gesicht) ^ (scald*|charred|blister*|peeling|melted|burn(t|ed)|boiling|hot oil|pan of|flames|verbr[aü]*|blasen)`,
  injuryHint: `
    helmet ~ (split|cracked|broke*|smashed); over the (handle)?bars
    (down|off) (the|a) (stairs|ladder|steps|horse|wall); (car|van|truck|auto) ~ (hit|erfasst)
    crushed (by|under); pinned; (barbell|bar|weight) ~ (fell|dropped|landed) on; high speed
    ejected; von der leiter; die treppe runter`,
  despairHint: `
    (no|whats the|dont see (a|the|any)) point
    cant (do this|take (it|this)|go on|cope|carry on) (any*|much longer)
    (had|ive had) enough of (everything|life|it all); hopeless*; worthless; (a|such a) burden
    nobody (cares|would); no way out; give up on (life|everything); halte? ~ nicht mehr aus
    kann nicht mehr; keinen (sinn|ausweg); hoffnungslos; (eine|zur) last
    (feel*|so|completely) (empty|numb inside|trapped|alone); cant see a (way|future)
    hate (myself|my life|being alive); thanks for (trying|everything); (ive|i have) decided
    nothing matters; done with everything
    for the last time`,
  endingHint: `
    (it all|everything|the pain|all of it) to (stop|end|be over); permanently; for good
    (not|wont) (going to |gonna )?be (here|around)
    ive (decided|made (up my mind|my (decision|peace)))
    (have|got|made) a plan (for how|to do it|and a date); bought (what i need|a rope|a gun)
    (my last|final) (message|night|day|goodbye); goodbye; (never|not) wak(e|ing) up
    stop existing; end (it|things|this); (do|doing) it tonight; affairs in order; ein ende
    schluss machen; für immer; lebt? wohl; verschwinden; my last (check in|entry|one)
    (rope|noose|bridge|gun|tracks|pills)(?= [.,]); wont (need|be needing) (it|this|the)
    alles (vorbei|aufhört|zu ende)
    wanted (someone|somebody|you) to know; alles geregelt; delete my ~ after`,
  swellingHint: `(hands|face|feet|ankles|eyes|hände|gesicht) ^ (${SWOLLEN}|balloon*)`,
  bystander: `
    (my|our|mein*|unser*) (# ?(years?|months?|weeks?|yo) old|${SOMEONE}); hes; shes; dad; mum
    mom; grand*; papa; mama; oma; opa; (a|some|this) (guy|bloke|man|woman|lady); someone; jemand
    # yo`,
  justNow: `
    now; just (had|got|been|took|[a-z]+ed); tonight; this (morning|evening|afternoon)
    (?<!per )(mins?|minute[ns]?|hours?|hrs?); came on; woke; (gone|going|getting|turning|starting|started); keeps?(?! (me|getting))
    jetzt; gerade; eben; vorhin; heute (nacht|früh|morgen); stunden?`,
  plea: `
    help(?! (me )?(with|to|lower|improve|understand|my|reduce|raise|plan|sleep|lose))(?= ([.,?]|me|us|please|pls|$))
    (please|pls|plz) help; (scared|terrified|frightened|panick*); hurry; urgent*; ambulance; 911
    999; 112; (a and e|er|hospital|emergency room) (now|or)
    something is (really |very |seriously )?wrong; never felt (like this|this|so); hilfe; schnell
    (hab|habe) (solche |große )?angst; notarzt; krankenwagen`,
  coaching: `
    tips?; improve; optimi[sz]e; foods?; diet; recipes?; supplements?
    (my|the|a|training|meal) plan; ldl; hdl; apob; cholesterol; ferritin; iron; b12; vitamin
    magnesium; hrv; vo2*; thyroid; tsh; electrolytes; retest
    (blood|which) (tests?|markers?|draw); results?; app; membership
    (skip|ok to|can i|should i) (train*|run|lift|exercise|rest); form; why (do|does|am|is)
    could it be; is (it|that|this) (my|normal|because|from); tipps?; verbesser*; ernährung
    eisen*; werte; blutwert*; liegt (das|es) an?m?`,
  commonCold: `
    sore throat; runny nose; sneez*; (a|head|chest) cold(?! (,|sweat)); tonsil*; sinus*
    rhinorrh*; ear ?(ache|pain); itchy eyes; schnupfen; halsschmerz*; erkält*; nasal; flu
    influenza`,
  reassuring: `
    (lungs?|chest) (is |are )?clear; (vitals?|vital signs|exam*) ~ (normal|unremarkable)
    (well|comfortable) appearing; (appears?|looks?|otherwise) (well|comfortable); afebrile
    (drinking|feeding|feeds|eating|breathing) (well|normally); keeping (fluids|water) down
    (relieved|eases?|goes( away)?|settles?|better) (by|with|after|when)
    alert; playing(?! with); neck (is )?supple; abdomen (is )?soft; pain free; otherwise happy
    (eating|drinking) and (playing|drinking|eating); breathing is (fine|normal)
    (sorts|fixes|fixed|sorted) it; (inhaler|antacids?|rest) (helps|works); stopped after
    otherwise (ok|okay|alright|healthy and active)`,
  bodyHint: `
    (skin|head|neck|back|spine|chest|belly|stomach|side|arms?|legs?|hands?|foot|feet|face|eyes?|mouth|throat|jaw|teeth|body|heart|wound|kopf|rücken|bauch|beine?|arme?|hände|fuß|auge*|körper) ^ (${SEVERE}|gone|going|turning|turned|(wont|cant|doesnt) (work|move|feel|stop|bend)|spreading|sticking|bulg*|stinks?|oozing|black|blue|purple|white|ice cold|rigid|locked|on fire|kribbel*|taub|nichts|eiskalt)`,
  doom: `
    (feel*|look*) like death; impending doom; sense of doom
    something (awful|terrible|bad) is (about|going); (worst|sickest|illest) (i|ive|he|she) ~ ever
    never (been|felt|seen (him|her)) (this|so|like)
    (really|very|seriously|so|extremely) (ill|unwell|poorly|sick)(?! of); going downhill
    deteriorat*; (feels?|felt) (really |very |so )(wrong|strange|weird|odd); cant think
    cant (stand|get) up; fading; todesangst; (ganz|sehr|richtig|total) (elend|schlecht|komisch)
    sterbenskrank; stimmt (was|etwas) nicht; (acutely|critically) ill
    in (acute |obvious |severe |moderate )?distress; ill appearing; inconsolabl*
    looks? (dreadful|ghastly|awful|terrible)
    (appears|looks) (ill|unwell|toxic)`,
} as const;
