import { reasonsSuggestedBy } from '@left-leaning-dating/rules';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { formatList, t } from '../../language';
import { useCaseGroup, useDecideTogetherMutation, useOtherViewers } from '../../store';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { Notice } from '../common/notice';
import { Screen } from '../common/screen';
import { QueryView, StateView } from '../common/stateView';
import { showToast } from '../common/toast';
import { ActionBar } from './actionBar';
import { actionsForGroup } from './caseActions';
import { isEstablished, openBy } from './caseWords';
import { GroupMember } from './groupMember';
import { useDecisionSheet } from './useDecisionSheet';

const counted = (items) => Object.fromEntries(items.map((it) => [it.id, it.reportCount]));

/**
 * The ticked cases, each with the number of reports that it had when it was ticked. One that joins
 * later starts unticked, and so does one about age, which deserves reading.
 */
function useTicks({ data, isFetching }) {
  const [ticks, setTicks] = useState(null);
  if (!ticks && data && !isFetching) setTicks(counted(data.items.filter((it) => !it.underage)));
  const tick = useCallback(
    ({ id, reportCount }, on) =>
      setTicks((all) => ({ ...all, [id]: on ? reportCount : undefined })),
    [],
  );
  return { ticks: ticks ?? {}, tick, tickOnly: (items) => setTicks(counted(items)) };
}

const namesOf = (items) => formatList(items.map((it) => it.targetName));

function WhoIsIn({ items, chosen }) {
  const leftOut = items.filter((it) => !chosen.includes(it));
  const established = chosen.filter(isEstablished);
  return (
    <>
      {established.length > 0 && (
        <Notice tone="danger" title={t('group.includesEstablished', { count: established.length })}>
          {namesOf(established)}
        </Notice>
      )}
      {leftOut.length > 0 && (
        <Notice tone="success" title={t('group.leftOut', { count: leftOut.length })}>
          {namesOf(leftOut)}
        </Notice>
      )}
    </>
  );
}

function suggestedReason(chosen) {
  const [reason] = reasonsSuggestedBy(chosen.flatMap((it) => it.reasons));
  return reason === 'other' && chosen[0]?.kind === 'report' ? 'spam' : reason;
}

/** The open cases that share a text or a picture with the case `id`. Its props are those of a CaseReview. */
export function GroupReview({ id, back, inQueue, onDone }) {
  const navigation = useNavigation();
  const query = useCaseGroup(id);
  const { items = [], total } = query.data ?? {};
  const others = useOtherViewers(id, items.length > 0);
  const [decideTogether] = useDecideTogetherMutation();
  const { ticks, tick, tickOnly } = useTicks(query);
  const { choice, choose, finish, draw } = useDecisionSheet();
  const chosen = items.filter((it) => ticks[it.id] !== undefined);
  const onOpen = useCallback((id) => navigation.push('Case', { id }), [navigation]);

  async function onSubmit(typed) {
    // They were decided meanwhile, perhaps by this very request, whose answer was lost.
    if (chosen.length === 0) return finish();
    const cases = chosen.map(({ id, sharedIds }) => ({
      id,
      reportCount: ticks[id],
      contentIds: sharedIds,
    }));
    const answer = await decideTogether({ action: choice.action, ...typed, cases }).unwrap();
    const refusals = answer.items.filter((it) => it.error);
    const count = refusals.filter(({ error }) => error.code !== 'already_decided').length;
    if (count) {
      tickOnly([]);
      showToast(t('group.someRefused', { count }), { tone: 'danger' });
    } else {
      showToast(
        refusals.length
          ? t('group.decidedBefore', { count: refusals.length })
          : t('group.decided', { count: cases.length }),
      );
      await onDone(cases.map((it) => it.id));
    }
    finish();
  }

  const footer = items.length > 0 && (
    <>
      <AppText variant="label" tone="soft" center>
        {t('group.chosen', { chosen: chosen.length, shown: items.length })}
      </AppText>
      <ActionBar
        actions={actionsForGroup(items[0].kind)}
        disabled={chosen.length === 0}
        onChoose={(it) => choose({ ...it, count: chosen.length })}
      />
    </>
  );

  const members = () => (
    <>
      {others.length > 0 && <Notice icon="eye-outline">{openBy(others)}</Notice>}
      <AppText tone="soft">{t('group.intro')}</AppText>
      {total > items.length && <Notice>{t('group.firstOf', { shown: items.length })}</Notice>}
      <Button
        compact
        kind="secondary"
        label={chosen.length ? t('group.tickNone') : t('group.tickAll')}
        onPress={() => tickOnly(chosen.length ? [] : items)}
      />
      {items.map((it, at) => (
        <GroupMember
          repeated={it.excerpt === items[at - 1]?.excerpt}
          key={it.id}
          moderationCase={it}
          chosen={chosen.includes(it)}
          onTick={tick}
          onOpen={onOpen}
        />
      ))}
    </>
  );

  const gone = query.error?.code === 'not_found' || (query.data && items.length === 0);
  return (
    <Screen title={t('group.title')} back={back} footer={footer}>
      {gone ? (
        <StateView
          icon="checkmark-done-outline"
          title={t('caseFile.gone.title')}
          text={t('group.gone')}
          action={{
            label: inQueue ? t('queue.next') : t('common.back'),
            onPress: () => onDone([id]),
          }}
        />
      ) : (
        <QueryView query={query}>{members}</QueryView>
      )}
      {choice &&
        draw({
          count: choice.count,
          initial: choice.reasons && { reason: suggestedReason(chosen) },
          onSubmit,
          children: () => <WhoIsIn items={items} chosen={chosen} />,
        })}
    </Screen>
  );
}
