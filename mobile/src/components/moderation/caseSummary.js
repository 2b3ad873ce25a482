import { Image } from 'expo-image';
import { View } from 'react-native';
import { t } from '../../language';
import { radius, space, themedStyles } from '../../theme';
import { AppText } from '../common/appText';
import { Tag } from '../common/chips';
import { useLargeText } from '../common/largeText';
import { CaseTags } from './caseTags';
import { caseLine, dotted, earlier, joined, openBy, reasonLabel } from './caseWords';

const THUMBNAIL = 56;

export const standingOf = (moderationCase) =>
  dotted(
    joined(moderationCase),
    moderationCase.targetStatus === 'suspended' && t('decisionLog.outcome.suspend'),
    earlier(moderationCase),
  );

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

/** Enough of a case to sort it without opening it. `tag` joins its reasons. `brief` is for one of many that are alike. */
export function CaseSummary({
  moderationCase,
  title = moderationCase.targetName,
  tag,
  brief,
  excerptLines = 2,
}) {
  const styles = useStyles();
  const large = useLargeText();
  const { excerpt, thumbUrl } = moderationCase;
  const taken = moderationCase.openBy.length > 0;
  return (
    <View style={[styles.summary, brief && styles.brief]}>
      <View style={styles.top}>
        <View style={styles.words}>
          <AppText bold>{title}</AppText>
          {(!brief || moderationCase.reporters > 1) && (
            <AppText variant="caption" tone="soft">
              {caseLine(moderationCase)}
            </AppText>
          )}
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
        <AppText variant="label" numberOfLines={excerptLines} style={styles.excerpt}>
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
  brief: { gap: space.xs },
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
