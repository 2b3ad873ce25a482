import { useState } from 'react';
import { useOrderPhotosMutation, useRemoveMediaMutation } from '../../store';
import { announce } from '../common/announce';
import { ErrorText } from '../common/field';
import { ListRow } from '../common/listRow';
import { Question, Sheet } from '../common/sheet';
import { mainPhoto } from './photoState';

const ONLY_PHOTO =
  "It's your only approved photo. Your deck stops, and no one sees your card, until you add another.";

/** What can be done with one photo. Moving takes taps, so it needs no gesture. */
export function PhotoMenu({ photos, photo, onClose }) {
  const [orderPhotos, ordering] = useOrderPhotosMutation();
  const [removeMedia, removing] = useRemoveMediaMutation();
  const [deleting, setDeleting] = useState(false);
  const at = photos.indexOf(photo);
  const others = photos.filter((other) => other !== photo);
  const approved = photo.status === 'approved';

  async function run(action, done) {
    if ((await action).error) return;
    announce(done);
    onClose();
  }

  function moveTo(place) {
    const ids = others.map(({ id }) => id);
    ids.splice(place, 0, photo.id);
    return run(orderPhotos(ids), `Moved to place ${place + 1}.`);
  }

  const moves = [
    approved &&
      photo !== mainPhoto(photos) && {
        icon: 'star-outline',
        title: 'Make it the main photo',
        to: 0,
      },
    at > 0 && { icon: 'arrow-back', title: 'Move earlier', to: at - 1 },
    at < others.length && { icon: 'arrow-forward', title: 'Move later', to: at + 1 },
  ].filter(Boolean);

  // One sheet with two faces: iOS cannot open a second while the first is closing.
  if (deleting) {
    return (
      <Sheet visible title="Delete this photo?" onClose={onClose}>
        <Question
          text={approved && !mainPhoto(others) ? ONLY_PHOTO : "This can't be undone."}
          confirmLabel="Delete"
          cancelLabel="Keep it"
          danger
          busy={removing.isLoading}
          error={removing.error?.message}
          onConfirm={() => run(removeMedia(photo.id), 'Photo deleted.')}
          onClose={onClose}
        />
      </Sheet>
    );
  }

  return (
    <Sheet visible title={`Photo ${at + 1}`} onClose={onClose}>
      {moves.map(({ to, ...row }) => (
        <ListRow
          key={row.title}
          {...row}
          right={null}
          disabled={ordering.isLoading}
          onPress={() => moveTo(to)}
        />
      ))}
      <ListRow
        danger
        icon="trash-outline"
        title="Delete photo"
        right={null}
        onPress={() => setDeleting(true)}
      />
      <ErrorText>{ordering.error?.message}</ErrorText>
    </Sheet>
  );
}
