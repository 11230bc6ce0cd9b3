import type { MarkerText } from '../types';

export const NUTRIENTS = {
  VIT_D: {
    what: 'This is the stored form of vitamin D, which your skin makes in sunlight.',
    why: 'You need it to absorb calcium and keep bones and muscles strong.',
    low: 'Below 30 nmol/L (12 ng/mL) carries a risk of deficiency, and 50 (20) is enough for nearly everyone. Winter, darker skin and covering up all lower it.',
    high: 'Above 125 nmol/L (50 ng/mL) nearly always comes from supplements, and can raise calcium to harmful levels.',
    movedBy:
      'Summer sun and supplements matter most. Oily fish, eggs and fortified foods add a little.',
    distortedBy: 'It peaks in late summer and bottoms out in late winter, so compare like seasons.',
    seeDoctor:
      'Go if it is very low, or low with bone pain or weak muscles, and if it is high with thirst or nausea.',
    retest: 'A supplement takes three to five months to reach its full effect.',
    evidenceIds: ['IOM2011', 'DEMAY2024', 'HEANEY2003', 'EFSA_VITD2023'],
  },
  VIT_B12: {
    what: 'Vitamin B12 is needed to make red cells and to maintain nerves. It comes from animal and fortified foods.',
    why: 'A long shortage causes anaemia, and nerve damage that can become permanent.',
    low: 'Low B12 comes with a vegan diet, poor absorption, metformin or long use of acid blockers. A low-normal result does not rule out a shortage.',
    high: 'A high level is usually from supplements. Without them, it can reflect liver, kidney or blood conditions.',
    movedBy:
      "Meat, fish, eggs, dairy and tablets raise it. The liver's store lasts for years, so it falls slowly.",
    distortedBy:
      'Pregnancy and the pill lower the reading without a true shortage, and a recent dose hides one.',
    seeDoctor:
      'Go soon if you have tingling, numbness, unsteadiness or memory trouble, whatever the level.',
    retest: 'Test again after about four months on tablets.',
    evidenceIds: ['DEVALIA2014', 'EUSSEN2005'],
  },
  HOLO_TC: {
    what: 'Active B12 is the part of your vitamin B12 that cells can take up.',
    why: 'It can clarify a borderline total B12, and stays reliable in pregnancy.',
    low: 'A low value suggests that your cells are short of B12. Just above the limit is a grey zone.',
    high: 'A high value generally reflects supplements, or reduced kidney function.',
    movedBy: 'It answers to your intake within days, faster than total B12.',
    distortedBy: 'A tablet or injection shortly before the draw overstates your usual supply.',
    seeDoctor: 'Ask for the cause to be found if it is low, above all with nerve symptoms.',
    retest: 'Three to four months of steady intake gives a fair second reading.',
    evidenceIds: ['DEVALIA2014', 'EUSSEN2005'],
  },
  FOLATE: {
    what: 'Folate is the B vitamin that dividing cells need to make DNA.',
    why: "A shortage causes anaemia and, in early pregnancy, defects of the baby's spine.",
    low: 'Low folate comes from eating few greens and pulses, from alcohol, coeliac disease and some medicines.',
    high: 'High folate reflects supplements or fortified food. It can mask the anaemia of a B12 shortage.',
    movedBy: 'Leafy vegetables, beans, lentils and oranges raise it within weeks.',
    distortedBy: 'Serum folate reflects the last few days, so one meal or tablet can lift it.',
    seeDoctor:
      'Have B12 checked before you take folic acid, and speak to a doctor if you are planning a pregnancy.',
    retest: 'Recheck it, fasting, in three to four months.',
    evidenceIds: ['DEVALIA2014', 'HLTC2005', 'EFSA_FOL2023'],
  },
  MAGNESIUM: {
    what: 'Magnesium helps hundreds of enzymes, and steadies muscles and the heartbeat.',
    why: 'A shortage can cause cramps and palpitations, and drags potassium and calcium down with it.',
    low: 'It runs low with heavy drinking, diarrhoea, water tablets and long use of acid blockers.',
    high: 'It runs high with weak kidneys, particularly with magnesium laxatives or supplements.',
    movedBy: 'Nuts, seeds, whole grains, pulses and greens supply it.',
    distortedBy:
      'Little of your magnesium is in blood, so a normal level can hide low stores. Burst red cells raise it.',
    seeDoctor:
      'Go if it is out of range, and the same day with palpitations, twitching or weakness.',
    retest: 'Look again one to three months after dealing with the cause.',
    evidenceIds: [],
  },
  ZINC: {
    what: 'Zinc is a trace mineral used in immunity, wound healing, taste and smell.',
    why: 'A true shortage shows as slow healing, hair loss and frequent infections.',
    low: 'Low zinc can reflect a plant-only diet, poor absorption or alcohol, and often just inflammation.',
    high: 'High zinc comes from supplements, which over months can deplete copper.',
    movedBy: 'Meat, shellfish, cheese, seeds and pulses provide it.',
    distortedBy: 'It drops after meals, later in the day and whenever CRP is raised.',
    seeDoctor:
      'Seek advice if it stays low, or if you take high doses and notice numbness or anaemia.',
    retest: 'Use a fasting morning sample, three months on, when you are well.',
    evidenceIds: [],
  },
  SELENIUM: {
    what: 'Selenium is a trace element that your thyroid and antioxidant enzymes rely on.',
    why: 'The gap between enough and too much is narrower than for most nutrients.',
    low: 'Low levels reflect selenium-poor soil, as in much of Europe, or poor absorption.',
    high: 'High levels come from supplements or many Brazil nuts, and can cause hair loss and brittle nails.',
    movedBy:
      'Fish, eggs and meat supply it steadily, and Brazil nuts in large and erratic amounts.',
    distortedBy: 'Inflammation lowers the reading, and ranges differ by region.',
    seeDoctor:
      'Tell a doctor about a high value with hair, nail or nerve changes, or a low one with bowel disease.',
    retest: 'It takes about three months to settle at a new intake.',
    evidenceIds: ['EFSA_SE2023'],
  },
} satisfies Record<string, MarkerText>;
