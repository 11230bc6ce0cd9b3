import type { MarkerText } from '../types';

export const THYROID = {
  TSH: {
    what: 'TSH is the signal from your pituitary gland that tells the thyroid to work harder.',
    why: 'It is the most sensitive test of the thyroid, which sets your energy, weight, temperature and pulse.',
    low: 'Low TSH suggests an overactive thyroid, or more thyroid medicine than you need.',
    high: 'High TSH suggests an underactive thyroid. Mild rises often return to normal by themselves.',
    movedBy:
      'Autoimmune thyroid disease is the main driver, and too much or too little iodine another. It drifts up with age.',
    distortedBy:
      'Biotin supplements can make it read falsely low. It is higher in the early morning and unsettled after illness.',
    seeDoctor:
      'See a doctor if it is out of range, and promptly if you are pregnant or have a racing heart.',
    retest: 'Wait six to twelve weeks, and pair it with free T4.',
    evidenceIds: ['LI2017'],
  },
  FT3: {
    what: 'Free T3 is the active thyroid hormone, mostly made from T4 in your tissues.',
    why: 'It helps to confirm and grade an overactive thyroid.',
    low: 'Low free T3 is usually the body saving energy during illness, dieting or heavy training.',
    high: 'High free T3 with low TSH points to an overactive thyroid, or to medicine containing T3.',
    movedBy: 'It falls when you eat too little for what you do, and recovers with food.',
    distortedBy: 'Biotin can make it read falsely high, as can a T3 tablet taken that morning.',
    seeDoctor: 'Go soon if it is high, particularly with palpitations, tremor or weight loss.',
    retest: 'Repeat it with TSH after six weeks or more.',
    evidenceIds: ['LI2017'],
  },
  FT4: {
    what: 'Free T4 is the unbound part of the main hormone that your thyroid releases.',
    why: 'It shows whether an abnormal TSH has led to a real shortage or excess.',
    low: 'Low free T4 with high TSH fits an underactive thyroid. With a normal or low TSH, the pituitary needs checking.',
    high: 'High free T4 with low TSH fits an overactive thyroid.',
    movedBy: "It follows the thyroid's output, or your dose of levothyroxine.",
    distortedBy:
      'Taking levothyroxine just before the draw raises it, and so can biotin. Ranges differ a lot between assays.',
    seeDoctor: "Any value outside the range is worth a doctor's opinion.",
    retest: 'It needs about six weeks to settle after a change of dose.',
    evidenceIds: ['LI2017'],
  },
  T3_TOTAL: {
    what: 'Total T3 counts the active thyroid hormone, both bound to proteins and free.',
    why: 'It is used mainly when an overactive thyroid is suspected.',
    low: 'A low total is common in any serious illness and with fasting.',
    high: 'A high total suggests overactivity, if TSH is suppressed.',
    movedBy: 'It depends on the thyroid and on the amount of carrier protein.',
    distortedBy:
      'Pregnancy and oestrogen add carrier protein, and raise it while the thyroid is normal.',
    seeDoctor: 'Consult a doctor if TSH is abnormal as well.',
    retest: 'If in doubt, repeat with free T3 and TSH in a couple of months.',
    evidenceIds: ['LI2017'],
  },
  T4_TOTAL: {
    what: 'Total T4 is all the thyroxine in your blood, nearly all of it bound and inactive.',
    why: 'It is an older measure of thyroid output, largely replaced by free T4.',
    low: 'It is low with an underactive thyroid, or when carrier proteins are scarce.',
    high: 'It is high with an overactive thyroid, or when carrier proteins are plentiful.',
    movedBy: 'Thyroid medicine raises it, and androgens lower it.',
    distortedBy: 'The contraceptive pill often lifts it above the range harmlessly.',
    seeDoctor: 'Let TSH guide you, and go if both are out of range.',
    retest: 'Choose free T4 with TSH for the next test.',
    evidenceIds: ['LI2017'],
  },
} satisfies Record<string, MarkerText>;
