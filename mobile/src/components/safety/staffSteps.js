// What the sheet offers a moderator on a room message.
import { REPORT_CASE_REASONS } from '@left-leaning-dating/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { newId } from '../../gateways/ids';
import { t } from '../../language';
import { useDecidePostMutation, useGatherCopiesMutation } from '../../store';
import { DecisionForm } from '../common/decisionForm';
import { ErrorText } from '../common/field';
import { ListRow } from '../common/listRow';
import { showToast } from '../common/toast';

export function StaffMenu({ name, post, onChoose }) {
  const navigation = useNavigation();
  const [gather, { isLoading, error }] = useGatherCopiesMutation();

  async function findCopies() {
    const { data } = await gather(post);
    if (data && navigation.isFocused()) navigation.replace('Case', { id: data.id, group: true });
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        title={t('onTheSpot.remove.label')}
        onPress={() => onChoose('remove')}
      />
      <ListRow
        icon="person-remove-outline"
        title={t('onTheSpot.suspend.label', { name })}
        onPress={() => onChoose('suspend')}
      />
      <ListRow
        icon="layers-outline"
        title={t('onTheSpot.copies.label')}
        text={isLoading ? t('onTheSpot.copies.looking') : t('onTheSpot.copies.text')}
        spoken={t('onTheSpot.copies.label')}
        onPress={findCopies}
      />
      <ErrorText>{error?.message}</ErrorText>
    </>
  );
}

export function SpotDecision({ action, post, onClose }) {
  const [decide] = useDecidePostMutation();
  const [clientId] = useState(newId);
  return (
    <DecisionForm
      text={t(`onTheSpot.${action}.text`)}
      confirmLabel={t(`decide.${action}.confirm`)}
      reasons={REPORT_CASE_REASONS}
      initial={{ reason: 'spam', note: '' }}
      onClose={onClose}
      onSubmit={async (typed) => {
        await decide({ ...post, action, clientId, ...typed }).unwrap();
        showToast(t(`decisionLog.outcome.${action}`));
        onClose();
      }}
    />
  );
}
