/** Words that make a message sound like trouble, in the notation of `compilePhrases`. */
export const TROUBLE_WORDS = {
  vitalPart: `
    chest; breastbone; sternum; ribs?; heart; breaths?; breathe; breathing; air; lungs?; airway
    throat; tongue; lips?; mouth; face; jaw; neck; head; skull; speech; words; vision; sight
    eyes?; pupils?; pulse; belly; tummy; stomach; abdom*; groin; spine; skin; voice; brust*; herz
    luft; atem*; atme*; hals; zunge; lippen?; mund*; gesicht*; kiefer; kopf; nacken; sprache
    augen?; *bauch; unterleib; haut; stimme`,
  otherPart: `
    arms?; legs?; hands?; fingers?; toes?; foot; feet; side; shoulders?; calf; thighs?; shin
    wrists?; forearm; body; flank; testic*; balls?; bum; gums; teeth; urine; pee; wee; poop?
    stools?; wound; cast; arme?; beine?; hände?; finger; fuß; füße; seite; schulter*; wade
    körper; urin; stuhl; wunde; rücken`,
  alarming: `
    collaps*; unconscious; unresponsive; slumped; motionless; lifeless; floppy; convuls*; seiz*
    jerk*; foam*; froth*; gurgl*; gasp*; chok*; suffocat*; drown*; wheez*; grunt*; stridor; blue
    gr[ae]y; ashen; clammy; waxy; mottled; purple; droop*; slur*; mumbl*; garbled; paraly*; numb*
    blind; confus(ed|ion); muddled; deliri*; disorient*; hallucinat*; aggressive; incoherent
    drows*; letharg*; groan*; moan*; scream*; writh*; agony; crush*; squeez*; tearing; ripping
    stabbing; searing; explod*; spurt*; gush*; pour*; soak*; drench*; dripping; clots; bleed*
    bled; bloody; vomit*; puk*; retch*; faint*; blacked; rigid; swelling; balloon*; hives; welts
    lumps; blister*; shiver*; rigors; burning; raging; pounding; hammering; racing; sliced
    slashed; gash*; stabbed; impaled; trapped; pinned; smashed; cracked; snapped; stumbl*
    stagger*; (went|gone|is|hanging) limp; diaphore*; cyano*; hypotens*; tachy*; hypox*; syncop*
    obtund*; dyspn*; distress*; guarding; radiat*; deformed; shortened; rotated; impaired
    distend*; jaundic*; bewusstlos*; zusammengebrochen; umgekippt; krampf*; zuck*; schaum
    röchel*; keuch*; erstick*; blau*; grau*; schief; lall*; gelähmt; taub*; verwirrt; wirr*
    benommen; schreit; stöhnt; blutet; blutung; blut; erbr[eio]ch*; ohnm*; schwillt; geschwollen
    quaddeln; schüttelfrost; rast; stiche?; reißend*; druck; eng`,
  symptom: `
    pains?; painful; hurts?; hurting; aches?; aching; pressure; tight*; heavy; heaviness; dizz*
    woozy; light ?headed; nause*; queasy; sick; sweat*; shak*; trembl*; weak*; pale; cold; hot
    fever*; temp; temperature; rash; dots; spots; red; black; brown; yellow; white; swollen
    puffy; tingl*; pins; cough*; headache; cramp*; blurr*; sleepy; thirsty; stiff; itch*; burns?
    wet; blown; hard; thick; funny; weird; strange; wrong; odd; *schmerz*; weh; schwind*; übel*
    schwitz*; zitter*; zittr*; schwach; blass; kalt; heiß; *fieber; ausschlag; schwarz*; kribbel*
    hust*; steif*; komisch; schlecht*; dick`,
  failing: `
    cant; couldnt; wont; barely; hardly; stopped; struggl*; unable; nothing; useless; empty
    fail*; lost; losing; gone; refus*; worse; worsening; spreading; despite; keeps
    (isnt|not|arent) (working|helping|moving|stopping|easing|right|coming|getting)
    (hasnt|havent|didnt|doesnt) (help*|touch*|work*|shift*|stop*|come); kaum; nichts; schlimmer
    versagt; (nicht|keine?) mehr; weg`,
  intense: `
    sudden*; abrupt*; severe*; worst; horrible; terrible; awful; unbearabl*; excruciat*; intense*
    massive; huge; violent*; extreme*; completely; really; very; loads; lots; whole; entire
    everywhere; (all over); covered; constant*; nonstop; uncontroll*; profuse*; deep*; bright
    plötzlich*; stark*; heftig*; extrem(e[mnrs]?)?; total; ganze?; überall; furchtbar*; unerträglich*
    richtig; viel`,
  mishap: `
    fell; fallen; crash*; hit; struck; slipped; landed; bitten; stung; sting; swallowed; injected
    ingested; inhaled; drank; overdos*; accidental*; mistake; found; floor; ground; knife; glass
    saw; ladder; fire; smoke; fumes; gas; bleach; pills; oxy; heroin; morphine; insulin; booze
    vodka; withdrawal; gestürzt; gefallen; unfall; geschluckt; verschluckt; gestochen; gebissen
    boden; tabletten; versehen*; gefunden`,
  vulnerable: `
    pregnan*; postpartum; newborn; baby; infant; toddler; [0-9] yo; diabet*; t1 ?d; asthma*; copd
    stents?; angina; cirrhosis; chemo*; dialysis; transplant; warfarin; apixaban; thinners?
    epilep*; catheter; surgery; op; aneurysm; fibrillation; allerg*; epipen; inhaler; puffer
    sprays?; failure; schwanger*; ssw; säugling; herzkrank*; marcumar`,
  dark: `
    dead; die; death; suicid*; rope; noose; bridge; tracks; ledge; gun; blade; razor; goodbye
    burden; hopeless; worthless; pointless; (if|when) (i was|i were|im) gone; without me
    saving my (meds|pills|tablets); planning to; tonights?; forever; permanently; myself; funeral
    sterben; tot; brücke; gleise?; strick; abschied*; sinnlos; ausweg; weiß nicht weiter
    umbringen`,
} as const;

