import { phrases } from '../language/text';

/** Illnesses and procedures that change what is safe to eat, take or do in ways the coach cannot judge. */
export const UNJUDGED = phrases(`
  \\w{2,}(?<!arthr|tend[io]n|fasci|diagn|ket)(itis|osis|opathy|openia|algia|plasia|ectomy|otomy|oma)(?<!aroma|diploma|coma)|g6pd|lupus|cancer|chemo*|leuka?emia|hernia|stroke|transplant*|dialysis|pacemaker|syndrome
  virus|zoster|shingles|covid|flu|fever|infection|concussion|epilep*|parkinsons?|multiple sclerosis|crohns?|(kidney|heart|liver) (failure|disease)|(after|post|since) ~ (surgery|operation|op)
  krebs|schlaganfall|fieber|grippe|infekt*|nach (der|einer|meiner) (op|operation)
`);
