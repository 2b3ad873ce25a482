import { LIMITS } from '@left-leaning-dating/rules';
import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { otherSound } from './otherSound';

// The low preset is 3gp/AMR on Android, which iPhones and browsers cannot play.
const SPEECH = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };

const CLIP =
  Platform.OS === 'web'
    ? { name: 'voice.webm', type: 'audio/webm' }
    : { name: 'voice.m4a', type: 'audio/mp4' };

// On a slow phone a timer of ours could overshoot, and the server would refuse the whole clip. The
// web recorder's own timer outlives `stop`, and then throws.
const UNTIL_THE_LIMIT = Platform.OS === 'web' ? {} : { forDuration: LIMITS.voiceSeconds };

// 100 ms after a player stops, expo-audio ends iOS's audio session, and any recording with it.
const PLAYER_GONE = Platform.OS === 'ios' ? 200 : 0;

// Left to its default, a phone keeps the member's music playing into the clip.
const allowRecording = (allowsRecording) =>
  setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: allowsRecording ? 'doNotMix' : 'mixWithOthers',
  });

/** `start` resolves to false when the microphone is refused, and `stop` to the clip. */
export function useMicrophone() {
  const recorder = useAudioRecorder(SPEECH);
  return useMemo(() => {
    async function stop() {
      try {
        await recorder.stop();
        return { uri: recorder.uri, ...CLIP };
      } finally {
        otherSound.resume();
        await allowRecording(false);
      }
    }

    async function start() {
      if (!(await requestRecordingPermissionsAsync()).granted) return false;
      await new Promise((resolve) => setTimeout(resolve, PLAYER_GONE));
      await allowRecording(true);
      try {
        otherSound.pause();
        await recorder.prepareToRecordAsync();
        recorder.record(UNTIL_THE_LIMIT);
      } catch (error) {
        // Android refuses to prepare again a recorder that was not stopped.
        await stop();
        throw error;
      }
      return true;
    }

    return { start, stop, isOn: () => recorder.isRecording };
  }, [recorder]);
}
