import { useChangeProfileMutation } from '../../../store';

/** Props for a control that saves one profile field. It moves at once, and back if that fails. */
export function useProfileSetting(profile, name) {
  const [changeProfile, { isLoading, originalArgs, error }] = useChangeProfileMutation();
  return {
    value: isLoading ? originalArgs[name] : profile[name],
    error: error && (error.fields?.[name] ?? error.message),
    onChange: (value) => changeProfile({ [name]: value }),
  };
}
