import type { Topic } from '../types';

export const FOOD: Topic[] = [
  {
    id: 'mediterranean',
    title: 'The Mediterranean diet',
    keywords:
      'mediterranean diet olive oil healthy eating best heart mittelmeer mediterran ernährung olivenöl',
    text: 'It is built on vegetables, pulses, whole grains, fish, nuts and olive oil, with little red meat or sweet food. In a large trial of adults at high risk, it led to about 30% fewer major cardiovascular events.',
    evidenceIds: ['ESTRUCH2018', 'PAPADAKI2020'],
  },
  {
    id: 'fibre',
    title: 'Fibre',
    keywords:
      'fibre fiber oats porridge barley psyllium soluble beans ballaststoffe hafer flohsamen',
    text: 'Soluble fibre binds bile in the gut, so the liver draws cholesterol from your blood to make more. Across 28 trials, 3 g or more of oat beta-glucan a day lowered LDL by 0.25 mmol/L. Build up gradually and drink enough.',
    evidenceIds: ['WHITEHEAD2014', 'JOVANOVSKI2018'],
  },
  {
    id: 'fats',
    title: 'Saturated fat',
    keywords: 'saturated fat butter cheese coconut oil red meat eggs fett gesättigt eier käse',
    text: 'Saturated fat, in butter, fatty meat, cheese and coconut oil, raises LDL more than the cholesterol in foods such as eggs does. Trials that cut it for two years or more saw 17% fewer cardiovascular events. Replace it with olive or rapeseed oil, nuts and fish.',
    evidenceIds: ['HOOPER2020'],
  },
  {
    id: 'nuts',
    title: 'Nuts',
    keywords: 'nuts almonds walnuts snack nüsse mandeln',
    text: 'A daily handful of tree nuts, about 28 g, lowered LDL by 0.12 mmol/L across 61 trials. Choose them unsalted, and leave them out if you have a nut allergy.',
    evidenceIds: ['DELGOBBO2015'],
  },
  {
    id: 'sugar',
    title: 'Sugar and blood glucose',
    keywords: 'sugar carbs carbohydrates sweets spike after meals soda zucker kohlenhydrate',
    text: 'Sugary drinks and refined starch raise glucose quickly, and triglycerides over time. Fibre and protein slow the rise. In people with type 2 diabetes, a 10-minute walk after each main meal lowered post-meal glucose more than one longer daily walk.',
    evidenceIds: ['REYNOLDS2016'],
  },
  {
    id: 'salt',
    title: 'Salt and blood pressure',
    keywords: 'salt blood pressure hypertension dash salz blutdruck',
    text: 'Eating less salt lowers blood pressure, and more so within a diet rich in vegetables, fruit and low-fat dairy. Most salt comes from bread, processed meat and ready meals. The sodium in a blood test does not show how much you eat.',
    evidenceIds: ['SACKS2001'],
  },
  {
    id: 'alcohol',
    title: 'Alcohol',
    keywords: 'alcohol wine beer drinking drinks dry january alkohol wein bier',
    text: 'Alcohol raises GGT, triglycerides and blood pressure, and lowers overnight recovery even in small amounts. Regular drinkers who took a month off improved their insulin resistance, weight and blood pressure. If you drink heavily every day, ask a doctor before stopping, as sudden withdrawal is dangerous.',
    evidenceIds: ['MEHTA2018', 'PIETILA2018', 'ROERECKE2017'],
  },
  {
    id: 'iron-foods',
    title: 'Iron in food',
    keywords:
      'iron rich foods sources absorb absorption spinach lentils tea eisen eisenreich lebensmittel',
    text: "Meat and shellfish hold the iron that is easiest to absorb. Lentils, beans, tofu, seeds and whole grains are the best plant sources. Vitamin C with the meal helps, while tea and coffee with it hinder. Take iron tablets only on a doctor's advice.",
    evidenceIds: ['EFSA_FE2024'],
  },
  {
    id: 'plant-based',
    title: 'Vegetarian and vegan diets',
    keywords: 'vegan vegetarian plant based meat free vegetarisch pflanzlich',
    text: 'Plant-based diets tend to lower LDL. Plants supply no vitamin B12, so vegans need fortified food or a supplement, and iron, zinc, iodine and vitamin D deserve attention. B12 and ferritin are the markers to watch.',
    evidenceIds: ['DEVALIA2014'],
  },
  {
    id: 'intermittent-fasting',
    title: 'Intermittent fasting and low-carbohydrate diets',
    keywords: 'intermittent fasting time restricted keto ketogenic low carb intervallfasten fasten',
    text: "Both work mainly by helping some people to eat less. Long fasts can raise bilirubin and uric acid, and very low-carbohydrate diets raise LDL sharply in some people. They do not suit pregnancy or a history of disordered eating, and need a doctor's advice with diabetes medicine.",
    evidenceIds: [],
  },
  {
    id: 'weight',
    title: 'Losing weight',
    keywords: 'lose weight loss overweight belly fat calories abnehmen gewicht übergewicht',
    text: 'Where there is weight to lose, a modest and gradual loss does a lot. In adults with prediabetes, aiming for a 7% loss and 150 active minutes a week cut new diabetes by 58%. Regular meals that you can keep up beat crash diets.',
    evidenceIds: ['KNOWLER2002'],
  },
  {
    id: 'water',
    title: 'Drinking water',
    keywords: 'water hydration dehydration fluid thirst wasser trinken flüssigkeit',
    text: 'Thirst and pale urine are good enough guides for most people, with more in heat and during exercise. Being short of fluid concentrates the blood, so haemoglobin, albumin, urea and creatinine read higher.',
    evidenceIds: [],
  },
  {
    id: 'protein',
    title: 'Protein',
    keywords: 'protein intake muscle shake whey eiweiß eiweiss muskelaufbau',
    text: 'With strength training, extra protein added muscle up to about 1.6 g per kg of body weight a day, and no more beyond that. Food can cover it. With reduced kidney function, ask a doctor before eating more.',
    evidenceIds: ['MORTON2018'],
  },
];
