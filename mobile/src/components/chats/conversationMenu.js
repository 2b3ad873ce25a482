import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { t } from '../../language';
import { queueFarewell, useRemoveMatchMutation } from '../../store';
import { FarewellQuestion } from '../common/chat/farewellQuestion';
import { IconButton } from '../common/iconButton';
import { ListRow } from '../common/listRow';
import { Question, Sheet } from '../common/sheet';

function Farewell({ match, onClose }) {
  const dispatch = useDispatch();
  return (
    <FarewellQuestion
      name={match.person.displayName}
      cancelLabel={t('chats.farewell.cancel')}
      onSend={() => dispatch(queueFarewell(match.id))}
      onClose={onClose}
    />
  );
}

function Removal({ match, onClose }) {
  const navigation = useNavigation();
  const [remove, { isLoading, error }] = useRemoveMatchMutation();
  async function confirm() {
    const answer = await remove(match.id);
    if (!answer.error && navigation.isFocused()) navigation.goBack();
  }
  return (
    <Question
      danger
      text={t('chats.remove.text')}
      confirmLabel={t('chats.remove.confirm')}
      busy={isLoading}
      error={error?.message}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}

function Choices({ match, open, onStep, onClose }) {
  const navigation = useNavigation();
  const { id, displayName } = match.person;
  const leaveFor = (screen, params) => () => {
    onClose();
    navigation.navigate(screen, params);
  };
  const safety = { person: { id, displayName }, context: 'conversation', refId: match.id };
  return (
    <>
      <ListRow
        icon="shield-checkmark-outline"
        title={t('meeting.title')}
        text={t('meeting.summary')}
        onPress={leaveFor('MeetingUp', { matchId: match.id, name: open ? displayName : '' })}
      />
      {open && (
        <ListRow
          icon="hand-left-outline"
          title={t('chats.menu.farewell')}
          text={t('chats.menu.farewellText')}
          onPress={() => onStep('farewell')}
        />
      )}
      <ListRow
        icon="flag-outline"
        title={t('chats.menu.report')}
        onPress={leaveFor('Safety', { ...safety, start: 'report', blocked: match.blocked })}
      />
      {!match.blocked && (
        <ListRow
          danger
          icon="ban-outline"
          title={t('chats.menu.block')}
          onPress={leaveFor('Safety', { ...safety, start: 'block' })}
        />
      )}
      {match.state === 'closed' && (
        <ListRow
          danger
          icon="trash-outline"
          title={t('chats.menu.remove')}
          onPress={() => onStep('remove')}
        />
      )}
    </>
  );
}

const STEPS = {
  menu: { Content: Choices },
  farewell: { Content: Farewell, title: 'chats.farewell.title' },
  remove: { Content: Removal, title: 'chats.remove.title' },
};

/** The steps share one sheet: iOS will not present a modal while another is being dismissed. */
export function ConversationMenu({ match, open }) {
  const [step, setStep] = useState(null);
  const close = () => setStep(null);
  // The other person may close the conversation while the farewell is being considered.
  const { Content, title } = STEPS[!step || (step === 'farewell' && !open) ? 'menu' : step];

  function show() {
    Keyboard.dismiss();
    setStep('menu');
  }

  return (
    <>
      <IconButton icon="ellipsis-vertical" label={t('chats.menu.label')} onPress={show} />
      <Sheet
        visible={step !== null}
        title={title ? t(title) : match.person.displayName}
        onClose={close}
      >
        <Content match={match} open={open} onStep={setStep} onClose={close} />
      </Sheet>
    </>
  );
}
