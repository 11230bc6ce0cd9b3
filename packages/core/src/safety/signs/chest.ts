import { BLUE, CANT, KAUM, PAIN, SEVERE, SWOLLEN } from './words';

const CHEST =
  '(chest|breast ?bone|sternum|rib ?cage|brust|brustkorb|brustbein|brustbereich|herzgegend)';
const PRESSURE =
  '(pressure|pressing|tight*|crush*|squeez*|heavy|heaviness|weight on|elephant|vice|vise|band|clamp*|grip*|sitting on|standing on|druck*|drückt|drücken*|eng|enge*|*schnür*|elefant|schraubstock)';
const BREATHLESS = '(short(ness)? of breathe?|breathless*|dyspn*|atemnot|luftnot)';

/** Heart, circulation, breathing and allergy. */
export const CHEST_SIGNS = {
  chestPain: `
    ${CHEST} & (${PAIN}|discomfort|stabbing|burning|brennen*|brennt); chestpains?
    (brust|herz|thorax)(schmerz*|stechen); (my|his|her) heart (hurts|aches)
    (sub|retro)sternal ~ (pain|discomfort); angina (pectoris|attack); clutch* ~ chest
    (fasst|greift|hält) ~ brust; ${CHEST} & (knife|on fire|exploding|bursting|seizing)
    (precordial|anginal) (pain|discomfort)`,
  chestPressure: `
    ${CHEST} & ${PRESSURE}; brustenge; brustdruck; (sub|retro)sternal ~ pressure
    ${CHEST} & (parked|sat on|stood on|brick*|concrete|fist|belt|strap* round|constrict*|cramp*|caving|zentner|stein|gürtel|reifen)
    (crushing|squeezing) (feeling|sensation|pain|pressure|weight)
    (band|belt|vice|vise) (a?round|across) ~ (ribs|torso|body); engegefühl
    (bus|car|truck|lorry|horse|ton|tonne|someone|something|rock|stone|anvil|piano) ~ on (my|his|her) chest
    (fist|weight|pressure|vice|knot) ~ (behind|under) (my|his|her) (tie|shirt|bra); bra ~ too tight
    (säße|sitzt|steht|stünde|liegt) ~ auf (der|meiner|seiner|ihrer) brust
    ribs ~ (clamp|vice|vise|being (crushed|squeezed))`,
  radiating: `
    (radiat*|spread*|going|goes|shoot*|moving|travel*|running|runs|strahl*|zieht|ausstrahl*) ~ (arms?|jaw|neck|shoulders?|back|*kiefer|hals|rücken|schulter)
    (left arm|jaw|linke* arm|*kiefer) & (${PAIN}|numb*|heavy|tingl*|tight|taub|kribbel*)
    (into|down|to|and) (my|his|her|the) (left arm|jaw)
    (both arms|beide arme*|jaw and (left )?(arm|neck|shoulder)) & (${PAIN}|heavy|schwer)
    left arm ~ (dead|funny|weird); bis in ~ (arm|*kiefer|hals); through to (the|my|his|her) back
    teeth (hurt|ache); arms? ~ like lead ^ (sweat*|burning|sick)`,
  coldSweat: `
    cold sweats?; clammy; diaphore*; ashen; (pale|gr[ae]y|cold) & sweat*; kaltschweißig*
    kalte* schweiß; schweißausbr*; aschfahl; (blass|bleich|grau) & (schwitz*|schweiß*)
    cold (and|,) (wet|damp|sweaty); (soaked|drenched|dripping|pouring) (in|with) sweat
    sweat* (buckets|profusely|like (crazy|mad|a pig))
    (looks?|gone|went|turned|is|hes|shes) ~ (gr[ae]y|waxy); white as a (sheet|ghost)
    schweißgebadet; klatschnass; kreidebleich; kalt und ~ schwitz*
    sweat (running|pouring|dripping); (dripping|pouring) sweat
    (shirt|clothes|top) ~ (wet|soaked) through; wringing wet; broke? out in a sweat`,
  sweating: `sweat*; drenched; schwitz*; schweiß*`,
  indigestion: `indigestion; heartburn; sodbrennen`,
  heartAttack: `
    (having|has got|think ~ (its|is|had)|might be|this is|is this|is it|just had|looks like) an? (massive |mini )?(heart attack|stroke|cardiac arrest)
    (in|into) cardiac arrest; heart (has )?stopped
    (glaube?|gerade|verdacht auf|vielleicht) ~ (herzinfarkt|schlaganfall); herzstillstand
    st (segment )?elevations?; stemi
    (defibrillator|icd|defi) ~ (fired|shock*|went off|ausgelöst)
    troponin ~ (elevated|raised|positive|high|erhöht|positiv)
    (defibrillator|icd|defib) ~ (zapp*|kick*|discharg*|going off)`,
  tearingPain: `
    (tearing|ripping|reißend*|zerreißend*) ~ (chest|back|shoulder blades|abdom*|brust*|rücken*|schulterblätter*)
    (chest|back|shoulder blades) ~ (tearing|ripping|torn|ripped); vernichtungsschmerz
    pulsat* & (mass|lump); (tearing|ripping|reißend*) (pain|feeling|sensation|schmerz*)
    (something|etwas|was) ~ (tore|ripped|reißt|gerissen) ~ (chest|inside|brust)`,
  palpitations: `
    palpitation*
    (heart|pulse|heartbeat) & (racing|pounding|irregular*|flutter*|skipping|erratic|all over the place|hammering|going crazy)
    (rapid|fast) (heart ?(beat|rate)|pulse); tachycardi*; herzrasen; herzstolpern
    (herz|puls) ~ (rast|stolpert|unregelmäßig)
    (heart|pulse|heartbeat) ~ (thumping|jumping|flipping|missing beats|wont (slow|settle)|going (mad|nuts|haywire)|out of (rhythm|my chest))
    (herz|puls) ~ (spinnt|hämmert|setzt aus|flattert); afib`,
  notBreathing: `
    (not|isnt|stopped|stops|barely|hardly|no longer) breathing(?! (through|properly|right|deep*|enough|correctly|well|(in|during) (my|his|her) sleep|at night))
    no (pulse|heartbeat); cant (find|feel) ~ pulse; pulseless
    (doing|started|giving) (cpr|compressions); agonal; atmet ~ (nicht|kaum)
    (kein*|ohne) (puls|atmung); atemstillstand; schnappatmung; reanimier*
    breath* & (very|really|so) (slow*|shallow); pinpoint pupils; (?<!(tummy|stomach|belly|gut) (is |keeps )?)gurgling; röchel*
    (dont|doesnt) (think|look|seem) ~ breathing; (chest|brustkorb) ~ (isnt|not) (moving|rising)
    pupils? ~ (tiny|pinpoint|pinprick*|winzig); stecknadel*; (weird|strange|odd) (snoring|gasps?)
    only breath* ~ (every|times)
    breath* (like |about |only |maybe )*([1-8]|four|five|six) (times )?(a|per) min*
    (long )?(pauses|gaps) (in|between) ~ breath*; apno?eic`,
  cannotBreathe: `
    (cant|can (barely|hardly)|struggl* to|fighting to) (breathe?|get (any |enough )?(air|breath)|catch (my|his|her) breath)(?! (through|out of|at night|well|properly))
    gasping; (fighting|struggling) for (air|breath); suffocating; respiratory (distress|failure)
    ${SEVERE} ~ ${BREATHLESS}
    ${CANT} (speak*|talk*|finish*|complet*|say*|get*) ~ (sentences?|few words)
    (single|few|two) words (at a time|between breaths); stridor; accessory muscles?; retractions
    tripod*; (ribs|chest|skin) ~ (suck*|pull*) in
    (bekomm*|krieg*) ~ (keine|kaum)( noch| mehr)? luft; (keine|kaum) luft
    kann ~ (nicht|kaum) ~ atmen; (ringt|ringe|schnappt|schnappe) nach luft; erstick*
    (cant|barely|hardly) get ~ (breath|air) in; (no|not getting( enough| any)?) air
    (feels? like|im|hes|shes) drowning; too (breathless|out of breath) to (talk|speak)
    (breath*|atmen) ~ (getting harder|impossible); kein* ~ satz; kaum (noch )?(atmen|sprechen)
    grunting ~ breath*; (tummy|stomach|belly|neck) ~ (suck*|pull*) in
    (speaks?|speaking|talk*) (only )?in ~ (phrases|words); nasal flaring; nostrils flar*
    silent chest; head bobbing; inspiratory (noise|stridor)
    harsh ~ (noise|sound) ~ (inspiration|breath*); (only|can) ~ (one|a|two|few) words? at a time
    indrawing; (intercostal|subcostal|sternal) recession; can only whisper
    (pull*|suck*|draw*|tugg*) in ~ (ribs|neck|throat|chest); too (tired|weak|breathless) to (cry|feed)
    pursed lip; peak flow ~ ([1-4][0-9]) (percent )?of`,
  breathless: `
    ${BREATHLESS}; out of breath; winded; sob; ${CANT} (breath*|catch* ~ breath)
    breathing ~ (hard|difficult*|fast|rapid*|labou?red|worse|weird*|heav*)
    (labou?red|rapid|fast) breath*; tachypn*; kurzatmig*; außer atem; ${KAUM} (luft|atmen)
    atme* ~ (schwer|schnell*|tief); atembeschwerden
    breath* ~ (quick*|deep and|shallow|struggle|funny|strange*); panting; puffed(?! up); air hunger
    hyperventil*; schnauft; atmung ~ (schnell|flach); schlechter luft; luft ~ weg
    (wont|cant|doesnt) fill ~ air; (tiny|small|little) breaths
    work of breathing; labou?red respirations; ${CANT} get* ~ air; hypoxi[ac]; hypoxa?emi*`,
  wheeze: `
    wheez*; pfeif*; keuch*; whistl*; (squeak*|high pitched|noisy|rattl*) & breath*; rasselt`,
  asthmaAttack: `
    (having|bad|severe) ~ asthma attack; (schwere*|gerade|hat) ~ asthmaanfall
    asthma attack ~ (nothing|now|help|worse|wont)
    status asthmaticus; severe ~ (asthma|copd) exacerbation`,
  relieverFails: `
    (inhalers?|puffer|albuterol|salbutamol|ventolin|nebuli*|reliever|bronchodilators?|nitro*|gtn|*spray) ~ (isnt|not|doesnt|didnt|arent|hasnt|no|nothing|without|empty|nicht*|leer)
    (despite|(unresponsive|not respon*|isnt respon*|doesnt respond|no response) to|no relief (from|with)|trotz) ~ (inhale*|albuterol|salbutamol|bronchodilators?|nitro*|*spray)
    (inhalers?|puffer|ventolin|albuterol|salbutamol|nitro*|gtn|*spray) ~ ([3-9]|[12][0-9]|three|four|five|six|ten|several|twice) ?(times|x|mal|puffs)?(?! (a|per) (day|week))
    ([4-9]|[12][0-9]|ten|six|eight) (puffs|hübe)
    (inhaler|puffer|*spray) ~ (barely|hardly|kaum|useless)
    (symptoms?|attack) ~ (not|didnt|hasnt|havent) (improv*|respond*) ~ (inhale*|albuterol)
    (inhaler|puffer) ~ (only lasts|wears off|every (hour|two hours|#))
    (not|hasnt|didnt|havent|isnt|arent|doesnt|no|without|little|minimal|failed to|poor*) (been )?(improv*|respon*|relie*|help*|better|controlled|effect) ~ ~ (inhale*|albuterol|salbutamol|bronchodilators?|nebuli*|puffer|reliever|nitro*|treatment)
    (two|three|[2-9]) (sprays|nitros?) ~ (havent|not|didnt|no|nothing)
    (inhalers?|puffer|reliever) ~ (havent|wont|arent|isnt) (been )?(enough|touch*|cut*)
    angina ^ (this (one )?has (been|lasted)|wont (go|ease|stop))`,
  lungDisease: `
    copd; chronic obstructive; emphysema; heart failure; herzinsuffizienz; herzschwäche`,
  fluidOnLungs: `
    (pink|frothy) ~ (sputum|phlegm|foam|froth|mucus); orthopn*; cant lie (flat|down)
    schaumig* auswurf; (sit|sitting) (bolt )?up(right)? to breathe`,
  blueSkin: `
    (lips?|face|tongue|lippen|gesicht) & ${BLUE}; (turning|going|turned|gone|went) (blue|purple)
    cyano*; mottled; blau an*; marmoriert*
    (fingertips|fingers and lips|mouth|mund) ~ (turning|going|gone|werden) ${BLUE}
    blue (a)?round ~ (mouth|lips); (looks?|is|hes|shes) blue(?! (and|light|zone))
    blotchy (and|,) cold; cold (and|,) blotchy`,
  choking: `
    (is|hes|shes|im|am|s|baby|child|son|daughter|kid|toddler|someone) choking; choking on
    stuck in ~ (airway|windpipe); luftröhre & (steck*|verschluckt)
    (food|meat|steak|grape|sweet|toy|something) ~ (stuck|lodged) ~ throat ~ cant
    heimlich (isnt|not|didnt|man*); cant (cough|cry) or; verschluckt & (luft|blau)
    (grape|food|sweet|coin|toy|bone|nut|sausage) (is )?(stuck|lodged) ^ (sound|noise|breath*|blue|cough)
    (grape|food|sweet|coin|toy|nut) stuck
    (coughing and gagging|choked|gagged) ^ (beads?|toy|coin|peanut|grape|lego); (inhaled|aspirated) (a|an) (foreign|bead|peanut|toy)`,
  coughingBlood: `
    (cough*|spitting) ~ blood(?! (test*|work|pressure|sugar|results?)); ha?emoptysis
    blood (tinged|streaked|stained) sputum; blut & (*hust*|spuck*); bluthusten
    blood ~ (when i cough|in (my|his|her|the) (phlegm|sputum))`,
  pleuritic: `
    pleuritic
    (${PAIN}|worse*|sharp) ~ (breathe|breathing|deep breaths?|inspiration|inhal*|*atmen)
    (knife|stab*|sharp|${PAIN}) ~ ~ (every|each|deep) breath; (jedem|beim) (atemzug|luftholen)
    (stab*|sharp) ^ when i (inhale|breathe); stiche? ~ *atmen`,
  swollenLeg: `
    (calf|(one|left|right) (lower )?(leg|thigh)|my leg|wade|unterschenkel|(ein|linke*|rechte*|mein) bein) & ${SWOLLEN}
    (calf|leg) ~ (larger|bigger) than; unilateral leg; calf ~ (twice the size|fat|huge)
    dicke* (wade|bein)
    (left|right|one|unilateral) lower (extremity|limb) & ${SWOLLEN}`,
  hotOrTender: `
    warm*; hot; red; redness; tender*; erythema*; heiß; rot; gerötet; überwärmt; tense`,
  clotRisk: `
    flight; flew; long (drive|haul|journey); surgery; operation; post ?op*
    (hip|knee) replacement; bed ?(rest|bound|ridden); immobil*; hospitali[sz]*; the pill
    contracepti*; *flug; op; pille; had a baby; gave birth; c section; ca?esarean
    (in a|leg) cast; gips; dvt; thrombose; *ectomy; arthroplasty; postoperative*; long haul
    malignancy; cancer; long ~ (car|bus|coach|train|plane) (journey|ride|trip)
    laid up; in hospital; recently discharged; bedbound; in plaster; krankenhaus`,
  coldLimb: `
    (leg|foot|arm|bein|fuß) ~ (cold|kalt) ~ (pale|white|blue|numb|pulseless|blass|weiß|taub)
    (leg|foot|arm|bein|fuß) ~ (cold|kalt) , (pale|white|blue|blass|weiß); (absent|no) ~ pulses
    (one|left|right) (arm|leg|foot) (is|has gone|went) (ice )?(cold|white)
    (leg|foot|arm|hand|bein|fuß) ~ (white|pale|blue|mottled|weiß|blass) (, |and |und )(ice |eis)?(cold|kalt)
    cold , ~ (, )?(pale|pulseless|mottled) ~ (leg|foot|arm|limb)
    (pale|white|mottled) (, |and )(cool|cold) ~ (leg|foot|arm|limb); pulses ~ (cant be felt|absent|impalpable|not palpable)`,
  airwaySwelling: `
    (throat|tongue|airway|zunge|kehle|rachen) & (swelling|swelled|closing|closed|tighten*|*schwill*|*schnür*)
    (tongue|zunge) & ${SWOLLEN}; hals ~ (schwillt|schnürt|zugeschwollen|geht zu|wird eng)
    (schwillt|schnürt) ~ hals; throat ~ (swollen shut|is tight|getting tight); anaphyla*
    angioo?edema; allergische* schock; (used|using|gave|given|needed) ~ (epi ?pen|auto ?injector)
    epiglottitis; tongue ~ (too big|huge|thick|ballooning|fat|twice)
    throat ~ (shutting|narrow*|constrict*|blocked off)
    (hals|kehle) ~ (zu|dicht)(?= ([.,]|und|$)); kloß im hals & luft; adrenalin* pen
    notfallpen & (benutzt|gespritzt)
    throats (getting tight|closing|swelling|tightening)`,
  allergicSkin: `
    hives; welts; urticaria*; (lips?|face|lippen?|gesicht) & ${SWOLLEN}; allergic reaction
    quaddeln; nesselsucht; allergische* reaktion
    (lips?|face|eyes|eyelids) ~ (balloon*|blowing up|blown up|huge|twice)
    (itch*|rash|red|blotch*|ausschlag|juck*) ~ (all over|everywhere|überall|ganzen körper)
    covered in ~ (rash|bumps|blotches); wheals; pusteln
    (come|came|breaking|broke) out in ~ (lumps|bumps|rash|blotches); lumps all over
    (lips?|face) (blew|swelled|puffed) up`,
  allergen: `
    stung; stings?; peanuts?; nuts?; shellfish; shrimp; prawns?; penicillin; amoxicillin
    gestochen; (wespen|bienen)stich; erdn*; nüsse*; wasps?; bees?; hornets?; sesame; cashews?
    satay; antibioti*; first dose; allergic to; wespe*; biene*; hornisse*
    ramipril; lisinopril; enalapril; ace inhibitor; infusion; contrast dye`,
  throatTight: `
    (throat|hals) & (tight*|funny|swollen|eng); ${CANT} swallow*; ${KAUM} ~ schlucken; hoarse
    voice ~ (gone|funny|weird|changed); heiser; schlucken ~ (nicht|schwer|kaum); wont swallow
    throats? ~ (funny|scratchy|weird)
    croak*; (hard|difficult) to talk`,
  drooling: `
    drool*; muffled voice; cant swallow ~ (saliva|spit); speichel ~ läuft; hot potato
    swallow ~ (saliva|spit)`,
  angina: `
    angina; nitro*; gtn; stents?; coronary (artery|heart) disease; bypass; khk`,
} as const;
