import type { Day } from '@vena/core/dates';

import type { FieldProps } from './Field';

export interface DayInputProps extends FieldProps {
  value: Day | null;
  onChange: (day: Day | null) => void;
  min?: Day;
  max?: Day;
}
