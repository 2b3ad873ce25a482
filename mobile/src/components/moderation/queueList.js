import { CASE_KINDS, MOST_CASES_COUNTED } from '@left-leaning-dating/rules';
import { t } from '../../language';
import { radius, space, themedStyles } from '../../theme';
import { PagedList } from '../common/pagedList';
import { Panel } from '../common/panel';
import { Segmented } from '../common/segmented';
import { Tappable } from '../common/tappable';
import { CaseSummary, spokenSummary } from './caseSummary';

const ALL = 'all';

function kindOptions(counts = {}) {
  const labelOf = (kind) => {
    const [label, number] = [t(`queue.kinds.${kind}`), counts[kind]];
    if (!number) return label;
    return number < MOST_CASES_COUNTED
      ? t('queue.counted', { label, number })
      : t('queue.countedMany', { label, number: number - 1 });
  };
  return [
    { value: ALL, label: t('queue.kinds.all') },
    ...CASE_KINDS.map((value) => ({ value, label: labelOf(value) })),
  ];
}

function Row({ moderationCase, current, onPress }) {
  const styles = useStyles();
  const { targetName: name, groupSize } = moderationCase;
  const title = groupSize > 1 ? t('group.row', { name, count: groupSize - 1 }) : name;
  return (
    <Tappable
      aria-label={spokenSummary(moderationCase, title)}
      aria-current={current}
      onPress={onPress}
    >
      <Panel style={[styles.row, groupSize > 1 && styles.pile, current && styles.current]}>
        <CaseSummary moderationCase={moderationCase} title={title} />
      </Panel>
    </Tappable>
  );
}

/** The kinds, and the open cases of the chosen one. A group takes one row. */
export function QueueList({ cases, counts, kind, onKind, currentId, onOpen, listRef }) {
  const styles = useStyles();
  const refetch = () => Promise.all([cases.refetch(), counts.refetch()]);
  return (
    <>
      <Segmented
        label={t('queue.kindOfCase')}
        options={kindOptions(counts.data)}
        value={kind ?? ALL}
        onChange={(value) => onKind(value === ALL ? undefined : value)}
        maxScale={1.5}
        style={styles.kinds}
      />
      <PagedList
        ref={listRef}
        query={{ ...cases, refetch }}
        extraData={currentId}
        // A row that is not yet measured comes into view with the next key.
        onScrollToIndexFailed={() => {}}
        renderItem={({ item }) => (
          <Row moderationCase={item} current={item.id === currentId} onPress={() => onOpen(item)} />
        )}
        empty={{
          icon: 'checkmark-done-outline',
          title: t('queue.empty.title'),
          text: t('queue.empty.text'),
          action: { label: t('queue.empty.again'), kind: 'secondary', onPress: refetch },
        }}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  kinds: { marginHorizontal: space.gutter, marginBottom: space.sm },
  row: {
    padding: space.lg - 2,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.card,
  },
  pile: { marginBottom: space.xs, boxShadow: `0 10px 0 -4px ${colors.tint}` },
  current: { borderColor: colors.brand },
}));
