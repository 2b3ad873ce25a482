import { APP_NAME, LIMITS } from '@left-leaning-dating/rules';
import { useDispatch } from 'react-redux';
import { signOut, useConfig } from '../../store';
import { useAnnounce } from '../common/announce';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { Screen } from '../common/screen';
import { StateView } from '../common/stateView';

const TITLE = "We can't make you an account";

export default function BlockedScreen() {
  const dispatch = useDispatch();
  const contact = useConfig().data?.operator.contact;
  useAnnounce(TITLE);
  return (
    <Screen
      back={false}
      footer={
        <Button kind="secondary" label="Back to the start" onPress={() => dispatch(signOut())} />
      }
    >
      <StateView
        icon="hand-left-outline"
        title={TITLE}
        text={`${APP_NAME} is only for people aged ${LIMITS.ageMin} and over. Thank you for being honest. We made no profile, and did not keep your date of birth.`}
      >
        {contact ? (
          <AppText variant="label" tone="muted" center selectable>
            If you gave the wrong date by mistake, contact {contact}.
          </AppText>
        ) : null}
      </StateView>
    </Screen>
  );
}
