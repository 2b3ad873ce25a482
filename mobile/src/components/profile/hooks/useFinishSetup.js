import { MODES } from '@left-leaning-dating/rules';
import { currentLanguage } from '../../../language';
import { usePreference, useSaveFiltersMutation, useSaveProfileMutation } from '../../../store';

/**
 * Gives `finish(profile, {filters, hidden, mail})`. The profile goes last: until it is stored the member
 * is dealt to nobody and spends no card. A mode that is off gets the filters too, for when it is turned on.
 */
export function useFinishSetup() {
  const [saveFilters] = useSaveFiltersMutation();
  const [saveProfile] = useSaveProfileMutation();
  const [, setOfferLocation] = usePreference('offerLocation');
  return async (profile, { filters, ...settings }) => {
    const answers = await Promise.all(MODES.map((mode) => saveFilters({ mode, ...filters })));
    const failed = answers.find(({ error }) => error);
    if (failed) return failed;
    // First, since the set-up screen is gone as soon as the profile is there.
    setOfferLocation(true);
    return saveProfile({ ...profile, ...settings, language: currentLanguage() });
  };
}
