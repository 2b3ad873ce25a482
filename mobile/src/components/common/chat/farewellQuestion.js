import { useState } from 'react';
import { t } from '../../../language';
import { AppText } from '../appText';
import { Notice } from '../notice';
import { Question } from '../sheet';

/** For a sheet. `onSend` queues the farewell, and resolves to `{error}` where it could not. */
export function FarewellQuestion({ name, cancelLabel, onSend, onClose }) {
  const [{ busy, error }, setAttempt] = useState({});
  async function send() {
    setAttempt({ busy: true });
    const answer = await onSend();
    if (answer.error) setAttempt(answer);
    else onClose();
  }
  return (
    <Question
      text={t('chats.farewell.willRead', { name })}
      confirmLabel={t('chats.farewell.confirm')}
      cancelLabel={cancelLabel}
      busy={busy}
      error={error?.message}
      onConfirm={send}
      onClose={onClose}
    >
      <Notice>{t('chats.farewell.text')}</Notice>
      <AppText tone="soft">{t('chats.farewell.forGood')}</AppText>
    </Question>
  );
}
