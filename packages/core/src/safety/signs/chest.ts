import { BLUE, CANT, KAUM, PAIN, SEVERE, SWOLLEN } from './words';

const CHEST =
  '(chest|breast ?bone|sternum|ribcage|brust|brustkorb|brustbein|brustbereich|herzgegend)';
const PRESSURE =
  '(pressure|pressing|tight*|crush*|squeez*|heavy|heaviness|weight on|elephant|vice|vise|band|clamp*|grip*|sitting on|standing on|druck*|drückt|drücken*|eng|enge*|*schnür*|elefant|schraubstock)';
const BREATHLESS = '(short(ness)? of breathe?|breathless*|dyspno*|atemnot|luftnot)';

/** Heart, circulation, breathing and allergy. */
export const CHEST_SIGNS = {
  chestPain: `${CHEST} & (${PAIN}|discomfort|stabbing|burning|brennen*|brennt); chestpains?; (brust|herz|thorax)(schmerz*|stechen); (my|his|her) heart (hurts|aches); (sub|retro)sternal ~ (pain|discomfort); angina (pectoris|attack); clutch* ~ chest; (fasst|greift|hält) ~ brust`,
  chestPressure: `${CHEST} & ${PRESSURE}; brustenge; brustdruck; (sub|retro)sternal ~ pressure`,
  radiating: `(radiat*|spread*|going|goes|shoot*|moving|travel*|running|runs|strahl*|zieht|ausstrahl*) ~ (arms?|jaw|neck|shoulders?|back|*kiefer|hals|rücken|schulter); (left arm|jaw|linke* arm|*kiefer) & (${PAIN}|numb*|heavy|tingl*|tight|taub|kribbel*); (into|down|to|and) (my|his|her|the) (left arm|jaw)`,
  coldSweat: `cold sweats?; clammy; diaphore*; ashen; (pale|gr[ae]y|cold) & sweat*; kaltschweißig*; kalte* schweiß; schweißausbr*; aschfahl; (blass|bleich|grau) & (schwitz*|schweiß*)`,
  sweating: `sweat*; drenched; schwitz*; schweiß*`,
  indigestion: `indigestion; heartburn; sodbrennen`,
  heartAttack: `(having|has got|think ~ (its|is|had)|might be|this is|is this|is it|just had|looks like) an? (massive |mini )?(heart attack|stroke|cardiac arrest); (in|into) cardiac arrest; heart (has )?stopped; (glaube?|gerade|verdacht auf|vielleicht) ~ (herzinfarkt|schlaganfall); herzstillstand; st (segment )?elevations?; stemi; (defibrillator|icd|defi) ~ (fired|shock*|went off|ausgelöst); troponin ~ (elevated|raised|positive|high|erhöht|positiv)`,
  tearingPain: `(tearing|ripping|reißend*|zerreißend*) ~ (chest|back|shoulder blades|abdom*|brust*|rücken*|schulterblätter*); (chest|back|shoulder blades) ~ (tearing|ripping|torn|ripped); vernichtungsschmerz; pulsat* & (mass|lump)`,
  palpitations: `palpitation*; (heart|pulse|heartbeat) & (racing|pounding|irregular*|flutter*|skipping|erratic|all over the place|hammering|going crazy); (rapid|fast) (heart ?(beat|rate)|pulse); tachycardi*; herzrasen; herzstolpern; (herz|puls) ~ (rast|stolpert|unregelmäßig)`,
  notBreathing: `(not|isnt|stopped|stops|barely|hardly|no longer) breathing(?! (through|properly|right|deep*|enough|correctly|well|(in|during) (my|his|her) sleep|at night)); no (pulse|heartbeat); cant (find|feel) ~ pulse; pulseless; (doing|started|giving) (cpr|compressions); agonal; atmet ~ (nicht|kaum); (kein*|ohne) (puls|atmung); atemstillstand; schnappatmung; reanimier*; breath* & (very|really|so) (slow*|shallow); pinpoint pupils; gurgling; röchel*`,
  cannotBreathe: `(cant|can (barely|hardly)|struggl* to|fighting to) (breathe?|get (any |enough )?(air|breath)|catch (my|his|her) breath)(?! (through|out of|at night|well|properly)); gasping; (fighting|struggling) for (air|breath); suffocating; respiratory (distress|failure); ${SEVERE} ~ ${BREATHLESS}; ${CANT} (speak*|talk*|finish*|complet*|say*|get*) ~ (sentences?|few words); (single|few|two) words (at a time|between breaths); stridor; accessory muscles?; retractions; tripod*; (ribs|chest|skin) ~ (suck*|pull*) in; (bekomm*|krieg*) ~ (keine|kaum)( noch| mehr)? luft; (keine|kaum) luft; kann ~ (nicht|kaum) ~ atmen; (ringt|ringe|schnappt|schnappe) nach luft; erstick*`,
  breathless: `${BREATHLESS}; out of breath; winded; sob; ${CANT} (breath*|catch* ~ breath); breathing ~ (hard|difficult*|fast|rapid*|labou?red|worse|weird*|heav*); (labou?red|rapid|fast) breath*; tachypn*; kurzatmig*; außer atem; ${KAUM} (luft|atmen); atme* ~ (schwer|schnell*|tief); atembeschwerden`,
  wheeze: `wheez*; pfeif*; keuch*`,
  asthmaAttack: `(having|bad|severe) ~ asthma attack; (schwere*|gerade|hat) ~ asthmaanfall`,
  relieverFails: `(inhalers?|puffer|albuterol|salbutamol|ventolin|nebuli*|reliever|bronchodilators?|nitro*|gtn|*spray) ~ (isnt|not|doesnt|didnt|arent|hasnt|no|nothing|without|empty|nicht*|leer); (despite|(unresponsive|not respon*|isnt respon*|doesnt respond|no response) to|no relief (from|with)|trotz) ~ (inhale*|albuterol|salbutamol|bronchodilators?|nitro*|*spray)`,
  lungDisease: `copd; chronic obstructive; emphysema; heart failure; herzinsuffizienz; herzschwäche`,
  fluidOnLungs: `(pink|frothy) ~ (sputum|phlegm|foam|froth|mucus); orthopn*; cant lie (flat|down); schaumig* auswurf`,
  blueSkin: `(lips?|face|tongue|lippen|gesicht) & ${BLUE}; (turning|going|turned|gone|went) (blue|purple); cyano*; mottled; blau an*; marmoriert*`,
  choking: `(is|hes|shes|im|am|s|baby|child|son|daughter|kid|toddler|someone) choking; choking on; stuck in ~ (airway|windpipe); luftröhre & (steck*|verschluckt)`,
  coughingBlood: `(cough*|spitting) ~ blood(?! (test*|work|pressure|sugar|results?)); ha?emoptysis; blood (tinged|streaked|stained) sputum; blut & (*hust*|spuck*); bluthusten`,
  pleuritic: `pleuritic; (${PAIN}|worse*|sharp) ~ (breathe|breathing|deep breaths?|inspiration|inhal*|*atmen)`,
  swollenLeg: `(calf|(one|left|right) (lower )?(leg|thigh)|my leg|wade|unterschenkel|(ein|linke*|rechte*|mein) bein) & ${SWOLLEN}; (calf|leg) ~ (larger|bigger) than; unilateral leg`,
  hotOrTender: `warm*; hot; red; redness; tender*; erythema*; heiß; rot; gerötet; überwärmt`,
  clotRisk: `flight; flew; long (drive|haul|journey); surgery; operation; post ?op*; (hip|knee) replacement; bed ?(rest|bound|ridden); immobil*; hospitali[sz]*; the pill; contracepti*; *flug; op; pille`,
  coldLimb: `(leg|foot|arm|bein|fuß) ~ (cold|kalt) ~ (pale|white|blue|numb|pulseless|blass|weiß|taub); (leg|foot|arm|bein|fuß) ~ (cold|kalt) , (pale|white|blue|blass|weiß); (absent|no) ~ pulses`,
  airwaySwelling: `(throat|tongue|airway|zunge|kehle|rachen) & (swelling|swelled|closing|closed|tighten*|*schwill*|*schnür*); (tongue|zunge) & ${SWOLLEN}; hals ~ (schwillt|schnürt|zugeschwollen|geht zu|wird eng); (schwillt|schnürt) ~ hals; throat ~ (swollen shut|is tight|getting tight); anaphyla*; angioo?edema; allergische* schock; (used|using|gave|given|needed) ~ (epi ?pen|auto ?injector); epiglottitis`,
  allergicSkin: `hives; welts; urticaria*; (lips?|face|lippen?|gesicht) & ${SWOLLEN}; allergic reaction; quaddeln; nesselsucht; allergische* reaktion`,
  allergen: `stung; stings?; peanuts?; nuts?; shellfish; shrimp; prawns?; penicillin; amoxicillin; gestochen; (wespen|bienen)stich; erdn*; nüsse*`,
  throatTight: `(throat|hals) & (tight*|funny|swollen|eng); ${CANT} swallow*; ${KAUM} ~ schlucken`,
  drooling: `drool*; muffled voice; cant swallow ~ (saliva|spit); speichel ~ läuft`,
} as const;
