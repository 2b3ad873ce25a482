import { SECOND } from '@left-leaning-dating/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { t } from '../../../language';
import { showToast, toastOutcome } from '../toast';

// One that waited in the outbox for longer is no longer on the member's mind.
const RECENT = 10 * SECOND;

let offeredId;

/**
 * Left means like, against most people's habit. So once the server has a swipe that made no match, a
 * toast offers to take it back. Takes the result of `useSwipes`; `onUndone` is given the person's id.
 */
export function useSwipeUndo({ latest, takeBack }, onUndone) {
  const inView = useIsFocused();
  useEffect(() => {
    if (!inView || !latest || latest.swipeId === offeredId) return;
    offeredId = latest.swipeId;
    if (Date.now() - latest.queuedAt > RECENT) return;
    const { action, name, personId } = latest;
    async function onPress() {
      if (await toastOutcome(takeBack(latest), t(`swipes.undone.${action}`, { name })))
        onUndone?.(personId);
    }
    showToast(t(`swipes.done.${action}`, { name }), {
      action: { label: t('swipes.undo'), onPress },
    });
  });
}
