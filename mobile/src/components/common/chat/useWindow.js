import { useState } from 'react';

const STEP = 50;
const MOST = 3 * STEP;

const indexAt = (entries, place) => entries.findIndex((entry) => entry.place >= place);

/**
 * The entries to draw, from `start` up to `end`: at most 150, however many are loaded. It follows
 * the latest until it is held. Rows are plain views in reading order, which a recycling list's are not.
 */
export function useWindow(entries) {
  const [heldAt, setHeldAt] = useState(null);
  // In whole steps, so that most new messages only add a row.
  const latest = Math.max(0, Math.floor(entries.length / STEP) - 1) * STEP;
  const held = heldAt === null ? -1 : indexAt(entries, heldAt);
  const start = held < 0 ? latest : held;
  const end = Math.min(entries.length, start + MOST);
  // From the very first, the window takes in each older page as it comes.
  const placeAt = (index) => (index <= 0 ? 0 : entries[index].place);

  return {
    start,
    end,
    hasLater: end < entries.length,
    following: heldAt === null,
    follow: () => setHeldAt(null),
    hold: () => setHeldAt((place) => place ?? placeAt(start)),
    moveUp: () => setHeldAt(placeAt(start - STEP)),
    moveDown: () => setHeldAt(placeAt(start + STEP)),
  };
}
