import type { MarkerText } from '../types';

export const LIVER = {
  ALT: {
    what: 'ALT is an enzyme inside liver cells that leaks into the blood when they are irritated.',
    why: 'It is the most liver-specific routine test, and often the first sign of a fatty liver.',
    low: 'A low ALT is not a liver problem.',
    high: 'Fatty liver and alcohol are the usual causes of a rise. Medicines, herbal supplements and viral hepatitis are others.',
    movedBy: 'Losing extra weight and drinking less bring it down within weeks to months.',
    distortedBy: 'Heavy weightlifting can keep it raised for a week or more.',
    seeDoctor:
      'Go if it is still high on a repeat or several times the limit, and today with yellow skin or eyes.',
    retest: 'Repeat it in one to three months, after a week without hard lifting or alcohol.',
    evidenceIds: ['KOUTOUKIDIS2021', 'PETTERSSON2008', 'MEHTA2018'],
  },
  AST: {
    what: 'AST is an enzyme found in the liver, and also in muscle and the heart.',
    why: 'Beside ALT and CK, it helps to show whether a rise comes from liver or muscle.',
    low: 'A low AST is rarely meaningful.',
    high: 'With a high CK it usually comes from muscle. With a high GGT, and above ALT, it can reflect alcohol.',
    movedBy: 'Less alcohol and, with a fatty liver, weight loss reduce it.',
    distortedBy:
      'Unaccustomed strength training raises it for at least a week, and so do red cells that burst in the tube.',
    seeDoctor:
      'Have it looked into if it stays high after rest, and urgently with dark urine or jaundice.',
    retest: 'Rest from hard training for seven days, then test again.',
    evidenceIds: ['PETTERSSON2008', 'KOUTOUKIDIS2021'],
  },
  GGT: {
    what: "GGT is an enzyme of the liver's bile ducts.",
    why: 'It is sensitive to alcohol and liver fat, and tells whether a high alkaline phosphatase comes from the liver.',
    low: 'A low GGT is a good sign.',
    high: 'Regular drinking, fatty liver, some medicines and a blocked bile flow raise it.',
    movedBy: 'It falls over several weeks without alcohol, and with weight loss.',
    distortedBy:
      'Smoking and certain epilepsy drugs lift it with no liver damage. Exercise does not.',
    seeDoctor:
      'See a doctor if it is high with other liver tests, or with itching, pale stools or pain under the right ribs.',
    retest: 'A month or two without alcohol makes the repeat most telling.',
    evidenceIds: ['MEHTA2018'],
  },
  ALP: {
    what: 'Alkaline phosphatase is an enzyme that comes mainly from the bile ducts and from bone.',
    why: 'It can reveal a hold-up in bile flow or a rapid turnover of bone.',
    low: 'Low values go with poor nutrition, low zinc or magnesium, or an underactive thyroid, and rarely with an inherited bone condition.',
    high: 'With a high GGT it points to the liver. With a normal GGT, think of bone: low vitamin D or a healing fracture.',
    movedBy: 'Correcting a lack of vitamin D lowers it when bone is the source.',
    distortedBy: 'The placenta makes it in pregnancy, and a fatty meal raises it in some people.',
    seeDoctor:
      'Ask for the source to be traced if it stays out of range, sooner with bone pain or jaundice.',
    retest: 'Recheck it fasting, with GGT, in one to three months.',
    evidenceIds: [],
  },
  BILI_TOTAL: {
    what: 'Bilirubin is the yellow pigment left when old red cells are broken down. The liver clears it into bile.',
    why: 'It shows how well that route works, and causes jaundice when it builds up.',
    low: 'Low bilirubin is of no concern.',
    high: "A mild rise with normal liver enzymes is most often Gilbert's syndrome, a common and harmless trait. Liver disease, gallstones and a fast breakdown of red cells are other causes.",
    movedBy: "With Gilbert's it climbs during illness, dehydration and missed meals.",
    distortedBy: 'Fasting raises it, and light on the tube lowers it.',
    seeDoctor:
      'Go today if your skin or eyes turn yellow or your urine is dark. Otherwise have a first high value explained once.',
    retest: 'Repeat it within three months, with direct bilirubin and a blood count.',
    evidenceIds: [],
  },
  BILI_DIRECT: {
    what: 'Direct bilirubin is the part that the liver has already processed for excretion.',
    why: 'It separates problems of bile flow from harmless causes of a high total.',
    low: 'Little or none is exactly as it should be.',
    high: 'A rise suggests that bile is backing up, from liver inflammation, a medicine or a blocked duct.',
    movedBy: 'It depends on bile flow, not on diet or training.',
    distortedBy:
      'Methods are imprecise at low levels, and read a little high whenever the total is high.',
    seeDoctor: 'A clear rise needs a doctor soon, and the same day with fever, pain or jaundice.',
    retest: 'Have it repeated within weeks along with the liver enzymes.',
    evidenceIds: [],
  },
  ALBUMIN: {
    what: 'Albumin is the most plentiful protein in blood. It holds fluid in your vessels and carries hormones and calcium.',
    why: "It reflects the liver's ability to make protein, and your general state of health.",
    low: 'It falls with inflammation, liver disease, and loss through the kidneys or gut.',
    high: 'A high albumin almost always means that you were short of fluid.',
    movedBy: 'Illness moves it far more than the protein that you eat.',
    distortedBy: 'It is diluted in pregnancy, and concentrated by standing or a tight tourniquet.',
    seeDoctor: 'Go if it is low, especially with swollen ankles, frothy urine or weight loss.',
    retest: 'It recovers slowly, so leave a month or more after an illness.',
    evidenceIds: [],
  },
  PROTEIN_TOTAL: {
    what: 'Total protein is albumin plus the globulins, which include your antibodies.',
    why: 'A gap between it and albumin can uncover an overactive or underactive immune system.',
    low: 'Low totals come with liver or kidney disease, poor absorption or too few antibodies.',
    high: 'High totals come from dehydration or long-lasting inflammation, and occasionally from one abnormal antibody.',
    movedBy: 'A high-protein diet does not raise it.',
    distortedBy: 'Plasma gives slightly higher figures than serum.',
    seeDoctor: 'Ask about further protein tests if it stays high while albumin is normal.',
    retest: 'Drink normally and repeat it in a couple of months.',
    evidenceIds: [],
  },
} satisfies Record<string, MarkerText>;
