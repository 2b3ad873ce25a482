import { LIMITS, REPORT_REASON_LABELS } from '@left-leaning-dating/rules';
import { reportForm } from '@left-leaning-dating/rules/schemas';
import { StyleSheet } from 'react-native';
import { useReportMutation } from '../../store';
import { Button } from '../common/button';
import { Chips, optionsOf } from '../common/chips';
import { ErrorText, Field } from '../common/field';
import { LeaveGuard } from '../common/leaveGuard';
import { useForm } from '../common/useForm';

const EVIDENCE = {
  card: 'Moderators get a copy of the profile as it is now.',
  conversation: 'Moderators get a copy of the profile and your latest messages with them.',
  room: 'Moderators get a copy of this message and those around it.',
};

export function ReportForm({ subject, onSent }) {
  const [report] = useReportMutation();
  const form = useForm({
    initial: { context: subject.context, reason: null, note: '' },
    schema: reportForm,
    async onSubmit(typed) {
      await report({ ...subject, ...typed }).unwrap();
      onSent();
    },
  });
  return (
    <>
      <Chips
        single
        label="What's wrong?"
        options={optionsOf(REPORT_REASON_LABELS)}
        {...form.choice('reason')}
      />
      <Field
        multiline
        label="Anything to add? (optional)"
        hint={EVIDENCE[subject.context]}
        max={LIMITS.note}
        inputStyle={styles.note}
        {...form.field('note')}
      />
      <ErrorText>{form.problem}</ErrorText>
      <Button label="Send report" busy={form.busy} onPress={form.submit} />
      <LeaveGuard when={form.values.note.trim() !== '' && !form.busy} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 72 },
});
