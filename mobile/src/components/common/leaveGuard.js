import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { t } from '../../language';
import { Confirm } from './sheet';

/**
 * Asks before any way back (button, gesture or Android's key) drops edits: `when` there are some.
 * While `saving`, going back waits for the outcome, and a failure keeps the screen and its error.
 * Once `done`, with nothing left unsaved, it closes its own screen and never another.
 */
export function LeaveGuard({ when, saving = false, done = false }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  const held = when || saving;
  usePreventRemove(held, ({ data }) => setLeaving({ action: data.action, waiting: saving }));
  if (leaving?.waiting && !saving && when) setLeaving(null);

  // After the render in which the guard has let go.
  useEffect(() => {
    if (held) return;
    if (leaving) navigation.dispatch(leaving.action);
    else if (done && navigation.isFocused()) navigation.goBack();
  }, [held, leaving, done, navigation]);

  const words = saving
    ? {
        title: t('controls.saving.title'),
        text: t('controls.saving.text'),
        confirmLabel: t('controls.saving.leave'),
        cancelLabel: t('controls.saving.stay'),
      }
    : {
        title: t('controls.discard.title'),
        text: t('controls.discard.text'),
        confirmLabel: t('controls.discard.leave'),
        cancelLabel: t('controls.discard.stay'),
      };
  return (
    <Confirm
      visible={held && Boolean(leaving)}
      {...words}
      danger={!saving}
      onConfirm={() => {
        setLeaving(null);
        navigation.dispatch(leaving.action);
      }}
      onClose={() => setLeaving(null)}
    />
  );
}
