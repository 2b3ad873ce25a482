import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { t } from '../../language';
import { space } from '../../theme';
import { AppText } from '../common/appText';
import { Avatar } from '../common/avatar';
import { Button } from '../common/button';
import { ListRow } from '../common/listRow';
import { PagedList } from '../common/pagedList';
import { Panel } from '../common/panel';
import { showToast } from '../common/toast';

function SwipeRow({ swipe: { id, person }, reversal }) {
  const [reverse, { isLoading, isSuccess }] = reversal.useMutation();
  const name = person.displayName;

  async function press() {
    const { data, error } = await reverse(id);
    if (error) showToast(error.message, { tone: 'danger' });
    else showToast(reversal.done(name, data));
  }

  if (isSuccess) return null;
  return (
    <Panel style={styles.row}>
      <ListRow
        title={name}
        left={<Avatar uri={person.photoUrl} size={52} />}
        right={
          <Button
            compact
            kind="secondary"
            label={reversal.label}
            spoken={reversal.spoken(name)}
            busy={isLoading}
            onPress={press}
          />
        }
      />
    </Panel>
  );
}

/** The member's own swipes, each with a button. `reversal` has its mutation and its words. */
export function SwipeList({ query, about, empty, reversal }) {
  const navigation = useNavigation();
  const toDeck = () => navigation.navigate('Tabs', { screen: 'Deck' }, { pop: true });
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <SwipeRow swipe={item} reversal={reversal} />}
      ListHeaderComponent={
        query.items.length > 0 ? (
          <AppText variant="label" tone="soft">
            {about}
          </AppText>
        ) : null
      }
      empty={{ ...empty, action: { label: t('deck.backTo'), onPress: toDeck } }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm, paddingHorizontal: space.md },
});
