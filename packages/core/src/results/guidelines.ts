import type { SeriesCode } from '../markers';
import { isAbove, isBelow, type Reading } from './flag';
import type { GuidelineNote, Subject } from './types';

function reaches({ value, comparator }: Reading, limit: number): boolean {
  return comparator !== '<' && value >= limit;
}

/** WHO 2024. In pregnancy the limit is 110 or 105 by trimester; where unsure, the lower one holds. */
function anaemiaLimit({ sex, context }: Subject): number {
  if (context.pregnant) return 105;
  return sex === 'male' ? 130 : 120;
}

/** The same thresholds in conventional units fall just short of the SI figures once converted. */
const HBA1C_6_5_PERCENT = 47.5;
const GLUCOSE_126_MG_DL = 6.99;

/** The disease threshold that an SI reading has passed, if any. A printed range cannot hide one. */
export function passedGuideline(
  series: SeriesCode,
  si: Reading,
  subject: Subject
): GuidelineNote | undefined {
  if (series === 'FERRITIN' && isBelow(si, 15)) {
    return {
      direction: 'low',
      evidenceId: 'WHO_FERRITIN2020',
      text: 'Below 15 µg/L (ng/mL), the level at which the WHO says that iron stores are empty.',
    };
  }
  if (series === 'LDL' && isAbove(si, 4.9)) {
    return {
      direction: 'high',
      evidenceId: 'ESC2019',
      text: 'Above 4.9 mmol/L (190 mg/dL), which European guidelines count as high risk by itself.',
    };
  }
  if (series === 'HBA1C' && reaches(si, HBA1C_6_5_PERCENT)) {
    return {
      direction: 'high',
      evidenceId: 'ADA2026',
      text: 'At or above 48 mmol/mol (6.5%), the diabetes range. It takes a doctor and a second result to confirm that.',
    };
  }
  if (series === 'GLUCOSE' && subject.context.fasted !== false && reaches(si, GLUCOSE_126_MG_DL)) {
    return {
      direction: 'high',
      evidenceId: 'ADA2026',
      text: 'At or above 7.0 mmol/L (126 mg/dL), the diabetes range for a fasting sample. It takes a doctor and a second result to confirm that.',
    };
  }
  if (series === 'HGB' && isBelow(si, anaemiaLimit(subject))) {
    const limit = anaemiaLimit(subject);
    return {
      direction: 'low',
      evidenceId: 'WHO_HB2024',
      text: `Below ${limit} g/L (${limit / 10} g/dL), the WHO's threshold for anaemia.`,
    };
  }
  return undefined;
}
