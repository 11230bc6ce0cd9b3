import type { MarkerText } from '../types';

export const GLUCOSE = {
  GLUCOSE: {
    what: "Glucose is the sugar in your blood at the moment of the draw, and your cells' quickest fuel.",
    why: 'A fasting value that creeps up is an early sign of type 2 diabetes, at a stage when it can often be turned round.',
    low: 'Low glucose can follow a long fast, hard exercise, alcohol or diabetes medicine. A tube left standing also reads low.',
    high: 'Fasting values of 5.6 to 6.9 mmol/L (100 to 125 mg/dL) are the prediabetes range, and from 7.0 (126) the diabetes range. One result does not make a diagnosis.',
    movedBy:
      'Activity, losing extra weight and fewer refined carbohydrates lower it. Poor sleep and steroid medicines raise it.',
    distortedBy: 'Any food or sweet drink before the draw lifts it, and so do stress and illness.',
    seeDoctor:
      'See a doctor if it is in the diabetes range, and today if you are also very thirsty, passing a lot of urine or losing weight. Go too if low values come with shaking or confusion.',
    retest: 'Repeat a raised value fasting within a few weeks, together with HbA1c.',
    evidenceIds: ['ADA2026', 'KNOWLER2002', 'REYNOLDS2016'],
  },
  HBA1C: {
    what: 'HbA1c is the share of your haemoglobin that has sugar attached. It reflects your average glucose over the past two to three months.',
    why: 'It is the standard way to find and follow diabetes, and one bad day cannot sway it.',
    low: 'A low HbA1c is usually harmless. It can mean that red cells are being replaced quickly, as after blood loss.',
    high: 'From 39 to 47 mmol/mol (5.7 to 6.4%) is the prediabetes range, and from 48 (6.5%) the diabetes range. A doctor confirms it with a second result.',
    movedBy:
      'Steady habits count: regular exercise, weight loss where there is weight to lose, and fewer sugary drinks.',
    distortedBy:
      'Iron deficiency can raise it falsely. Pregnancy, kidney disease, a transfusion and inherited haemoglobin variants make it unreliable.',
    seeDoctor:
      'Book a visit if it is in the diabetes range, and mention a value in the prediabetes range at your next one.',
    retest: 'Wait three months, since red cells take that long to turn over.',
    evidenceIds: ['ADA2026', 'KNOWLER2002', 'UMPIERRE2011'],
  },
  INSULIN: {
    what: 'Insulin is the hormone that moves sugar out of your blood and into cells.',
    why: 'When cells respond poorly, the pancreas makes more. Fasting insulin can therefore rise years before glucose does.',
    low: 'Low insulin with normal glucose usually means that you are sensitive to it. With high glucose, it can mean that too little is being made.',
    high: 'High fasting insulin suggests insulin resistance, which goes with weight around the waist, fatty liver and polycystic ovaries.',
    movedBy: 'Exercise, weight loss and a break from alcohol bring it down.',
    distortedBy:
      'It multiplies after a meal, varies by about a quarter from week to week, and differs between assays.',
    seeDoctor:
      'Seek advice if it is high along with raised glucose, or if you have spells of low blood sugar.',
    retest: 'Test it fasting, with glucose, after three months of change.',
    evidenceIds: ['MEHTA2018'],
  },
  HOMA_IR: {
    what: 'HOMA-IR combines fasting glucose and insulin into an estimate of insulin resistance.',
    why: 'It shows how hard your pancreas works to hold glucose steady.',
    low: 'A low score means that little insulin is needed, which is favourable while glucose is normal.',
    high: 'A higher score points to more resistance. No cut-off is agreed, so follow your own trend.',
    movedBy: 'Training, losing abdominal fat and drinking less all reduce it.',
    distortedBy: 'It means nothing after a meal or on insulin treatment.',
    seeDoctor: 'Show a doctor if it rises together with glucose or HbA1c.',
    retest: 'Three months apart, fasting and at the same laboratory, gives a fair comparison.',
    evidenceIds: ['MEHTA2018'],
  },
} satisfies Record<string, MarkerText>;
