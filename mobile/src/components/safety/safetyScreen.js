import { useState } from 'react';
import { Platform } from 'react-native';
import { useBlockMutation } from '../../store';
import { useAnnounce } from '../common/announce';
import { AppText } from '../common/appText';
import { ListRow } from '../common/listRow';
import { Question, Sheet, SheetFrame } from '../common/sheet';
import { showToast } from '../common/toast';
import { ReportForm } from './reportForm';

// A browser's transparent route neither keeps the focus nor closes on Escape; its Modal does both.
const Frame = Platform.OS === 'web' ? Sheet : SheetFrame;

const BLOCK_TEXT =
  "You won't see each other in decks, likes or rooms, and any conversation closes. They aren't told.";

function Menu({ name, onChoose }) {
  return (
    <>
      <ListRow
        icon="flag-outline"
        title={`Report ${name}`}
        text="Ask a moderator to take a look"
        spoken={`Report ${name}`}
        onPress={() => onChoose('report')}
      />
      <ListRow
        danger
        icon="ban-outline"
        title={`Block ${name}`}
        text="Stop seeing each other, everywhere"
        spoken={`Block ${name}`}
        onPress={() => onChoose('block')}
      />
    </>
  );
}

function BlockOffer({ person, onBlocked, ...question }) {
  const [block, { isLoading, error }] = useBlockMutation();

  async function confirm() {
    if ((await block(person.id)).error) return;
    showToast(`${person.displayName} is blocked. You can undo this in Settings.`);
    onBlocked();
  }

  return (
    <Question
      danger
      confirmLabel={`Block ${person.displayName}`}
      busy={isLoading}
      error={error?.message}
      onConfirm={confirm}
      {...question}
    />
  );
}

/** The one sheet for reporting and blocking, from a card, a conversation or a room. */
export default function SafetyScreen({ navigation, route }) {
  const { person, context, refId = null, start = 'menu' } = route.params;
  const [step, setStep] = useState(start);
  const name = person.displayName;
  const title = {
    menu: 'Report or block',
    report: context === 'room' ? 'Report this message' : `Report ${name}`,
    reported: 'Report sent',
    block: `Block ${name}?`,
  }[step];
  useAnnounce(title);

  // An answer can arrive after the sheet was closed by hand.
  const onClose = () => navigation.isFocused() && navigation.goBack();
  // A blocked person's card is gone, and so is any screen that was showing it.
  const onBlocked = context === 'card' ? () => navigation.popTo('Tabs') : onClose;
  const offer = { person, onBlocked, onClose };

  return (
    <Frame visible title={title} onClose={onClose}>
      {step === 'menu' && <Menu name={name} onChoose={setStep} />}
      {step === 'report' && (
        <ReportForm
          subject={{ targetUserId: person.id, context, refId }}
          onSent={() => setStep('reported')}
        />
      )}
      {step === 'reported' && (
        <>
          <AppText>Thank you. A moderator will look, and won&apos;t say who reported.</AppText>
          <BlockOffer
            {...offer}
            text={`You can also block them. ${BLOCK_TEXT}`}
            cancelLabel="Done"
          />
        </>
      )}
      {step === 'block' && <BlockOffer {...offer} text={BLOCK_TEXT} />}
    </Frame>
  );
}
