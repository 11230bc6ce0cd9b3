import { BODY_SIGNS } from './body';
import { BRAIN_SIGNS } from './brain';
import { CHEST_SIGNS } from './chest';
import { COURSE_SIGNS } from './course';
import { HARM_SIGNS } from './harm';
import { HINT_SIGNS } from './hints';
import { PRESENTATION_SIGNS } from './presentations';

export const SIGNS = {
  ...CHEST_SIGNS,
  ...BRAIN_SIGNS,
  ...BODY_SIGNS,
  ...HARM_SIGNS,
  ...COURSE_SIGNS,
  ...HINT_SIGNS,
  ...PRESENTATION_SIGNS,
};

export type Sign = keyof typeof SIGNS;
