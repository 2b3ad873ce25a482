import { APP_NAME, LIMITS } from '@left-leaning-dating/rules';
import { useDispatch } from 'react-redux';
import { t } from '../../language';
import { signOut, useConfig, useSession } from '../../store';
import { useAnnounce } from '../common/announce';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { Screen } from '../common/screen';
import { StateView } from '../common/stateView';

export default function BlockedScreen() {
  const dispatch = useDispatch();
  const contact = useConfig().data?.operator.contact;
  const { cause } = useSession();
  const title = t('gate.blocked.title');
  useAnnounce(title);
  return (
    <Screen
      back={false}
      footer={
        <Button
          kind="secondary"
          label={t('gate.blocked.back')}
          onPress={() => dispatch(signOut())}
        />
      }
    >
      <StateView
        icon="hand-left-outline"
        title={title}
        text={t(`gate.blocked.causes.${cause}`, { app: APP_NAME, age: LIMITS.ageMin })}
      >
        {contact ? (
          <AppText variant="label" tone="muted" center selectable>
            {t(cause === 'date' ? 'gate.blocked.wrongDate' : 'gate.blocked.seemsWrong', {
              contact,
            })}
          </AppText>
        ) : null}
      </StateView>
    </Screen>
  );
}
