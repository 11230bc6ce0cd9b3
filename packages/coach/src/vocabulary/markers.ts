import type { SeriesCode } from '@vena/core/markers';
import type { WearableMetric } from '@vena/core/wearables';

/** What people call a marker in conversation, beside its catalogue and laboratory names. */
export const LAY_NAMES: Partial<Record<SeriesCode, string>> = {
  CHOL: 'total chol, overall cholesterol, cholesterol total, gesamtcholesterin, gesamt cholesterin, tc',
  LDL: 'ldl, ldl c, ldlc, ldl chol, bad cholesterol, bad chol, lousy cholesterol, unhealthy cholesterol, bad kind of cholesterol, bad one, bad kind, low density lipoprotein, ldl cholesterin, schlechtes cholesterin, schlechte cholesterin, schlechten cholesterin, böse cholesterin, böses cholesterin',
  HDL: 'hdl, hdl c, hdlc, hdl chol, good cholesterol, good chol, healthy cholesterol, protective cholesterol, good kind of cholesterol, good one, good kind, high density lipoprotein, hdl cholesterin, gutes cholesterin, gute cholesterin, guten cholesterin',
  NON_HDL: 'non hdl, nonhdl, non hdl cholesterin',
  TRIG: 'triglyceride, trigs, trig, tg, tgs, trigly, triglyzeride, neutralfette',
  APOB: 'apob, apo b, apolipoprotein, apob100, particle count',
  APOA1: 'apoa1, apo a1, apoa, apo a, apolipoprotein a1',
  LPA: 'lpa, lp a, lp little a, lipoprotein a, lipoprotein little a, lipo a, lipoprotein',
  GLUCOSE:
    'blood sugar, blood sugars, fasting sugar, sugar level, sugar levels, my sugar, my sugars, blood glucose, glukose, blutzucker, nüchternzucker, nüchternblutzucker, nüchternglukose, zucker wert, zucker werte, zucker spiegel, mein zucker',
  HBA1C:
    'a1c, hb a1c, hba1, hbaic, ha1c, hb1ac, hemoglobin a1c, glycated hemoglobin, glycated haemoglobin, long term sugar, long term blood sugar, long term glucose, average blood sugar, average glucose, 3 month sugar, 3 month blood sugar, three month sugar, three month blood sugar, 3 month average blood sugar, three month average blood sugar, diabetes marker, diabetes number, langzeitzucker, langzeit zucker, langzeitblutzucker',
  HOMA_IR: 'homa, homa index',
  HGB: 'hemoglobin, hb, hgb, hämoglobin, blutfarbstoff, oxygen carrying protein',
  RBC: 'rbc, red blood cell count, red blood count, erythrocytes, erythrozyten, erys',
  HCT: 'hematocrit, hct, hkt, hämatokrit',
  MCV: 'red cell size, big are my red blood cells, big are my red cells, red blood cell size, size of my red cells, size of my red blood cells, cell size, mean corpuscular volume, cell volume',
  PLT: 'platelet, plt, plts, thrombocytes, clotting cells, thrombozyten, thrombos, blutplättchen',
  WBC: 'wbc, wbcs, wcc, white cells, white cell, white count, white blood cells, white blood cell, white blood count, immune cells, leukocytes, leucocytes, leukozyten, leukos, weiße blutkörperchen, weißen blutkörperchen',
  NEUT_ABS: 'neutrophil, neutrophile',
  LYMPH_ABS: 'lymphocyte, lymphozyten',
  ALT: 'gpt, sgpt, alat',
  AST: 'sgot, asat, got wert, mein got',
  GGT: 'gamma gt, gamma',
  ALP: 'alp, alk phos, alkalische phosphatase',
  BILI_TOTAL: 'bilirubin, bili',
  CK: 'ck, cpk, kreatinkinase',
  CREATININE: 'kreatinin, creat, krea, creatine level',
  EGFR: 'gfr, filtration rate, kidney filtration, filtrationsrate',
  UREA: 'bun, harnstoff',
  URIC_ACID: 'urate, uric, gout marker, gout number, harnsäure',
  CYSTATIN_C: 'cystatin',
  SODIUM: 'natrium, salt level, salt levels, blood salt',
  POTASSIUM: 'kalium',
  CALCIUM: 'kalzium',
  PHOSPHATE: 'phosphorus, phosphat',
  VIT_D:
    'vit d, vitd, vitamind, vitamin d3, vit d3, d3, d vitamin, d level, d levels, sunshine vitamin, sun vitamin, 25 oh d, 25 oh, sonnenvitamin',
  VIT_B12: 'b12, b 12, vit b12, vitamin b 12, cobalamin',
  HOLO_TC: 'holo tc, holotc',
  FOLATE: 'folic acid, folic, b9, vitamin b9, folat, folsäure',
  ZINC: 'zink',
  SELENIUM: 'selen',
  FERRITIN:
    'iron stores, iron store, iron storage, iron reserves, stored iron, storage iron, eisenspeicher, speichereisen',
  IRON: 'serum iron, serumeisen',
  TIBC: 'tibc',
  TSAT: 'tsat, iron saturation, transferrinsättigung',
  CRP: 'hs crp, hscrp, c reactive, c reaktives protein',
  ESR: 'sed rate, bsg, blutsenkung',
  HOMOCYSTEINE: 'homocystein',
  TSH: 'thyroid stimulating hormone, thyrotropin',
  FT4: 'ft4, t4, freies t4, free thyroxine',
  FT3: 'ft3, t3, freies t3',
  TESTOSTERONE: 'testosteron, testo, t levels, t level',
  ESTRADIOL: 'oestradiol, estrogen, oestrogen, östrogen, östradiol, e2',
  PROGESTERONE: 'progesteron',
  PROLACTIN: 'prolaktin',
  DHEAS: 'dhea, dheas, dhea s',
  CORTISOL: 'kortisol, stress hormone, stress hormones, stresshormon',
  PSA: 'prostate, prostata',
  PHENOAGE: 'pheno age, biological age, bio age, biologisches alter, biologische alter',
};

