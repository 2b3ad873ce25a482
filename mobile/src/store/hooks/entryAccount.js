import { entryAccountApi } from '../api/entryAccount';
import { useList } from './reads';

const { hiddenFrom, sessions } = entryAccountApi.endpoints;

export const useSessions = () => useList(sessions);

/** The props of `HideFromList`. */
export function useHideFrom() {
  const [onAdd] = entryAccountApi.useHideFromMutation();
  const [onRemove] = entryAccountApi.useStopHidingMutation();
  return { list: useList(hiddenFrom), onAdd, onRemove };
}
