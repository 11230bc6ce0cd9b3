import { CANT, PAIN, SWOLLEN } from './words';

/** Signs that mark one time-critical condition, and the everyday conditions that mimic one. */
export const PRESENTATION_SIGNS = {
  changed: `
    (more|worse|harder) ~ than (usual|normal|ever|before); increasingly; worsening; this time
    (getting|got|much) worse; unlike; different (from|to|than); but (now|today|tonight)
    new onset; (not|isnt) (my|the|his|her) usual; not like (my|the|his|her) (usual|normal)
    (last|past) (#|two|three|few) (hours|days); schlimmer als sonst; anders als sonst
    increased (dyspn*|short*|breathless*|wheez*|sputum); (#|two|three|four|five) (days?|hours?) (of|history)`,
  cardiacPast: `
    stents?; bypass; (my|his|her|last|first) heart attack; herzinfarkt; angina`,
  feelsTheSame: `
    same (feeling|pain|thing|pressure|sensation) ~ (back|again|as)
    (feels?|just|exactly) like (last time|it did|when i had|my (last )?heart attack)
    (genau )?wie (damals|beim letzten)`,
  bothArms: `(down|into|in) (both|my left|the left|his left|her left) arms?; in beide arme`,
  briefStroke: `
    couldnt (speak|talk|get ~ words)(?! (to|for laugh*|after|during|while)); mini stroke just
    (face|mouth) (drooped|dropped); speech (was|went) (slurred|garbled)`,
  clumsyHand: `
    ${CANT} (hold|grip|lift|pick up|use) (his|her|my|a|the) (fork|cup|mug|pen|spoon|phone|glass|arm|hand)
    (arm|hand|leg) ~ ~ (not mine|someone elses|not my own)`,
  dribbling: `(dribbl*|drool*|running|leaking) ~ (one|left|right) (side|corner) of ~ mouth`,
  floaters: `floaters; cobwebs; rußregen`,
  flashes: `flash(es|ing); (dark|black) (patch|area|shadow); curtain; *blitze`,
  bulgingEye: `
    proptosis; bulging eye; eye ~ bulg*; ${PAIN} (on|with) eye movements?; ophthalmoplegia`,
  climbingWeakness: `
    (weak*|numb*|paraly*) ^ (ascend*|climb(ed|ing) (up|to)|(creep|spread|mov)* up*); areflexi*
    reflexes (are )?absent; absent ~ reflexes`,
  withdrawal: `
    (off|quit*|stopped|without|since) (the |my last |his last |her last )?(booze|drink|drinking|alcohol|benzos|xanax)
    (alcohol|benzo*) withdrawal; entzug; alkoholentzug`,
  seeingThings: `
    (bugs|spiders|insects|ants) ~ (walls?|skin|crawling|ceiling); hallucinat*; halluzin*
    (seeing|hearing) (things|voices)`,
  kidneysFail: `
    (missed|skipped) ~ dialysis; dialyse ~ (verpasst|ausgelassen); acute (kidney|renal) (injury|failure)
    schistocytes`,
  breathingDeep: `
    breath* (really |very |so )?(deep(ly)?|heav(y|ily)); deep (, |and )?(rapid|fast|sighing) (breath*|respirations)`,
  poorFeeding: `
    (not|isnt|wont|stopped|refus*|poor*|barely|hardly) (to )?(feed*|nursing); half ~ feeds
    trinkt (nicht|kaum); high pitched cry; (feels|is) hot`,
  pelvicPain: `
    (pelvi*|adnex*|ovar*|unterleib*) & ${PAIN}; ovarian cyst; unterleibs?schmerz*`,
  migratingPain: `
    (moved|moving|migrat*|shifted|settled|locali[sz]*|now|gewandert) ~ ~ (right|rechts)
    off (my|his|her) food; anorexia; (no|lost ~|loss of) appetite; bumps?; (when|if) i (walk|cough|jump)`,
  weapon: `
    (got|have|holding|loaded) ~ (gun|shotgun|pistol|rifle|revolver) (out|loaded|here|in my|on my|next to)
    (parked|standing|sitting|sat|stood|im) (by|at|on|near) (the|a) (cliffs?|bridge|tracks|railway|edge|roof|ledge)`,
  severeSkin: `
    (sores|ulcers|blisters|erosions) ~ mouth and (eyes|genitals); nikolsky*; sunburn like
    mucosal (erosions|involvement)`,
  wasWell: `
    (was|were|seemed) (fine|ok|okay|normal|well) ~ (ago|at (lunch|breakfast|dinner)|this morning|earlier|until)
    last (seen|known) (well|normal); eben noch (normal|gut|fit)`,
  vacant: `(stares|staring)(?! at); vacant; blank; only says; wont (speak|talk); mute; starrt`,
  halfView: `(left|right) half of ~ (disappeared|gone|missing|vanished|black)`,
  injector: `
    (used|gave|given|jabbed|had to use) ~ (pen|jext|emerade|adrenaline|epinephrine)`,
  height: `
    (top (floor|level) of|on the (roof|ledge|parapet)|edge of the (platform|roof|cliff)) ^ (looking down|jump*|climbed over)
    (steh*|sitz*|lieg*) (an|auf|bei) (den|der|dem) (gleisen|schienen|dachkante|bahngleisen)`,
  wildFood: `
    (mushrooms?|berries|plants?|roots?) ~ (from|in) the (woods?|forest|garden|wild|field); pilze aus dem wald`,
  gutUpset: `diarrh*; durchfall; cramps`,
  tightLimb: `
    (shin|calf|forearm|leg|arm) ~ (tight as|rock hard|like wood|tense|woody); passive (stretch|extension)`,
  numbDigits: `(toes|fingers|foot|hand) ~ (numb|tingling|blue|cold); paresthesi*`,
  upperBack: `
    interscapular; between (my|his|her|the) (shoulder blades|scapulae); zwischen den schulterblättern`,
  peakAtOnset: `maxim* (at|from) onset; (differs?|difference|unequal|differential) ~ arms; widened mediastinum`,
  distended: `
    (belly|abdomen|stomach|tummy|bauch) ~ (blown up|swollen|distended|huge|aufgebläht); disten[st]ion
    (swollen|distended) (belly|abdomen|stomach|tummy)`,
  ascites: `ascites; peritoneal dialysis; aszites`,
  refusesToWalk: `(refus* to|wont|will no longer) (walk|stand|bear weight|put weight|move ~ (leg|arm|hip))`,
  asleep: `(during|in my|while) (sleep|sleeping|asleep); overnight; im schlaf`,
  upperRight: `
    (right upper|upper right) (quadrant|abdom*|belly|side); ruq; under (my|his|her|the) right ribs; murphy*`,
  stuckHernia: `
    (irreducible|incarcerated|strangulated|non reducible) ~ (lump|hernia|mass|bulge|swelling)`,
  perineum: `perine*; scrot*; fournier*`,
  spreadingFast: `
    (rapid*|quickly|fast) (spread*|progress*|expand*); spreading (fast|rapidly|quickly|by the hour)`,
  legsDrawnUp: `(legs|knees) (drawn|pulled) up; (draw*|pull*) (up )?(his|her) (legs|knees)`,
  hipBroken: `
    leg ~ (turned|rotated|twisted) (out*|external*); hip ^ cant (stand|walk|get up)`,
  eyeInjury: `
    (metal|shard|glass|nail|wire|splinter|firework|pellet|splitter) ~ (hit|in|into|pierced|im|ins) ~ (eye|auge)`,
  bursting: `(belly|bladder|tummy|blase) ~ (burst*|platzt|so full|distended)`,
  barelyWalks: `
    ${CANT} (make it|get|walk) (to|across) the (kitchen|bathroom|toilet|loo|room|door)`,
  usualIllness: `
    chicken ?pox; windpocken; hand foot and mouth; strep; tonsil*; exudat*; eardrum; tympanic
    (office|colleagues|coworkers|family|class|nursery|school) ~ (has it|have it|flu|same)
    going a?round; body aches; aching all over; glued shut; gritty; conjunctiv*; pink ?eye
    (flu|covid) (jab|vaccine|booster); impfung; fillers?; botox; dentist says; on wiping; when i wipe
    anal; fissure; morning (sickness|nausea); eczema; stye; dysuria; burns when i pee
    (stripe|band|strip|clusters?) ^ (blisters|rash); dermatom*; sprain*; (rolled|twisted) (my|his|her)
    pollen; cold sores?; lip ^ blisters; swollen glands; glands ~ swollen; phlegm ^ a cold
    (painting|decorating|gardening); slept (funny|wrong|badly); new pillow; cant turn
    tooth ?ache; dix hallpike; positional; (guests|others|partner|friends) (are|is) (also |too )?(ill|sick)
    local (swelling|reaction|redness); food poisoning; dodgy; (diagnosed with|has) (influenza|flu)
    paper cut; blister (burst|popped); scratch(es|ing); (sores|ulcers) in (my|his|her) mouth
    (burning|tingling) patch; teething
    (coworkers|colleagues|classmates) are (ill|sick); whole body (hurts|aches)`,
  veinTender: `
    (leg|legs|calf|thigh) ^ ${SWOLLEN} ~ ~ behind (the|my|his|her) knee; homans*
    one of (my|his|her) (legs|calves) ~ ${SWOLLEN}; tender* ~ (popliteal|deep veins?|femoral vein)`,
} as const;
