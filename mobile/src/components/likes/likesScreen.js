import { LIMITS } from '@left-leaning-dating/rules';
import { StyleSheet } from 'react-native';
import { t } from '../../language';
import { useLikeCounts, useLikes, useLikesMode, useSwipes } from '../../store';
import { space } from '../../theme';
import { BarButton } from '../common/barButton';
import { UnsentSwipes } from '../common/card/unsentSwipes';
import { useSwipeUndo } from '../common/card/useSwipeUndo';
import { useLargeText } from '../common/largeText';
import { PagedList } from '../common/pagedList';
import { Screen } from '../common/screen';
import { Segmented } from '../common/segmented';
import { LikeTile } from './likeTile';

function tabLabel(mode, count) {
  const name = t(`profile.modes.${mode}`);
  if (count === 0) return name;
  return t('likes.modeWithCount', {
    name,
    number: count < LIMITS.page ? count : `${LIMITS.page}+`,
  });
}

export default function LikesScreen({ navigation }) {
  const [mode, setMode, modesOn] = useLikesMode();
  const likes = useLikes(mode);
  const counts = useLikeCounts();
  const swipes = useSwipes(mode);
  useSwipeUndo(swipes);
  const wide = useLargeText();
  const open = ({ id }) => navigation.navigate('Person', { id, mode, canDecide: true });
  return (
    <Screen
      tab
      title={t('navigation.tabs.Likes')}
      scroll={false}
      actions={
        <BarButton
          label={t('likes.sent.button')}
          spoken={t('likes.sent.title')}
          onPress={() => navigation.navigate('LikesSent', { mode })}
        />
      }
    >
      {modesOn.length > 1 && (
        <Segmented
          label={t('navigation.tabs.Likes')}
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
          title: t('likes.emptyTitle'),
          text: t('likes.emptyText'),
          action: { label: t('chats.list.toDeck'), onPress: () => navigation.navigate('Deck') },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: { marginHorizontal: space.gutter, marginBottom: space.sm },
  columns: { justifyContent: 'space-between' },
});
