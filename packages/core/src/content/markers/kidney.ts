import type { MarkerText } from '../types';

export const KIDNEY = {
  CREATININE: {
    what: 'Creatinine is a waste product of muscle that your kidneys filter out.',
    why: 'It rises when filtering slows, and is the basis of eGFR.',
    low: 'Low creatinine mostly reflects little muscle, or pregnancy.',
    high: 'A high value can mean reduced kidney function or dehydration. In muscular people it can be normal.',
    movedBy:
      'Muscle mass sets your baseline. Blood pressure, diabetes and frequent anti-inflammatory painkillers affect the kidneys behind it.',
    distortedBy:
      'Creatine supplements, a meal of cooked meat and hard exercise raise it without harming the kidneys.',
    seeDoctor:
      'Go promptly if it has jumped since your last test, or if you pass less urine or have swelling.',
    retest:
      'Repeat a new rise within two weeks, well hydrated and without meat or creatine beforehand.',
    evidenceIds: ['KDIGO2024', 'NAEINI2025'],
  },
  EGFR: {
    what: 'eGFR estimates how much blood your kidneys filter each minute, from creatinine, age and sex.',
    why: 'Kidney disease is silent until late, and found early it can be slowed. Many medicine doses depend on this figure.',
    low: 'From 60 to 89 alone is not disease. Under 60 for three months or more counts as chronic kidney disease.',
    high: 'A high eGFR is no fault. Many laboratories print only "over 90".',
    movedBy:
      'It declines gently with age. Healthy blood pressure and blood sugar, and not smoking, protect it.',
    distortedBy:
      'Large muscles, creatine and cooked meat make it look worse than it is. It is not valid in pregnancy.',
    seeDoctor:
      'See a doctor if it is under 60 or falling from test to test, and ask for a urine albumin test.',
    retest: 'Confirm a first low value within weeks, and again at three months.',
    evidenceIds: ['KDIGO2024', 'NAEINI2025'],
  },
  UREA: {
    what: 'Urea is the waste left when your body breaks down protein. Some laboratories report only its nitrogen, as BUN.',
    why: 'With creatinine, it helps to tell dehydration from a kidney problem.',
    low: 'Low urea goes with eating little protein, drinking a lot, pregnancy or liver disease.',
    high: 'High urea comes with dehydration, plenty of protein, reduced kidney function or bleeding in the gut.',
    movedBy: 'It follows your protein and fluid intake from day to day.',
    distortedBy: 'Protein shakes or a steak the night before lift it, as do steroids.',
    seeDoctor: 'Go if creatinine is raised too, and today if your stools are black.',
    retest: 'Repeat it after a few days of ordinary eating and drinking.',
    evidenceIds: [],
  },
  URIC_ACID: {
    what: 'Uric acid is formed when your body breaks down purines, from its own cells and from food.',
    why: 'In excess it can crystallise, as gout in joints or stones in kidneys.',
    low: 'A low level is usually harmless, and can be due to medicines.',
    high: 'High levels go with beer, sugary drinks, offal, extra weight, water tablets and inheritance. Most people with them never get gout.',
    movedBy: 'Less alcohol and fructose, and gradual weight loss, lower it.',
    distortedBy:
      'Fasting, crash diets and hard exercise raise it. During a gout attack it can read normal.',
    seeDoctor:
      'See a doctor for a hot, swollen joint or pain in the flank, or if it stays well above the range.',
    retest: 'Measure it a few weeks after an attack, or three months after changing your diet.',
    evidenceIds: [],
  },
  CYSTATIN_C: {
    what: 'Cystatin C is a small protein that all cells make and the kidneys remove.',
    why: 'It gauges kidney function with little influence from muscle, so it can settle a doubtful eGFR.',
    low: 'A low value means that your kidneys filter well.',
    high: 'A high value suggests slower filtering, even when creatinine looks normal.',
    movedBy: 'It rises with age, and with whatever wears on the kidneys.',
    distortedBy:
      'Steroids, thyroid disorders, smoking and obesity shift it independently of the kidneys.',
    seeDoctor: 'Ask a doctor to combine it with creatinine if either is high.',
    retest: 'Three months on shows whether a rise is lasting.',
    evidenceIds: ['KDIGO2024', 'NAEINI2025'],
  },
} satisfies Record<string, MarkerText>;
