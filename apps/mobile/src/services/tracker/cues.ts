import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Speech from 'expo-speech';

import silence from '../../../assets/silence.wav';

let player: AudioPlayer | undefined;

/** Speech alone takes no audio focus on Android, so silence plays beneath it to lower the music. */
async function duckMusic(): Promise<void> {
  await setAudioModeAsync({
    interruptionMode: 'duckOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
  player ??= createAudioPlayer(silence);
  player.loop = true;
  player.play();
}

export async function speak(text: string): Promise<void> {
  // A cue at the music's full volume is better than none.
  await duckMusic().catch(() => undefined);
  const restore = (): void => player?.pause();
  Speech.speak(text, { language: 'en', onDone: restore, onStopped: restore, onError: restore });
}
