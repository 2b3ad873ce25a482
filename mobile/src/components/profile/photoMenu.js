import { useState } from 'react';
import { t } from '../../language';
import { announce } from '../common/announce';
import { ListRow } from '../common/listRow';
import { Overlay } from '../common/overlay';
import { Question, SheetFrame } from '../common/sheet';
import { PhotoCropper } from './photoCropper';
import { mainTile, tileState, wholePicture } from './photoState';

function Choices({ tile, edits, onFace, onClose }) {
  const { tiles } = edits;
  const at = tiles.indexOf(tile);
  const canLead = mainTile([tile]) && tile !== mainTile(tiles);
  const moves = [
    canLead && { icon: 'star-outline', title: t('photos.menu.makeMain'), to: 0 },
    at > 0 && { icon: 'arrow-back', title: t('photos.menu.earlier'), to: at - 1 },
    at < tiles.length - 1 && { icon: 'arrow-forward', title: t('photos.menu.later'), to: at + 1 },
  ].filter(Boolean);

  function moveTo(place) {
    edits.move(tile.key, place);
    announce(t('photos.menu.moved', { number: place + 1 }));
    onClose();
  }

  return (
    <>
      {moves.map(({ to, ...row }) => (
        <ListRow key={row.title} {...row} right={null} onPress={() => moveTo(to)} />
      ))}
      {(tile.file || tileState(tile) === 'approved') && (
        <ListRow
          icon="crop"
          title={t('photos.menu.crop')}
          right={null}
          onPress={() => onFace('crop')}
        />
      )}
      <ListRow
        danger
        icon="trash-outline"
        title={t('photos.menu.delete')}
        right={null}
        onPress={() => onFace('delete')}
      />
    </>
  );
}

function Deletion({ tile, edits, onClose }) {
  const isLast =
    tileState(tile) === 'approved' && !mainTile(edits.tiles.filter((it) => it !== tile));
  const warning = isLast ? 'photos.deletion.lastPhoto' : 'photos.deletion.onSave';
  return (
    <Question
      text={t(edits.atOnce ? 'photos.deletion.now' : warning)}
      confirmLabel={t('profile.delete')}
      cancelLabel={t('photos.deletion.keep')}
      danger
      onConfirm={() => {
        edits.remove(tile.key);
        onClose();
      }}
      onClose={onClose}
    />
  );
}

/** What can be done with one photo. One layer with three faces: iOS cannot open a second while the first closes. */
export function PhotoMenu({ tile, edits, onClose }) {
  const [chosen, setFace] = useState('choices');
  const face = tile.uncropped ? 'crop' : chosen;
  const title = {
    choices: t('photos.menu.title', { number: edits.tiles.indexOf(tile) + 1 }),
    delete: t('photos.deletion.title'),
    crop: t('photos.crop.title'),
  }[face];
  const cropTo = (part) => edits.crop(tile, part).then(onClose);
  const Face = face === 'delete' ? Deletion : Choices;
  return (
    <Overlay label={title} onClose={face === 'crop' ? () => cropTo(null) : onClose}>
      {face === 'crop' ? (
        <PhotoCropper key={tile.key} uri={wholePicture(tile)} onDone={cropTo} />
      ) : (
        <SheetFrame title={title} onClose={onClose}>
          <Face tile={tile} edits={edits} onFace={setFace} onClose={onClose} />
        </SheetFrame>
      )}
    </Overlay>
  );
}
