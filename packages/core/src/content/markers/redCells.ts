import type { MarkerText } from '../types';

export const RED_CELLS = {
  RBC: {
    what: 'This counts the red cells, which carry oxygen, in a set volume of blood.',
    why: 'Read with haemoglobin and cell size, it helps to tell kinds of anaemia apart.',
    low: 'Too few red cells can follow blood loss, a lack of iron, B12 or folate, or kidney disease.',
    high: 'A high count comes with dehydration, smoking, altitude or testosterone. Many small cells suggest an inherited thalassaemia trait.',
    movedBy:
      'Your marrow makes more when oxygen is short, provided that it has iron, B12 and folate.',
    distortedBy: 'Pregnancy and endurance training dilute the count by adding plasma.',
    seeDoctor:
      'Go if haemoglobin is out of range too, or if you are breathless or unusually tired.',
    retest: 'A new blood count in one to three months shows whether it persists.',
    evidenceIds: [],
  },
  HGB: {
    what: 'Haemoglobin is the iron-rich protein in red cells that carries oxygen from your lungs.',
    why: 'It decides whether you have anaemia, which brings tiredness, breathlessness and poor stamina.',
    low: 'Low haemoglobin is anaemia. Lack of iron is the commonest cause, then lack of B12 or folate, bleeding and long-term illness.',
    high: 'High haemoglobin can come from dehydration, smoking, sleep apnoea, altitude or testosterone, and rarely from a marrow disorder.',
    movedBy:
      'Heavy periods and giving blood lower it. It recovers over weeks once a missing nutrient is replaced.',
    distortedBy:
      'It reads higher when you are short of fluid, and naturally runs lower in pregnancy.',
    seeDoctor:
      'Any anaemia deserves a search for its cause. Go today if you have chest pain, faintness, black stools or breathlessness at rest.',
    retest: 'Doctors usually recheck it within a month of starting treatment.',
    evidenceIds: ['WHO_HB2024', 'STOFFEL2017'],
  },
  HCT: {
    what: "Haematocrit is the share of your blood's volume that red cells take up.",
    why: 'Too little carries too little oxygen, and too much makes blood thick and prone to clot.',
    low: 'A low share generally moves with low haemoglobin and has the same causes.',
    high: 'A high share is most often dehydration. If it lasts, smoking, lung disease, testosterone or a marrow disorder may lie behind it.',
    movedBy: 'Fluid balance changes it within hours, and red cell production over weeks.',
    distortedBy: 'A long fast without water, or a tourniquet left on, concentrates the sample.',
    seeDoctor:
      'Get it looked at if it stays high, especially with headaches, itching or testosterone use.',
    retest: 'Repeat it well hydrated in a few weeks.',
    evidenceIds: [],
  },
  MCV: {
    what: 'MCV is the average size of your red cells.',
    why: 'Size points to the cause of an anaemia, and can shift before haemoglobin falls.',
    low: 'Small cells usually mean iron deficiency, or an inherited thalassaemia trait.',
    high: 'Large cells go with low B12 or folate, regular drinking, an underactive thyroid and some medicines.',
    movedBy: 'It changes only as old cells are replaced by new ones.',
    distortedBy:
      'Lacking both iron and B12 can average out to a normal size. Cells also swell in a sample that waits too long.',
    seeDoctor: 'Ask for ferritin, B12 and folate tests if it is out of range.',
    retest: 'Allow three to four months, the life of a red cell.',
    evidenceIds: ['DEVALIA2014'],
  },
  MCH: {
    what: 'MCH is the average weight of haemoglobin in one red cell.',
    why: 'It is among the first figures of a blood count to fall when iron runs short.',
    low: 'A low MCH means that each cell is underfilled, typically from too little iron.',
    high: 'A high MCH simply reflects large cells, as with low B12 or folate or with alcohol.',
    movedBy: 'It follows your iron supply and the size of your cells.',
    distortedBy: 'Very fatty blood can make the analyser overstate it.',
    seeDoctor: 'Have your iron checked if it is low, even with normal haemoglobin.',
    retest: 'It takes about three months to reflect better iron stores.',
    evidenceIds: [],
  },
  MCHC: {
    what: 'MCHC is how densely haemoglobin is packed inside your red cells.',
    why: 'It supports the other red cell figures, and helps the laboratory to spot a faulty sample.',
    low: 'Pale, thinly filled cells appear in longer-standing iron deficiency.',
    high: 'A high density is often a sample artefact, and occasionally an inherited condition with round red cells.',
    movedBy: 'The body holds it within narrow limits, so little that you do will move it.',
    distortedBy: 'Cold-clumped cells, burst cells and fat in the sample all raise it falsely.',
    seeDoctor: 'It matters mainly together with anaemia or yellowing skin.',
    retest: 'A slight deviation alone can wait for your next blood count.',
    evidenceIds: [],
  },
  RDW: {
    what: 'RDW measures how much your red cells differ in size.',
    why: 'A widening spread can be the earliest sign that a nutrient is running out.',
    low: 'A narrow spread means uniform cells and is of no concern.',
    high: 'A wide spread appears with lack of iron, B12 or folate, after bleeding, and in long-term inflammation.',
    movedBy: 'It widens for a while when treatment starts, as healthy new cells join the old.',
    distortedBy:
      'Analysers calculate it differently, so laboratories disagree. A transfusion raises it.',
    seeDoctor: 'Bring it up if haemoglobin or MCV is also outside its range.',
    retest: 'Look again three months after correcting a shortage.',
    evidenceIds: [],
  },
  PLT: {
    what: 'Platelets are cell fragments that plug damaged vessels and start a clot.',
    why: 'Too few can let you bleed, and a count that stays too high can signal another illness.',
    low: 'A low count can follow a virus, heavy drinking, liver disease, pregnancy, medicines or an immune reaction.',
    high: 'A high count is usually a response to infection, inflammation, surgery or iron deficiency.',
    movedBy:
      'They rise and fall with illness over days to weeks, and hardly with lifestyle apart from alcohol.',
    distortedBy: 'Platelets sometimes clump in the tube, which gives a falsely low count.',
    seeDoctor:
      'Go today if you bruise or bleed easily or see pinpoint red spots. Otherwise go if the count is still out of range on a repeat.',
    retest: 'Recheck a mild change after four to six weeks.',
    evidenceIds: [],
  },
  MPV: {
    what: 'MPV is the average size of your platelets. Young ones are larger.',
    why: 'When the platelet count is abnormal, size hints at whether they are being used up or underproduced.',
    low: 'Small platelets with a normal count mean little.',
    high: 'Large platelets suggest a quick turnover, or simply run in the family.',
    movedBy: 'It tends to move opposite to the platelet count.',
    distortedBy: 'Platelets swell the longer that the tube stands, and analysers differ.',
    seeDoctor: 'It needs a doctor only together with an abnormal count or bleeding.',
    retest: 'It needs no test of its own and comes with each blood count.',
    evidenceIds: [],
  },
} satisfies Record<string, MarkerText>;
