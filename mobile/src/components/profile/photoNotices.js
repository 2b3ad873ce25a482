import { isRetryable, PHOTO_REJECTION_LABELS } from '@left-leaning-dating/rules';
import { useAskPhotoReviewMutation } from '../../store';
import { useAnnounce } from '../common/announce';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ButtonRow } from '../common/buttonRow';
import { Notice } from '../common/notice';
import { toastOutcome } from '../common/toast';
import { photoState } from './photoState';

/** Explains a photo that was held or rejected, and is nothing for any other. */
export function PhotoNotice({ photo, number }) {
  const [askReview, asking] = useAskPhotoReviewMutation();
  const state = photoState(photo);
  if (state === 'held') {
    return (
      <Notice icon="time-outline" title={`Photo ${number} is waiting for a moderator`}>
        Only you and our moderators can see it until it is approved.
      </Notice>
    );
  }
  if (state !== 'rejected') return null;
  return (
    <Notice tone="danger" icon="eye-off-outline" title={`Photo ${number} was rejected`}>
      <AppText variant="label" tone="soft">
        {PHOTO_REJECTION_LABELS[photo.reason]} No other member can see it.
      </AppText>
      {photo.canAskReview && (
        <ButtonRow>
          <Button
            compact
            label="Ask a person to look again"
            busy={asking.isLoading}
            onPress={() => toastOutcome(askReview(photo.id), 'A moderator will look at it.')}
          />
        </ButtonRow>
      )}
    </Notice>
  );
}

export function UploadNotice({ upload, number, uploads }) {
  const { error } = upload;
  const title = `Photo ${number} was not sent`;
  useAnnounce(error && `${title}. ${error.message}`);
  if (!error) return null;
  return (
    <Notice tone="danger" icon="alert-circle-outline" title={title}>
      <AppText variant="label" tone="soft">
        {error.message}
      </AppText>
      <ButtonRow>
        {(error.code === 'offline' || isRetryable(error.code)) && (
          <Button
            compact
            label="Retry"
            spoken={`Retry photo ${number}`}
            onPress={() => uploads.retry(upload)}
          />
        )}
        <Button
          compact
          kind="ghost"
          label="Discard"
          spoken={`Discard photo ${number}`}
          onPress={() => uploads.discard(upload.key)}
        />
      </ButtonRow>
    </Notice>
  );
}
