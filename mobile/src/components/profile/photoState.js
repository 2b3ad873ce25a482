/** How each state of a photo is shown and spoken to its owner. */
export const PHOTO_STATES = {
  checking: { label: 'Checking', spoken: 'checking', tone: 'brand' },
  held: { label: 'In review', spoken: 'waiting for a moderator', tone: 'brand' },
  approved: { label: 'Approved', spoken: 'approved', tone: 'success' },
  rejected: { label: 'Rejected', spoken: 'rejected', tone: 'danger' },
};

export function photoState({ status, held }) {
  if (status !== 'pending') return status;
  return held ? 'held' : 'checking';
}

/** The photo that leads the card. */
export const mainPhoto = (photos) => photos.find((photo) => photo.status === 'approved');
