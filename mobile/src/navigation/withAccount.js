import { useAccount } from '../store';

/** Hands a screen the member's `account`, and takes the screen down the moment that it is gone. */
export function withAccount(Screen) {
  return function WithAccount(props) {
    const account = useAccount().data;
    return account ? <Screen account={account} {...props} /> : null;
  };
}
