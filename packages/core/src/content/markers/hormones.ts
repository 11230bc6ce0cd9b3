import type { MarkerText } from '../types';

export const HORMONES = {
  TESTOSTERONE: {
    what: 'Testosterone is the main androgen, made in the testes and, in small amounts, the ovaries and adrenal glands.',
    why: 'It supports sex drive, muscle, bone and mood in everyone.',
    low: 'In men, low levels go with obesity, poor sleep, undereating, opioids and past steroid use, or with a problem of the testes or pituitary.',
    high: 'In women, high levels most often reflect polycystic ovaries. In men they usually come from taking it.',
    movedBy: 'Enough sleep, enough food and losing extra weight support it.',
    distortedBy: 'It is highest in the morning and drops after meals and during illness.',
    seeDoctor:
      'Go if two morning results are low and you have symptoms, or as a woman with irregular periods or new coarse hair.',
    retest: 'Repeat it fasting before ten in the morning, a few weeks later, with SHBG.',
    evidenceIds: [],
  },
  FREE_TESTOSTERONE: {
    what: 'Free testosterone is the small fraction that is not bound to proteins and can enter cells.',
    why: 'It is the better guide when SHBG is unusually high or low.',
    low: 'It can be low despite a normal total when SHBG is high, as in older men.',
    high: 'It can be high despite a normal total when SHBG is low, as with polycystic ovaries.',
    movedBy: 'It changes with both total testosterone and SHBG.',
    distortedBy:
      'Direct assays read several times lower than calculated values, so never compare the two.',
    seeDoctor: 'Discuss it if it is out of range and you have symptoms that fit.',
    retest: 'Use the same method and a morning sample each time.',
    evidenceIds: [],
  },
  SHBG: {
    what: 'SHBG is a protein from the liver that binds testosterone and oestrogen.',
    why: 'It decides how much of those hormones is free to act.',
    low: 'Low SHBG goes with insulin resistance, extra weight, a fatty liver and androgens.',
    high: 'High SHBG goes with age, an overactive thyroid, liver disease and undereating.',
    movedBy: 'Weight loss and better insulin sensitivity raise it.',
    distortedBy: 'The combined pill and pregnancy can multiply it.',
    seeDoctor: 'Ask about it when your testosterone result and your symptoms disagree.',
    retest: 'It shifts over months, and is best repeated along with testosterone.',
    evidenceIds: [],
  },
  ESTRADIOL: {
    what: 'Estradiol is the strongest oestrogen, made mainly by the ovaries, and in men from testosterone.',
    why: 'It runs the menstrual cycle and protects bone in both sexes.',
    low: 'It is low after the menopause, and when undereating, heavy training or stress stops the cycle.',
    high: 'It is naturally high before ovulation and in pregnancy. In men, extra weight, liver disease and testosterone use raise it.',
    movedBy: 'The day of your cycle outweighs everything else.',
    distortedBy: 'Hormonal contraception and hormone therapy make the usual ranges meaningless.',
    seeDoctor:
      'See a doctor if periods have stopped for three months, for any bleeding after the menopause, or as a man with breast growth.',
    retest: 'For comparison, test on the same early day of the cycle.',
    evidenceIds: [],
  },
  PROGESTERONE: {
    what: 'Progesterone is released after ovulation to prepare the womb for pregnancy.',
    why: 'A well-timed result shows whether you ovulated in that cycle.',
    low: 'It is meant to be low before ovulation, after the menopause and in men. Low a week before a period suggests no ovulation.',
    high: 'It is high in the second half of the cycle, in pregnancy and on progesterone treatment.',
    movedBy: 'It comes in pulses, and can differ severalfold within a day.',
    distortedBy: 'Testing on the wrong day is the commonest reason for a low result.',
    seeDoctor:
      'Seek advice if your cycles are irregular or you have been trying to conceive for a year, or sooner from your mid-thirties.',
    retest: 'Time it for about seven days before your next period is due.',
    evidenceIds: [],
  },
  LH: {
    what: 'LH is the pituitary hormone that triggers ovulation, and tells the testes to make testosterone.',
    why: 'It shows whether a sex hormone problem starts in the brain or in the ovaries or testes.',
    low: 'Low LH comes with undereating, heavy training, high prolactin, the pill or anabolic steroids.',
    high: 'High LH is normal at ovulation and after the menopause. Otherwise it can go with polycystic ovaries or underactive testes.',
    movedBy: 'It rises when sex hormones fall, and the reverse.',
    distortedBy: 'It is released in bursts, so a single sample is only a snapshot.',
    seeDoctor: 'Go if it is abnormal with missed periods, low testosterone or trouble conceiving.',
    retest: 'With a cycle, repeat it in the first days of a period.',
    evidenceIds: [],
  },
  FSH: {
    what: 'FSH is the pituitary hormone that ripens eggs and supports the making of sperm.',
    why: 'It climbs as the ovaries or testes respond less.',
    low: 'Low FSH suggests a quiet pituitary, from energy shortage, hormones that you take or, rarely, disease.',
    high: 'High FSH is expected around and after the menopause. In men it can mean reduced sperm production.',
    movedBy: 'Age is the main influence, and lifestyle has little.',
    distortedBy:
      'It swings widely in the years before the menopause, and contraception suppresses it.',
    seeDoctor:
      'Have it followed up if it is high under the age of 45 with irregular periods, or if fertility is a concern.',
    retest: 'A second sample four to six weeks later confirms a high value.',
    evidenceIds: [],
  },
  PROLACTIN: {
    what: 'Prolactin is the pituitary hormone that starts milk production.',
    why: 'An excess can stop periods, lower testosterone and reduce fertility.',
    low: 'Low prolactin rarely matters outside breastfeeding.',
    high: 'Pregnancy, breastfeeding, an underactive thyroid, and some medicines for mood or nausea raise it. So can a small, benign pituitary growth.',
    movedBy: 'Sleep, exercise and sex all lift it for a short time.',
    distortedBy:
      'The stress of the needle can raise it, and an inactive form called macroprolactin can fool the test.',
    seeDoctor:
      'Go if it is high twice, and promptly with headaches, changes in sight or unexpected milk.',
    retest: 'Repeat it rested, a few hours after waking.',
    evidenceIds: [],
  },
  DHEAS: {
    what: 'DHEA sulfate is a weak androgen from the adrenal glands, and a raw material for sex hormones.',
    why: 'It shows whether excess androgen comes from the adrenals.',
    low: 'It falls steadily with age. Steroid medicines and underactive adrenals lower it further.',
    high: 'Mild rises are common with polycystic ovaries. A very high level calls for a look at the adrenal glands.',
    movedBy: 'It peaks in your twenties and hardly varies over the day.',
    distortedBy: 'DHEA supplements raise it directly.',
    seeDoctor:
      'See a doctor if it is far above the range, or with quickly developing acne, hair growth or a deeper voice.',
    retest: 'It is stable enough that a yearly test suffices, unless a doctor asks.',
    evidenceIds: [],
  },
  CORTISOL: {
    what: 'Cortisol is the adrenal hormone that gets you going in the morning and carries you through illness.',
    why: 'A real shortage or excess is rare but serious. One sample does not measure everyday stress.',
    low: 'A low morning value can follow steroid medicines, including inhalers and creams, or mean underactive adrenal glands.',
    high: 'A high value usually reflects the moment: poor sleep, illness or a hard workout. A lasting excess needs special tests.',
    movedBy: 'It peaks soon after waking and is lowest around midnight.',
    distortedBy: 'Oestrogen raises the total, and shift work moves the peak.',
    seeDoctor:
      'A low morning result needs a doctor soon, and urgently with vomiting, dizziness or weakness. Never stop steroids suddenly.',
    retest: 'Repeat it between six and ten in the morning.',
    evidenceIds: [],
  },
  AMH: {
    what: 'AMH is made by the small follicles in the ovaries, and reflects how many eggs remain.',
    why: 'It predicts the response to fertility treatment. It says little about your chance of conceiving naturally.',
    low: 'A low AMH means a smaller reserve, which is expected with age. It does not measure egg quality.',
    high: 'A high AMH is common with polycystic ovaries.',
    movedBy: 'It declines year by year, and faster with smoking or ovarian surgery.',
    distortedBy: 'Hormonal contraception lowers it for as long as you use it.',
    seeDoctor:
      'Talk to a doctor if it is low for your age and you hope for children, or high with irregular periods.',
    retest: 'Repeating it within a year seldom adds anything.',
    evidenceIds: [],
  },
  PSA: {
    what: 'PSA is a protein made by the prostate.',
    why: 'It can find prostate cancer early, but also raises false alarms and finds cancers that would never do harm.',
    low: 'A low PSA is reassuring, though it does not rule cancer out.',
    high: 'A raised PSA more often comes from an enlarged or inflamed prostate than from cancer, and needs a doctor to tell which.',
    movedBy:
      'It rises with age as the prostate grows. Finasteride and dutasteride roughly halve it.',
    distortedBy: 'Ejaculation, long bike rides and urine infections lift it for days to weeks.',
    seeDoctor:
      'See a doctor if it is above the limit for your age or keeps rising, or with blood in the urine.',
    retest:
      'Repeat a raised value in about six weeks, avoiding sex and cycling for two days before.',
    evidenceIds: [],
  },
} satisfies Record<string, MarkerText>;
