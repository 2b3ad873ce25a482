import { profileForm } from '@left-leaning-dating/rules/schemas';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { signOut, usePreference, useSaveProfileMutation } from '../../store';
import { Button } from '../common/button';
import { ErrorText } from '../common/field';
import { IconButton } from '../common/iconButton';
import { ListRow } from '../common/listRow';
import { Screen } from '../common/screen';
import { Sheet } from '../common/sheet';
import { useForm } from '../common/useForm';
import { useUploads } from './hooks/useUploads';
import { useVoiceClip } from './hooks/useVoiceClip';
import { PhotoGrid } from './photoGrid';
import {
  ABOUT_FIELDS,
  AboutFields,
  BLANK_PROFILE,
  formTrouble,
  WISH_FIELDS,
  WishFields,
} from './profileFields';
import { StepBand } from './stepBand';
import { VoicePanel } from './voicePanel';

const STEPS = [
  { name: 'About you', fields: ABOUT_FIELDS },
  { name: 'Looking for', fields: WISH_FIELDS },
  { name: 'Photos', fields: [] },
];

function reasonToWait(photos, uploads, voice) {
  if (uploads.items.length) return 'A photo has not been sent yet.';
  if (voice.unfinished) return 'Your voice clip has not been saved yet.';
  const usable = photos.some((photo) => photo.status !== 'rejected');
  return usable ? null : 'Add a photo to finish.';
}

export default function SetupScreen({ account, navigation }) {
  const dispatch = useDispatch();
  const [saveProfile] = useSaveProfileMutation();
  const [draft, setDraft] = usePreference('setupDraft', BLANK_PROFILE);
  const [step, setStep] = usePreference('setupStep', 0);
  const [, setOfferLocation] = usePreference('offerLocation');
  const [menuOpen, setMenuOpen] = useState(false);
  const [triedToFinish, setTriedToFinish] = useState(false);
  const uploads = useUploads(account.photos.length);
  const voice = useVoiceClip(account);
  const last = step === STEPS.length - 1;
  const waiting = last && reasonToWait(account.photos, uploads, voice);

  const form = useForm({
    initial: draft,
    schema: profileForm,
    onChange: setDraft,
    async onSubmit(profile) {
      // First, since this screen is gone as soon as the profile is there.
      setOfferLocation(true);
      const answer = await saveProfile(profile);
      const refused = STEPS.findIndex(({ fields }) =>
        fields.some((name) => answer.error?.fields?.[name]),
      );
      if (refused >= 0) setStep(refused);
      return answer;
    },
  });

  function proceed() {
    setTriedToFinish(last);
    if (last) return waiting || form.submit();
    return form.check(STEPS[step].fields) && setStep(step + 1);
  }

  function stepBack() {
    // The microphone must not stay on out of sight.
    voice.stop();
    setStep(step - 1);
  }

  function openDeletion() {
    setMenuOpen(false);
    navigation.navigate('DeleteAccount');
  }

  return (
    // The key starts each step at its top.
    <Screen
      key={step}
      title="Your profile"
      back={step > 0}
      onBack={step > 0 ? stepBack : undefined}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label="Account options"
          onPress={() => setMenuOpen(true)}
        />
      }
      footer={
        <>
          <ErrorText>{(triedToFinish && waiting) || formTrouble(form)}</ErrorText>
          <Button label={last ? 'Finish' : 'Continue'} busy={form.busy} onPress={proceed} />
        </>
      }
    >
      <StepBand names={STEPS.map(({ name }) => name)} current={step} />
      {step === 0 && <AboutFields form={form} birthDate={account.birthDate} />}
      {step === 1 && <WishFields form={form} />}
      {last && <PhotoGrid photos={account.photos} uploads={uploads} />}
      {last && <VoicePanel voice={voice} />}
      <Sheet visible={menuOpen} title="Account" onClose={() => setMenuOpen(false)}>
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          text="Your answers so far will be cleared."
          right={null}
          onPress={() => dispatch(signOut())}
        />
        <ListRow danger icon="trash-outline" title="Delete account" onPress={openDeletion} />
      </Sheet>
    </Screen>
  );
}
