import type { MarkerText } from '../types';

export const LIPIDS = {
  CHOL: {
    what: 'Total cholesterol adds up the cholesterol in all the particles that carry fat through your blood.',
    why: 'It is a first look at your risk of heart and artery disease. LDL and non-HDL cholesterol say more, because the total also counts HDL.',
    low: 'A low total is rarely a problem by itself. It can go with an overactive thyroid, liver disease or not eating enough.',
    high: 'A high total usually comes from raised LDL, through diet, inheritance or an underactive thyroid. Sometimes a generous HDL explains it.',
    movedBy: 'Saturated fat pushes it up. Oats, pulses, nuts and unsaturated oils bring it down.',
    distortedBy:
      'It climbs in pregnancy and drops for some weeks after a serious illness or surgery.',
    seeDoctor:
      'Go if it stays high, or if a parent or sibling had heart disease or a stroke young.',
    retest: 'Give a change of diet about three months before testing again.',
    evidenceIds: ['WHITEHEAD2014', 'HOOPER2020'],
  },
  LDL: {
    what: 'LDL is the main carrier of cholesterol from your liver to the rest of your body.',
    why: 'Over the years, too much LDL builds up in artery walls and leads to heart attacks and strokes. Both the level and the time spent at it count.',
    low: 'Low LDL is generally good for your arteries. Very low values without medicine can come with an overactive thyroid or poor absorption.',
    high: 'High LDL causes no symptoms but raises your long-term heart risk. Very high values are often inherited.',
    movedBy:
      'Soluble fibre, nuts and plant sterols lower it, while butter, fatty meat and coconut fat raise it. Genes set much of your starting point.',
    distortedBy:
      'A calculated LDL reads too low when triglycerides are high. Pregnancy and very low-carbohydrate diets can lift it sharply.',
    seeDoctor:
      'See a doctor if it is above 4.9 mmol/L (190 mg/dL), or raised alongside diabetes, high blood pressure, smoking or early heart disease in the family.',
    retest: 'Check it again about 12 weeks after changing your diet or treatment.',
    evidenceIds: ['ESC2019', 'WHITEHEAD2014', 'JOVANOVSKI2018', 'GYLLING2014'],
  },
  HDL: {
    what: 'HDL particles collect spare cholesterol from your tissues and return it to the liver.',
    why: 'People with low HDL have more heart disease. It is a sign of metabolic health more than a target, since raising it with drugs has not helped.',
    low: 'Low HDL often travels with high triglycerides, extra weight around the waist, smoking or inactivity.',
    high: 'A high HDL is no fault, though it does not cancel out a high LDL. Heavy drinking can raise it.',
    movedBy: 'Regular exercise and stopping smoking nudge it up. Anabolic steroids cut it steeply.',
    distortedBy: 'It falls during an infection and takes a few weeks to recover.',
    seeDoctor:
      'Mention it if it is very low, or low together with high triglycerides or blood sugar.',
    retest: 'It moves slowly, so once a year with your other lipids is enough.',
    evidenceIds: ['SMART2025'],
  },
  NON_HDL: {
    what: 'Non-HDL cholesterol is your total cholesterol minus HDL: the part carried by particles that can lodge in arteries.',
    why: 'It captures risk that LDL alone misses, especially with high triglycerides, diabetes or extra weight.',
    low: 'A low value means few artery-clogging particles, which is favourable.',
    high: 'A high value means that more cholesterol is available to form plaque, even if LDL looks fine.',
    movedBy:
      'Whatever lowers LDL or triglycerides lowers it too: more fibre, less saturated fat, less alcohol.',
    distortedBy:
      'A meal barely shifts it, but a recent illness can make it look better than usual.',
    seeDoctor: 'Ask for an overall heart-risk assessment if it stays above the range.',
    retest: 'Repeat it with a lipid panel three months into any change.',
    evidenceIds: ['ESC2019', 'JOVANOVSKI2018'],
  },
  TRIG: {
    what: 'Triglycerides are the fat that your blood carries as fuel, from meals and from the liver.',
    why: 'Raised levels go with insulin resistance, fatty liver and heart disease. Extreme levels can inflame the pancreas.',
    low: 'Low triglycerides are usually a good sign, and common in lean, active people.',
    high: 'Alcohol, sugary food, extra weight and poorly controlled diabetes are the usual causes of a high value. Some families run high.',
    movedBy:
      'They respond within weeks to less alcohol and sugar, more movement, weight loss and oily fish.',
    distortedBy:
      'A meal or drinks the evening before can raise them a lot, and they swing widely from day to day.',
    seeDoctor:
      'Go promptly if they are above 10 mmol/L, and at once if you also have severe stomach pain. Otherwise go if they stay high when fasting.',
    retest: 'Confirm a high value with a fasting sample in a few weeks.',
    evidenceIds: ['ESC2019', 'WANG2023', 'PAPADAKI2020'],
  },
  APOB: {
    what: 'Apolipoprotein B sits once on every particle that can enter an artery wall, so it counts those particles.',
    why: 'The number of particles predicts heart disease at least as well as the cholesterol inside them.',
    low: 'A low count is favourable. An extremely low one without treatment may be inherited.',
    high: 'A high ApoB means many such particles, which can be so even when LDL cholesterol is in range.',
    movedBy:
      'Psyllium, less saturated fat and losing extra weight reduce it, as do cholesterol medicines.',
    distortedBy: 'It needs no fasting, but pregnancy and an underactive thyroid lift it.',
    seeDoctor: 'Discuss it if it stays high, above all when it disagrees with a normal LDL.',
    retest: 'Allow about 12 weeks for a new habit to show in it.',
    evidenceIds: ['ESC2019', 'JOVANOVSKI2018'],
  },
  APOA1: {
    what: 'Apolipoprotein A-I is the main protein of HDL particles.',
    why: 'Set against ApoB, it shows the balance between particles that remove cholesterol and those that deposit it.',
    low: 'A low level mirrors low HDL and goes with smoking, inactivity and insulin resistance.',
    high: 'A high level is not a concern, and is common in active people and with oestrogen.',
    movedBy: 'Endurance exercise raises it a little, and smoking lowers it.',
    distortedBy: 'Inflammation and liver disease reduce it for as long as they last.',
    seeDoctor: 'Raise it with a doctor if it is far below the range, which can be inherited.',
    retest: 'There is little to gain from repeating it more than yearly.',
    evidenceIds: [],
  },
  LPA: {
    what: 'Lipoprotein(a) is an LDL-like particle with an extra, sticky protein. Your level is almost wholly inherited.',
    why: 'A high level raises the risk of heart attack, stroke and a narrowed aortic valve, whatever your LDL.',
    low: 'A low level is favourable and needs nothing further.',
    high: 'A high Lp(a) is not caused by how you live. It makes keeping LDL, blood pressure and smoking in check more worthwhile.',
    movedBy:
      'Diet and exercise barely move it. It can rise after the menopause and with kidney disease.',
    distortedBy:
      'Results in nmol/L and in mg/dL cannot be converted into each other, so we keep them apart.',
    seeDoctor:
      'See a doctor if it is above 105 nmol/L or 50 mg/dL, and tell close relatives, who may share it.',
    retest: 'Once in adult life is usually enough.',
    evidenceIds: ['KRONENBERG2022', 'ESC2025'],
  },
  CHOL_HDL_RATIO: {
    what: 'This divides your total cholesterol by your HDL.',
    why: 'Several heart-risk calculators use it as their one cholesterol figure.',
    low: 'A low ratio means that much of your cholesterol is in HDL.',
    high: 'A high ratio comes from high LDL, low HDL or both, so look at each.',
    movedBy: 'It improves as LDL falls, or as exercise lifts HDL.',
    distortedBy: 'A very high HDL can make it look good while LDL is still too high.',
    seeDoctor: 'Bring it along when a doctor works out your overall heart risk.',
    retest: 'It is worked out afresh from each lipid panel.',
    evidenceIds: ['ESC2019'],
  },
  LDL_HDL_RATIO: {
    what: 'This compares the cholesterol in LDL with that in HDL.',
    why: 'It sums up the direction of your lipids in one number, though treatment goals are set on LDL itself.',
    low: 'A low figure reflects little LDL for your HDL.',
    high: 'A high figure says that LDL outweighs HDL by a wide margin.',
    movedBy: 'Fibre and less saturated fat improve it by way of LDL.',
    distortedBy: 'It inherits any error in a calculated LDL.',
    seeDoctor: 'Let your LDL, not this ratio, decide whether to see a doctor.',
    retest: 'It updates whenever LDL and HDL are measured together.',
    evidenceIds: ['ESC2019'],
  },
  TRIG_HDL_RATIO: {
    what: 'This divides triglycerides by HDL, both in mmol/L.',
    why: 'It tends to rise with insulin resistance, often before glucose does.',
    low: 'A small value usually goes with good insulin sensitivity.',
    high: 'A large value hints at insulin resistance or a fatty liver. There is no agreed cut-off.',
    movedBy: 'Less alcohol and sugar, and more activity, help both halves of it.',
    distortedBy:
      'Eating before the draw inflates it. The same ratio worked out in mg/dL is more than twice as large.',
    seeDoctor: 'Ask about an HbA1c test if it keeps climbing.',
    retest: 'Compare it only between fasting samples.',
    evidenceIds: [],
  },
  APOB_APOA1_RATIO: {
    what: 'This sets the particles that deposit cholesterol (ApoB) against those that remove it (ApoA-I).',
    why: 'Higher ratios go with more heart attacks in large population studies.',
    low: 'A lower ratio is the favourable direction.',
    high: 'A higher ratio mostly reflects a high ApoB, which is the part worth acting on.',
    movedBy: 'It follows ApoB down with diet, weight loss or medicine.',
    distortedBy: 'An infection lowers ApoA-I and so worsens it for a while.',
    seeDoctor: 'Go by your ApoB when deciding to seek advice.',
    retest: 'It appears whenever both proteins are in one test.',
    evidenceIds: [],
  },
} satisfies Record<string, MarkerText>;
