import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

const VIBRATION_PATTERN_MS = [0, 500, 250, 500, 250, 500];
let player;

async function playChime() {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  if (player) await player.seekTo(0);
  else player = createAudioPlayer(require('../assets/sounds/arrival.wav'));
  player.play();
}

export const alarm = {
  /** Vibrates and chimes, also with the ringer switched off. */
  signalArrival() {
    Vibration.vibrate(VIBRATION_PATTERN_MS);
    // The audio session is refused during a phone call; the vibration and the screen still alert.
    playChime().catch(() => {});
  },
};
