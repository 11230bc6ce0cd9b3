import type { Raster } from '../picture/raster';
import { readAlphabet, runModel } from './models';

/** The recogniser gives one frame of probabilities for this many pixels of a strip. */
export const FRAME_WIDTH = 8;

/** A character, with what the recogniser thought possible between it and the one before. */
export interface Letter {
  text: string;
  /** The middle of the character, in the strip's pixels. */
  x: number;
  confidence: number;
  spaceBefore: number;
  pointBefore: number;
}

interface Alphabet {
  size: number;
  classes: { text: string; indexes: number[] }[];
}

/** Stands for any character of a script that reports' names and numbers are not read in. */
export const FOREIGN = '\uFFFD';
const LOOK_ALIKES: Record<string, string> = {
  '—': '-',
  '─': '-',
  一: '-',
  '∶': ':',
  '。': '.',
  '、': ',',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
  ɡ: 'g',
  Ο: 'O',
  '²': '²',
  '∣': '|',
  '│': '|',
  Λ: '^',
  '∧': '^',
};
const KEPT = /^[\p{Script=Latin} -~μβα≤≥±×°‰↑↓▲▼²·•]?$/u;

let alphabet: Promise<Alphabet> | undefined;

/** Full-width forms and other look-alikes pool their probability with the plain character. */
async function loadAlphabet(): Promise<Alphabet> {
  const characters = await readAlphabet();
  const classes = new Map<string, number[]>();
  characters.forEach((character, index) => {
    const text = LOOK_ALIKES[character] ?? character.normalize('NFKC');
    if (KEPT.test(text)) classes.set(text, [...(classes.get(text) ?? []), index]);
  });
  return {
    size: characters.length,
    classes: [...classes].map(([text, indexes]) => ({ text, indexes })),
  };
}

function readFrame(
  scores: Float32Array,
  { classes }: Alphabet
): { text: string; score: number; space: number; point: number } {
  const frame = { text: '', score: 0, space: 0, point: 0 };
  let foreign = 1;
  for (const { text, indexes } of classes) {
    let score = 0;
    for (const index of indexes) score += scores[index] ?? 0;
    foreign -= score;
    if (text === ' ') frame.space = score;
    if (text === '.' || text === ',') frame.point += score;
    if (score > frame.score) [frame.text, frame.score] = [text, score];
  }
  return foreign > 0.7 ? { ...frame, text: FOREIGN, score: foreign } : frame;
}

/** Reads a strip of one line. A character lasts while frames repeat it, and a blank frame ends it. */
export async function recogniseStrip(strip: Raster): Promise<Letter[]> {
  const known = await (alphabet ??= loadAlphabet());
  const scores = await runModel('recognise', strip);
  const letters: Letter[] = [];
  let [previous, spaceBefore, pointBefore] = ['', 0, 0];
  for (let index = 0; index < scores.length / known.size; index++) {
    const { text, score, space, point } = readFrame(
      scores.subarray(index * known.size, (index + 1) * known.size),
      known
    );
    [spaceBefore, pointBefore] = [Math.max(spaceBefore, space), Math.max(pointBefore, point)];
    const last = letters.at(-1);
    if (text.trim() && text !== previous) {
      letters.push({
        text,
        x: (index + 0.5) * FRAME_WIDTH,
        confidence: score,
        spaceBefore,
        pointBefore,
      });
      [spaceBefore, pointBefore] = [0, 0];
    } else if (text.trim() && last) {
      last.confidence = Math.max(last.confidence, score);
      last.x += FRAME_WIDTH / 2;
    }
    previous = text;
  }
  return letters;
}
