import type { Lesson } from './types';

export const EXPLAINERS: Lesson[] = [
  {
    id: 'cholesterol-particles',
    kind: 'explainer',
    title: 'Cholesterol: why the particles matter',
    markers: ['LDL', 'CHOL', 'HDL', 'NON_HDL', 'APOB'],
    evidenceIds: ['ESC2019'],
    parts: [
      {
        heading: 'Cargo and carriers',
        text: 'Cholesterol does not dissolve in blood, so it travels in particles. LDL cholesterol measures the cargo in one kind of carrier. Non-HDL cholesterol adds up the cargo in every kind that can enter an artery wall, and ApoB counts the carriers themselves.',
      },
      {
        heading: 'When they disagree',
        text: 'With high triglycerides, diabetes or extra weight, particles tend to be smaller and more numerous. LDL can then look acceptable while ApoB and non-HDL are high. In that case, the higher risk is the one to believe.',
      },
      {
        heading: 'Why goals differ',
        text: 'European guidelines set LDL below 3.0 mmol/L at low risk, 2.6 at moderate risk, 1.8 at high risk and 1.4 at very high risk. Which group you are in depends on age, blood pressure, smoking and your history, and is for a doctor to work out.',
      },
    ],
  },
  {
    id: 'lipoprotein-a',
    kind: 'explainer',
    title: 'Lipoprotein(a): the risk that you inherit',
    markers: ['LPA', 'LPA_MASS'],
    evidenceIds: ['KRONENBERG2022', 'ESC2025'],
    parts: [
      {
        heading: 'Set by your genes',
        text: 'More than 90% of the difference between people is inherited. It changes little through adult life, which is why one measurement is usually enough and why Vena never makes it a goal.',
      },
      {
        heading: 'Reading the number',
        text: "Below 75 nmol/L or 30 mg/dL, added risk is unlikely. Above 105 nmol/L or 50 mg/dL, guidelines count it as raising risk. The two units measure different things, as the particle's size varies between people, so no factor converts one into the other.",
      },
      {
        heading: 'What you can do',
        text: 'A high value makes every other risk more worth lowering, LDL above all. Tell your parents, siblings and children, since they may have it too.',
      },
    ],
  },
  {
    id: 'glucose-tests',
    kind: 'explainer',
    title: 'Glucose, HbA1c and insulin',
    markers: ['GLUCOSE', 'HBA1C', 'INSULIN', 'HOMA_IR'],
    evidenceIds: ['ADA2026'],
    parts: [
      {
        heading: 'Three views',
        text: 'Fasting glucose is a photograph of one morning. HbA1c is a long exposure over two to three months. Insulin shows the effort behind both, and may climb while they still look fine.',
      },
      {
        heading: 'The lines',
        text: 'Prediabetes starts at a fasting glucose of 5.6 mmol/L or an HbA1c of 39 mmol/mol (5.7%). The diabetes range starts at 7.0 mmol/L or 48 mmol/mol (6.5%). Without clear symptoms, a diagnosis takes two results.',
      },
      {
        heading: 'When they conflict',
        text: 'HbA1c depends on how long red cells live. Iron deficiency can raise it, and blood loss or pregnancy can lower it. If it does not fit your glucose, look at your blood count and tell your doctor.',
      },
    ],
  },
  {
    id: 'triglycerides',
    kind: 'explainer',
    title: 'Triglycerides: the fast responder',
    markers: ['TRIG', 'TRIG_HDL_RATIO'],
    evidenceIds: ['ESC2019', 'WANG2023'],
    parts: [
      {
        heading: 'Fuel in transit',
        text: 'After a meal, triglycerides come from your gut. Overnight they come from your liver, which makes more of them from alcohol and surplus sugar. A fasting value therefore says something about the liver too.',
      },
      {
        heading: 'A restless number',
        text: 'They vary by about a fifth from one day to another in the same person, so confirm a raised result before acting on it. Below 1.7 mmol/L goes with lower heart risk.',
      },
      {
        heading: 'When it is urgent',
        text: 'Above 10 mmol/L, the concern shifts from arteries to the pancreas, which can become inflamed. That needs a doctor promptly, and emergency care if your stomach hurts badly.',
      },
    ],
  },
  {
    id: 'iron',
    kind: 'explainer',
    title: 'Iron: from empty stores to anaemia',
    markers: ['FERRITIN', 'IRON', 'TSAT', 'TRANSFERRIN', 'TIBC', 'HGB', 'MCV'],
    evidenceIds: ['WHO_FERRITIN2020', 'WHO_HB2024', 'VAUCHER2012'],
    parts: [
      {
        heading: 'It happens in stages',
        text: 'First the stores drain and ferritin falls. Then the marrow runs short, saturation drops and new red cells come out small. Only at the end does haemoglobin fall, so a normal blood count does not rule out a lack of iron.',
      },
      {
        heading: 'Tired without anaemia',
        text: 'In a trial of tired, menstruating women with ferritin under 50 µg/L and no anaemia, fatigue fell by 48% on iron and 29% on a placebo. That is why Vena does not call a low-normal ferritin optimal.',
      },
      {
        heading: 'Find the leak',
        text: 'The body has no way to get rid of iron other than losing it. Heavy periods are the common cause. In men and after the menopause, a doctor will want to check the gut before tablets are started.',
      },
    ],
  },
  {
    id: 'b12-folate',
    kind: 'explainer',
    title: 'B12 and folate: a pair',
    markers: ['VIT_B12', 'HOLO_TC', 'FOLATE', 'HOMOCYSTEINE'],
    evidenceIds: ['DEVALIA2014', 'HLTC2005'],
    parts: [
      {
        heading: 'One job, two vitamins',
        text: 'Both are needed to copy DNA. Without either, red cells grow large and few, and homocysteine builds up. Only B12 is also needed to keep nerves insulated.',
      },
      {
        heading: 'Why the order matters',
        text: 'Folic acid can repair the blood count of someone who lacks B12 while the nerve damage carries on unseen. So B12 is checked, and corrected, first.',
      },
      {
        heading: 'A grey zone',
        text: 'No single B12 level separates enough from too little. Tingling, numbness or unsteadiness should be taken to a doctor even when the result is in range.',
      },
    ],
  },
  {
    id: 'vitamin-d',
    kind: 'explainer',
    title: 'Vitamin D: how much is enough?',
    markers: ['VIT_D'],
    evidenceIds: ['IOM2011', 'DEMAY2024', 'HEANEY2003'],
    parts: [
      {
        heading: 'Two sets of numbers',
        text: "Many laboratories print 75 nmol/L as the lower limit. The Institute of Medicine found that 50 is enough for nearly everyone, with deficiency a risk below 30. The Endocrine Society's 2024 guideline sets no target for healthy adults at all.",
      },
      {
        heading: 'The seasons',
        text: 'Far from the equator, winter sun is too weak to make any. Your level in March and in September can differ widely with no change in you, so Vena compares only tests from the same season.',
      },
      {
        heading: 'What a supplement does',
        text: 'In a study of men, each 1,000 IU a day raised the level by about 17.5 nmol/L over five months. The rise is smaller with obesity. Above 125 nmol/L there may be harm.',
      },
    ],
  },
  {
    id: 'inflammation',
    kind: 'explainer',
    title: 'CRP: smoke, not the fire',
    markers: ['CRP', 'ESR'],
    evidenceIds: ['PEARSON2003', 'SELVIN2007'],
    parts: [
      {
        heading: 'Two scales',
        text: 'With an infection, CRP can rise a hundredfold in a day or two. The high-sensitivity test looks at the bottom of the same scale, where under 1 mg/L goes with low heart risk, 1 to 3 with average risk and over 3 with higher risk.',
      },
      {
        heading: 'Never trust one reading',
        text: 'A sore throat is enough to spoil it. The advice is to average two tests taken two weeks apart, and to set aside any value over 10 mg/L and look for its cause.',
      },
      {
        heading: 'What lies behind it',
        text: 'CRP does not say where inflammation is. Fat around the waist is a frequent source, and in studies CRP fell step by step with weight lost. Smoking and inflamed gums are others.',
      },
    ],
  },
  {
    id: 'liver-enzymes',
    kind: 'explainer',
    title: 'Liver enzymes: liver or muscle?',
    markers: ['ALT', 'AST', 'GGT', 'ALP', 'CK'],
    evidenceIds: ['PETTERSSON2008', 'KOUTOUKIDIS2021'],
    parts: [
      {
        heading: 'Leaks, not function',
        text: 'ALT and AST show that cells are leaking. They do not show how well the liver works, which albumin and bilirubin come closer to. A liver can be scarred with normal enzymes.',
      },
      {
        heading: 'Read the pattern',
        text: 'AST above ALT, with a high CK and a normal GGT, points to muscle. ALT and GGT together point to the liver, most often from fat or alcohol. GGT with alkaline phosphatase points to the bile ducts.',
      },
      {
        heading: 'It responds',
        text: 'In people with fatty liver, ALT fell by about 0.8 U/L for each kilogram lost. If a rise is still there after a rested, alcohol-free repeat, a doctor should look for the reason.',
      },
    ],
  },
  {
    id: 'kidneys',
    kind: 'explainer',
    title: 'eGFR: an estimate with blind spots',
    markers: ['EGFR', 'CREATININE', 'CYSTATIN_C', 'UREA'],
    evidenceIds: ['KDIGO2024', 'NAEINI2025'],
    parts: [
      {
        heading: 'How it is made',
        text: 'The formula takes your creatinine and assumes the muscle of an average person of your age and sex. With much more muscle it underrates your kidneys, and with much less it flatters them.',
      },
      {
        heading: 'The stages',
        text: 'From 90 up is stage G1 and from 60 to 89 is G2. Neither is disease without another sign, such as albumin in the urine. Below 60 counts only when it has lasted three months.',
      },
      {
        heading: 'A second opinion',
        text: 'If you lift weights or take creatine and your eGFR looks low, cystatin C gives an estimate that does not depend on muscle. A urine albumin test finds damage that blood tests miss.',
      },
    ],
  },
  {
    id: 'thyroid',
    kind: 'explainer',
    title: "The thyroid's see-saw",
    markers: ['TSH', 'FT4', 'FT3', 'T3_TOTAL', 'T4_TOTAL'],
    evidenceIds: ['LI2017'],
    parts: [
      {
        heading: 'Why high means low',
        text: "TSH is the brain's request for thyroid hormone. When the thyroid falls behind, the request gets louder, so a high TSH suggests an underactive gland and a low TSH an overactive one.",
      },
      {
        heading: 'In between',
        text: 'TSH often moves while free T4 is still in range. Many such results return to normal unaided, so doctors usually repeat the test after a couple of months before deciding anything. Pregnancy is the exception, and needs advice at once.',
      },
      {
        heading: 'A false alarm',
        text: 'Biotin can make some assays show a low TSH and high thyroid hormones together, just like an overactive gland. Mention any hair or nail supplement before you are treated.',
      },
    ],
  },
  {
    id: 'phenoage',
    kind: 'explainer',
    title: 'Biological age: what PhenoAge can and cannot say',
    markers: ['PHENOAGE', 'RDW'],
    evidenceIds: [],
    parts: [
      {
        heading: 'Where it comes from',
        text: 'Levine and colleagues (2018) looked for the routine blood results that best predicted deaths in a large US survey. They turned nine of them, with age, into a score and expressed it in years.',
      },
      {
        heading: 'What it is good for',
        text: 'Across thousands of people, those who score older than their birthdays fare worse. For one person, it is a compact summary of inflammation, glucose, kidneys, liver and blood cells on one day.',
      },
      {
        heading: 'Its limits',
        text: 'No one has shown that lowering the score lengthens life. It leaves out cholesterol, blood pressure and smoking, and a small difference between analysers can move it by years. Act on the markers, and treat the score as a curiosity.',
      },
    ],
  },
  {
    id: 'alcohol',
    kind: 'explainer',
    title: 'What alcohol leaves in your blood',
    markers: ['GGT', 'MCV', 'URIC_ACID'],
    evidenceIds: ['MEHTA2018', 'ROERECKE2017'],
    parts: [
      {
        heading: 'A pattern, not a proof',
        text: 'Regular drinking tends to raise GGT, triglycerides and uric acid, and to enlarge red cells. Each has other causes, and many people who drink heavily have normal results, so none of them proves or excludes anything alone.',
      },
      {
        heading: 'A month off',
        text: 'Regular drinkers who stopped for a month had 26% less insulin resistance, lower blood pressure and a little less weight. They chose to stop, and were not assigned to, so other changes may have helped. Red cell size takes about three months to follow.',
      },
      {
        heading: 'Stop safely',
        text: 'If you drink heavily every day, or shake or sweat without it, do not stop suddenly on your own. Withdrawal can be dangerous, and a doctor can make it safe.',
      },
    ],
  },
];
