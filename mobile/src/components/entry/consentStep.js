import { ageOn } from '@left-leaning-dating/rules';
import { StyleSheet, View } from 'react-native';
import { openPage, SITE_PAGES } from '../../gateways/links';
import { useDeclareBirthDateMutation } from '../../store';
import { space } from '../../theme';
import { useAnnounce } from '../common/announce';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ButtonRow } from '../common/buttonRow';
import { CheckRow } from '../common/checkRow';
import { dateInWords } from '../common/dateWords';
import { ErrorText } from '../common/field';
import { Notice } from '../common/notice';
import { Panel } from '../common/panel';
import { Screen } from '../common/screen';
import { toastOutcome } from '../common/toast';
import { useForm } from '../common/useForm';

const VALUES =
  'We believe in equality, solidarity and consent. Racism, sexism, homophobia, transphobia and harassment have no place here.';

const UNTICKED = { message: 'Tick both boxes to continue.' };

/** `onChangeDate` goes back to the date, with the server's message if it refused the date itself. */
export function ConsentStep({ birthDate, today, onChangeDate }) {
  const [declareBirthDate] = useDeclareBirthDateMutation();
  const age = ageOn(birthDate, today);
  const ageInWords = `That makes you ${age} ${age === 1 ? 'year' : 'years'} old.`;
  useAnnounce(`${dateInWords(birthDate)}. ${ageInWords}`);

  const form = useForm({
    initial: { terms: false, consent: false },
    async onSubmit({ terms, consent }) {
      if (!terms || !consent) return { error: UNTICKED };
      const answer = await declareBirthDate({ birthDate });
      if (answer.error?.fields?.birthDate) onChangeDate(answer.error.fields.birthDate);
      return answer;
    },
  });

  const pageButton = (label, url) => (
    <Button
      compact
      kind="ghost"
      role="link"
      label={label}
      onPress={() => toastOutcome(openPage(url))}
    />
  );

  return (
    <Screen
      title="Is this right?"
      onBack={() => onChangeDate()}
      footer={
        <>
          <ErrorText>{form.problem}</ErrorText>
          <Button label="Confirm and continue" busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <Panel>
        <AppText variant="heading" tone="brandDark" center>
          {dateInWords(birthDate)}
        </AppText>
        <AppText tone="soft" center>
          {ageInWords} The date can&apos;t be changed later.
        </AppText>
        <Button compact kind="secondary" label="Change the date" onPress={() => onChangeDate()} />
      </Panel>
      <Notice title="Our values">{VALUES}</Notice>
      <View style={styles.boxes}>
        <CheckRow label="I accept the terms and share these values." {...form.choice('terms')} />
        <CheckRow
          label="I agree to the storing of my data, which reveals my political views and may reveal my orientation."
          {...form.choice('consent')}
        />
        <ButtonRow style={styles.pages}>
          {pageButton('Read the terms', SITE_PAGES.terms)}
          {pageButton('Read about privacy', SITE_PAGES.privacy)}
        </ButtonRow>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  boxes: { gap: space.sm },
  pages: { justifyContent: 'center' },
});
