import { reasonsSuggestedBy } from '@left-leaning-dating/rules';
import { useState } from 'react';
import { localError, t } from '../../language';
import { useDecideCaseMutation, useReverseDecisionMutation } from '../../store';
import { CheckRow } from '../common/checkRow';
import { Labelled } from '../common/field';
import { Notice } from '../common/notice';
import { showToast } from '../common/toast';
import { namedContent, outcomeOf } from './caseWords';
import { useDecisionSheet } from './useDecisionSheet';

const NOTHING_CHOSEN = localError('invalid', 'staffErrors.chooseContent');

// After these the case is no longer the one that the sheet was opened on.
const OVERTAKEN = ['case_changed', 'already_decided', 'not_found'];

const ContentChoice = ({ content, value, onChange, error }) => (
  <Labelled label={t('decide.what')} error={error}>
    {content.map(({ id, name, text }) => (
      <CheckRow
        key={id}
        label={text ? t('caseFile.namedText', { name, text }) : name}
        value={value.includes(id)}
        onChange={(on) => onChange(on ? [...value, id] : value.filter((it) => it !== id))}
      />
    ))}
  </Labelled>
);

/** The reports that were there when the case was first read, and how many of all have been shown since. */
function useSeenReports({ data, isFetching }) {
  const [seen, setSeen] = useState(null);
  if (!seen && data && !isFetching)
    setSeen({ first: data.reports.map(({ id }) => id), count: data.reportCount });
  return {
    count: seen?.count ?? data?.reportCount,
    isNew: ({ id }) => Boolean(seen) && !seen.first.includes(id),
    catchUp: ({ reportCount }) => setSeen((before) => before && { ...before, count: reportCount }),
  };
}

/** Deciding the case that `query` reads. `onClosed` may take its time, and the sheet waits for it. */
export function useCaseDecision(query, { onClosed, onOvertaken }) {
  const moderationCase = query.data;
  const [decide] = useDecideCaseMutation();
  const [reverse] = useReverseDecisionMutation();
  const seen = useSeenReports(query);
  const { choice, choose, close, finish, draw } = useDecisionSheet();

  async function overtaken(error) {
    const { data } = await query.refetch();
    if (data && error.code === 'case_changed') seen.catchUp(data);
    else if (error.code === 'already_decided') showToast(error.message, { tone: 'danger' });
    close();
    onOvertaken();
  }

  async function onSubmit(typed) {
    // With none named, the server would remove the very messages that were just unticked.
    if (typed.contentIds?.length === 0) return { error: NOTHING_CHOSEN };
    const { action, decisionId, contentId } = choice;
    const keepOpen = Boolean(contentId);
    const { data, error } = await (decisionId
      ? reverse({ id: decisionId, ...typed })
      : decide({ id: moderationCase.id, action, keepOpen, reportCount: seen.count, ...typed }));
    if (error) return OVERTAKEN.includes(error.code) ? overtaken(error) : { error };
    showToast(outcomeOf(data));
    await (data.caseId === moderationCase.id && !keepOpen && !choice.inHistory
      ? onClosed([moderationCase.id])
      : query.refetch());
    finish();
  }

  function drawSheet() {
    const content = namedContent(moderationCase.content).filter((item) => !item.removed);
    const single = content.find(({ id }) => id === choice.contentId);
    const reportedIds = content.filter((item) => item.reported).map(({ id }) => id);
    return draw({
      initial: {
        ...(choice.reasons && { reason: reasonsSuggestedBy(moderationCase.reasons)[0] }),
        ...(choice.choosesContent && { contentIds: reportedIds }),
        ...(choice.contentId && { contentIds: [choice.contentId] }),
      },
      onSubmit,
      children: (form) =>
        choice.choosesContent ? (
          <ContentChoice content={content} {...form.choice('contentIds')} />
        ) : (
          single && (
            <Notice tone="danger" title={single.name}>
              {single.text}
            </Notice>
          )
        ),
    });
  }

  return { seen, choose, sheet: choice && moderationCase && drawSheet() };
}
