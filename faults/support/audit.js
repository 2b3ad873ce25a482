// Holds what the server has against what it acknowledged.
import assert from 'node:assert/strict';
import { clientOf, ok } from '../../backend/test/support/client.js';
import { eventually } from '../../backend/test/support/programs.js';
import { ROOM } from './crowd.js';

const sortedBy = (key, rows) => rows.toSorted((a, b) => (a[key] < b[key] ? -1 : 1));

async function wholeHistory(client, path) {
  const messages = [];
  for (let query = ''; query !== null;) {
    const { items, next } = await ok(client.get(`${path}/messages${query}`));
    messages.unshift(...items);
    query = next && `?cursor=${next}`;
  }
  return messages;
}

export async function auditMessages({ crowd, messages }, url) {
  for (const { member, matchId } of crowd.talkers) {
    const client = clientOf(url, member.token);
    for (const [path, belongs] of [
      [`/matches/${matchId}`, (message) => message.matchId === matchId],
      [`/rooms/${ROOM}`, (message) => message.roomId === ROOM],
    ]) {
      const stored = await wholeHistory(client, path);
      assert.deepEqual(
        stored,
        sortedBy('seq', messages.filter(belongs)),
        'each message is stored once, as acknowledged',
      );
      assert.ok(
        stored.every(({ seq }, at) => seq === at + 1),
        'messages are numbered without gaps',
      );
      const own = ({ senderId }) => senderId === member.id;
      assert.deepEqual(
        stored.filter(own),
        messages.filter(belongs).filter(own),
        'messages keep the order of sending',
      );
    }
  }
}

/** Gives the number of matches made. */
export async function auditSwipes({ crowd, swipes }, db) {
  const ids = db.among(crowd.swipers.map(({ id }) => id));
  const stored = await db.all`
    select id, from_id, to_id, mode, action, client_id, match_id from swipes where from_id ${ids}`;
  assert.deepEqual(
    sortedBy('id', stored),
    sortedBy('id', swipes),
    'each swipe is stored once, as acknowledged',
  );

  const matches = await db.all`select id from matches where low_id ${ids}`;
  const announced = swipes.filter(({ matchId }) => matchId).map(({ matchId }) => ({ id: matchId }));
  const passes = swipes.filter(({ action }) => action === 'pass').length;
  assert.deepEqual(
    sortedBy('id', matches),
    sortedBy('id', announced),
    'each match was announced once',
  );
  assert.equal(matches.length, crowd.pairs.length - passes, 'each mutual like made one match');
  return matches.length;
}

/** Waits for the checks that died with their nodes to be taken up. Gives how many went to staff. */
export async function auditPhotos({ photos }, url) {
  let held = 0;
  for (const { member, id } of photos) {
    const client = clientOf(url, member.token);
    const owned = await eventually('no photo is left on "checking"', async () => {
      const account = await ok(client.get('/account'));
      return (
        account.photos.every((photo) => photo.status !== 'pending' || photo.held) && account.photos
      );
    });
    const uploaded = owned.map((photo) => photo.id).filter((own) => own !== member.photoId);
    assert.deepEqual(uploaded, [id], 'the photo is there once');
    for (const photo of owned)
      for (const link of [photo.url, photo.thumbUrl]) await ok(client.get(link));
    held += owned.filter((photo) => photo.held).length;
  }
  return held;
}
