import { useState } from 'react';
import { useOrderPhotosMutation, useRemoveMediaMutation } from '../../store';
import { announce } from '../common/announce';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ErrorText } from '../common/field';
import { ListRow } from '../common/listRow';
import { Sheet } from '../common/sheet';
import { mainPhoto } from './photoState';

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
        <AppText tone="soft">
          {approved && !mainPhoto(others)
            ? 'It is your only approved photo. Until you add another, you will get no cards and no one will get yours.'
            : "This can't be undone."}
        </AppText>
        <ErrorText>{removing.error?.message}</ErrorText>
        <Button
          kind="danger"
          label="Delete"
          busy={removing.isLoading}
          onPress={() => run(removeMedia(photo.id), 'Photo deleted.')}
        />
        <Button kind="ghost" label="Keep it" onPress={onClose} />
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
