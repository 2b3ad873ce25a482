import { StyleSheet, View } from 'react-native';
import { haptics } from '../../gateways/haptics';
import { t } from '../../language';
import { useDrawableCard, usePerson, useSwipes } from '../../store';
import { space } from '../../theme';
import { Card } from '../common/card/card';
import { flagParams } from '../common/card/flagParams';
import { SwipeTable } from '../common/card/swipeTable';
import { Screen } from '../common/screen';
import { QueryView, StateView } from '../common/stateView';

/** One person's whole card: from Likes, where it can be decided, or from a conversation. */
export default function PersonScreen({ navigation, route }) {
  const { id, mode, matchId, canDecide } = route.params;
  const query = usePerson({ id, mode });
  const card = useDrawableCard(query.data);
  const { swipe, isFirst } = useSwipes(mode);
  const onFlag = () => navigation.navigate('Safety', flagParams(card, matchId));

  async function decide(action) {
    const result = await swipe(card, action);
    if (!result.error && navigation.isFocused()) navigation.goBack();
    return result;
  }

  const draw = () =>
    canDecide ? (
      <SwipeTable
        card={card}
        haptics={haptics}
        hinted={isFirst}
        onDecide={decide}
        onFlag={onFlag}
      />
    ) : (
      <View style={styles.alone}>
        <Card card={card} onFlag={onFlag} />
      </View>
    );

  return (
    <Screen title={canDecide ? t('likes.likesYou') : t('likes.profile')} scroll={false}>
      {query.error?.code === 'not_found' ? (
        <StateView
          icon="person-outline"
          title={t('likes.gone')}
          action={{ label: t('likes.goBack'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryView query={query}>{draw}</QueryView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  alone: { flex: 1, padding: space.md, paddingTop: space.xs },
});
