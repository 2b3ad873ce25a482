import { View } from 'react-native';
import { heightInWords, t } from '../../../language';
import { radius, space, themedStyles, useTheme } from '../../../theme';
import { AppText } from '../appText';
import { Tag, Tags } from '../chips';
import { Icon } from '../icon';
import { genderInWords } from './cardWords';

function Section({ title, tone = 'muted', style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.section, style]}>
      <AppText role="heading" aria-level={3} variant="label" tone={tone} bold>
        {title}
      </AppText>
      {children}
    </View>
  );
}

function Fact({ icon, children }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={18} color={colors.brand} />
      <AppText style={styles.factText}>{children}</AppText>
    </View>
  );
}

const TagSection = ({ title, titleTone, labels, ...tag }) =>
  labels.length > 0 && (
    <Section title={title} tone={titleTone}>
      <Tags>
        {labels.map((label) => (
          <Tag key={label} label={label} {...tag} />
        ))}
      </Tags>
    </Section>
  );

const causeLabels = (ids) => ids.map((id) => t(`profile.causes.${id}`));

/** What lies under the photo, reached by scrolling. What the two have in common comes first. */
export function CardDetails({ card }) {
  const styles = useStyles();
  const { sharedCauses, otherCauses } = card;
  return (
    <View style={styles.details}>
      <TagSection
        title={t('card.sharedCauses')}
        titleTone="brandDark"
        labels={causeLabels(sharedCauses)}
        icon="heart"
      />
      <TagSection
        title={t(sharedCauses.length ? 'card.otherCauses' : 'card.causes')}
        labels={causeLabels(otherCauses)}
        tone="muted"
      />
      {card.bio ? <AppText>{card.bio}</AppText> : null}
      {card.answers.map(({ prompt, text }) => (
        <Section
          key={prompt}
          title={t(`profile.prompts.${prompt}`)}
          tone="brandDark"
          style={styles.answer}
        >
          <AppText>{text}</AppText>
        </Section>
      ))}
      <Section title={t('card.about')}>
        <Fact icon="person-outline">{genderInWords(card)}</Fact>
        <Fact icon="resize-outline">{heightInWords(card.heightCm)}</Fact>
      </Section>
      <TagSection
        title={t('card.lifestyle')}
        labels={card.lifestyle.map((id) => t(`profile.lifestyle.${id}`))}
        tone="muted"
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  details: { gap: space.lg, padding: space.lg, paddingTop: space.md, paddingBottom: space.xxl },
  section: { gap: space.sm },
  answer: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.panel,
    backgroundColor: colors.tint,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  factText: { flex: 1 },
}));
