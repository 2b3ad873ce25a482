import { GENDER_LABELS } from '@left-leaning-dating/rules';
import { View } from 'react-native';
import { useStateName } from '../../store';
import { space, themedStyles } from '../../theme';
import { AppText } from '../common/appText';
import { heightInWords } from '../common/card/cardWords';
import { Labelled } from '../common/field';
import { Panel } from '../common/panel';
import { VoiceButton } from '../common/voiceButton';
import { BlurredPhoto } from './blurredPhoto';
import { namedContent } from './caseWords';
import { RemoveButton } from './removeButton';

function Facts({ profile }) {
  const stateName = useStateName();
  const facts = [
    `Age ${profile.age}`,
    GENDER_LABELS[profile.gender],
    heightInWords(profile.heightCm),
    stateName(profile.state),
  ];
  return (
    <AppText variant="label" tone="soft">
      {facts.join(' · ')}
    </AppText>
  );
}

/** The held photo, or the profile as it was when it was reported. Messages show with their report. */
export function ContentEvidence({ moderationCase }) {
  const styles = useStyles();
  const items = namedContent(moderationCase.content).filter(({ kind }) => kind !== 'message');
  const photos = items.filter(({ kind }) => kind === 'photo');
  const profile = moderationCase.reports.find((report) => report.profile)?.profile;
  if (items.length === 0) return null;
  return (
    <Panel title={profile && 'Profile, as reported'} style={styles.panel}>
      {profile && <Facts profile={profile} />}
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map(({ id, url, name }) => (
            <BlurredPhoto key={id} url={url} name={name} small={Boolean(profile)}>
              <RemoveButton id={id} name={name.toLowerCase()} style={styles.onPhoto} />
            </BlurredPhoto>
          ))}
        </View>
      )}
      {items
        .filter(({ kind }) => kind !== 'photo')
        .map(({ id, name, text, url }) => (
          <View key={id} style={styles.item}>
            <Labelled label={name} style={styles.words}>
              {url ? (
                <VoiceButton url={url} name={moderationCase.targetName} />
              ) : (
                <AppText>{text}</AppText>
              )}
            </Labelled>
            <RemoveButton id={id} name={name.toLowerCase()} />
          </View>
        ))}
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { gap: space.md },
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  words: { flex: 1 },
  onPhoto: { position: 'absolute', top: space.xs, right: space.xs, backgroundColor: colors.card },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
}));
