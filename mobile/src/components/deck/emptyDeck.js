import { MODES, widened } from '@left-leaning-dating/rules';
import { StyleSheet, View } from 'react-native';
import { t } from '../../language';
import { useAccount, useFilters, usePasses, useSaveFiltersMutation } from '../../store';
import { space } from '../../theme';
import { Button } from '../common/button';
import { ErrorText } from '../common/field';
import { ListRow } from '../common/listRow';
import { Panel } from '../common/panel';
import { toastOutcome } from '../common/toast';
import { CardlessView } from './cardlessView';

/** Each button clears one filter, and the server has found that this alone gives a card. */
function Widen({ mode, names }) {
  const { refetch } = useFilters(mode);
  const [save] = useSaveFiltersMutation();

  async function clear(name) {
    // Read now, so that the other filters are saved as they stand.
    const { data, error } = await refetch();
    return error ? { error } : save({ mode, ...widened(data, name) });
  }

  return (
    <View style={styles.ways}>
      {names.map((name, at) => (
        <Button
          key={name}
          kind={at ? 'secondary' : 'primary'}
          label={t(`deck.empty.widen.${name}`)}
          onPress={() => toastOutcome(clear(name))}
        />
      ))}
    </View>
  );
}

function Elsewhere({ mode, go, onMode }) {
  const hasPasses = usePasses(mode).items.length > 0;
  const other = MODES.find((it) => it !== mode);
  return (
    <Panel style={[styles.ways, styles.rows]}>
      {hasPasses && (
        <ListRow
          icon="arrow-undo-outline"
          title={t('deck.empty.passes')}
          onPress={() => go('Passes')}
        />
      )}
      <ListRow
        icon={other === 'dating' ? 'heart-outline' : 'people-outline'}
        title={t(`deck.empty.otherMode.${other}`)}
        onPress={() => onMode(other)}
      />
      <ListRow
        icon="chatbubbles-outline"
        title={t('deck.visitRooms')}
        onPress={() => go('Rooms')}
      />
    </Panel>
  );
}

export function EmptyDeck({ deck: { widen = [] }, query, ...place }) {
  const { notifications } = useAccount().data.profile;
  const promise = notifications ? t('deck.empty.willTell') : t('deck.empty.wouldTell');
  return (
    <CardlessView
      icon="search-outline"
      title={t('deck.empty.title')}
      text={widen.length ? t('deck.empty.canWiden', { count: widen.length }) : promise}
    >
      {widen.length ? <Widen mode={place.mode} names={widen} /> : <Elsewhere {...place} />}
      <View style={styles.more}>
        <Button
          compact
          kind="ghost"
          label={t('deck.empty.changeFilters')}
          onPress={() => place.go('Filters')}
        />
        <Button
          compact
          kind="ghost"
          label={t('deck.empty.lookAgain')}
          busy={query.isFetching}
          onPress={query.refetch}
        />
      </View>
      <ErrorText>{query.error?.message}</ErrorText>
    </CardlessView>
  );
}

const styles = StyleSheet.create({
  ways: { width: '100%', maxWidth: 360, gap: space.sm },
  rows: { gap: 0, paddingVertical: space.xs },
  more: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
