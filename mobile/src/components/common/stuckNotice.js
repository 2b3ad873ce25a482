import { StyleSheet } from 'react-native';
import { t } from '../../language';
import { space } from '../../theme';
import { useAnnounce } from './announce';
import { AppText } from './appText';
import { Button } from './button';
import { Notice } from './notice';

const QUOTED = 24;

function stuckText({ type, action, person, text }) {
  if (type === 'swipe') return t(`states.stuck.${action}`, { name: person.displayName });
  if (!text) return t('states.stuck.farewell');
  const letters = [...text.replace(/\s+/g, ' ')];
  const quote = letters.slice(0, QUOTED).join('') + (letters.length > QUOTED ? '…' : '');
  return t('states.stuck.message', { quote });
}

/** The item may belong to another screen than the one that it holds up, so it is named. */
export function StuckNotice({ stuck, skip }) {
  const text = stuckText(stuck);
  useAnnounce(text);
  return (
    <Notice tone="danger" style={styles.notice}>
      <AppText variant="label" maxFontSizeMultiplier={1.4}>
        {text}
      </AppText>
      <Button
        compact
        kind="ghost"
        label={t('states.stuck.skip')}
        onPress={skip}
        style={styles.skip}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.md, marginBottom: space.sm, paddingBottom: 0 },
  skip: { alignSelf: 'flex-end', marginTop: -space.sm },
});
