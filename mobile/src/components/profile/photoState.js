/** A card's photo is three wide to four high. */
export const CARD_SHAPE = 3 / 4;

/** Whether the card shows nearly all of the picture as it is. */
export const fitsTheCard = ({ width, height }) => Math.abs(width / height - CARD_SHAPE) < 0.1;

/** `checking`, `held`, `approved` or `rejected`. */
export function photoState({ status, held }) {
  if (status !== 'pending') return status;
  return held ? 'held' : 'checking';
}

/** For a photo that is still on the device: `new`, `sending` or `notSent`. */
export function tileState({ photo, error, progress }) {
  if (photo) return photoState(photo);
  if (error) return 'notSent';
  return typeof progress === 'number' ? 'sending' : 'new';
}

/** The photo that leads the card. */
export const mainPhoto = (photos) => photos.find((photo) => photo.status === 'approved');

/** The tile that will lead it, once new photos have passed their check. */
export const mainTile = (tiles) =>
  tiles.find((tile) => !['held', 'rejected', 'notSent'].includes(tileState(tile)));

/** The address of a tile's picture as it was before any crop, which is what a new crop starts from. */
export const wholePicture = ({ whole, file, photo }) => whole ?? file?.uri ?? photo.url;
