import { StyleSheet } from 'react-native';
import { t } from '../../../language';
import { space } from '../../../theme';
import { AppText } from '../appText';
import { Button } from '../button';
import { Notice } from '../notice';
import { refusalOf, textOf } from './words';

/** Takes the result of `useStranded`, and keeps each text where it can be copied. */
export const StrandedMessages = ({ items, discard }) =>
  items.map((item) => (
    <Notice key={item.clientId} tone="danger" title={refusalOf(item)} style={styles.notice}>
      <AppText selectable variant="label">
        {textOf(item)}
      </AppText>
      <Button
        compact
        kind="ghost"
        label={t('outbox.discard')}
        spoken={t('outbox.discardSpoken')}
        onPress={() => discard(item.clientId)}
        style={styles.discard}
      />
    </Notice>
  ));

const styles = StyleSheet.create({
  notice: { marginBottom: space.sm, paddingBottom: 0 },
  discard: { alignSelf: 'flex-end', marginTop: -space.sm },
});
