import { useState } from 'react';
import { t } from '../../language';
import { DecisionForm } from '../common/decisionForm';
import { Sheet } from '../common/sheet';

/**
 * Holds the choice of ./caseActions that is being confirmed. `draw({onSubmit, …})` gives its sheet. A
 * note outlives the sheet, until a decision takes it.
 */
export function useDecisionSheet() {
  const [choice, choose] = useState(null);
  const [note, setNote] = useState('');
  const close = () => choose(null);

  function finish() {
    setNote('');
    close();
  }

  const draw = ({ initial, count, ...form }) => (
    <Sheet visible title={t(`decide.${choice.words}.question`, { count })} onClose={close}>
      <DecisionForm
        text={t(`decide.${choice.words}.text`)}
        confirmLabel={t(`decide.${choice.words}.confirm`, { count })}
        reasons={choice.reasons}
        byKey={choice.byKey}
        initial={{ note, ...initial }}
        onChange={(typed) => setNote(typed.note)}
        onClose={close}
        {...form}
      />
    </Sheet>
  );

  return { choice, choose, close, finish, draw };
}
