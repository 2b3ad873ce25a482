import { LIFESTYLE_LABELS } from '@left-leaning-dating/rules';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '../../../theme';
import { AppText } from '../appText';
import { Tag, Tags } from '../chips';
import { Icon } from '../icon';
import { genderInWords, heightInWords } from './cardWords';

function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" aria-level={3} variant="label" tone="muted" bold>
        {title}
      </AppText>
      {children}
    </View>
  );
}

function Fact({ icon, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={18} color={colors.brand} />
      <AppText style={styles.factText}>{children}</AppText>
    </View>
  );
}

/** What lies under the photo, reached by scrolling. */
export function CardDetails({ card }) {
  return (
    <View style={styles.details}>
      {card.bio ? <AppText>{card.bio}</AppText> : null}
      <Section title="About">
        <Fact icon="person-outline">{genderInWords(card)}</Fact>
        <Fact icon="resize-outline">{heightInWords(card.heightCm)}</Fact>
      </Section>
      {card.lifestyle.length > 0 && (
        <Section title="Lifestyle">
          <Tags>
            {card.lifestyle.map((id) => (
              <Tag key={id} label={LIFESTYLE_LABELS[id]} />
            ))}
          </Tags>
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: space.xl, padding: space.lg, paddingBottom: space.xxl },
  section: { gap: space.sm },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  factText: { flex: 1 },
});
