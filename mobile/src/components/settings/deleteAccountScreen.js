import { DAY, DELETED_NAME, LIFETIMES } from '@left-leaning-dating/rules';
import { deletionForm } from '@left-leaning-dating/rules/schemas';
import { useEraseAccountMutation } from '../../store';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ErrorText, Field } from '../common/field';
import { Notice } from '../common/notice';
import { Panel } from '../common/panel';
import { Screen } from '../common/screen';
import { showToast } from '../common/toast';
import { useForm } from '../common/useForm';

const WHAT_STAYS = [
  `Messages that you sent stay, under the name "${DELETED_NAME}".`,
  `If you were reported, that evidence is erased ${LIFETIMES.evidence / DAY} days after the case closes.`,
  `A one-way code made from your email stays for ${LIFETIMES.deletedEmailHash / DAY} days, or for as long as a ban lasts. Without a ban you can sign up again.`,
];

export default function DeleteAccountScreen() {
  const [eraseAccount] = useEraseAccountMutation();
  const form = useForm({
    initial: { confirm: '' },
    schema: deletionForm,
    async onSubmit(confirmation) {
      const answer = await eraseAccount(confirmation);
      if (!answer.error) showToast('Your account is deleted. Take care.');
      return answer;
    },
  });

  return (
    <Screen title="Delete account">
      <Notice tone="danger" icon="warning-outline" title="This can't be undone">
        Your profile, photos, voice clip, likes, passes, email, birth date and location are erased,
        and your matches close.
      </Notice>
      <Panel title="What stays">
        {WHAT_STAYS.map((line) => (
          <AppText key={line} variant="label" tone="soft">
            {line}
          </AppText>
        ))}
      </Panel>
      <Field
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...form.field('confirm')}
      />
      <ErrorText>{form.problem}</ErrorText>
      <Button kind="danger" label="Delete my account" busy={form.busy} onPress={form.submit} />
    </Screen>
  );
}
