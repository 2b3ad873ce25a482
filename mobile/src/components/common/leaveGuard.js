import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Confirm } from './sheet';

/** Asks before any way back (button, gesture or Android's key) drops unsaved edits. */
export function LeaveGuard({ when }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  return (
    <Confirm
      visible={Boolean(leaving)}
      title="Discard your changes?"
      text="They haven't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      danger
      onConfirm={() => {
        setLeaving(null);
        navigation.dispatch(leaving);
      }}
      onClose={() => setLeaving(null)}
    />
  );
}
