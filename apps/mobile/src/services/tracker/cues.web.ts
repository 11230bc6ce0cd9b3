import * as Speech from 'expo-speech';

/** A page cannot lower another program's music. */
export function speak(text: string): Promise<void> {
  Speech.speak(text, { language: 'en' });
  return Promise.resolve();
}
