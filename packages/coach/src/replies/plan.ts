import { answerPriority } from './advice';
import type { Composer } from './composer';
import type { Question } from '../question';

export function describePlan(composer: Composer): void {
  composer.say('I can see no Journey or training plan for you.');
}

export function answerPlan(composer: Composer, question: Question): void {
  describePlan(composer);
  answerPriority(composer, question);
}
