import { sum } from '../numbers';
import { readAlphabet, runModel } from './models';
import type { Raster } from '../picture/raster';

/** The recogniser gives one frame of probabilities for this many pixels of a strip. */
export const FRAME_WIDTH = 8;
const BATCH_WIDTH = 1000;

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

/** Characters that mean the same inside a number, where doubt between them is no doubt about the value. */
const KIN: Record<string, string> = {
  '.': '.',
  ',': '.',
  0: '0',
  o: '0',
  O: '0',
  1: '1',
  l: '1',
  I: '1',
};
/** The recogniser leans towards the point, so a comma needs less evidence. */
const COMMA_SHARE = 0.3;

interface Frame {
  text: string;
  score: number;
  space: number;
  point: number;
}

function readFrame(scores: Float32Array, { classes }: Alphabet): Frame {
  const likely = new Map<string, number>();
  let [text, best, foreign] = ['', 0, 1];
  for (const candidate of classes) {
    let score = 0;
    for (const index of candidate.indexes) score += scores[index] ?? 0;
    foreign -= score;
    if (score > 0.001) likely.set(candidate.text, score);
    if (score > best) [text, best] = [candidate.text, score];
  }
  const pool = (kin: string): number =>
    sum([...likely].map(([other, score]) => ((KIN[other] ?? other) === kin ? score : 0)));
  const [space, point] = [pool(' '), pool('.')];
  if (foreign > 0.7) return { text: FOREIGN, score: foreign, space, point };
  if (point >= best)
    return {
      text: (likely.get(',') ?? 0) > point * COMMA_SHARE ? ',' : '.',
      score: point,
      space,
      point,
    };
  return { text, score: pool(KIN[text] ?? text), space, point };
}

/** A character lasts while frames repeat it, and a blank frame ends it. */
function decodeLetters(scores: Float32Array, known: Alphabet): Letter[] {
  const letters: Letter[] = [];
  let [previous, spaceBefore, pointBefore] = ['', 0, 0];
  for (let index = 0; index < scores.length / known.size; index++) {
    const { text, score, space, point } = readFrame(
      scores.subarray(index * known.size, (index + 1) * known.size),
      known
    );
    [spaceBefore, pointBefore] = [Math.max(spaceBefore, space), Math.max(pointBefore, point)];
    const last = letters.at(-1);
    if (text.trim() && (KIN[text] === '.' ? KIN[previous] !== '.' : text !== previous)) {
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

/** Groups strips of about one width, as a batch costs as much as its widest member times their number. */
function batchByWidth(strips: Raster[]): Raster[][] {
  const batches: Raster[][] = [];
  for (const strip of strips.toSorted((a, b) => b.width - a.width)) {
    const batch = batches.at(-1) ?? [];
    const widest = batch[0]?.width ?? Infinity;
    if (strip.width >= widest * 0.88 && widest * (batch.length + 1) <= BATCH_WIDTH)
      batch.push(strip);
    else batches.push([strip]);
  }
  return batches;
}

/** Reads strips of one line each. */
export async function recogniseStrips(strips: Raster[]): Promise<Letter[][]> {
  const known = await (alphabet ??= loadAlphabet());
  const letters = new Map<Raster | undefined, Letter[]>();
  for (const batch of batchByWidth(strips)) {
    (await runModel('recognise', batch)).forEach((scores, index) =>
      letters.set(batch[index], decodeLetters(scores, known))
    );
  }
  return strips.map(strip => letters.get(strip) ?? []);
}
