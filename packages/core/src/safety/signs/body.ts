import { BELLY, CANT, PAIN, SEVERE, SWOLLEN } from './words';

const BLOOD =
  '(blood(?! (test*|work|pressure|sugar|results?|draw|count|levels?|values?|panel|glucose|markers?|donation|thinners?|sample|lipids|cells?))|blut)';
const VOMIT =
  '(vomit*|barf*|hurl*|(throw*|threw) up|puk(e|ed|ing)|emesis|erbr[eio]ch*|kotz*|gekotzt|übergeb*|übergibt)';

/** Belly, bleeding, infection, metabolism and pregnancy. */
export const BODY_SIGNS = {
  bellyPain: `
    ${BELLY} & (${PAIN}|cramp*|tender*|krämpfe); stomach ?ache; *bauch(schmerz*|weh|krämpfe)
    (unterleib*|magen)schmerz*; ${PAIN} ~ low (down )?on (the|one|my) (right|left|side)
    (gut|guts) & ${PAIN}`,
  severeBellyPain: `
    ${SEVERE} (, )?~ ${BELLY} (pains?|cramp*); ${SEVERE} ${PAIN} ~ ${BELLY}
    ${BELLY} (pains? )?(is |are )?~ (excruciating|unbearable|agony|agoni[sz]ing|severe|unerträglich)
    ${SEVERE} ~ (*bauch|unterleibs?|magen)schmerz*; ${BELLY} ~ (worst|(9|10)/10)
    ${SEVERE} ${PAIN} ~ ~ (unterleib|*bauch)`,
  rigidBelly: `
    ${BELLY} & (rigid|board ?like|(hard|stiff) (as|like) a|rock hard|bretthart*|steinhart)
    guarding; rebound tenderness; periton(itis|eal signs|ism); mcburney*; abwehrspannung
    (abdomen|belly|tummy|stomach|bauch) (is |ist |feels |has gone )(very |really |all |ganz )?(hard|hart|tense)
    tense (, )?~ abdomen`,
  lowerRight: `
    (lower right|right lower) ~ (${BELLY}|side); right iliac fossa; rlq; rechte* unterbauch
    unten rechts; rechts unten; (low|down) ~ (on|to) the right; bottom right`,
  blockedBowel: `
    (cant|not|havent|hasnt|no) (pass* )?(any )?(gas|wind|flatus); obstipation
    (green|bilious|fa?ecal) vomit*; currant jelly; hernia ~ (stuck|hard|purple|wont go)
    (not|hasnt|havent) (opened|moved) ~ bowels ~ days; absent bowel sounds
    no (poo|stool*|bowel movements?) or (wind|gas|flatus); ${VOMIT} (brown|green|fa?eces)
    like a drum; (groin|hernia) lump ~ (hard|purple|stuck)
    nothing ~ out (of )?the other end; (havent|hasnt|cant|not) (farted|fart|passed (wind|gas))`,
  flankPain: `
    (flank|loin|kidney|flanke) & ${PAIN}; (flanken|nieren)(schmerz*|kolik); renal colic
    ${PAIN} ~ radiat* ~ groin`,
  writhing: `
    writh*; doubled (over|up); screaming
    cant (get comfortable|(lie|sit|keep) still|straighten|stand up straight); krümm*; schreit vor
    curled up; in tears; crying (in|with) pain; rolling (around|on the floor)
    cant find ~ (comfortable )?position; restless ~ pain; pacing
    (pain|hurts) so (bad*|much) ~ (floor|cant|crying|scream*)`,
  testiclePain: `
    (testic*|scrot*|balls?|hoden) & ${PAIN}; hodenschmerz*; torsion
    ${PAIN} ~ (left|right) (nut|ball)`,
  priapism: `
    erection ~ hours; priapism*
    erection ^ (hours|hrs); erektion ^ stunden`,
  vomiting: `
    ${VOMIT}; cant keep ~ down; (been|being|was|keeps? being) sick; retching; spuckt; thrown up`,
  nausea: `
    nause*; queasy; feel* sick; sick to (my|his|her) stomach; übel*
    (mir|ihm|ihr) (ist )?schlecht; a bit sick; and sick; , sick`,
  vomitingBlood: `
    ${VOMIT} ~ ${BLOOD}; ${BLOOD} ~ (vomit|erbrochen*|gekotzt|gespuckt); ha?ematemesis
    coffee grounds?; kaffeesatz*; bluterbrechen; bloody vomit*; (bringing|brought) up ~ blood
    ${VOMIT} ~ (bright red|black|dark red); spuck* ~ blut
    ${VOMIT} ~ (it was|its) (red|black|bloody)
    ${VOMIT} ~ (like (soil|dirt|tar|coffee)|dark (stuff|brown|granules))
    (been|was|being) sick ~ (red|blood|black); blut gebrochen`,
  blackStool: `
    (stools?|poop?|bowel movements?|stuhl*) & (tarry|tar|teer*); mela?ena; teerstuhl
    (stools?|poop?|shit|stuhl*) ~ (black|schwarz*) ~ (sticky|tar*|klebrig)
    black (, |and )?(sticky|tarry); pechschwarz*
    (stools?|poop?|shit) ~ black (treacle|tar|glue|molasses)
    (jet|pitch|tar) black ~ (poos?|poops?|stools?)`,
  bloodyStool: `
    (stools?|poop?|diarrh*|rectum|rectal|toilet|stuhl*|durchfall) & (${BLOOD}|bloody|bleeding|blutig*|black|schwarz*|maroon)
    ha?ematochezia; (bowl|toilet|klo) ~ (full of|voller) blood
    bleeding from ~ (bum|bottom|back passage|anus); (red|currant) jelly ~ stool
    (pooing|pooping|passing|shitting) ~ blood; maroon ~ (bowel|stool*)
    black (poos|poops)`,
  bloodyDiarrhoea: `
    (diarrh*|durchfall) & (bloody|blutig*|${BLOOD}); diarrh* ^ bloody
    diarrh* ^ (with|containing|contains) blood`,
  heavyBleeding: `
    (bleeding|${BLOOD}|blutung|blutet) ~ ((wont|doesnt|isnt|not|hasnt|will not) ~ (stop*|slow*)|hört ~ nicht|nicht ~ (stoppen|stillen|auf))
    (cant|wont|doesnt|hasnt|not) stop* (the |her |his |my )?bleeding; hört ~ nicht auf zu bluten
    ${BLOOD} & (spurt*|gush*|pour*|pumping out|squirt*|everywhere|spritzt|überall)
    bleeding (out|profusely|badly|uncontroll*); (profuse|uncontroll*|massive|arterial) bleed*
    (pool|puddle|losing (a lot|lots|so much)) (of )?blood
    soak* (through )?~ (towels?|bandages?|pads? ~ hour); ha?emorrhaging
    blutet (sehr |ganz )?(stark|heftig); verliert viel blut; blutlache
    (pads?|tampons?|binden?) ~ (every|each|an|per|pro|jede|alle) (half |# |halbe )?(hour|min*|stunde)
    nose ?bleed ~ (hour|([3-9][0-9]) min*); deep (cut|gash|wound) ~ ~ (bleed*|blood)
    (artery|arterie|schlagader) & (cut|hit|nicked|getroffen)
    (cups?|cupful|pints?|litres?|liters?) of blood(?! (donat*|taken|drawn))
    (pumping|filling with|filled ~ with) blood; blute* ~ ~ so stark
    (cut|wound|gash|sliced) ^ (gushing|spurting|pumping); (cut|wound|gash) ~ ~ ~ (gushing|spurting)`,
  bleeding: `
    bleed*; blut(e|et|en|ung*); spotting; schmierblutung*; passing ~ clots`,
  fever: `
    fevers?; feverish; febrile; pyrexi*; (high|a) temp(erature)?(?! (of )?(3[67]|9[789])(_[0-9])? ); burning up; rigors?; chills
    shiver*; *fieber*; schüttelfrost; burning hot; boiling hot; shaking uncontroll*
    teeth chatter*; glüht; (raging|soaring) temp*
    teeth rattl*; the shakes`,
  sepsis: `
    (think*|might|may|looks|going|is|has|suspect*) ~ (septic|sepsis); septic shock
    toxic appearing; appears (toxic|acutely ill|very ill)
    red (streaks?|lines?) ~ (up|spreading|from); blutvergiftung
    rote* (strich|streifen) ~ (arm|bein|wunde)
    red (streaks?|lines?) (going|running|creeping|tracking|climbing)`,
  rash: `rash; (?<!white )spots; macul*; exanthem*; ausschlag; hautausschlag; flecken`,
  bleedingRash: `
    non ?blanching; (?<!palatal )petechia*; purpur*
    (doesnt|dont|wont|not|didnt) (fade|blanch|disappear|go away) ~ (glass|press*)
    (purple|dark red|violett*|lila) ~ (rash|spots|blotches|flecken|ausschlag); nicht wegdrück*
    glass test; (rash|spots|dots) ~ (stays?|still (there|visible|show*)) ~ (glass|press*)
    (rash|spots) ~ like (bruises|pin ?pricks); (punkte|flecken) ~ nicht (weg|verblass*)
    (rash|spots|dots) ~ (dont|doesnt|wont) (go|fade|disappear) ~ press*`,
  peelingSkin: `
    skin ~ (peeling off|sloughing|blistering|turning black); crepitus; necroti*`,
  tickOrPalms: `
    ticks?; palms; soles; wrists; zecke*
    ankles; camping`,
  tropics: `
    malaria*; africa*; nigeria; ghana; kenya; tanzania; uganda; india; (central|south) america
    southeast asia; amazon; tropic*; mosquito*; afrika; tropen; indien
    (return*|back|travel*|trip) ~ ~ (cameroon|senegal|congo|gambia|malawi|zambia|mozambique|ethiopia|sudan|sierra leone|liberia|ivory coast|madagascar|papua|cambodia|myanmar|thailand|indonesia|pakistan|brazil|peru|haiti|abroad|safari)
    prophylaxis
    guatemala; honduras; nicaragua; colombia; venezuela; ecuador; bolivia; laos; vietnam
    philippines; bangladesh; rwanda; jungle; rainforest; (cyclical|tertian) fevers?
    (leaving|visiting|from) (sudan|congo|cameroon|senegal|ethiopia|malawi|zambia|mozambique|papua)`,
  weakDefences: `
    chemo*; neutropeni*; transplant*; immunosuppress*; immunocompromised; no spleen; splenectomy
    sickle cell
    methotrexate; clozapine; carbimazole; methimazole; asplenia; leuka?emia
    (white (cell |blood cell )?count|neutrophils|wbc) ~ (zero|very low|critical*|wiped out)`,
  newborn: `
    newborn; neonate
    ([1-9]|1[01]|two|three|four|five|six|seven|eight) (weeks?|wochen) (old|alt*)
    ([12]|one|two) months? old; # days? old; neugeboren*`,
  child: `
    baby; infant; toddler; child; boy; girl; ([1-9]|1[0-2]) (years?|months?) old; son; daughter
    kind; sohn; tochter; säugling`,
  elderly: `
    (6[5-9]|[789][0-9]) (years? old|yo|jährig*|jahre); elderly; grand(ma|pa|mother|father|ad)
    nursing home; oma; opa; nans?; nana; gran`,
  chestInfection: `
    crackles; rales; consolidation; pneumonia; (productive|purulent) (cough|sputum)
    cough productive; lungenentzündung`,
  driedOut: `
    (no|hasnt|havent|not) ~ (wet (diapers?|napp*)|urine|urinated|peed); sunken (eyes|fontanel*)
    severe* dehydrat*; anuri*; oliguri*; ausgetrocknet
    (barely|hardly|stopped) (peed|peeing|weed|urinat*); (kaum|kein*) (urin|gepinkelt)
    (little|less|decreased|reduced) (urine|urination|urinary output)
    no tears; dry (nappies|diapers); (nappy|diaper) ~ dry ~ (hours|since|all)`,
  jaundice: `
    jaundice*; icter*; (skin|eyes|haut|augen) & (yellow*|gelb*); gelbsucht
    (become|turned|gone|going|turning|and|looks) yellow; flapping tremor`,
  hotJoint: `
    (joint|knee|hip|gelenk|knie) ~ (hot|heiß) & ${SWOLLEN}; hot (, |and )?swollen ~ (joint|knee)
    cant bear weight
    hot (, |and )swollen (, |and )?~ (joint|knee|hip|ankle|elbow|shoulder|wrist)
    swollen (, |and )hot ~ (joint|knee|hip|ankle|elbow|shoulder|wrist)`,
  diabetes: `
    diabet*; type (1|one); t1 ?d; typ 1; insulin; polyuria; polydipsia; gliclazide; glipizide
    glimepiride; sulfonylurea; sglt2; jardiance; pump failed; unterzucker*; hypo; hypoglyc*`,
  ketones: `
    (breath|atem) & (fruity|acetone?|nail polish|pear drops|azeton|fruchtig*)
    ketones? & (high|large|hoch); ketoa[cz]idos*; dka; kussmaul
    (smell*|riech*) ~ (a[cz]eton*|pear drops|nail (polish|varnish)|nagellack*)
    (meter|glucometer|gerät|sensor) ~ (says|reads|shows|showing|reading|zeigt) (hi|high)`,
  shaky: `shak(y|ing); trembl*; zitter*; zittr*`,
  weak: `weak; weakness; pale; pallor; schwach; schwäche; blass; bleich`,
  heat: `
    heat ?stroke; hitzschlag; in (the|this) (heat|sun); heat ?wave; hot car; stopped sweating
    hot (and|,) dry; in der (hitze|sonne); hypotherm*; unterkühl*
    (in|its|bei) (3[2-9]|4[0-9]|9[0-9]|10[0-9]) (degrees?|grad|heat); sauna; overheat*; überhitz*
    stopped shivering`,
  colaUrine: `
    (urine|pee|urin) & (cola*|coke|tea colou?red|dark brown|brown|*braun*)
    (urin*|pee*|piss*|wee) ~ ~ (dark brown|(black|iced|strong) tea|cola|coke|coffee colou?r*|rust*|guinness|dunkelbraun)
    (urin*|pee*|wee) ~ like (coffee|tea|cola|coke)
    (urine|pee|wee) ~ colou?r of (tea|cola|coke|coffee)`,
  musclePain: `
    (muscles?|muskel*|legs|arms|thighs|quads) & (${PAIN}|sore|${SWOLLEN}); muskel(schmerz*|kater)
    workout; crossfit; statins?; spin class; pull ?ups; marathon; ultra; training; doms; squats
    lunges; (thighs|arms|quads|calves) ~ huge; murph; wod; (arms|legs) wont (straighten|bend)`,
  pregnant: `
    pregnan*; gestation; weeks along; post ?partum; (gave|giving) birth
    (missed|late) (my |her |a )?period; period is ~ late; amenorrh*; *schwanger*; ssw; entbindung
    # (wks|weeks) (along|gone); # wks preg*; positive (pregnancy )?test; expecting a
    (2[0-9]|3[0-9]|4[0-2]) (weeks|wks)(?= [,.])
    last (menstrual )?period was ([5-9]|1[0-9]|six|seven|eight|nine|ten) weeks
    lmp ~ ([5-9]|1[0-9]) weeks; (positive|elevated) ~ hcg
    ([12][0-9]|3[0-9]|4[0-2]) weeks (and|today|gone); period ~ (weeks?|days) late
    nach der geburt; wochenbett
    missed (her |a )?menses; pregnancy test is positive
    (?<=old (woman )?)at (1[0-9]|[23][0-9]|4[0-2]) weeks`,
  birthTrouble: `
    (baby|kind) ~ (stopped moving|(isnt|not|hasnt) mov*|bewegt sich nicht)
    (havent|cant|not) (felt|feel) ~ baby; (no|reduced|decreased) fetal movement*
    keine kindsbewegung*; cord ~ (out|prolaps*); baby is coming
    waters? (just |has |have )?broke*; fruchtblase ~ geplatzt; ${CANT} stop pushing
    waters? (just |has |have )?(went|gone)
    (baby|bump) ~ (hasnt|isnt|not|stopped|no) kick*; no kicks
    (havent|cant|not) (felt|feel) (her|him|it|any) (move*|kick*)`,
  shoulderTip: `shoulder tip; (shoulder|schulter) & ${PAIN}; one sided; adnexal`,
  infection: `
    infect*; uti; abscess; cellulitis; pus; wound; flu; infekt*; *entzündung; eiter*`,
  colic: `
    (flank|loin|back|side) ~ (to|into) ~ (groin|testic*|scrotum)
    (kidney|ureter*|renal) (stone|calcul*); nierenstein*`,
  namedEmergency: `
    (think*|suspect*|worried|sure|looks like|might|could be|concern* for|consistent with|shows?|verdacht auf|glaube?) ~ (pulmonary embol*|a pe|a dvt|blood clot|pneumothorax|collapsed lung|appendicitis|appendix|meningitis|ectopic|dissection|aneurysm|torsion|eclampsia|preeclampsia|internal(ly)? bleed*|brain bleed|lungenembolie|blinddarm*|hirnblutung|eileiter*)
    free air; tracheal deviation; absent breath sounds
    (jugular venous distension|distended neck veins) ^ (muffled|hypotens*); papillo?edema
    (adrenal|addisonian|thyroid|sickle cell) (crisis|storm); serotonin syndrome; delirium tremens
    compartment syndrome; out of proportion
    (gcs|glasgow coma scale) (of |is |score )*([3-9]|1[0-3])
    (under|inside) the cast ^ (numb|tight); (tight|pain*) ^ under the cast
    peaked t waves; complete heart block; ventricular (tachycardia|fibrillation)
    cremasteric reflex is; absent cremasteric; trachea ~ (shifted|deviated); pulsus paradoxus`,
  shockSigns: `
    hypotensi*; in shock; thready; capillary refill ~ ([3-9]|delayed|prolonged)
    (delayed|prolonged) capillary; cool (peripheries|extremities)`,
  meterLow: `
    (dexcom|libre|cgm|meter|sensor|pump) ~ (says|reads|shows|showing|reading|screaming|zeigt) (urgent )?(low?|lo)
    (severe|bad) (hypo|low); glucagon`,
  adrenal: `addison*; adrenal insufficiency; nebenniereninsuffizienz`,
} as const;
