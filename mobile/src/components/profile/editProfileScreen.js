import { profileForm } from '@left-leaning-dating/rules/schemas';
import { useRef, useState } from 'react';
import { t } from '../../language';
import { useChangeProfileMutation } from '../../store';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ErrorText } from '../common/field';
import { LeaveGuard } from '../common/leaveGuard';
import { Screen } from '../common/screen';
import { showToast } from '../common/toast';
import { useForm } from '../common/useForm';
import { usePhotoEdits } from './hooks/usePhotoEdits';
import { useVoiceEdits } from './hooks/useVoiceEdits';
import { PhotoGrid } from './photoGrid';
import { AboutFields, CardFields, WishFields } from './profileFields';
import { formTrouble, formValues } from './profileValues';
import { VoicePanel } from './voicePanel';

/** Sends only the fields that were edited here, so a change made on another device stands. */
function useProfileForm(profile) {
  const [changeProfile] = useChangeProfileMutation();
  const [initial] = useState(() => formValues(profile));
  const [typed, saved] = [useRef(initial), useRef(initial)];
  return useForm({
    initial,
    schema: profileForm,
    onChange: (values) => (typed.current = values),
    async onSubmit(parsed) {
      const values = typed.current;
      const edited = Object.keys(values).filter(
        (name) => JSON.stringify(values[name]) !== JSON.stringify(saved.current[name]),
      );
      if (!edited.length) return {};
      // Until the answer comes, nobody knows what the server holds for these.
      saved.current = { ...values, ...Object.fromEntries(edited.map((name) => [name, undefined])) };
      const answer = await changeProfile(
        Object.fromEntries(edited.map((name) => [name, parsed[name]])),
      );
      if (!answer.error) saved.current = values;
      return answer;
    },
  });
}

export default function EditProfileScreen({ account, navigation }) {
  const form = useProfileForm(account.profile);
  const photos = usePhotoEdits(account.photos);
  const voice = useVoiceEdits(account.voice);
  const [{ saving, saved, undecided, failure }, setOutcome] = useState({});
  const unsavedMedia = photos.unsaved || voice.unsaved;

  async function saveMedia() {
    const [forPhotos, forVoice] = [await photos.save(), await voice.save()];
    if (forPhotos.error) return t('profile.edit.photosFailed', { reason: forPhotos.error.message });
    return forVoice.error && t('profile.edit.voiceFailed', { reason: forVoice.error.message });
  }

  async function save() {
    if (voice.undecided) return setOutcome({ undecided: true });
    setOutcome({ saving: true });
    if (!(await form.submit())) return setOutcome({});
    const failure = await saveMedia();
    setOutcome({ saved: !failure, failure });
    if (!failure) showToast(t('profile.edit.saved'));
    else if (!navigation.isFocused()) showToast(failure, { tone: 'danger' });
  }

  // A photo whose answer was lost may have arrived since, and one that failed may have been discarded.
  const stillFailing = (unsavedMedia || voice.problem) && failure;
  const trouble =
    (undecided && voice.undecided && t('voice.decideFirst')) || formTrouble(form) || stillFailing;

  return (
    <Screen
      title={t('profile.edit.title')}
      footer={
        <>
          <ErrorText>{trouble}</ErrorText>
          <Button label={t('common.save')} busy={saving} onPress={save} />
        </>
      }
    >
      <PhotoGrid photos={account.photos} edits={photos} />
      <VoicePanel voice={voice} />
      <AppText variant="heading">{t('setup.steps.about')}</AppText>
      <AboutFields form={form} birthDate={account.birthDate} />
      <AppText variant="heading">{t('setup.steps.wishes')}</AppText>
      <WishFields form={form} />
      <AppText variant="heading">{t('setup.steps.card')}</AppText>
      <CardFields form={form} />
      <LeaveGuard when={form.dirty || unsavedMedia} saving={saving} done={saved && form.done} />
    </Screen>
  );
}
