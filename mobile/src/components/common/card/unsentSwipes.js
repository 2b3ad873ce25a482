import { t } from '../../../language';
import { ActionNotice } from '../actionNotice';
import { StuckNotice } from '../stuckNotice';

/** Takes the result of `useSwipes`. Refusals show one at a time, ahead of what may still go. */
export function UnsentSwipes({ swipes }) {
  const { unsent, stuck, retry, cancel, discard } = swipes;
  if (!unsent.length) return null;
  if (stuck) return <StuckNotice {...swipes} />;

  const [refused, failed, waiting] = ['refused', 'failed', 'waiting'].map((status) =>
    unsent.filter((item) => item.status === status),
  );
  const about = ({ action, person, status, error }, count) =>
    t(`swipes.unsent.${status}.${action}`, {
      name: person.displayName,
      reason: error?.message,
      count,
    });

  if (refused.length) {
    return (
      <ActionNotice
        tone="danger"
        text={about(refused[0])}
        label={t('swipes.unsent.dismiss')}
        onPress={() => discard(refused[0].clientId)}
      />
    );
  }
  return (
    <>
      {failed.length > 0 && (
        <ActionNotice text={about(failed[0])} label={t('outbox.status.failed')} onPress={retry} />
      )}
      {waiting.length > 0 && (
        <ActionNotice
          text={about(waiting.at(-1), waiting.length)}
          label={t('common.cancel')}
          onPress={() => cancel(waiting.at(-1).clientId)}
        />
      )}
    </>
  );
}
