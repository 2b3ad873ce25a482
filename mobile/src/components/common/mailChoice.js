import { View } from 'react-native';
import { t } from '../../language';
import { radius, space, themedStyles } from '../../theme';
import { AppText } from './appText';
import { Button } from './button';
import { ErrorText } from './field';
import { SwitchRow } from './switchRow';

/** The real mail, as the server words it. `preview` is a read of `{from, subject, text}`. */
export function MailPreview({ preview: { data, error, refetch } }) {
  const styles = useStyles();
  if (!data) {
    return (
      <View style={styles.mail}>
        <AppText variant="label" tone="muted">
          {t(error ? 'notifications.preview.failed' : 'common.loading')}
        </AppText>
        {error && <Button kind="ghost" label={t('common.tryAgain')} onPress={refetch} />}
      </View>
    );
  }
  return (
    <View role="group" aria-label={t('notifications.preview.label')} style={styles.mail}>
      <AppText variant="caption" tone="muted">
        {t('notifications.preview.from', { sender: data.from })}
      </AppText>
      <AppText variant="label" bold>
        {data.subject}
      </AppText>
      {data.text
        .trim()
        .split('\n\n')
        .map((paragraph) => (
          <AppText key={paragraph} variant="caption" tone="soft">
            {paragraph}
          </AppText>
        ))}
    </View>
  );
}

/** The switch for notification mail, with when it comes and exactly what it looks like. */
export function MailChoice({ preview, error, hint = t('notifications.mail.hint'), ...control }) {
  const styles = useStyles();
  return (
    <View style={styles.choice}>
      <SwitchRow
        icon="mail-outline"
        label={t('notifications.mail.label')}
        hint={hint}
        {...control}
      />
      <ErrorText>{error}</ErrorText>
      <AppText variant="label" tone="soft">
        {t('notifications.mail.looksLike')}
      </AppText>
      <MailPreview preview={preview} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  choice: { gap: space.sm },
  mail: {
    gap: space.xs,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
}));