export interface Panel {
  label: string;
  names: string;
  /** The leading marker first. */
  series: SeriesCode[];
  /** An illness, which only a doctor can diagnose. */
  condition?: true;
}

/** Words that stand for several markers. */
export const PANELS: Panel[] = [
  { label: 'cholesterol', names: 'cholesterol, chol, cholesterin', series: ['CHOL', 'LDL', 'HDL'] },
  {
    label: 'blood fats',
    names:
      'lipids, lipid, lipid panel, cholesterol panel, cholesterol numbers, blood fats, blood fat, fats in my blood, fat in my blood, blutfette, blutfett, lipide, fett werte',
    series: ['LDL', 'CHOL', 'HDL', 'TRIG'],
  },
  {
    label: 'heart markers',
    names:
      'heart health, ticker, heart wise, heart risk, heart markers, heart numbers, my heart, my arteries, cardiovascular, cardiac risk, mein herz, herzgesundheit, herzrisiko, herz kreislauf',
    series: ['LDL', 'APOB', 'LPA', 'LPA_MASS', 'HDL', 'CRP'],
  },
  { label: 'iron', names: 'iron, iron panel, eisen', series: ['FERRITIN', 'IRON', 'TSAT'] },
  {
    label: 'thyroid',
    names:
      'thyroid, thyroid hormones, thyroid hormone, schilddrüse, schilddrüsen, schilddrüsenhormone',
    series: ['TSH', 'FT4', 'FT3'],
  },
  {
    label: 'liver',
    names: 'liver, liver enzymes, lft, lfts, transaminases, leber, leberenzyme, leberfunktion',
    series: ['ALT', 'AST', 'GGT', 'ALP', 'BILI_TOTAL'],
  },
  {
    label: 'kidney',
    names: 'kidney, kidneys, renal, niere, nieren, nierenfunktion',
    series: ['CREATININE', 'EGFR', 'UREA', 'CYSTATIN_C'],
  },
  {
    label: 'inflammation',
    names:
      'inflammation, inflammatory, inflamed, entzündung, entzündungs, entzündungen, entzündungsmarker',
    series: ['CRP', 'ESR'],
  },
  {
    label: 'electrolytes',
    names: 'electrolytes, electrolyte, salts, elektrolyte',
    series: ['SODIUM', 'POTASSIUM', 'CHLORIDE', 'CALCIUM'],
  },
  {
    label: 'red cells',
    names: 'red cells, red blood cells, rote blutkörperchen, roten blutkörperchen',
    series: ['RBC', 'HGB', 'MCV'],
  },
  {
    label: 'blood count',
    names: 'blood count, blood counts, cbc, fbc, blood cells',
    series: ['HGB', 'WBC', 'PLT', 'MCV'],
  },
  {
    label: 'immune markers',
    names: 'immune system, immunity, immunsystem',
    series: ['WBC', 'NEUT_ABS', 'LYMPH_ABS', 'CRP'],
  },
  {
    label: 'vitamins',
    names:
      'my vitamins, my vits, vitamin levels, vitamin status, my nutrients, nutrient levels, meine vitamine, meinen vitaminen, vitamin werte',
    series: ['VIT_D', 'VIT_B12', 'FOLATE'],
  },
  {
    label: 'B vitamins',
    names: 'b vitamins, vit b, b vits, vitamin b, b vitamine',
    series: ['VIT_B12', 'FOLATE'],
  },
  {
    label: 'sex hormones',
    names: 'hormones, sex hormones, hormone levels, hormone, hormon werte',
    series: ['TESTOSTERONE', 'ESTRADIOL', 'PROGESTERONE', 'LH', 'FSH'],
  },
  {
    label: 'blood sugar control',
    names: 'metabolic health, sugar control, blood sugar control, glucose control, stoffwechsel',
    series: ['HBA1C', 'GLUCOSE', 'INSULIN'],
  },
  {
    label: 'anaemia',
    names: 'anaemia, anemia, anaemic, anemic, anämie, anämisch, blutarmut',
    series: ['HGB', 'FERRITIN', 'MCV'],
    condition: true,
  },
  {
    label: 'diabetes',
    names:
      'diabetes, diabetic, prediabetes, prediabetic, insulin resistance, insulin resistant, prädiabetes, zuckerkrank, insulinresistenz',
    series: ['HBA1C', 'GLUCOSE', 'HOMA_IR'],
    condition: true,
  },
  {
    label: 'thyroid disease',
    names:
      'hypothyroid, hypothyroidism, hyperthyroid, hyperthyroidism, hashimoto, hashimotos, underactive thyroid, overactive thyroid, thyroid disease, schilddrüsenunterfunktion, schilddrüsenüberfunktion, unterfunktion',
    series: ['TSH', 'FT4'],
    condition: true,
  },
  {
    label: 'heart disease',
    names:
      'heart disease, heart attack, atherosclerosis, clogged arteries, blocked arteries, familial hypercholesterolemia, familial hypercholesterolaemia, herzinfarkt, arteriosklerose',
    series: ['LDL', 'APOB', 'LPA', 'LPA_MASS'],
    condition: true,
  },
  {
    label: 'kidney disease',
    names: 'kidney disease, kidney failure, ckd, niereninsuffizienz',
    series: ['EGFR', 'CREATININE'],
    condition: true,
  },
  {
    label: 'liver disease',
    names: 'fatty liver, liver disease, fettleber',
    series: ['ALT', 'AST', 'GGT'],
    condition: true,
  },
  { label: 'gout', names: 'gout, gicht', series: ['URIC_ACID'], condition: true },
];

