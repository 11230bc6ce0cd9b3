export { answer } from './answer';
export { describeMember } from './context';
export { suggestQuestions } from './suggest';
export type * from './types';
