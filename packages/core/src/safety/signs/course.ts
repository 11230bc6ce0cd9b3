import { SEVERE } from './words';

/** How a complaint began and goes on, and the harmless causes that people name. */
export const COURSE_SIGNS = {
  sudden: `
    sudden*; abrupt*; acute(ly)?; out of (nowhere|the blue); all at once
    just (started|began|now); (#|an|one|two|few|half an|ten|twenty) (min*|hours?|hrs?) ago
    (#|one|two) (min*|hours?) history; woke (up )?(with|and); plötzlich*; schlagartig*
    auf einmal; aus dem nichts; akut*; gerade eben
    (vor|seit) (#|einer|zehn|einer halben) (min*|stunde*); all of a sudden
    (within|in) (seconds|minutes); (came|come) on (fast|quickly); since (an|one|half an) hour
    (started|began) ~ (min*|hours?) ago; seit (eben|vorhin|ner); von jetzt auf gleich`,
  severe: `${SEVERE}; crushing; heavily; heavy; a lot`,
  atRest: `
    at rest; resting; (just|while|even|when) (sitting|lying); on the (sofa|couch); in ruhe
    im (sitzen|liegen); auf (dem sofa|der couch); lying down; sitting (down|still); doing nothing
    at my desk`,
  persisting: `
    (wont|doesnt|isnt|not|hasnt) (go|going(?! to)|gone|stop*|eas*|let*|com* down|settl*|get* better)
    (getting|got|gets|is) worse; worsening; progressive*; increas(ing|ed)
    still (there|going|hurts|have|has|feel*)
    for (the (last|past) )?(over )?(#|an|half an|twenty|thirty) (min*|hours?); right now
    (geht|hört|lässt) ~ nicht (weg|auf|nach); (wird|immer) schlimmer; immer noch
    seit (#|einer) (min*|stunde*); been ~ # (min*|hours?)
    (and|keeps) (rising|dropping|falling|climbing); getting (really|more|harder)`,
  hesitating: `
    (should|can|could) (i|we) (just )?(wait|drive|sleep|go to bed|lie down)
    what (do|should) (i|we) do; (dont|rather not) (want to )?call
    (is|are) (it|that|you) (really )?(serious|sure|necessary)
    (soll|kann) ich ~ (warten|abwarten|fahren); was soll ich (tun|machen)`,
  exertion: `
    (during|while|when|after|on|mid|up|top of) ~ (run*|exercis*|workouts?|training|sprints?|intervals?|stairs|hills?|uphill|climb*|cycling|rides?|hiit|cardio|exertion|race|gym|sets?|jog*|swim*)
    (beim|nach dem|nach den|bei) ~ (lauf*|joggen|sport|training|treppen*|intervall*|radfahren)
    by the end of; (5|10) k
    sauna; assault bike; spin class; burpees; cold plunge`,
  strained: `
    bench*; push ?ups?; press ?ups?; chest (day|workout|press|fly*|session|muscles?); pecs?; doms
    dips; lifting; pulled (a )?muscle; sore from; (when|if) i (press|touch|twist|stretch|poke)
    reproduc*; tender to (the )?touch; costochondritis; sports bra; bankdrücken; liegestütz*
    muskelkater; brust(training|muskel*); gezerrt; slept on; geschlafen; leg day; squats
    deadlifts?; kniebeugen; strap
    (worse|hurts) (with|on|when) (twisting|pressing|palpation); *drücken ~ dehnen
    at my (laptop|computer); staring at`,
  harmlessChest: `
    reflux; gerd; vesic*; shingles; (blistering|band of) rash; spicy; antacids?
    after (meals|eating|a (big|large|heavy) meal|coffee); (when|from|with) (i )?cough*
    (a|head|chest) cold(?! (,|sweat)); bronchitis; breastfeeding; period; nach dem essen
    beim husten; erkält*; after (large|big|heavy|fatty) meals; acid taste; cold air
    (on|with|after) coughing; (clusters?|band|stripe|strip) of ~ blisters; chest wall
    cough* ^ (makes|making|made) (my|his|her) (chest|ribs); (he|she) coughs; had a cold
    (gaviscon|tums|rennies?) (helped|helps|worked|fixed|sorted)`,
  blockedNose: `
    (blocked|stuffy|runny|stuffed) nose; nose ~ (blocked|stuffy|stuffed); congest(ed|ion)
    hay ?fever; snor*; apno*; nase; heuschnupfen; schnarch*`,
  longStanding: `
    for ~ (weeks|months|years); (#|two|three|six|several) (months?|years?) history; sometimes
    occasional*; now and then; on and off; every (time|morning|night|month); often; usually; (as|my|the) usual(?! inhale*)
    whenever; tend to; lately; recurrent; seit ~ (wochen|monaten|jahren); manchmal; ab und zu
    gelegentlich; oft; öfter; in letzter zeit; always; normally; most (days|nights|mornings)
    each time; every (day|week|afternoon); chronic(?! obstructive)
    for (a|one|over a) (year|month); intermittent* ~ ~ ~ (year|months); dementia
    in the (evenings|mornings)
    since (my|his|her) (teens|childhood|twenties); since (childhood|school); for as long as
    (similar|same) (episodes|attacks|headaches); has had these
    since (i|he|she) was (a |an )?(baby|child|kid|little|teen*|#)
    most (months|weeks|evenings|afternoons)`,
  mild: `
    mild*; slight*; a (little|bit); minor; tiny; streaks?; leichte*; bisschen; etwas`,
  settled: `
    (fine|ok|okay|better|normal|good) (now|again|since|after*); (went|gone) away; resolved
    (it|that) passed; cleared (me|by); checked (out|over|me); all clear; ruled out; (?<!(recently|was|just) )discharged
    recover(ed|y); recovering(?! from ~ (surgery|operation|op)); (ecg|ekg) (was|were) (fine|normal); wieder (gut|weg|ok|fit|normal)
    abgeklärt; entlassen; reha
    (feel*|am|im) (totally |completely |perfectly |otherwise )?(fine|great|well)(?! (but|until|and then))
    otherwise (fine|well|great); (fühle mich|geht mir|mir geht es|mir gehts) (gut|prima|super)
    healed; stable; ha?emoly[sz]ed; then ~ fine; best (sleep|class|run|workout|session)
    fine (after|in|within) a`,
  needle: `
    (blood|the) (draw|test|donation); needles?; (giving|gave|donat*) blood
    blut(abnahme|abnehmen|spende*|entnahme)`,
  migraine: `migraines?; migräne; hangover; hungover; kater`,
  joking: `
    lol; lmao; haha*; jk; rofl; xd
    loved it; (as|so) good as`,
  caseReport: `
    (a|an) # (years?|months?|weeks?|days?) old; presents; on exam*; # jährige*`,
  localComplaint: `
    toe; gout; athletes foot; piles; ha?emorrhoids?; on the (toilet )?paper; playful; diarrh*
    loose stools; nicked; shaving; graze*; low grade; (stomach|vomiting|tummy|sickness) bug`,
} as const;
