import { OPEN_FILTERS } from '@left-leaning-dating/rules';
import { profileForm } from '@left-leaning-dating/rules/schemas';
import { useState } from 'react';
import { t } from '../../language';
import { usePreference } from '../../store';
import { Button } from '../common/button';
import { ErrorText } from '../common/field';
import { Screen } from '../common/screen';
import { useForm } from '../common/useForm';
import { useFinishSetup } from './hooks/useFinishSetup';
import { usePhotoEdits } from './hooks/usePhotoEdits';
import { useVoiceEdits } from './hooks/useVoiceEdits';
import { PhotoGrid } from './photoGrid';
import { AboutFields, CardFields, WishFields } from './profileFields';
import { BLANK_PROFILE, formTrouble } from './profileValues';
import { AccountMenu } from './setupAccountMenu';
import { DeckChoices, PrivacyChoices } from './setupChoices';
import { StepBand } from './stepBand';
import { VoicePanel } from './voicePanel';

/** In order, each with the fields that it must get right. */
const FIELDS = {
  about: ['displayName', 'gender', 'genderLabel', 'pronouns', 'heightCm', 'state'],
  wishes: ['modes', 'intentions'],
  deck: [],
  card: ['causes', 'answers', 'bio', 'lifestyle'],
  photos: [],
  privacy: [],
};
const STEPS = Object.keys(FIELDS);

const FIRST_CHOICES = { filters: {}, hidden: false, mail: true };

export default function SetupScreen({ account, navigation }) {
  const [draft, setDraft] = usePreference('setupDraft');
  const [choices, setChoices] = usePreference('setupChoices', FIRST_CHOICES);
  const [step, setStep] = usePreference('setupAt', STEPS[0]);
  const [{ stopped, busy, failure }, setAttempt] = useState({});
  const [emailsTyped, setEmailsTyped] = useState(false);
  const photos = usePhotoEdits(account.photos, { atOnce: true });
  const voice = useVoiceEdits(account.voice, { atOnce: true });
  const finish = useFinishSetup();
  const at = STEPS.indexOf(step);
  const last = at === STEPS.length - 1;

  const form = useForm({
    initial: { ...BLANK_PROFILE, ...draft },
    schema: profileForm,
    onChange: setDraft,
    async onSubmit(profile) {
      const answer = await finish(profile, { ...choices, filters });
      const refused = STEPS.find((it) => FIELDS[it].some((name) => answer.error?.fields?.[name]));
      if (refused) setStep(refused);
      return answer;
    },
  });
  const filters = { ...OPEN_FILTERS, states: [form.values.state], ...choices.filters };
  const choose = (changes) => setChoices((now) => ({ ...now, ...changes }));

  const hasPhoto = photos.tiles.some(({ photo }) => photo?.status !== 'rejected');
  const missing =
    (voice.undecided && t('voice.decideFirst')) || (!hasPhoto && t('setup.needsPhoto'));

  const heldBy = { photos: missing, privacy: emailsTyped && t('hideFrom.unsaved') }[step];

  function goTo(next) {
    // The microphone must not stay on out of sight.
    voice.stop();
    setAttempt({});
    setStep(next);
  }

  async function leavePhotos() {
    setAttempt({ busy: true });
    const error = (await photos.save()).error ?? (await voice.save()).error;
    return error ? setAttempt({ failure: error.message }) : goTo(STEPS[at + 1]);
  }

  function goBack() {
    if (emailsTyped) setAttempt({ stopped: true });
    else if (!busy && !form.busy) goTo(STEPS[at - 1]);
  }

  function proceed() {
    if (heldBy) return setAttempt({ stopped: true });
    if (step === 'photos') return leavePhotos();
    if (!last) return form.check(FIELDS[step]) && goTo(STEPS[at + 1]);
    // A photo may have been rejected since its step, and a draft may be older than a rule.
    const faulty = STEPS.find((it) => !form.check(FIELDS[it]) || (it === 'photos' && missing));
    if (!faulty) return form.submit();
    setStep(faulty);
    return setAttempt({ stopped: true });
  }

  return (
    // The key starts each step at its top.
    <Screen
      key={step}
      title={t('setup.title')}
      back={at > 0}
      onBack={at > 0 ? goBack : undefined}
      actions={<AccountMenu navigation={navigation} />}
      footer={
        <>
          <ErrorText>{formTrouble(form) || (stopped && heldBy) || failure}</ErrorText>
          <Button
            label={t(last ? 'setup.finish' : 'common.continue')}
            busy={busy || form.busy}
            onPress={proceed}
          />
        </>
      }
    >
      <StepBand name={t(`setup.steps.${step}`)} current={at} count={STEPS.length} />
      {step === 'about' && <AboutFields form={form} birthDate={account.birthDate} />}
      {step === 'wishes' && <WishFields form={form} />}
      {step === 'deck' && (
        <DeckChoices
          filters={filters}
          onChange={(changes) =>
            setChoices((now) => ({ ...now, filters: { ...now.filters, ...changes } }))
          }
        />
      )}
      {step === 'card' && <CardFields form={form} />}
      {step === 'photos' && <PhotoGrid photos={account.photos} edits={photos} />}
      {step === 'photos' && <VoicePanel voice={voice} />}
      {step === 'privacy' && (
        <PrivacyChoices choices={choices} onChange={choose} onUnsaved={setEmailsTyped} />
      )}
    </Screen>
  );
}
