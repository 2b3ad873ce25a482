import { useDismissNoticeMutation } from '../../store';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ButtonRow } from '../common/buttonRow';
import { Notice } from '../common/notice';
import { toastOutcome } from '../common/toast';

const CONTENT_NAMES = {
  photo: 'one of your photos',
  voice: 'your voice clip',
  bio: 'your bio',
  name: 'your name',
  genderLabel: 'your gender description',
  message: 'one of your messages',
};

/** Tells the member what a moderator removed or restored, and why. */
export function StaffNotice({ notice: { id, kind, content, note } }) {
  const [dismissNotice, dismissing] = useDismissNoticeMutation();
  const removed = kind === 'removed';
  return (
    <Notice
      tone={removed ? 'danger' : 'success'}
      icon="shield-outline"
      title={`A moderator ${kind} ${CONTENT_NAMES[content]}`}
    >
      {note ? (
        <AppText variant="label" tone="soft">
          {note}
        </AppText>
      ) : null}
      <ButtonRow>
        <Button
          compact
          label="Got it"
          busy={dismissing.isLoading}
          onPress={() => toastOutcome(dismissNotice(id))}
        />
      </ButtonRow>
    </Notice>
  );
}
