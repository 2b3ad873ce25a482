import { t } from '../../language';
import { usePasses, useUndoPassMutation } from '../../store';
import { Screen } from '../common/screen';
import { SwipeList } from './swipeList';

export default function PassesScreen({ route }) {
  const { mode } = route.params;
  return (
    <Screen title={t('passes.title')} scroll={false}>
      <SwipeList
        query={usePasses(mode)}
        about={t('passes.about')}
        empty={{
          icon: 'arrow-undo-outline',
          title: t('passes.emptyTitle'),
          text: t(`passes.emptyText.${mode}`),
        }}
        reversal={{
          useMutation: useUndoPassMutation,
          label: t('swipes.undo'),
          spoken: (name) => t('passes.undoOn', { name }),
          done: (name, { outsideFilters }) =>
            outsideFilters ? t('passes.outsideFilters', { name }) : t('passes.undone', { name }),
        }}
      />
    </Screen>
  );
}
