import { useState } from 'react';
import { t } from '../../language';
import { useHideFrom } from '../../store';
import { HideFromList } from '../common/hideFromList';
import { LeaveGuard } from '../common/leaveGuard';
import { Screen } from '../common/screen';

export default function HideFromScreen() {
  const [unsaved, setUnsaved] = useState(false);
  return (
    <Screen title={t('hideFrom.title')}>
      <HideFromList {...useHideFrom()} onUnsaved={setUnsaved} />
      <LeaveGuard when={unsaved} />
    </Screen>
  );
}
