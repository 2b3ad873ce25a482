import { useRef } from 'react';
import { t } from '../../language';
import { useCase } from '../../store';
import { Button } from '../common/button';
import { Screen } from '../common/screen';
import { QueryView, StateView } from '../common/stateView';
import { ActionBar } from './actionBar';
import { actionsFor } from './caseActions';
import { CaseFile } from './caseFile';
import { useCaseDecision } from './useCaseDecision';

/** One case. `onDone(ids)` moves on from cases that are closed, and `inQueue` says that it leads to the next. */
export function CaseReview({ id, back, inQueue, onDone, onOpenGroup }) {
  const query = useCase(id);
  const moderationCase = query.data;
  const scroller = useRef(null);
  const { seen, choose, sheet } = useCaseDecision(query, {
    onClosed: onDone,
    onOvertaken: () => scroller.current?.scrollTo({ y: 0, animated: false }),
  });
  const moveOn = {
    label: inQueue ? t('queue.next') : t('common.back'),
    onPress: () => onDone([id]),
  };
  const footer =
    moderationCase?.status === 'open' ? (
      <ActionBar actions={actionsFor(moderationCase)} onChoose={choose} />
    ) : (
      moderationCase && inQueue && <Button {...moveOn} />
    );

  return (
    <Screen title={t('caseFile.title')} back={back} footer={footer} scrollRef={scroller}>
      {query.error?.code === 'not_found' ? (
        <StateView
          icon="checkmark-done-outline"
          title={t('caseFile.gone.title')}
          text={t('caseFile.gone.text')}
          action={moveOn}
        />
      ) : (
        <QueryView query={query}>
          {() => (
            <CaseFile
              moderationCase={moderationCase}
              seen={seen}
              onChoose={choose}
              onOpenGroup={onOpenGroup}
            />
          )}
        </QueryView>
      )}
      {sheet}
    </Screen>
  );
}
