import { LIMITS } from '@left-leaning-dating/rules';
import { useState } from 'react';
import { Linking, Platform, View } from 'react-native';
import { t } from '../../language';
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
  const title = t('voice.denied.title');
  useAnnounce(title);
  return (
    <Notice icon="mic-off-outline" title={title}>
      <AppText variant="label" tone="soft">
        {t(IN_BROWSER ? 'voice.denied.inBrowser' : 'voice.denied.onPhone')}
      </AppText>
      {!IN_BROWSER && (
        <ButtonRow>
          <Button compact label={t('voice.denied.open')} onPress={() => Linking.openSettings()} />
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
        {t('voice.meter', { elapsed: clipLength(elapsed), most: clipLength(LIMITS.voiceSeconds) })}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * elapsed) / LIMITS.voiceSeconds}%` }]} />
      </View>
    </>
  );
}

function RecordButton({ voice: { phase, clip, take, sending, record, stop } }) {
  if (phase === 'recording')
    return <Button compact kind="danger" icon="stop" label={t('voice.stop')} onPress={stop} />;
  return (
    <Button
      compact
      kind="secondary"
      icon="mic"
      label={t(clip || take ? 'voice.recordAgain' : 'voice.record')}
      busy={sending || phase === 'opening' || phase === 'closing'}
      onPress={record}
    />
  );
}

function takeNote({ take, atOnce }) {
  if (take.kept) return atOnce ? 'voice.take.notSent' : 'voice.take.kept';
  return take.interrupted ? 'voice.take.interrupted' : 'voice.take.fresh';
}

function Take({ voice }) {
  const { take, sending } = voice;
  const note = t(sending ? 'voice.take.sending' : takeNote(voice));
  useAnnounce(note);
  return (
    <>
      <AppText variant="label" bold>
        {note}
      </AppText>
      <VoiceButton url={take.file.uri} seconds={take.seconds} />
      {!sending && (
        <ButtonRow>
          {(!take.kept || voice.atOnce) && (
            <Button
              compact
              label={t(take.kept ? 'profile.retry' : 'voice.take.keep')}
              onPress={voice.keep}
            />
          )}
          <Button compact kind="ghost" label={t('voice.take.drop')} onPress={voice.drop} />
        </ButtonRow>
      )}
    </>
  );
}

function Clip({ voice: { clip, atOnce, remove } }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [deleting, setDeleting] = useState(false);
  return (
    <ButtonRow>
      <VoiceButton url={clip.url} seconds={clip.seconds} style={styles.play} />
      <IconButton
        icon="trash-outline"
        label={t('voice.deletion.label')}
        color={colors.danger}
        onPress={() => setDeleting(true)}
      />
      <Confirm
        visible={deleting}
        title={t('voice.deletion.title')}
        text={t(atOnce ? 'voice.deletion.now' : 'voice.deletion.onSave')}
        confirmLabel={t('profile.delete')}
        danger
        onConfirm={remove}
        onClose={() => setDeleting(false)}
      />
    </ButtonRow>
  );
}

/** `voice` comes from useVoiceEdits in the screen, which saves it. */
export function VoicePanel({ voice }) {
  const { clip, take, phase } = voice;
  return (
    <Panel title={t('voice.title')}>
      <AppText variant="label" tone="muted">
        {t('voice.hint', { most: LIMITS.voiceSeconds })}
      </AppText>
      {phase === 'recording' && <Meter elapsed={voice.elapsed} />}
      {phase === 'denied' && <Denied />}
      {take && <Take voice={voice} />}
      {clip && !take && !voice.undecided && <Clip voice={voice} />}
      <ErrorText>{voice.problem}</ErrorText>
      <RecordButton voice={voice} />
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
