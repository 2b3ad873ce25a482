import { LIMITS } from '@left-leaning-dating/rules';
import { useState } from 'react';
import { Linking, Platform, View } from 'react-native';
import { radius, themedStyles, useTheme } from '../../theme';
import { useAnnounce } from '../common/announce';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ButtonRow } from '../common/buttonRow';
import { ErrorText } from '../common/field';
import { IconButton } from '../common/iconButton';
import { Notice } from '../common/notice';
import { Panel } from '../common/panel';
import { Confirm } from '../common/sheet';
import { clipLength, VoiceButton } from '../common/voiceButton';

const IN_BROWSER = Platform.OS === 'web';

function Denied() {
  const title = 'The microphone is off for this app';
  useAnnounce(title);
  return (
    <Notice icon="mic-off-outline" title={title}>
      <AppText variant="label" tone="soft">
        To record, allow it in your {IN_BROWSER ? 'browser' : 'phone'} settings. Your profile works
        without a clip.
      </AppText>
      {!IN_BROWSER && (
        <ButtonRow>
          <Button compact label="Open settings" onPress={() => Linking.openSettings()} />
        </ButtonRow>
      )}
    </Notice>
  );
}

function Meter({ elapsed }) {
  const styles = useStyles();
  return (
    <>
      <AppText variant="label" tone="danger" bold>
        Recording {clipLength(elapsed)} of {clipLength(LIMITS.voiceSeconds)}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * elapsed) / LIMITS.voiceSeconds}%` }]} />
      </View>
    </>
  );
}

function recordButton({ phase, clip, record, stop }) {
  if (phase === 'recording')
    return { kind: 'danger', icon: 'stop', label: 'Stop recording', onPress: stop };
  if (phase === 'saving') return { label: 'Saving', busy: true };
  return {
    icon: 'mic',
    label: clip ? 'Record again' : 'Record',
    busy: phase === 'opening',
    onPress: record,
  };
}

/** `voice` comes from useVoiceClip in the screen, which must know when it is safe to leave. */
export function VoicePanel({ voice }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { clip, phase } = voice;
  const [deleting, setDeleting] = useState(false);
  const resting = phase === 'idle' || phase === 'denied';
  return (
    <Panel title="Voice">
      <AppText variant="label" tone="muted">
        Optional. Say hello in up to {LIMITS.voiceSeconds} seconds, and it plays on your card.
      </AppText>
      {phase === 'recording' && <Meter elapsed={voice.elapsed} />}
      {phase === 'denied' && <Denied />}
      {clip && resting ? (
        <ButtonRow>
          <VoiceButton url={clip.url} seconds={clip.seconds} style={styles.play} />
          <IconButton
            icon="trash-outline"
            label="Delete voice clip"
            color={colors.danger}
            onPress={() => setDeleting(true)}
          />
        </ButtonRow>
      ) : null}
      <ErrorText>{voice.problem}</ErrorText>
      {voice.unsaved && resting ? (
        <ButtonRow>
          <Button compact label="Retry saving" onPress={voice.retry} />
          <Button compact kind="ghost" label="Discard recording" onPress={voice.dropUnsaved} />
        </ButtonRow>
      ) : (
        <Button compact kind="secondary" {...recordButton(voice)} />
      )}
      <Confirm
        visible={deleting}
        title="Delete your voice clip?"
        text="You can record a new one at any time."
        confirmLabel="Delete"
        danger
        onConfirm={() => {
          setDeleting(false);
          voice.remove();
        }}
        onClose={() => setDeleting(false)}
      />
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.hairline,
  },
  bar: { height: '100%', backgroundColor: colors.danger },
  play: { flex: 1 },
}));
