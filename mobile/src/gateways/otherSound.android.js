import { createAudioPlayer } from 'expo-audio';

let silence;

/**
 * Other apps pause for whoever holds the audio focus. expo-audio takes it to play but not to record,
 * so silence plays for as long as a recording lasts. The player is kept: its pause gives the focus back.
 */
export const otherSound = {
  pause() {
    silence ??= createAudioPlayer(require('../../assets/silence.wav'));
    silence.loop = true;
    silence.play();
  },
  resume: () => silence?.pause(),
};
