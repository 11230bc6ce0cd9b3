/** A paragraph that a doctor can add to a letter, with the questions that go with it. */
export interface LetterTemplate {
  title: string;
  text: string;
  questions: string[];
}

export const LETTER_TEMPLATES: LetterTemplate[] = [
  {
    title: 'No action needed',
    text: 'In my judgement this needs no treatment now. It is enough to measure it again with your next test.',
    questions: [],
  },
  {
    title: 'Repeat the test',
    text: 'One result is not enough to act on, so I would like you to repeat the test. Come fasting, in the morning, when you are well and have not trained hard in the days before.',
    questions: ['Were you unwell, or had you trained hard, in the days before the draw?'],
  },
  {
    title: 'See your own doctor',
    text: 'Please book a visit with your own doctor and bring this letter. They can examine you and decide on further tests or treatment. Do not start or stop a medicine before then.',
    questions: [],
  },
  {
    title: 'Heart risk',
    text: 'What this means for you depends on your other risks for heart disease, so I have two questions.',
    questions: [
      'Has a parent, brother or sister had a heart attack or stroke, and at what age?',
      'Do you smoke, or have high blood pressure?',
    ],
  },
  {
    title: 'Low iron',
    text: 'Before iron is replaced, it matters to know where it went, so I have two questions.',
    questions: [
      'Have you lost blood lately, for example through heavy periods, giving blood, or black or bloody stools?',
      'Do you eat meat or fish?',
    ],
  },
  {
    title: 'Medicines and supplements',
    text: 'Medicines and supplements can move this result, so I would like to know what you take.',
    questions: ['Which medicines and supplements do you take, and how much of each?'],
  },
];