export const METRIC_NAMES: Record<WearableMetric, string> = {
  sleepMin:
    'sleep, sleeping, slept, sleeps, asleep, shut eye, shuteye, kip, zzz, schlaf, schlafen, schlafe, geschlafen, schlief, schlafdauer, schlafzeit, gepennt',
  hrvMs:
    'hrv, heart rate variability, my heart rate variability, heart variability, my recovery, recovered, herzfrequenzvariabilität, herzratenvariabilität, meine erholung',
  restingHr:
    'rhr, resting hr, resting heart rate, hart rate, resting rate, resting heartrate, resting heart, heart rate, my heart rate, heartrate, heartbeat, pulse, my hr, bpm, ruhepuls, puls, herzfrequenz, ruheherzfrequenz',
  steps:
    'steps, step, stepcount, walked, i walk, i walking, been walking, my walking, active day, how active, laziest day, my activity, schritte, schritten, schrittzahl, gelaufen, gegangen',
};

/** Things that people measure, but Vena's catalogue and wearable days do not hold. */
export const UNTRACKED: Record<string, string> = {
  'blood pressure': 'blood pressure, bp, blutdruck',
  VO2max: 'vo2max, vo2 max, vo2',
  'blood oxygen': 'spo2, blood oxygen, oxygen saturation, sauerstoffsättigung',
  'sleep stages': 'deep sleep, rem sleep, rem, sleep stages, sleep score, tiefschlaf',
  'body fat': 'body fat, körperfett',
  'blood type': 'blood type, blood group, blutgruppe',
  'omega-3 index': 'omega 3 index, omega 3 level, omega 3 levels, omega index',
  'calories burned': 'calories burned, calories did i burn',
  'body temperature': 'body temperature, my temperature',
  'bone density': 'bone density, knochendichte',
  'thyroid antibodies': 'thyroid antibodies, tpo, anti tpo',
  'vitamin A': 'vitamin a',
  'vitamin B6': 'vitamin b6, b6',
  'vitamin C': 'vitamin c, vit c',
  'vitamin E': 'vitamin e',
  'vitamin K': 'vitamin k, vitamin k2',
  iodine: 'iodine, jod',
  copper: 'copper, kupfer',
  mercury: 'mercury, quecksilber',
  troponin: 'troponin',
  'D-dimer': 'd dimer',
  INR: 'inr',
  'IGF-1': 'igf 1, igf1',
  fibrinogen: 'fibrinogen',
};
