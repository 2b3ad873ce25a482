import { DEFAULT_LANGUAGE } from '@left-leaning-dating/rules';
import { useEffect, useEffectEvent } from 'react';
import { useReader } from '../../language';
import { useAccount, useChangeProfileMutation, useOffline } from '../../store';

/** Draws nothing. It tells the server the language in use, which mail then follows. */
export default function LanguageWatch() {
  const { language } = useReader();
  const offline = useOffline();
  const known = useAccount().data?.profile?.language ?? DEFAULT_LANGUAGE;
  const [changeProfile] = useChangeProfileMutation();

  // Not when the profile changes: two open devices would overwrite each other without end.
  const tell = useEffectEvent(() => known !== language && changeProfile({ language }));
  useEffect(() => {
    if (!offline) tell();
  }, [language, offline]);
  return null;
}
