import { LIMITS, MODE_LABELS } from '@left-leaning-dating/rules';
import { StyleSheet } from 'react-native';
import { useLikeCounts, useLikes, useMode, useSwipes } from '../../store';
import { space } from '../../theme';
import { UnsentSwipes } from '../common/card/unsentSwipes';
import { useLargeText } from '../common/largeText';
import { PagedList } from '../common/pagedList';
import { Screen } from '../common/screen';
import { Segmented } from '../common/segmented';
import { LikeTile } from './likeTile';

function tabLabel(mode, count) {
  if (count === 0) return MODE_LABELS[mode];
  return `${MODE_LABELS[mode]} (${count < LIMITS.page ? count : `${LIMITS.page}+`})`;
}

export default function LikesScreen({ navigation }) {
  const [mode, setMode, modesOn] = useMode();
  const likes = useLikes(mode);
  const counts = useLikeCounts();
  const swipes = useSwipes(mode);
  const wide = useLargeText();
  const open = ({ id }) => navigation.navigate('Person', { id, mode, canDecide: true });
  return (
    <Screen tab title="Likes" scroll={false}>
      {modesOn.length > 1 && (
        <Segmented
          label="Likes"
          options={modesOn.map((value) => ({ value, label: tabLabel(value, counts[value]) }))}
          value={mode}
          onChange={setMode}
          style={styles.modes}
        />
      )}
      <UnsentSwipes swipes={swipes} />
      <PagedList
        // A list cannot change its columns once it is drawn.
        key={String(wide)}
        query={likes}
        {...(!wide && { numColumns: 2, columnWrapperStyle: styles.columns })}
        renderItem={({ item }) => <LikeTile person={item} wide={wide} onPress={() => open(item)} />}
        empty={{
          icon: 'heart-outline',
          title: 'No likes waiting',
          text: "When someone likes you, you'll see them here. Answering uses none of your daily cards.",
          action: { label: 'Go to the deck', onPress: () => navigation.navigate('Deck') },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: { marginHorizontal: space.gutter, marginBottom: space.sm },
  columns: { justifyContent: 'space-between' },
});
