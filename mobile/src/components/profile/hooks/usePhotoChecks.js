import { SECOND } from '@left-leaning-dating/rules';
import { useEffect, useRef } from 'react';
import { t } from '../../../language';
import { useAccount } from '../../../store';
import { announce } from '../../common/announce';
import { photoState } from '../photoState';

const POLL_EVERY = { checking: 2 * SECOND, held: 30 * SECOND };

/** Announces each verdict. The socket brings them; polling covers the times when it is down. */
export function usePhotoChecks(photos, { inView = true } = {}) {
  const states = photos.map(photoState);
  const awaited = Object.keys(POLL_EVERY).find((state) => states.includes(state));
  useAccount({ pollingInterval: POLL_EVERY[awaited] ?? 0, skip: !inView });

  const before = useRef(photos);
  useEffect(() => {
    const known = new Map(before.current.map((photo) => [photo.id, photoState(photo)]));
    before.current = photos;
    photos.forEach((photo, at) => {
      const state = photoState(photo);
      if (inView && known.get(photo.id) !== state)
        announce(t(`photos.spoken.${state}`, { number: at + 1 }));
    });
  }, [photos, inView]);
}
