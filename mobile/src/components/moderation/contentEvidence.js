import { View } from 'react-native';
import { heightInWords, t } from '../../language';
import { useStateName } from '../../store';
import { space, themedStyles } from '../../theme';
import { AppText } from '../common/appText';
import { Panel } from '../common/panel';
import { VoiceButton } from '../common/voiceButton';
import { BlurredPhoto } from './blurredPhoto';
import { dotted, joined, namedContent } from './caseWords';
import { RemoveButton } from './removeButton';

function Facts({ profile }) {
  const stateName = useStateName();
  return (
    <AppText variant="label" tone="soft">
      {dotted(
        t('caseFile.age', { age: profile.age }),
        t(`profile.genders.${profile.gender}`),
        heightInWords(profile.heightCm),
        stateName(profile.state),
      )}
    </AppText>
  );
}

/** Whose photo a held one resembles. Theirs is never touched. */
export const Original = ({ resembles }) => (
  <Panel title={t('caseFile.resembles', { name: resembles.name })}>
    <AppText variant="label" tone="soft">
      {dotted(joined(resembles), t('caseFile.hadItFirst'))}
    </AppText>
    <BlurredPhoto url={resembles.url} name={t('caseFile.original')} small />
  </Panel>
);

/** The held photo, or the profile as it was when it was reported. Posts show with their report. */
export function ContentEvidence({ moderationCase }) {
  const styles = useStyles();
  const items = namedContent(moderationCase.content).filter(
    ({ kind }) => kind !== 'message' && kind !== 'idea',
  );
  const photos = items.filter(({ kind }) => kind === 'photo');
  const profile = moderationCase.reports.find((report) => report.profile)?.profile;
  if (items.length === 0) return null;
  return (
    <Panel title={profile && t('caseFile.profile')} style={styles.panel}>
      {profile && <Facts profile={profile} />}
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map(({ id, url, name }) => (
            <BlurredPhoto key={id} url={url} name={name} small={Boolean(profile)}>
              <RemoveButton id={id} name={name} style={styles.onPhoto} />
            </BlurredPhoto>
          ))}
        </View>
      )}
      {items
        .filter(({ kind }) => kind !== 'photo')
        .map(({ id, name, prompt, text, url }) => (
          <View key={id}>
            <View style={styles.top}>
              <AppText variant="label" bold style={styles.name}>
                {prompt ? t(`profile.prompts.${prompt}`) : name}
              </AppText>
              <RemoveButton id={id} name={name} />
            </View>
            {url ? (
              <VoiceButton url={url} name={moderationCase.targetName} />
            ) : (
              <AppText selectable>{text}</AppText>
            )}
          </View>
        ))}
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { gap: space.md },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  name: { flex: 1, minWidth: 180 },
  onPhoto: { position: 'absolute', top: space.xs, right: space.xs, backgroundColor: colors.card },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
}));
