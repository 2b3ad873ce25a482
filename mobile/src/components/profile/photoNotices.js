import { DAY, isRetryable, LIFETIMES } from '@left-leaning-dating/rules';
import { t } from '../../language';
import { useAskPhotoReviewMutation } from '../../store';
import { useAnnounce } from '../common/announce';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ButtonRow } from '../common/buttonRow';
import { Notice } from '../common/notice';
import { toastOutcome } from '../common/toast';
import { photoState } from './photoState';

const Soft = (props) => <AppText variant="label" tone="soft" {...props} />;

/** Explains a photo that was held or rejected, and is nothing for any other. */
export function PhotoNotice({ photo, number }) {
  const [askReview, asking] = useAskPhotoReviewMutation();
  const state = photoState(photo);
  if (state === 'held') {
    return (
      <Notice icon="time-outline" title={t('photos.held.title', { number })}>
        {t('photos.held.text')}
      </Notice>
    );
  }
  if (state !== 'rejected') return null;
  return (
    <Notice tone="danger" icon="eye-off-outline" title={t('photos.rejected.title', { number })}>
      <Soft>{t(`photos.rejected.reasons.${photo.reason}`)}</Soft>
      {photo.canAskReview && (
        <>
          <Soft>{t('photos.rejected.window', { days: LIFETIMES.secondLook / DAY })}</Soft>
          <ButtonRow>
            <Button
              compact
              label={t('photos.rejected.ask')}
              busy={asking.isLoading}
              onPress={() => toastOutcome(askReview(photo.id), t('photos.rejected.asked'))}
            />
          </ButtonRow>
        </>
      )}
    </Notice>
  );
}

/** Where photos wait for Save, that button is the way to try again. */
export function UploadNotice({ tile: { key, error }, number, edits }) {
  const title = t('photos.notSent.title', { number });
  useAnnounce(error && title);
  if (!error) return null;
  return (
    <Notice tone="danger" icon="alert-circle-outline" title={title}>
      <Soft>{error.message}</Soft>
      <ButtonRow>
        {edits.atOnce && (error.code === 'offline' || isRetryable(error.code)) && (
          <Button
            compact
            label={t('profile.retry')}
            spoken={t('photos.notSent.retry', { number })}
            onPress={edits.save}
          />
        )}
        <Button
          compact
          kind="ghost"
          label={t('profile.discard')}
          spoken={t('photos.notSent.discard', { number })}
          onPress={() => edits.remove(key)}
        />
      </ButtonRow>
    </Notice>
  );
}
