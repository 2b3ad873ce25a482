import { SECOND } from '@left-leaning-dating/rules';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../language';
import { useCaseCounts, useCases, usePreference } from '../../store';
import { themedStyles } from '../../theme';
import { BarButton } from '../common/barButton';
import { useTwoColumns } from '../common/columnWidth';
import { OnlineContext } from '../common/offlineBanner';
import { Screen } from '../common/screen';
import { useKeys } from '../common/useKeys';
import { HAS_SHORTCUTS, ShortcutLegend, ShortcutsContext } from './keyboard';
import { QueueList } from './queueList';
import { nextReview, Review, reviewOf } from './review';

const LIST_WIDTH = 420;

/** In a wide window, the case stands beside the queue. */
export default function QueueScreen({ navigation }) {
  const styles = useStyles();
  const beside = useTwoColumns();
  const [kind, setKind] = useState(undefined);
  const polling = { pollingInterval: useIsFocused() ? 30 * SECOND : 0 };
  const counts = useCaseCounts(polling);
  const cases = useCases(kind, polling);
  const list = useRef(null);

  const [review, setReview] = useState(null);
  if (beside && !review && cases.items.length > 0 && !cases.isFetching)
    setReview(reviewOf(cases.items.find(({ openBy }) => !openBy.length) ?? cases.items[0]));

  function step(by) {
    const index = cases.items.findIndex(({ id }) => id === review?.id) + by;
    if (!cases.items[index]) return;
    setReview(reviewOf(cases.items[index]));
    list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }

  const [wantsKeys, setWantsKeys] = usePreference('shortcuts', true);
  const offersKeys = beside && HAS_SHORTCUTS;
  useKeys(offersKeys && wantsKeys && { j: () => step(1), k: () => step(-1) });

  const open = (item) =>
    beside
      ? setReview(reviewOf(item))
      : navigation.push('Case', { ...reviewOf(item), inQueue: true, kind });

  return (
    <View style={styles.columns}>
      <View style={beside ? styles.list : styles.fill}>
        <Screen
          title={t('queue.title')}
          scroll={false}
          footer={offersKeys && <ShortcutLegend on={wantsKeys} onChange={setWantsKeys} />}
          actions={
            <BarButton
              label={t('decisionLog.short')}
              spoken={t('decisionLog.title')}
              onPress={() => navigation.navigate('DecisionLog')}
            />
          }
        >
          <QueueList
            {...{ cases, counts, kind }}
            listRef={list}
            currentId={beside ? review?.id : undefined}
            onOpen={open}
            onKind={(chosen) => {
              setKind(chosen);
              setReview(null);
            }}
          />
        </Screen>
      </View>
      {beside && (
        <View style={styles.fill}>
          {/* The queue's column already says when the app is offline. */}
          <OnlineContext value>
            <ShortcutsContext value={offersKeys && wantsKeys}>
              {review && (
                <Review
                  review={review}
                  back={false}
                  inQueue
                  onDone={async (ids) => setReview(await nextReview(cases, review, ids))}
                  onOpenGroup={() => setReview({ ...review, group: true })}
                />
              )}
            </ShortcutsContext>
          </OnlineContext>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  columns: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  list: {
    width: LIST_WIDTH,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderRightColor: colors.hairline,
  },
  fill: { flex: 1 },
}));
