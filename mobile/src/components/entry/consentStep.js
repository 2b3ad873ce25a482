import { ageOn } from '@left-leaning-dating/rules';
import { StyleSheet, View } from 'react-native';
import { openPage, SITE_PAGES } from '../../gateways/links';
import { formatDate, localError, t } from '../../language';
import { useDeclareBirthDateMutation } from '../../store';
import { space } from '../../theme';
import { useAnnounce } from '../common/announce';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ButtonRow } from '../common/buttonRow';
import { CheckRow } from '../common/checkRow';
import { ErrorText } from '../common/field';
import { Notice } from '../common/notice';
import { Panel } from '../common/panel';
import { Screen } from '../common/screen';
import { toastOutcome } from '../common/toast';
import { useForm } from '../common/useForm';

const UNTICKED = localError('invalid', 'gate.confirm.unticked');

/** `onChangeDate` goes back to the date, with the server's message if it refused the date itself. */
export function ConsentStep({ birthDate, today, onChangeDate }) {
  const [declareBirthDate] = useDeclareBirthDateMutation();
  const date = formatDate(birthDate);
  const count = ageOn(birthDate, today);
  useAnnounce(t('gate.confirm.spoken', { date, count }));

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
      title={t('gate.confirm.title')}
      onBack={() => onChangeDate()}
      footer={
        <>
          <ErrorText>{form.problem}</ErrorText>
          <Button label={t('gate.confirm.yes')} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <Panel>
        <AppText variant="heading" tone="brandDark" center>
          {date}
        </AppText>
        <AppText tone="soft" center>
          {t('gate.confirm.age', { count })}
        </AppText>
        <Button
          compact
          kind="secondary"
          label={t('gate.confirm.change')}
          onPress={() => onChangeDate()}
        />
      </Panel>
      <Notice title={t('gate.confirm.valuesTitle')}>{t('gate.confirm.values')}</Notice>
      <View style={styles.boxes}>
        <CheckRow label={t('gate.confirm.terms')} {...form.choice('terms')} />
        <CheckRow label={t('gate.confirm.consent')} {...form.choice('consent')} />
        <ButtonRow style={styles.pages}>
          {pageButton(t('gate.confirm.readTerms'), SITE_PAGES.terms)}
          {pageButton(t('gate.confirm.readPrivacy'), SITE_PAGES.privacy)}
        </ButtonRow>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  boxes: { gap: space.sm },
  pages: { justifyContent: 'center' },
});
