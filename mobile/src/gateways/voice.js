import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useMemo } from 'react';
import { Platform } from 'react-native';

// The low preset is 3gp/AMR on Android, which iPhones and browsers cannot play.
const SPEECH = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };

const CLIP =
  Platform.OS === 'web'
    ? { name: 'voice.webm', type: 'audio/webm' }
    : { name: 'voice.m4a', type: 'audio/mp4' };

// While recording is allowed, iOS plays through the earpiece.
const allowRecording = (allowsRecording) =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

/** `start` resolves to false when the microphone is refused, and `stop` to the clip. */
export function useMicrophone() {
  const recorder = useAudioRecorder(SPEECH);
  return useMemo(
    () => ({
      async start() {
        if (!(await requestRecordingPermissionsAsync()).granted) return false;
        await allowRecording(true);
        try {
          await recorder.prepareToRecordAsync();
          recorder.record();
        } catch (error) {
          await allowRecording(false);
          throw error;
        }
        return true;
      },
      async stop() {
        try {
          await recorder.stop();
          return { uri: recorder.uri, ...CLIP };
        } finally {
          await allowRecording(false);
        }
      },
    }),
    [recorder],
  );
}
