import { LIMITS, REPORT_REASONS } from '@left-leaning-dating/rules';
import { reportForm } from '@left-leaning-dating/rules/schemas';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { newId } from '../../gateways/ids';
import { t } from '../../language';
import { useReportMutation } from '../../store';
import { Button } from '../common/button';
import { Chips } from '../common/chips';
import { ErrorText, Field } from '../common/field';
import { LeaveGuard } from '../common/leaveGuard';
import { useForm } from '../common/useForm';

export function ReportForm({ subject, onSent }) {
  const [report] = useReportMutation();
  // Sending again after a lost answer stores nothing twice, unless it has been reworded.
  const [clientId, setClientId] = useState(newId);
  const form = useForm({
    initial: { context: subject.context, reason: null, note: '' },
    schema: reportForm,
    onChange: () => setClientId(newId()),
    async onSubmit(typed) {
      await report({ ...subject, ...typed, clientId }).unwrap();
      onSent();
    },
  });
  return (
    <>
      <Chips
        single
        label={t('report.reason')}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`reportReasons.${value}`) }))}
        {...form.choice('reason')}
      />
      <Field
        multiline
        label={t('report.note')}
        hint={t(`report.evidence.${subject.context}`)}
        max={LIMITS.note}
        inputStyle={styles.note}
        {...form.field('note')}
      />
      <ErrorText>{form.problem}</ErrorText>
      <Button label={t('report.send')} busy={form.busy} onPress={form.submit} />
      <LeaveGuard when={form.values.note.trim() !== '' && !form.busy} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 72 },
});
