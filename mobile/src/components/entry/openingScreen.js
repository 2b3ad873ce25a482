import { useDispatch } from 'react-redux';
import { t } from '../../language';
import { signOut, useAccount } from '../../store';
import { Button } from '../common/button';
import { Screen } from '../common/screen';
import { QueryView } from '../common/stateView';

/** Shown until the account is known: navigation replaces it as soon as there is one. */
export default function OpeningScreen() {
  const dispatch = useDispatch();
  const account = useAccount();
  const wayOut = (
    <Button
      kind="ghost"
      label={t('settings.account.signOut')}
      onPress={() => dispatch(signOut())}
    />
  );
  return (
    <Screen back={false} footer={account.error && wayOut}>
      <QueryView query={account}>{() => null}</QueryView>
    </Screen>
  );
}
