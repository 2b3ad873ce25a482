import { FAREWELL_TEXT } from '@left-leaning-dating/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { queueFarewell } from '../../store';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ErrorText } from '../common/field';
import { IconButton } from '../common/iconButton';
import { ListRow } from '../common/listRow';
import { Notice } from '../common/notice';
import { Sheet } from '../common/sheet';

function Farewell({ match, onDone }) {
  const dispatch = useDispatch();
  const [{ busy, error }, setAttempt] = useState({});
  async function send() {
    setAttempt({ busy: true });
    const answer = await dispatch(queueFarewell(match.id));
    if (answer.error) setAttempt(answer);
    else onDone();
  }
  return (
    <>
      <AppText tone="soft">{`${match.person.displayName} will read:`}</AppText>
      <Notice>{FAREWELL_TEXT}</Notice>
      <AppText tone="soft">This closes the conversation for both of you, for good.</AppText>
      <ErrorText>{error?.message}</ErrorText>
      <Button label="Send and close" busy={busy} onPress={send} />
      <Button label="Keep talking" kind="ghost" onPress={onDone} />
    </>
  );
}

/** Both steps share one sheet: iOS will not present a modal while another is being dismissed. */
export function ConversationMenu({ match, open }) {
  const navigation = useNavigation();
  const [step, setStep] = useState(null);
  const close = () => setStep(null);
  const { id, displayName } = match.person;
  const sayingFarewell = open && step === 'farewell';

  function show() {
    Keyboard.dismiss();
    setStep('menu');
  }

  const toSafety = (start) => () => {
    close();
    navigation.navigate('Safety', {
      person: { id, displayName },
      context: 'conversation',
      refId: match.id,
      start,
    });
  };

  return (
    <>
      <IconButton icon="ellipsis-vertical" label="Conversation menu" onPress={show} />
      <Sheet
        visible={step !== null}
        title={sayingFarewell ? 'Send a farewell?' : displayName}
        onClose={close}
      >
        {sayingFarewell ? (
          <Farewell match={match} onDone={close} />
        ) : (
          <>
            {open && (
              <ListRow
                icon="hand-left-outline"
                title="Send farewell"
                text="A polite note that closes the conversation"
                onPress={() => setStep('farewell')}
              />
            )}
            <ListRow icon="flag-outline" title="Report" onPress={toSafety('report')} />
            <ListRow icon="ban-outline" title="Block" danger onPress={toSafety('block')} />
          </>
        )}
      </Sheet>
    </>
  );
}
