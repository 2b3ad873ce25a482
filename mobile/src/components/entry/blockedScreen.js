import { APP_NAME, LIMITS } from '@left-leaning-dating/rules';
import { useDispatch } from 'react-redux';
import { signOut, useConfig, useSession } from '../../store';
import { useAnnounce } from '../common/announce';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { Screen } from '../common/screen';
import { StateView } from '../common/stateView';

const TITLE = "We can't make you an account";
const UNDERAGE = {
  text: `${APP_NAME} is only for people aged ${LIMITS.ageMin} and over. Thank you for being honest. We made no profile, and did not keep your date of birth.`,
  doubt: 'If you gave the wrong date by mistake',
};
const BARRED = {
  text: `This email can't be used here. Either it was given with an age under ${LIMITS.ageMin}, or its account was suspended.`,
  doubt: 'If that seems wrong',
};

export default function BlockedScreen() {
  const dispatch = useDispatch();
  const contact = useConfig().data?.operator.contact;
  const { text, doubt } = useSession().phase === 'barred' ? BARRED : UNDERAGE;
  useAnnounce(TITLE);
  return (
    <Screen
      back={false}
      footer={
        <Button kind="secondary" label="Back to the start" onPress={() => dispatch(signOut())} />
      }
    >
      <StateView icon="hand-left-outline" title={TITLE} text={text}>
        {contact ? (
          <AppText variant="label" tone="muted" center selectable>
            {doubt}, contact {contact}.
          </AppText>
        ) : null}
      </StateView>
    </Screen>
  );
}
