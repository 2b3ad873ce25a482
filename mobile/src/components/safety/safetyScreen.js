import { useState } from 'react';
import { Platform } from 'react-native';
import { t } from '../../language';
import { useAccount, useBlockMutation } from '../../store';
import { useAnnounce } from '../common/announce';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ListRow } from '../common/listRow';
import { Question, Sheet, SheetFrame } from '../common/sheet';
import { showToast } from '../common/toast';
import { ReportForm } from './reportForm';
import { SpotDecision, StaffMenu } from './staffSteps';

// A browser's transparent route neither keeps the focus nor closes on Escape; its Modal does both.
const Frame = Platform.OS === 'web' ? Sheet : SheetFrame;

function Menu({ name, onChoose }) {
  return (
    <>
      <ListRow
        icon="flag-outline"
        title={t('report.person', { name })}
        text={t('report.about')}
        spoken={t('report.person', { name })}
        onPress={() => onChoose('report')}
      />
      <ListRow
        danger
        icon="ban-outline"
        title={t('report.block.label', { name })}
        text={t('report.block.about')}
        spoken={t('report.block.label', { name })}
        onPress={() => onChoose('block')}
      />
    </>
  );
}

function BlockOffer({ person, onBlocked, ...question }) {
  const [block, { isLoading, error }] = useBlockMutation();

  async function confirm() {
    if ((await block(person.id)).error) return;
    showToast(t('report.block.done', { name: person.displayName }));
    onBlocked();
  }

  return (
    <Question
      danger
      confirmLabel={t('report.block.label', { name: person.displayName })}
      busy={isLoading}
      error={error?.message}
      onConfirm={confirm}
      {...question}
    />
  );
}

/** The one sheet for reporting and blocking, from a card, a conversation or a room. */
export default function SafetyScreen({ navigation, route }) {
  const { person, context, refId = null, start = 'menu', blocked, overCard } = route.params;
  const [step, setStep] = useState(start);
  const name = person.displayName;
  const isStaff = useAccount().data?.role === 'moderator' && context === 'room';
  const post = { context, refId };
  const title = {
    menu: isStaff ? t('onTheSpot.title', { name }) : t('report.menu'),
    report: context === 'room' ? t('report.message') : t('report.person', { name }),
    reported: t('report.sent'),
    block: t('report.block.question', { name }),
    remove: t('onTheSpot.remove.question'),
    suspend: t('onTheSpot.suspend.question', { name }),
  }[step];
  useAnnounce(title);

  // An answer can arrive after the sheet was closed by hand.
  const onClose = () => navigation.isFocused() && navigation.goBack();
  // A blocked person's card is gone, and so is any screen that was showing it.
  const onBlocked = overCard ? () => navigation.popTo('Tabs') : onClose;
  const offer = { person, onBlocked, onClose };

  return (
    <Frame visible title={title} onClose={onClose}>
      {step === 'menu' && isStaff && <StaffMenu name={name} post={post} onChoose={setStep} />}
      {step === 'menu' && <Menu name={name} onChoose={setStep} />}
      {step === 'report' && (
        <ReportForm
          subject={{ targetUserId: person.id, context, refId }}
          onSent={() => setStep('reported')}
        />
      )}
      {step === 'reported' && (
        <>
          <AppText>{t('report.thanks')}</AppText>
          {blocked ? (
            <Button label={t('report.done')} onPress={onClose} />
          ) : (
            <BlockOffer
              {...offer}
              text={t('report.block.alsoText')}
              cancelLabel={t('report.done')}
            />
          )}
        </>
      )}
      {step === 'block' && <BlockOffer {...offer} text={t('report.block.text')} />}
      {(step === 'remove' || step === 'suspend') && (
        <SpotDecision action={step} post={post} onClose={onClose} />
      )}
    </Frame>
  );
}
