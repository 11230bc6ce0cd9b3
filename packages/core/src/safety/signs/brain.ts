import { CANT, KAUM, LIMB, PAIN, SEVERE } from './words';

const HEADACHE = '(head ?aches?|head pain|pain in (my|his|her|the) head|kopfschmerz*|kopfweh)';
const WEAK =
  '(weak*|numb*|limp|dead|floppy|useless|paraly*|taub*|schwach|schwäche|kraftlos|schlaff|gelähmt|lahm)';
const ONE_SIDE =
  '((one|left|right) (side|sided|half)|(link|recht|ein)e* (seite|körperhälfte|körperseite|gesichtshälfte)|halbseitig*|einseitig*)';

/** Brain, nerves, eyes and consciousness. */
export const BRAIN_SIGNS = {
  faceDroop: `(face|facial|mouth|smile|gesicht*|mund*) & (droop*|dropped|sag*|lopsided|crooked|uneven|twisted|fallen|paraly*|häng*|schief*|gelähmt); facial (weakness|asymmetry|palsy)`,
  speechLoss: `slur(s|red|ring); garbled; gibberish; aphasi*; dysarthri*; (speech|words) ~ (jumbled|wrong|mixed up|muddled|nonsense|strange|weird|wont come|not coming|arent coming); (jumbled|muddled) (speech|words); ${CANT} (get*|form*) ~ words; (suddenly|sudden) ~ ${CANT} (speak*|talk*|find* ~ words); (cant|difficulty) (speak|speaking)(?! (to|with|about|for|english|german|in)); lall*; verwaschen*; (spricht|redet|spreche|sprache) ~ (undeutlich|wirr*|komisch); kann ~ ${KAUM} ~ sprechen; sprachstörung*`,
  oneSidedWeakness: `${ONE_SIDE} & ${WEAK}; hemipa*; hemipleg*; (left|right) arm and leg & ${WEAK}; cant (move|feel) ~ (side|half); (arm|leg) ~ (wont|doesnt) (move|work); halbseitenlähmung; lähmung*; ascending ~ (weakness|paralysis)`,
  limbWeakness: `${LIMB} & ${WEAK}; (face|gesicht) & (numb*|taub); ${CANT} (mov*|lift*|rais*|feel*|us(e|ing)) ~ ${LIMB}; ${LIMB} ~ ${KAUM} ~ (bewegen|heben|spüren); spür* ~ ${LIMB} ~ nicht`,
  visionLoss: `(lost|loss of|losing|lose) ~ (vision|sight|eyesight); (vision|sight) (loss|(just |suddenly |has )?(gone|went))(?! (a bit|blurry)); (went|gone|suddenly) blind; blind in ~ eye; cant see ~ eye; (curtain|shadow|vorhang|schatten) ~ (eye|vision|auge|sichtfeld); (auge|plötzlich) ~ (nichts mehr|blind); sehe ~ nichts mehr; sehverlust; erblind*`,
  visionChange: `(blurr*|double) & (vision|sight); seeing (double|spots|stars|flash*); diplopia; (vision|visual) (changes?|disturbances?|problems?); halos?; flashing lights; doppelbilder; (sehe|sieht) ~ (doppelt|verschwommen); sehstörung*; *flimmern`,
  eyePain: `(eye|auge) & (${SEVERE} ${PAIN}|rock hard|steinhart); ${SEVERE} ~ (eye pain|augenschmerz*); painful red eye`,
  unsteady: `ataxi*; ${CANT} (walk*|stand*); (lost|loss of) ~ (balance|coordination); stagger*; ${KAUM} ~ (stehen|laufen|gehen)`,
  thunderclap: `(worst|schlimmste*|stärkste*) ~ ${HEADACHE}; ${HEADACHE} ~ (worst|like never|wie noch nie|exploded|explosion); thunderclap; (sudden*|explosive|abrupt*|plötzlich*|schlagartig*) (, |and )?(onset of )?(a )?${SEVERE} ~ ${HEADACHE}; head ~ (exploded|hit (with|by) a); (explosive|explosionsartig*) ${HEADACHE}; donnerschlag*; vernichtungskopfschmerz*`,
  severeHeadache: `(${SEVERE}|splitting|pounding) & ${HEADACHE}; head ~ (splitting|exploding|killing|pounding)`,
  headache: `${HEADACHE}; (head|kopf) & ${PAIN}`,
  stiffNeck: `(neck|nacken|genick) & (stiff*|rigid*|steif*); nuchal rigidity; mening(ism*|eal); kernig*; brudzinski*; ${CANT} (bend*|mov*|touch*|put*) ~ (neck|chin); nackensteif*; bulging fontanel*`,
  lightHurts: `photophobi*; (lights?|licht) ~ (hurt*|weh); sensitiv* to light; light sensitiv*; lichtempfindlich*; lichtscheu`,
  seizure: `(having|had|has|into|another|first|just) ~ (seizures?|convulsions?); (having|had) a fit(?! of); seizing; convulsing; (is|hes|shes|started) fitting; seizure ~ (minutes|min|stop*|going|now); status epilepticus; tonic clonic; (jerking|shaking|twitching) ~ (eyes rolled|foaming|unresponsive|on the floor); foaming at; eyes ~ rolled back; krampfanfall; krampft; epileptische* anfall; schaum vor`,
  unresponsive: `unconscious; unresponsive(?! to); (not|isnt|stopped|barely|hardly) (responding|responsive|conscious)(?! (to (?!me|us|any|voice|touch|his|her)|well)); (wont|doesnt|didnt|isnt|not) (wake|waking)( up)?(?! (up )?(refreshed|rested|early|at|in|to|until|on|with|during|feeling)); (cant|hard to|difficult to) (wake|rouse|arouse)(?! up); (wont|hasnt|isnt|not) (come|coming) (round|around); out cold; lifeless; comatose; obtunded; stupor*; unrousable; in and out of consciousness; (gone|went|is) (limp|floppy); bewusstlos*; (nicht|kaum) (mehr |richtig )?(ansprechbar|wach zu|weckbar|zu wecken); reagiert ~ (nicht|kaum)(?! auf); wacht ~ nicht ~ auf; (krieg*|bekomm*) ~ nicht ~ wach; leblos; regungslos`,
  collapsed: `collapsed(?! (on|onto|into|in) (the |my )?(sofa|couch|bed)); keeled over; zusammengebrochen; zusammengesackt; kollabiert`,
  fainted: `fainted; fainting; passed out; passing out; black(ed|ing) out; syncop*; (lost|loss of) consciousness; knocked out; ohnmächtig; ohnmacht; umgekippt`,
  faint: `faint; dizz*; light ?headed*; woozy; (about|going|gonna|might|nearly|almost) (to )?pass* out; presyncop*; vertigo; *schwind(el|lig)*; schwarz vor; kippe ~ um`,
  confused: `(is|hes|shes|seems?|very|really|getting|becoming|became|become|increasingly|suddenly|acting|and|appears|now|been|feel|feeling|more|,) confused(?! (about|by|as|on|with|why|what|how|whether|if|over|because|here)); confusion(?! about); disorient*; deliri*; incoherent; altered (mental|conscious*|level); mental status change*; (not|isnt) making (any )?sense; making no sense; talking nonsense; doesnt (know|recogni[sz]e) (where|who|me|us); encephalopath*; asterixis; hallucinat*; verwirrt(heit)?(?! (wegen|über|mich|von)); desorientiert; wirres; erkennt (mich|uns) nicht`,
  drowsy: `drows*; letharg*; somnolen*; listless; floppy; (very|really|unusually|so|getting) sleepy; ${CANT} (stay*|keep*) ~ awake; benommen; schläfrig; apathisch; teilnahmslos`,
  saddleNumbness: `(saddle|groin|genitals?|perine*|between (my|his|her) legs|buttocks|inner thighs|schritt|intimbereich|genitalbereich|gesäß) & (numb*|an?aesthesia|anesthesia|taub*); reithosen*; cauda equina`,
  bladderFails: `(lost|loss of|cant|no) ~ control ~ (bladder|bowels?); (lost|loss of|losing) (bladder|bowel) ~ control; incontinen*; wet (myself|himself|herself); urinary retention; cant (pee|urinate|pass (urine|water)); (urin|wasser|stuhl) ~ nicht ~ (halten|lassen); kein wasser ~ lassen; harnverhalt`,
  backPain: `(back|rücken|kreuz) & ${PAIN}; backache; rückenschmerz*; sciatica; bandscheibe*`,
  lockjaw: `trismus; lock ?jaw; ${CANT} open* ~ (mouth|jaw); jaw & (locked|stiff*|spasms?); opisthoton*; risus; kiefersperre`,
  spasms: `spasms?; rigidity; contractions; wound; nail; puncture*; tetanus; *krämpfe; wunde`,
} as const;
