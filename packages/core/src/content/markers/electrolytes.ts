import type { MarkerText } from '../types';

export const ELECTROLYTES = {
  SODIUM: {
    what: 'Sodium is the main salt in your blood, and its level shows your balance of water.',
    why: 'Brain cells swell or shrink when it strays, so the body guards it closely.',
    low: 'Low sodium usually means too much water for the salt: from water tablets, antidepressants, heart or liver disease, or overdrinking in a long race.',
    high: 'High sodium means too little water, through poor intake, fever or diarrhoea.',
    movedBy: 'Thirst and the kidneys control it. It does not show how much salt you eat.',
    distortedBy: 'Very high glucose, fat or protein in the blood makes it read low.',
    seeDoctor:
      'Confusion, drowsiness, vomiting or a fit with abnormal sodium is an emergency. Report any value that stays out of range.',
    retest: 'Recheck a mild deviation within two weeks.',
    evidenceIds: [],
  },
  POTASSIUM: {
    what: 'Potassium is the mineral that sets the electrical charge of nerves and muscles.',
    why: "Too much or too little can upset the heart's rhythm without warning.",
    low: 'It is lost through vomiting, diarrhoea, laxatives, water tablets and a lot of liquorice.',
    high: 'It builds up with weak kidneys, some blood pressure medicines, and potassium supplements or salt substitutes.',
    movedBy:
      'Healthy kidneys keep it steady whatever you eat. Take no potassium tablets unless they are prescribed.',
    distortedBy:
      'A clenched fist, burst red cells or a delayed sample often raise it falsely, but only a repeat can prove that.',
    seeDoctor:
      "Any value out of range needs a doctor's view. With palpitations or marked weakness, get emergency care.",
    retest: 'An abnormal potassium is repeated within days, not months.',
    evidenceIds: [],
  },
  CHLORIDE: {
    what: "Chloride is sodium's partner in your blood.",
    why: 'With bicarbonate, it helps a doctor to read your acid balance.',
    low: 'It drops with vomiting and water tablets, and alongside low sodium.',
    high: 'It climbs with dehydration, diarrhoea and some kidney conditions.',
    movedBy: 'It shadows sodium and your fluid balance.',
    distortedBy: 'A saline drip raises it for a day or so.',
    seeDoctor: 'It matters when sodium or bicarbonate is abnormal as well.',
    retest: 'A small deviation by itself can wait for your next panel.',
    evidenceIds: [],
  },
  BICARBONATE: {
    what: 'Bicarbonate is the buffer that keeps your blood from turning acidic.',
    why: 'It shows how well kidneys and lungs are balancing acid.',
    low: 'Low bicarbonate can come from diarrhoea, kidney disease, a ketogenic diet or uncontrolled diabetes.',
    high: 'High bicarbonate follows vomiting, water tablets or long-term lung disease.',
    movedBy: 'Sprinting uses it up for an hour or so, and antacids add to it.',
    distortedBy:
      'It escapes from a tube that is underfilled or left open, so slightly low readings are common.',
    seeDoctor:
      'Get urgent care if it is low and you are breathing fast, vomiting or have high glucose.',
    retest: 'Repeat a mild change in a few weeks on a fresh sample.',
    evidenceIds: [],
  },
  CALCIUM: {
    what: 'Calcium in blood drives nerves, muscles and clotting. Nearly all the rest is in your bones.',
    why: 'An abnormal level points to the parathyroid glands, vitamin D or the kidneys. It says nothing of bone strength.',
    low: 'Low calcium often only reflects low albumin. Otherwise think of low vitamin D or magnesium, or kidney disease.',
    high: 'High calcium most often comes from an overactive parathyroid gland. Too much vitamin D, some medicines and some cancers also raise it.',
    movedBy: 'Hormones hold it steady, borrowing from bone if your diet is short.',
    distortedBy:
      'About half is bound to albumin, so dehydration and a tight tourniquet raise the total.',
    seeDoctor:
      'Always have a high value followed up. Go today with confusion, great thirst, cramps or tingling round the mouth.',
    retest: 'Repeat it within a few weeks, with albumin.',
    evidenceIds: [],
  },
  PHOSPHATE: {
    what: 'Phosphate builds bone together with calcium, and carries energy in every cell.',
    why: 'It helps to explain problems of the kidneys, parathyroid glands and vitamin D.',
    low: 'Low phosphate goes with low vitamin D, heavy drinking, an overactive parathyroid or some iron infusions.',
    high: 'High phosphate mostly means that the kidneys are clearing too little.',
    movedBy: 'Additives in cola and processed food are absorbed most readily.',
    distortedBy: 'A starchy meal or fast breathing lowers it, and a delayed sample raises it.',
    seeDoctor: 'Seek advice if calcium or eGFR is abnormal too, or with weakness or bone pain.',
    retest: 'A fasting morning sample a few weeks later is the fairest check.',
    evidenceIds: [],
  },
} satisfies Record<string, MarkerText>;
