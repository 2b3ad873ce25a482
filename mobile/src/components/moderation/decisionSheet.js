import { LIMITS } from '@left-leaning-dating/rules';
import { StyleSheet } from 'react-native';
import { useDecideCaseMutation, useReverseDecisionMutation } from '../../store';
import { CheckRow } from '../common/checkRow';
import { Field, Labelled } from '../common/field';
import { Notice } from '../common/notice';
import { Confirm } from '../common/sheet';
import { showToast } from '../common/toast';
import { useForm } from '../common/useForm';
import { namedContent, outcomeOf } from './caseWords';

const reportedIds = ({ reports }) => [
  ...new Set(
    reports.flatMap(({ messages }) => messages.filter((it) => it.reported).map((it) => it.id)),
  ),
];

function ContentChoice({ content, value, onChange }) {
  return (
    <Labelled label="What to remove">
      {namedContent(content).map(({ id, name, text }) => (
        <CheckRow
          key={id}
          label={text ? `${name}: ${text}` : name}
          value={value.includes(id)}
          onChange={(on) => onChange(on ? [...value, id] : value.filter((it) => it !== id))}
        />
      ))}
    </Labelled>
  );
}

/** Confirms one `choice` of ./caseActions. A reversal needs no `moderationCase`. */
export function DecisionSheet({ choice, moderationCase, onClose, onDone = onClose }) {
  const [decide] = useDecideCaseMutation();
  const [reverse] = useReverseDecisionMutation();
  const { action, decisionId, told, choosesContent, contentId } = choice;
  const single =
    contentId && namedContent(moderationCase.content).find(({ id }) => id === contentId);
  const form = useForm({
    initial: {
      note: '',
      ...(choosesContent && { contentIds: reportedIds(moderationCase) }),
      ...(contentId && { contentIds: [contentId] }),
    },
    async onSubmit(typed) {
      // With none named, the server would remove the very messages that were just unticked.
      if (typed.contentIds?.length === 0) return { error: { message: 'Choose what to remove.' } };
      const sent = decisionId
        ? reverse({ id: decisionId, ...typed })
        : decide({ id: moderationCase.id, action, ...typed });
      showToast(`${outcomeOf(await sent.unwrap())}.`);
      onDone();
    },
  });
  return (
    <Confirm
      visible
      title={choice.question}
      text={choice.text}
      confirmLabel={`Yes, ${choice.label.toLowerCase()}`}
      danger={told}
      busy={form.busy}
      error={form.problem}
      onConfirm={form.submit}
      onClose={onClose}
    >
      {single && <Notice title={single.name}>{single.text}</Notice>}
      {choosesContent && (
        <ContentChoice content={moderationCase.content} {...form.choice('contentIds')} />
      )}
      <Field
        multiline
        label={told ? 'Reason, for the member (optional)' : 'Note, for the log (optional)'}
        hint={told ? 'They read it word for word. Never say who reported them.' : undefined}
        max={LIMITS.note}
        inputStyle={styles.note}
        {...form.field('note')}
      />
    </Confirm>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 72 },
});
