import { t } from '../../language';
import { useLikesSent, useWithdrawLikeMutation } from '../../store';
import { Screen } from '../common/screen';
import { SwipeList } from './swipeList';

export default function LikesSentScreen({ route }) {
  const { mode } = route.params;
  return (
    <Screen title={t('likes.sent.title')} scroll={false}>
      <SwipeList
        query={useLikesSent(mode)}
        about={t(`likes.sent.about.${mode}`)}
        empty={{
          icon: 'paper-plane-outline',
          title: t('likes.sent.emptyTitle'),
          text: t(`likes.sent.emptyText.${mode}`),
        }}
        reversal={{
          useMutation: useWithdrawLikeMutation,
          label: t('likes.sent.withdraw'),
          spoken: (name) => t('likes.sent.withdrawFrom', { name }),
          done: (name) => t('likes.sent.withdrawn', { name }),
        }}
      />
    </Screen>
  );
}
