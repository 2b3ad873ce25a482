import { useNavigation } from '@react-navigation/native';
import { formatDate, t } from '../../language';
import { useAccount, useCancelEmailChangeMutation, usePreference } from '../../store';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ErrorText } from '../common/field';
import { Sheet } from '../common/sheet';
import { showToast } from '../common/toast';

/** Tells each device, once, of a change of email that is waiting: whoever began it may be a thief. */
export default function EmailChangeWatch() {
  const navigation = useNavigation();
  const change = useAccount().data?.emailChange;
  const [known, markKnown] = usePreference('emailChangeKnown');
  const [asked] = usePreference('emailAsked', null);
  const [cancel, { isLoading, error }] = useCancelEmailChangeMutation();
  if (!change || change.dueAt === known || change.email === asked?.email) return null;

  async function stop() {
    if ((await cancel()).error) return;
    showToast(t('emailChange.cancelled'));
    navigation.navigate('Devices');
  }

  const accept = () => markKnown(change.dueAt);
  return (
    <Sheet visible title={t('emailChange.waitingTitle')} onClose={accept}>
      <AppText tone="soft">
        {t('emailChange.warning', { email: change.email, when: formatDate(change.dueAt) })}
      </AppText>
      <ErrorText>{error?.message}</ErrorText>
      <Button label={t('emailChange.cancel')} busy={isLoading} onPress={stop} />
      <Button kind="ghost" label={t('emailChange.itWasMe')} onPress={accept} />
    </Sheet>
  );
}
