// No event tells of changes in the queue, so it is read each time that it is shown.
import { SECOND } from '@left-leaning-dating/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { moderationApi } from '../api/moderation';
import { useList, useRead } from './reads';

const { endpoints } = moderationApi;

export const useCaseCounts = (options) =>
  useRead(endpoints.caseCounts, undefined, { fresh: true, ...options });
export const useCase = (id) => useRead(endpoints.case, id, { fresh: true });
export const useCaseGroup = (id) => useRead(endpoints.caseGroup, id, { fresh: true });
export const useCases = (kind, options) => useList(endpoints.cases, kind, options);
export const useHealth = () => useRead(endpoints.health, undefined, { fresh: true });
export const useDecisions = () => useList(endpoints.decisions);

/** Tells the other moderators that this one has the case open, and gives the names of those who also have. */
export function useOtherViewers(id, isOpen) {
  const dispatch = useDispatch();
  const viewing = useIsFocused() && isOpen;
  const { data } = useRead(endpoints.viewCase, id, {
    skip: !viewing,
    pollingInterval: 15 * SECOND,
    refetchOnMountOrArgChange: true,
  });
  useEffect(
    () =>
      viewing ? () => void dispatch(endpoints.leaveCase.initiate(id, { track: false })) : undefined,
    [dispatch, id, viewing],
  );
  return (viewing && data?.openBy) || [];
}
