import type { Caution } from '@vena/core/knowledge';
import type { SeriesCode } from '@vena/core/markers';

import { phrases } from '../language/text';

/** No action of the library holds dairy or eggs, so it has no caution for them. */
export type FoodLimit = Caution | 'dairy' | 'eggs';

/** The limits that rule out any dish whose name holds one of these words. */
export const INGREDIENTS: [RegExp, FoodLimit[]][] = [
  [phrases('(?<!fatty )meat|beef|steak|chicken|poultry|liver pate|fleisch'), ['vegetarian']],
  [
    phrases(
      '(?<!oil from )fish|salmon|sardines?|mackerel|herring|tuna|mussels|shellfish|seafood|fisch|lachs'
    ),
    ['vegetarian', 'fish_allergy'],
  ],
  [
    phrases('yog(h)?urt|(?<!(oat|soy|plant) )milk|cheese|dairy|whey|käse|milch'),
    ['vegan', 'dairy'],
  ],
  [phrases('eggs?|eier'), ['vegan', 'eggs']],
  [
    phrases(
      '(wal|hazel|pea)?nuts?|almonds?|cashews?|pistachios?|pecans?|(wal|hasel|erd)?nüssen?|mandeln'
    ),
    ['nut_allergy'],
  ],
  [
    phrases('lentils?|beans?|chickpeas?|tofu|soya?|edamame|hummus|pulses|linsen|bohnen'),
    ['legume_allergy'],
  ],
  [
    phrases(
      'oats?|oatmeal|porridge|oatcakes|barley|whole ?grain*|wheat|bread|pasta|cereals?|hafer*|brot'
    ),
    ['gluten'],
  ],
];

export interface FoodList {
  /** Follows "Good choices". */
  purpose: string;
  series: SeriesCode[];
  cue?: RegExp;
  foods: string[];
  tip?: string;
}

export const FOOD_LISTS: FoodList[] = [
  {
    purpose: 'for iron',
    series: ['FERRITIN', 'IRON', 'TSAT', 'HGB', 'MCV'],
    cue: phrases('eisenreich*'),
    foods: [
      'lentils',
      'beans',
      'tofu',
      'pumpkin seeds',
      'spinach',
      'lean red meat',
      'sardines',
      'quinoa',
      'dried apricots',
    ],
    tip: 'Have them daily with a source of vitamin C, such as peppers or citrus fruit, and keep tea and coffee away from meals.',
  },
  {
    purpose: 'for cholesterol',
    series: ['LDL', 'CHOL', 'APOB', 'NON_HDL', 'HDL'],
    foods: [
      'oats',
      'barley',
      'beans',
      'lentils',
      'unsalted nuts',
      'olive oil',
      'fruit',
      'vegetables',
      'seeds',
    ],
    tip: 'Cut back on saturated fat, as in pastries, fried foods and coconut oil.',
  },
  {
    purpose: 'for triglycerides',
    series: ['TRIG'],
    foods: ['oily fish', 'vegetables', 'beans', 'unsalted nuts', 'olive oil'],
    tip: 'Sugary drinks and alcohol raise them most.',
  },
  {
    purpose: 'for blood sugar',
    series: ['GLUCOSE', 'HBA1C', 'INSULIN', 'HOMA_IR'],
    foods: [
      'vegetables',
      'beans',
      'lentils',
      'whole grains',
      'unsalted nuts',
      'plain yoghurt',
      'whole fruit',
    ],
    tip: 'Water in place of sugary drinks is the simplest first step.',
  },
  {
    purpose: 'for vitamin B12',
    series: ['VIT_B12', 'HOLO_TC'],
    foods: ['fish', 'eggs', 'dairy', 'meat', 'fortified plant drinks', 'fortified yeast flakes'],
  },
  {
    purpose: 'for folate',
    series: ['FOLATE', 'HOMOCYSTEINE'],
    foods: ['leafy greens', 'lentils', 'chickpeas', 'broccoli', 'asparagus', 'oranges'],
  },
  {
    purpose: 'for vitamin D',
    series: ['VIT_D'],
    foods: ['oily fish', 'eggs', 'fortified plant drinks', 'mushrooms grown under UV light'],
    tip: 'Food supplies only a little of it, next to summer sun.',
  },
  {
    purpose: 'for magnesium',
    series: ['MAGNESIUM'],
    foods: ['pumpkin seeds', 'almonds', 'beans', 'spinach', 'whole grains'],
  },
  {
    purpose: 'for zinc',
    series: ['ZINC'],
    foods: ['meat', 'cheese', 'pumpkin seeds', 'chickpeas', 'cashews', 'oats'],
  },
  {
    purpose: 'for calcium',
    series: ['CALCIUM'],
    foods: ['yoghurt', 'cheese', 'calcium-set tofu', 'kale', 'fortified plant drinks'],
  },
  {
    purpose: 'against inflammation',
    series: ['CRP', 'ESR'],
    foods: ['vegetables', 'berries', 'olive oil', 'beans', 'oily fish', 'unsalted nuts'],
  },
  {
    purpose: 'for omega-3',
    series: [],
    cue: phrases('omega ?3s?|omegas?|epa|dha'),
    foods: [
      'salmon',
      'sardines',
      'mackerel',
      'algae oil',
      'ground flaxseed',
      'chia seeds',
      'hemp seeds',
      'walnuts',
    ],
  },
  {
    purpose: 'for protein',
    series: [],
    cue: phrases('proteins?|eiweiß*'),
    foods: [
      'lentils',
      'tofu',
      'beans',
      'fish',
      'eggs',
      'yoghurt',
      'chicken',
      'quinoa',
      'pumpkin seeds',
    ],
  },
  {
    purpose: 'for fibre',
    series: [],
    cue: phrases('fib(re|er)|ballaststoff*'),
    foods: ['oats', 'beans', 'lentils', 'berries', 'vegetables', 'chia seeds', 'apples'],
  },
];

/** Each dish is high in fibre and low in saturated fat, and most bring some iron. */
export const MEALS: Pick<FoodList, 'purpose' | 'cue' | 'foods'>[] = [
  {
    purpose: 'for a snack',
    cue: phrases('snack*|nibble*|zwischendurch'),
    foods: [
      'fruit',
      'vegetable sticks with hummus',
      'roasted chickpeas',
      'a handful of unsalted nuts',
      'oatcakes',
      'pumpkin seeds',
      'edamame',
    ],
  },
  {
    purpose: 'for breakfast',
    cue: phrases('breakfasts?|frühstück*'),
    foods: [
      'oats with berries and ground flaxseed',
      'beans on wholegrain toast',
      'plain yoghurt with fruit and seeds',
      'tofu scramble with spinach',
      'buckwheat with apple and pumpkin seeds',
    ],
  },
  {
    purpose: 'for a main meal',
    cue: phrases(
      'lunch*|dinners?|supper|recipes?|cook|meals?|abendessen|mittagessen|rezepte?|kochen'
    ),
    foods: [
      'lentil stew with peppers',
      'bean chilli with brown rice',
      'tofu and broccoli stir-fry',
      'baked salmon with vegetables',
      'quinoa with roast vegetables and pumpkin seeds',
    ],
  },
];

export const EVERYDAY_FOODS: Pick<FoodList, 'purpose' | 'foods'> = {
  purpose: 'for every day',
  foods: [
    'vegetables',
    'fruit',
    'beans',
    'lentils',
    'whole grains',
    'olive oil',
    'unsalted nuts',
    'fish',
  ],
};
