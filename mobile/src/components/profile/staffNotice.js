import { t } from '../../language';
import { useDismissNoticeMutation } from '../../store';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ButtonRow } from '../common/buttonRow';
import { Notice } from '../common/notice';
import { toastOutcome } from '../common/toast';

const TONES = {
  removed: 'danger',
  warned: 'danger',
  held: 'brand',
  waiting: 'brand',
  unchanged: 'danger',
};

/** Tells the member what a moderator decided, and why. */
export function StaffNotice({ notice: { id, kind, content, note } }) {
  const [dismissNotice, dismissing] = useDismissNoticeMutation();
  return (
    <Notice
      tone={TONES[kind] ?? 'success'}
      icon="shield-outline"
      title={kind === 'warned' ? t('notices.warned') : t(`notices.${kind}.${content}`)}
    >
      {note ? (
        <AppText variant="label" tone="soft">
          {note}
        </AppText>
      ) : null}
      <ButtonRow>
        <Button
          compact
          label={t('notices.gotIt')}
          busy={dismissing.isLoading}
          onPress={() => toastOutcome(dismissNotice(id))}
        />
      </ButtonRow>
    </Notice>
  );
}
