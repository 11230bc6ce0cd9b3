import { readWords } from '../language/spelling';
import { phrases, toSentences } from '../language/text';

export interface Clause {
  ask: string;
  /** The statements before and after it. */
  context: string;
  /** False where the message holds no question at all. */
  asked: boolean;
}

const ASKING =
  `what|whats|how|hows|why|when|whens|which|where|who|is|are|was|were|am|do|does|did|has|have|can|could|should|would|will|shall|any|anything|tell|show|give|list|suggest|explain|compare|convert|remind|recommend|summari[sz]e|help
  wie|warum|wieso|wann|welche*|wo|woran|wofür|wozu|ist|sind|bin|soll|sollte|muss|kann|kannst|darf|hat|habe|gibt|brauche?|zeig*|sag*|gib|erklär*|vergleich*`.replace(
    /\s*\n\s*/g,
    '|'
  );
const LEAD_IN =
  '(?:(?:and|also|so|but|oh|ok|okay|anyway|please|just|then|now|well|btw|plus|und|aber|also|bitte) )';
const OPENS_QUESTION = phrases(
  `^${LEAD_IN}{0,3}(?:${ASKING})(?! (?:been|just|got|a \\w+ allergy))|(?:ok|okay|safe|fine|alright) (?:to|if)|(?:that|this|thats) (?:ok|okay|alright|bad|safe|normal)$|wondering|(?:want|like|love|need|wanted) to (?:know|see|check|hear|understand)|curious|tell me|wissen|frage mich`
);

/** A comma or "and" starts a new clause only where a question word follows. */
const JOINT =
  /(?:\s*[,:–—]\s*|\s+-\s+|\s+(?=(?:and|also|plus|but|so|und|aber)\s))(?=(?:(?:and|also|plus|but|so|then|anyway|und|aber)\s+){0,2}(?:what|what['’]?s|how|how['’]?s|why|when|which|is|are|was|were|am|do|does|did|has|have (?:i|they)|can|could|should|will|any|tell me|show me|wie|warum|wann|welche\w*|ist|sind|soll|muss|kann|hat)\s)/i;

/** "…, and what was it" or "…, is that right" adds nothing to the question before it. */
const TAG = phrases(
  '^(?:and )?(?:what (?:was|is) it|if so|is that (?:right|ok|okay|correct)(?= ?$)(?<!ok|okay)|right|can you (?:check|look|help|tell me)|do you know|any idea|oder|please|thanks?|thank you)$'
);
const MAX_QUESTIONS = 5;

/** The questions in a message, each with the statements that lead up to it. */
export function splitClauses(message: string): Clause[] {
  const clauses: Clause[] = [];
  let statements: string[] = [];
  for (const sentence of toSentences(message)) {
    const pieces = sentence.split(JOINT);
    pieces.forEach((piece, index) => {
      const text = readWords(piece);
      if (
        !text ||
        (TAG.test(text) && (clauses.length || (statements.length && !/^what is it$/.test(text))))
      )
        return;
      if (!OPENS_QUESTION.test(text) && !(index === pieces.length - 1 && piece.includes('?')))
        statements.push(text);
      else {
        clauses.push({ ask: text, context: statements.join(' '), asked: true });
        statements = [];
      }
    });
  }
  const last = clauses.at(-1);
  if (!last) return [{ ask: statements.join(' '), context: '', asked: false }];
  last.context = [last.context, ...statements].join(' ').trim();
  return clauses.slice(-MAX_QUESTIONS);
}
