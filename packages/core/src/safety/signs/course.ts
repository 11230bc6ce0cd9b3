import { SEVERE } from './words';

/** How a complaint began and goes on, and the harmless causes that people name. */
export const COURSE_SIGNS = {
  sudden: `sudden*; abrupt*; acute(ly)?; out of (nowhere|the blue); all at once; just (started|began|now); (#|an|one|two|few|half an|ten|twenty) (min*|hours?|hrs?) ago; (#|one|two) (min*|hours?) history; woke (up )?(with|and); plötzlich*; schlagartig*; auf einmal; aus dem nichts; akut*; gerade eben; (vor|seit) (#|einer|zehn|einer halben) (min*|stunde*)`,
  severe: `${SEVERE}; crushing; heavily; heavy; a lot`,
  atRest: `at rest; resting; (just|while|even|when) (sitting|lying); on the (sofa|couch); in ruhe; im (sitzen|liegen); auf (dem sofa|der couch)`,
  persisting: `(wont|doesnt|isnt|not|hasnt) (go|going|gone|stop*|eas*|let*|com* down|settl*|get* better); (getting|got|gets|is) worse; worsening; progressive*; increas(ing|ed); still (there|going|hurts|have|has|feel*); for (the (last|past) )?(over )?(#|an|half an|twenty|thirty) (min*|hours?); right now; (geht|hört|lässt) ~ nicht (weg|auf|nach); (wird|immer) schlimmer; immer noch; seit (#|einer) (min*|stunde*)`,
  hesitating: `(should|can|could) (i|we) (just )?(wait|drive|sleep|go to bed|lie down); what (do|should) (i|we) do; (dont|rather not) (want to )?call; (is|are) (it|that|you) (really )?(serious|sure|necessary); (soll|kann) ich ~ (warten|abwarten|fahren); was soll ich (tun|machen)`,
  exertion: `(during|while|when|after|on|mid) ~ (run*|exercis*|workouts?|training|sprints?|intervals?|stairs|hills?|uphill|climb*|cycling|rides?|hiit|cardio|exertion|race|gym|sets?|jog*|swim*); (beim|nach dem|nach den|bei) ~ (lauf*|joggen|sport|training|treppen*|intervall*|radfahren)`,
  strained: `bench*; push ?ups?; press ?ups?; chest (day|workout|press|fly*|session|muscles?); pecs?; doms; dips; lifting; pulled (a )?muscle; sore from; (when|if) i (press|touch|twist|stretch|poke); reproduc*; tender to (the )?touch; costochondritis; sports bra; strap; bankdrücken; liegestütz*; muskelkater; brust(training|muskel*); gezerrt; slept on; geschlafen; leg day; squats; deadlifts?; kniebeugen`,
  harmlessChest: `reflux; gerd; spicy; antacids?; after (meals|eating|a (big|large|heavy) meal|coffee); (when|from|with) (i )?cough*; cold; bronchitis; breastfeeding; period; nach dem essen; beim husten; erkält*`,
  blockedNose: `(blocked|stuffy|runny|stuffed) nose; nose ~ (blocked|stuffy|stuffed); congest(ed|ion); hay ?fever; snor*; apno*; nase; heuschnupfen; schnarch*`,
  longStanding: `for ~ (weeks|months|years); (#|two|three|six|several) (months?|years?) history; sometimes; occasional*; now and then; on and off; every (time|morning|night|month); often; usual(ly)?; whenever; tend to; lately; recurrent; seit ~ (wochen|monaten|jahren); manchmal; ab und zu; gelegentlich; oft; öfter; in letzter zeit`,
  mild: `mild*; slight*; a (little|bit); minor; tiny; streaks?; leichte*; bisschen; etwas`,
  settled: `(fine|ok|okay|better|normal|good) (now|again|since|after*); (went|gone) away; resolved; (it|that) passed; cleared (me|by); checked (out|over|me); all clear; ruled out; discharged; recover(ed|ing|y); (ecg|ekg) (was|were) (fine|normal); wieder (gut|weg|ok|fit|normal); abgeklärt; entlassen; reha`,
  needle: `(blood|the) (draw|test|donation); needles?; (giving|gave|donat*) blood; blut(abnahme|abnehmen|spende*|entnahme)`,
  migraine: `migraines?; migräne; hangover; hungover; kater`,
} as const;
