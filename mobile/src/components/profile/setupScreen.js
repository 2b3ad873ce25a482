import { OPEN_FILTERS } from '@left-leaning-dating/rules';
import { profileForm } from '@left-leaning-dating/rules/schemas';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { t } from '../../language';
import { signOut, usePreference } from '../../store';
import { Button } from '../common/button';
import { ErrorText } from '../common/field';
import { IconButton } from '../common/iconButton';
import { ListRow } from '../common/listRow';
import { Screen } from '../common/screen';
import { Sheet } from '../common/sheet';
import { useForm } from '../common/useForm';
import { useFinishSetup } from './hooks/useFinishSetup';
import { usePhotoEdits } from './hooks/usePhotoEdits';
import { useVoiceEdits } from './hooks/useVoiceEdits';
import { PhotoGrid } from './photoGrid';
import { AboutFields, CardFields, WishFields } from './profileFields';
import { BLANK_PROFILE, formTrouble } from './profileValues';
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

function AccountMenu({ navigation }) {
  const dispatch = useDispatch();
  const [open, setOpen] = useState(false);
  function openDeletion() {
    setOpen(false);
    navigation.navigate('DeleteAccount');
  }
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('setup.account.options')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('setup.account.title')} onClose={() => setOpen(false)}>
        <ListRow
          icon="log-out-outline"
          title={t('setup.account.signOut')}
          text={t('setup.account.signOutHint')}
          right={null}
          onPress={() => dispatch(signOut())}
        />
        <ListRow
          danger
          icon="trash-outline"
          title={t('setup.account.delete')}
          onPress={openDeletion}
        />
      </Sheet>
    </>
  );
}

export default function SetupScreen({ account, navigation }) {
  const [draft, setDraft] = usePreference('setupDraft');
  const [choices, setChoices] = usePreference('setupChoices', FIRST_CHOICES);
  const [step, setStep] = usePreference('setupAt', STEPS[0]);
  const [{ stopped, busy, failure }, setAttempt] = useState({});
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

  function goTo(next) {
    // The microphone must not stay on out of sight.
    voice.stop();
    setAttempt({});
    setStep(next);
  }

  async function leavePhotos() {
    if (missing) return setAttempt({ stopped: true });
    setAttempt({ busy: true });
    const error = (await photos.save()).error ?? (await voice.save()).error;
    return error ? setAttempt({ failure: error.message }) : goTo(STEPS[at + 1]);
  }

  function proceed() {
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
      onBack={at > 0 ? () => busy || form.busy || goTo(STEPS[at - 1]) : undefined}
      actions={<AccountMenu navigation={navigation} />}
      footer={
        <>
          <ErrorText>
            {formTrouble(form) || (stopped && step === 'photos' && missing) || failure}
          </ErrorText>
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
      {step === 'privacy' && <PrivacyChoices choices={choices} onChange={choose} />}
    </Screen>
  );
}
