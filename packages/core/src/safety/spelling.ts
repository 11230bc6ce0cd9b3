const KEY_WORDS = `abdomen allergic ambulance bleeding breath breathe breathing breathless chest choking collapsed confused convulsing coughing crushing diabetic dizzy drooping fainted headache myself numbness overdose paracetamol pregnant pressure responding seizure shoulder slurred slurring speech squeezing stomach stopped suicidal suicide swallowed swelling swollen sweating tablets throat tightness tongue unconscious unresponsive vision vomiting wheezing working atemnot bewusstlos brustschmerzen herzinfarkt schlaganfall schmerzen schwanger umbringen`;
/** Real words that lie one slip away from a key word. */
const OTHER_WORDS = new Set(['selling', 'seating', 'tables']);
const SOUND_ALIKES = {
  siezure: 'seizure',
  seisure: 'seizure',
  tounge: 'tongue',
  unconcious: 'unconscious',
  unconsious: 'unconscious',
  breething: 'breathing',
  stomache: 'stomach',
  chset: 'chest',
  cnat: 'cant',
  cnt: 'cant',
  pian: 'pain',
  blod: 'blood',
};

function listSlips(word: string): string[] {
  // The first letter is left alone: people rarely miss it, and most look-alikes differ there.
  return Array.from(word.slice(1), (letter, index) => {
    const [head, tail] = [word.slice(0, index + 1), word.slice(index + 2)];
    return [
      head + tail,
      head + letter + letter + tail,
      head + tail.charAt(0) + letter + tail.slice(1),
    ];
  }).flat();
}

const WORDS = KEY_WORDS.split(' ');
const MENDED = new Map([
  ...WORDS.flatMap(word =>
    listSlips(word)
      .filter(slip => !WORDS.includes(slip) && !OTHER_WORDS.has(slip))
      .map(slip => [slip, word] as const)
  ),
  ...Object.entries(SOUND_ALIKES),
]);

/** Mends a dropped, doubled or swapped letter in the words that matter most: people in trouble type badly. */
export function mendSpelling(text: string): string {
  return text.replace(/[a-z]+/g, word => MENDED.get(word) ?? word);
}
