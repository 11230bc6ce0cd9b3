import type { Topic } from '../types';

/** Common questions whose answers are settled practice, and so quote no trial. */
export const EVERYDAY: Topic[] = [
  {
    id: 'vegetables',
    title: 'Fruit, vegetables and whole foods',
    keywords:
      'fruit vegetables veggies processed ultra junk smoothie juice organic obst gemüse fertiggerichte',
    text: 'Most of a good diet is vegetables, fruit, whole grains and other foods close to how they grew. They bring fibre and fill you up, while heavily processed foods tend to bring salt, sugar and saturated fat. Whole fruit is better than its juice.',
    evidenceIds: [],
  },
  {
    id: 'sweeteners',
    title: 'Sweeteners',
    keywords: 'sweetener aspartame stevia sucralose zero coke süßstoff',
    text: 'Sweeteners raise blood glucose little or not at all, so they are a step up from sugary drinks. They are no health food, and water is the better everyday drink.',
    evidenceIds: [],
  },
  {
    id: 'gut',
    title: 'Gut health',
    keywords:
      'gut probiotic microbiome fermented kefir bloating bloated constipation digestion darm verdauung blähungen verstopfung',
    text: 'A varied, fibre-rich diet, enough fluid and daily movement serve the gut best, and probiotics have no clear benefit for healthy people. See a doctor about blood in the stool, weight loss, or a change in bowel habit that lasts for weeks.',
    evidenceIds: [],
  },
  {
    id: 'stomach-bug',
    title: 'Eating with diarrhoea',
    keywords: 'diarrhoea diarrhea gastroenteritis durchfall',
    text: 'Fluid matters most: sip water or a rehydration drink often, and eat small plain meals when you feel like it. See a doctor if it lasts more than a few days, or at once with blood, a high fever or signs of drying out.',
    evidenceIds: [],
  },
  {
    id: 'training-food',
    title: 'Eating around training',
    keywords:
      'fuel fuelling refuel fasted empty stomach eat before after workout run training gels',
    text: 'An easy session under an hour needs no special food. Before a long or hard one, have a light meal with carbohydrate a couple of hours ahead. Afterwards, an ordinary meal with protein and carbohydrate is enough.',
    evidenceIds: [],
  },
  {
    id: 'easy-cardio',
    title: 'Easy endurance training',
    keywords: 'zone2 zone easy pace beginner couch base grundlagenausdauer anfänger',
    text: 'Zone 2 means an effort at which you can still talk in full sentences. Most endurance training belongs there, as it builds fitness at little cost in recovery. Begin with short sessions and add a little each week.',
    evidenceIds: [],
  },
  {
    id: 'warm-up',
    title: 'Warming up and stretching',
    keywords: 'warmup warm stretch stretching mobility flexibility yoga pilates aufwärmen dehnen',
    text: 'Warm up with a few easy minutes of what you are about to do. Stretching and yoga improve how far you can move and help many people to unwind, but they do not replace endurance and strength work.',
    evidenceIds: [],
  },
  {
    id: 'sitting',
    title: 'Sitting',
    keywords: 'sitting sit sedentary desk standing sitzen schreibtisch',
    text: 'The WHO advises limiting the time spent sitting, and replacing it with movement of any intensity. Short, frequent breaks count, and so does a walk after a meal.',
    evidenceIds: ['BULL2020'],
  },
  {
    id: 'heat-cold',
    title: 'Saunas and cold water',
    keywords: 'sauna plunge ice cold shower eisbad eisbaden',
    text: 'Many people find both relaxing, but the evidence for lasting benefits is far weaker than for exercise and sleep. Both strain the circulation, so ask a doctor first with a heart condition or in pregnancy, and never go into cold water alone.',
    evidenceIds: [],
  },
  {
    id: 'naps',
    title: 'Naps',
    keywords: 'nap napping siesta mittagsschlaf nickerchen',
    text: 'A short nap in the early afternoon can refresh you without costing sleep at night. Long or late naps make it harder to drop off, so skip them if you sleep badly.',
    evidenceIds: [],
  },
  {
    id: 'light',
    title: 'Light, screens and the body clock',
    keywords:
      'screen phone blue light daylight jetlag jet lag shift circadian bildschirm handy tageslicht schichtarbeit',
    text: 'Light sets your body clock. Get daylight soon after rising, and dim lamps and screens in the last hour before bed. After a flight or a change of shift, move your light, meals and sleep to the new times together.',
    evidenceIds: [],
  },
  {
    id: 'melatonin',
    title: 'Melatonin',
    keywords: 'melatonin valerian baldrian',
    text: 'Melatonin shifts the body clock, so it is of most use for jet lag and does little for ordinary poor sleep. It is a medicine in many countries and can interact with others, so ask a pharmacist or doctor first.',
    evidenceIds: [],
  },
  {
    id: 'apnoea',
    title: 'Snoring and sleep apnoea',
    keywords: 'apnoea apnea snore snoring cpap schnarchen schlafapnoe',
    text: 'Sleep apnoea means repeated pauses in breathing during sleep. Loud snoring, waking unrefreshed and daytime sleepiness are its usual signs. No blood test shows it, so ask a doctor about a sleep study: it can be treated.',
    evidenceIds: [],
  },
  {
    id: 'detox',
    title: 'Detoxes and slimming products',
    keywords: 'detox cleanse garcinia burner superfood vinegar entgiften',
    text: 'There is no good evidence that these products remove toxins or take weight off for good, and some herbal ones have harmed the liver. Regular meals and movement do more.',
    evidenceIds: [],
  },
  {
    id: 'blood-loss',
    title: 'Periods and giving blood',
    keywords:
      'period menstruation menstrual donate donating donation donor periode regelblutung blutspende blutspenden',
    text: 'Every blood loss draws on your iron stores, so heavy periods and giving blood are common causes of low ferritin. Do not give blood while your ferritin or haemoglobin is low, and see a doctor about periods that are heavy.',
    evidenceIds: ['WHO_FERRITIN2020'],
  },
  {
    id: 'pregnancy',
    title: 'Pregnancy and blood tests',
    keywords:
      'pregnancy pregnant prenatal conceive breastfeeding schwanger schwangerschaft stillen',
    text: 'Pregnancy shifts many blood values, so the usual ranges do not apply. Your midwife or doctor will advise on folic acid and any other supplement. Avoid alcohol and high-dose vitamin A.',
    evidenceIds: [],
  },
  {
    id: 'menopause',
    title: 'The menopause',
    keywords: 'menopause perimenopause flushes flashes wechseljahre hitzewallungen',
    text: 'Around the menopause, LDL tends to rise and bone is lost faster, so strength training and a heart-healthy diet count for more. Hormone levels swing too much for one test to confirm it. A doctor can offer treatment for symptoms.',
    evidenceIds: [],
  },
  {
    id: 'kidney-stages',
    title: 'Stages of kidney function',
    keywords: 'stage stages stadium stadien',
    text: 'Kidney function is staged by eGFR: G1 is 90 or more, G2 60 to 89, G3a 45 to 59, G3b 30 to 44, G4 15 to 29 and G5 below 15. Kidney disease means an abnormality that lasts three months, and G1 or G2 alone is not disease.',
    evidenceIds: ['KDIGO2024'],
  },
  {
    id: 'longevity',
    title: 'Living longer',
    keywords: 'longevity longer lifespan ageing aging healthspan langlebigkeit',
    text: 'The best-supported steps are plain ones: not smoking, moving most days, sleeping 7 hours or more, eating mostly whole foods, and keeping LDL and blood pressure down. No supplement has been shown to lengthen human life.',
    evidenceIds: ['BULL2020', 'WATSON2015'],
  },
];
