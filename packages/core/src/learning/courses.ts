import type { Lesson } from './types';

export const COURSES: Lesson[] = [
  {
    id: 'reading-results',
    kind: 'course',
    title: 'How to read a result',
    markers: [],
    evidenceIds: ['ESC2019'],
    parts: [
      {
        heading: 'A range is not a verdict',
        text: 'A reference range usually covers the middle 95 of every 100 healthy people. So in a panel of dozens of markers, one or two can fall just outside by chance. How far out a value is, and what its neighbours do, matter more than the flag alone.',
      },
      {
        heading: 'Two kinds of limit',
        text: 'Some ranges describe who is typical. Others, such as those for LDL or HbA1c, are lines that guidelines drew because risk rises beyond them. A typical value is not always a healthy one.',
      },
      {
        heading: 'Four words',
        text: 'Vena calls a result low, high, optimal or normal. Optimal means inside a band that research supports, or simply inside the range where there is no such band. Normal means in range but outside that band.',
      },
      {
        heading: 'Whose range is it?',
        text: "Laboratories use different methods, so your own laboratory's range comes first. If your report printed none, Vena uses a published one for your sex and age, and says so under the chart.",
      },
    ],
  },
  {
    id: 'real-change',
    kind: 'course',
    title: 'Real change or noise?',
    markers: ['LDL', 'CRP'],
    evidenceIds: [],
    parts: [
      {
        heading: 'You are never the same twice',
        text: 'Draw your blood on five mornings in a row and you will get five results. Sleep, meals, posture and the analyser all play a part. The values scatter around a level that is your own.',
      },
      {
        heading: 'Some markers scatter more',
        text: 'Sodium hardly moves, so a small shift in it means something. CRP can double with nothing wrong. The same percentage can be news for one marker and nothing for another.',
      },
      {
        heading: 'The shaded band',
        text: 'Vena draws the span that a repeat test would land in by chance 19 times out of 20. A new point outside it has probably really changed. A point inside it may have, but this test cannot show it.',
      },
      {
        heading: 'Make it fair',
        text: 'Use the same laboratory, the same time of day and the same preparation. Give a new habit about three months, and trust three points more than two.',
      },
    ],
    video: 'noise',
  },
  {
    id: 'preparing',
    kind: 'course',
    title: 'Preparing for a blood draw',
    markers: ['GLUCOSE', 'TRIG', 'CK', 'ALT'],
    evidenceIds: ['PETTERSSON2008', 'LI2017'],
    parts: [
      {
        heading: 'The week before',
        text: 'Keep training easy. In a study of men who were new to lifting, one hard session kept their liver enzymes raised for at least a week. If you have a cold or a fever, move the appointment.',
      },
      {
        heading: 'Check your supplements',
        text: 'Biotin, common in hair and nail products, can push hormone results up or down without changing the hormones. Creatine lifts creatinine. Tell the laboratory, and note them on your test in Vena.',
      },
      {
        heading: 'The night before',
        text: 'Have an ordinary dinner without alcohol, then only water. Keep taking prescribed medicines. With diabetes or in pregnancy, ask your doctor before you fast.',
      },
      {
        heading: 'On the morning',
        text: 'Drink a glass or two of water, which makes veins easier to find, and skip the coffee. Sit quietly for a few minutes first. Say so if needles have made you faint, and bring breakfast for afterwards.',
      },
    ],
  },
  {
    id: 'lowering-ldl',
    kind: 'course',
    title: 'Lowering LDL with food',
    markers: ['LDL', 'CHOL', 'NON_HDL', 'APOB'],
    evidenceIds: ['HOOPER2020', 'WHITEHEAD2014', 'DELGOBBO2015', 'ESC2019'],
    parts: [
      {
        heading: 'Swap the fat',
        text: 'Start with what you eat most often. Use olive or rapeseed oil in place of butter, and have fish or pulses in place of some fatty meat. Trials that cut saturated fat for two years or more saw 17% fewer cardiovascular events.',
      },
      {
        heading: 'Add soluble fibre',
        text: 'Oats and barley form a gel that carries bile out of the body, and the liver spends cholesterol replacing it. At 3 g or more of oat beta-glucan a day, LDL fell by 0.25 mmol/L across 28 trials.',
      },
      {
        heading: 'Choose a better snack',
        text: 'A handful of tree nuts a day lowered LDL by 0.12 mmol/L. Each of these steps is small, and they work in different ways, so combine those that you can keep up. Leave nuts out if you are allergic.',
      },
      {
        heading: 'Know when food is not enough',
        text: 'LDL above 4.9 mmol/L (190 mg/dL) is often inherited and needs a doctor, whatever you eat. Needing a medicine is no failure of discipline.',
      },
    ],
  },
  {
    id: 'steady-glucose',
    kind: 'course',
    title: 'Keeping glucose steady',
    markers: ['GLUCOSE', 'HBA1C', 'INSULIN'],
    evidenceIds: ['KNOWLER2002', 'REYNOLDS2016'],
    parts: [
      {
        heading: 'Muscle is the sink',
        text: 'Working muscle takes sugar from your blood with little need for insulin, and stays more responsive for hours afterwards. That makes movement the quickest lever that you have.',
      },
      {
        heading: 'Walk after eating',
        text: 'In people with type 2 diabetes, ten minutes on foot after each main meal left the rise in glucose 12% lower than one half-hour walk a day did. Begin with the meal that has the most starch.',
      },
      {
        heading: 'Mind what you drink',
        text: 'Sugar in drinks arrives fast and does not fill you. Water, tea or coffee without sugar is the simplest swap. With meals, vegetables, pulses and whole grains slow things down.',
      },
      {
        heading: 'Prediabetes can turn round',
        text: 'In a large trial, adults with prediabetes aimed to lose 7% of their weight and be active for 150 minutes a week. Over nearly three years, 58% fewer of them developed diabetes.',
      },
    ],
  },
  {
    id: 'better-sleep',
    kind: 'course',
    title: 'Sleeping better',
    markers: ['CORTISOL', 'CRP'],
    evidenceIds: ['WATSON2015', 'GARDINER2023', 'PIETILA2018', 'TRAUER2015'],
    parts: [
      {
        heading: 'Make room for it',
        text: 'Adults need 7 hours or more of sleep, which takes longer than that in bed. Fix your time of rising first, weekends included, and count back from it.',
      },
      {
        heading: 'Move your last coffee',
        text: 'Caffeine lingers. Across 24 studies it cost about 45 minutes of sleep, and a cup had to be drunk nearly 9 hours before bed to leave sleep untouched.',
      },
      {
        heading: 'Watch the nightcap',
        text: 'Alcohol helps you drop off and then spoils the rest. Recordings from working adults showed poorer recovery in the first hours of sleep even after a little.',
      },
      {
        heading: 'When habits are not enough',
        text: 'If you have slept badly for months, ask a doctor about cognitive behavioural therapy for insomnia. Loud snoring with pauses in breathing also deserves a visit.',
      },
    ],
  },
  {
    id: 'getting-active',
    kind: 'course',
    title: 'Getting active',
    markers: ['HDL', 'TRIG', 'CRP'],
    evidenceIds: ['BULL2020', 'PALUCH2022', 'MOMMA2022'],
    parts: [
      {
        heading: 'The first steps count most',
        text: 'In studies that followed people for years, the largest difference lay between the least active and the next group up. If you do little now, a daily walk is a real start.',
      },
      {
        heading: 'Build to 150 minutes',
        text: 'The WHO advises at least 150 minutes of moderate activity a week. Moderate means that you can talk but not sing. Add a little each week, and keep most sessions easy.',
      },
      {
        heading: 'Lift something',
        text: 'Half an hour to an hour of strength work a week goes with a lower risk of major disease. Squats, a push and a pull are enough, with your own body weight at first.',
      },
      {
        heading: 'Know when to stop',
        text: 'Chest pain, faintness or unusual breathlessness during effort needs urgent medical care. With heart disease or in pregnancy, agree a plan with your doctor first.',
      },
    ],
  },
  {
    id: 'supplements',
    kind: 'course',
    title: 'Supplements without the guesswork',
    markers: ['VIT_D', 'FERRITIN', 'FOLATE', 'SELENIUM'],
    evidenceIds: ['EFSA_VITD2023', 'EFSA_FE2024', 'DEVALIA2014'],
    parts: [
      {
        heading: 'Fill a gap, not a cupboard',
        text: 'A supplement helps when you are short of what it holds. Once you have enough, more rarely adds anything. Let a result, or a known gap such as B12 on a vegan diet, be the reason.',
      },
      {
        heading: 'There is such a thing as too much',
        text: 'Vitamin D, iron and selenium build up. The upper limit for vitamin D is 4,000 IU a day from all sources, so add up every product that you take.',
      },
      {
        heading: 'Two that need a doctor',
        text: 'Iron can hide the reason that you are losing it, such as bleeding in the gut. Folic acid can hide a lack of B12 while nerves are being harmed. Have the cause found first.',
      },
      {
        heading: 'Check whether it worked',
        text: 'Note the start date under Habits, keep the dose steady and retest after about three months. Vena then shows whether the change is larger than noise, though not what caused it.',
      },
    ],
  },
];