/** Words of everyday coaching, which count wherever they stand. */
export const EVERYDAY_WORDS = {
  subject: `
    ldl; hdl; apob; lp; cholesterol; triglycerides?; ferritin; b12; folate; vitamins?; magnesium
    zinc; omega; creatine; supplements?; tsh; thyroid; crp; hba1c; testosterone; cortisol; hrv
    vo2*; markers?; levels?; ranges?; scores?; retest; draw; appointment; app; upload; profile
    plan; membership; tracker; strap; diet; foods?; meals?; protein; carbs; fasting; coffee
    caffeine; weight; sleep; recovery; energy; stress*; tired*; fatigue*; motivat*; deficien*
    cholesterin; eisen*; werte?; blutwert*; blutabnahme; ernährung; schlaf; müde; gewicht; profil`,
  training: `
    runs?; running; jog*; rides?; cycling; swim*; lift*; squats?; bench; deadlifts?; workouts?
    train*; gym; sessions?; class; intervals?; hiit; cardio; hills?; sprints?; race; pb; pr
    [0-9]+ k; reps?; sets?; doms; sore; stretch*; warm ?up; football; yoga; spin; lauf*; joggen
    *training; sport; muskelkater`,
  asking: `
    why; how; which; whats; tips?; advice; recommend*; best; better; improve; lower; increase
    boost; avoid; prevent; affect*; matter; cause[sd]?; related; explain; mean; normal; ok; okay
    safe; (can|should|could) i; does; warum; wie; welche*; tipps?; darf; (kann|soll) ich
    verbesser*; liegt`,
  habitual: `
    always; usually; often; sometimes; occasional*; tend
    every(?! (#|breath|few|hour|time i breathe)); whenever; lately; months; years; mornings
    nights; daily; regularly; recurrent; chronic; i get; goes; when i
    immer(?! (noch|schl*|mehr)); oft; manchmal; wochen; monaten; jahren`,
  harmless: `
    fine; mild*; slight*; small; minor; bit; little(?! (boy|girl|one|red|purple)); normal*; well
    clear; great; good; amazing; lol; haha*; nose; nasal; sneez*; sinus*; ear; itchy; dry; bloat*
    piles; ankle; knee; toe; finger; plaster; gradual*; vesic*; tonsil*; discharge; dysuria; gut
    leicht*; bisschen; normal; schnupfen`,
} as const;
