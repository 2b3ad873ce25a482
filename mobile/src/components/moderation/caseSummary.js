import { Image } from 'expo-image';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { AppText } from '../common/appText';
import { Tag } from '../common/chips';
import { useLargeText } from '../common/largeText';
import { CaseTags } from './caseTags';
import { caseLine, dotted, earlier, joined, openBy, reasonLabel } from './caseWords';

const THUMBNAIL = 56;

export const standingOf = (moderationCase) =>
  dotted(joined(moderationCase), earlier(moderationCase));

/** What a screen reader says for a row. */
export const spokenSummary = (moderationCase, title = moderationCase.targetName) =>
  [
    title,
    caseLine(moderationCase),
    ...moderationCase.reasons.map((id) => reasonLabel(moderationCase.kind, id)),
    standingOf(moderationCase),
    moderationCase.openBy.length > 0 && openBy(moderationCase.openBy),
    moderationCase.excerpt,
  ]
    .filter(Boolean)
    .join(', ');

/** Enough of a case to sort it without opening it. `tag` joins its reasons. */
export function CaseSummary({ moderationCase, title = moderationCase.targetName, tag }) {
  const styles = useStyles();
  const large = useLargeText();
  const { excerpt, thumbUrl } = moderationCase;
  const taken = moderationCase.openBy.length > 0;
  return (
    <View style={styles.summary}>
      <View style={styles.top}>
        <View style={styles.words}>
          <AppText bold>{title}</AppText>
          <AppText variant="caption" tone="soft">
            {caseLine(moderationCase)}
          </AppText>
          <AppText variant="caption" tone="soft">
            {standingOf(moderationCase)}
          </AppText>
        </View>
        {thumbUrl && !large && (
          <View style={styles.thumbnail}>
            <Image
              testID="case-thumbnail"
              source={thumbUrl}
              accessibilityLabel=""
              blurRadius={12}
              cachePolicy="memory"
              style={styles.picture}
            />
          </View>
        )}
      </View>
      {excerpt && (
        <AppText variant="label" numberOfLines={2} style={styles.excerpt}>
          {excerpt}
        </AppText>
      )}
      <CaseTags moderationCase={moderationCase}>
        {(tag || taken) && (
          <>
            {tag}
            {taken && <Tag tone="muted" icon="eye-outline" label={openBy(moderationCase.openBy)} />}
          </>
        )}
      </CaseTags>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: { flexGrow: 1, flexShrink: 1, gap: space.sm },
  top: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
  thumbnail: {
    width: THUMBNAIL,
    height: THUMBNAIL,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.hairline,
  },
  picture: { flex: 1 },
  excerpt: { paddingLeft: space.sm, borderLeftWidth: 2, borderLeftColor: colors.border },
}));
