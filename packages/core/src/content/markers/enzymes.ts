import type { MarkerText } from '../types';

export const ENZYMES = {
  LDH: {
    what: 'LDH is an enzyme present in nearly every cell, released when cells are damaged.',
    why: 'It signals tissue damage somewhere, and other tests must say where.',
    low: 'A low LDH needs no action.',
    high: 'Muscle strain, liver trouble, infection and the breakdown of red cells can all raise it.',
    movedBy: 'Long or hard exercise lifts it for days.',
    distortedBy:
      'A difficult draw that bursts red cells is the commonest reason for a high reading.',
    seeDoctor: 'Go if a clean repeat is still high, or with anaemia, night sweats or weight loss.',
    retest: 'Try again in a few weeks, well rested.',
    evidenceIds: ['PETTERSSON2008'],
  },
  CK: {
    what: 'Creatine kinase is an enzyme that leaks from muscle after strain or injury.',
    why: 'It shows muscle damage. Very large amounts of muscle breakdown can harm the kidneys.',
    low: 'A low CK usually reflects a small muscle mass.',
    high: 'Hard or unfamiliar training is the usual cause, and can multiply it many times. Statins, an underactive thyroid and muscle disease are others.',
    movedBy: 'It peaks in the days after a workout and fades over about a week.',
    distortedBy:
      'Injections into muscle and falls raise it. Muscular people and those of African ancestry run higher.',
    seeDoctor:
      'Seek care today with severe muscle pain, weakness or cola-coloured urine. Tell your doctor about aches on a statin.',
    retest: 'Take seven days off hard exercise before repeating it.',
    evidenceIds: ['PETTERSSON2008'],
  },
  LIPASE: {
    what: "Lipase is the pancreas's enzyme for digesting fat.",
    why: 'It is the main blood test for an inflamed pancreas.',
    low: 'Low lipase is seldom important, though it can follow long-standing damage to the pancreas.',
    high: 'Several times the limit, with stomach pain, suggests pancreatitis. Small rises also occur with weak kidneys and some medicines.',
    movedBy:
      'Heavy drinking, gallstones and very high triglycerides are what provoke the pancreas.',
    distortedBy: "Assays differ widely, so use your laboratory's range.",
    seeDoctor:
      'Severe pain in the upper stomach, often through to the back, is an emergency. Without pain, report a clear rise soon.',
    retest: 'Recheck a slight rise without symptoms in a month or so.',
    evidenceIds: [],
  },
  AMYLASE: {
    what: 'Amylase digests starch, and comes from the pancreas and the salivary glands.',
    why: 'A sharp rise can mean pancreatitis, though lipase is more specific.',
    low: 'A low amylase rarely needs follow-up.',
    high: 'Besides the pancreas, swollen salivary glands, repeated vomiting and reduced kidney function raise it.',
    movedBy: 'It jumps within hours of an attack and is back down in days.',
    distortedBy:
      'Some healthy people carry a bulky form that the kidneys cannot clear, and always read high.',
    seeDoctor: 'Get urgent care if it is high and your stomach hurts badly.',
    retest: 'Repeat an unexplained rise together with lipase.',
    evidenceIds: [],
  },
} satisfies Record<string, MarkerText>;
