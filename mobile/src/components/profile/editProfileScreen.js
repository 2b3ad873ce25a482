import { profileForm } from '@left-leaning-dating/rules/schemas';
import { useEffect, useState } from 'react';
import { useSaveProfileMutation } from '../../store';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ErrorText } from '../common/field';
import { LeaveGuard } from '../common/leaveGuard';
import { Screen } from '../common/screen';
import { showToast } from '../common/toast';
import { useForm } from '../common/useForm';
import { useUploads } from './hooks/useUploads';
import { useVoiceClip } from './hooks/useVoiceClip';
import { PhotoGrid } from './photoGrid';
import { AboutFields, BLANK_PROFILE, formTrouble, WishFields } from './profileFields';
import { VoicePanel } from './voicePanel';

const formValues = (profile) =>
  Object.fromEntries(
    Object.entries(BLANK_PROFILE).map(([name, blank]) => [name, profile[name] ?? blank]),
  );

export default function EditProfileScreen({ account, navigation }) {
  const [saveProfile] = useSaveProfileMutation();
  const [saved, setSaved] = useState(false);
  const uploads = useUploads(account.photos.length);
  const voice = useVoiceClip(account);
  const form = useForm({
    initial: formValues(account.profile),
    schema: profileForm,
    onSubmit: saveProfile,
  });
  const unfinished = form.dirty || uploads.items.length > 0 || voice.unfinished;

  async function save() {
    if (!(await form.submit())) return;
    showToast('Profile saved.');
    setSaved(!uploads.items.length && !voice.unfinished);
  }

  // After the render in which the guard has let go.
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  return (
    <Screen
      title="Edit profile"
      footer={
        <>
          <ErrorText>{formTrouble(form)}</ErrorText>
          <Button label="Save" busy={form.busy} onPress={save} />
        </>
      }
    >
      <PhotoGrid photos={account.photos} uploads={uploads} />
      <VoicePanel voice={voice} />
      <AppText variant="heading">About you</AppText>
      <AboutFields form={form} birthDate={account.birthDate} />
      <AppText variant="heading">Looking for</AppText>
      <WishFields form={form} />
      <LeaveGuard when={unfinished} />
    </Screen>
  );
}
