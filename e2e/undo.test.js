import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok } from '../backend/test/support/client.js';
import { dealEarlier, swipeOn } from '../backend/test/support/members.js';
import { voiceClip } from '../backend/test/support/pictures.js';
import { moderatorIn, postInRoom, reportCard } from '../backend/test/support/staff.js';
import { control, see, tap } from './support/controls.js';
import { dealtName, FAR_FROM_MIDNIGHT, namesIn, topCard } from './support/deck.js';
import { checkScreen, eventually, startStage } from './support/index.js';
import { crowdOf, LONG_NAME, membersPerTest } from './support/members.js';

const { world, open } = await startStage(FAR_FROM_MIDNIGHT);
const member = membersPerTest(world);
const crowd = crowdOf(member);

async function pass(viewer, person, mode) {
  await dealEarlier(world, viewer, person, mode);
  await ok(swipeOn(viewer, person.id, 'pass', mode));
}

test('Undo after a like puts the card back, clear of the buttons, and the like never shows', async () => {
  const people = await crowd(2);
  const viewer = await member('Viewer');
  const page = await open(viewer);
  const first = await dealtName(page, 1);
  const liked = people.find(({ displayName }) => displayName === first);
  await tap(page, 'Like');
  await dealtName(page, 2);
  const [undo, like] = await Promise.all(
    ['Undo', 'Like'].map((it) => control(page, it).boundingBox()),
  );
  assert.ok(undo.y + undo.height < like.y && undo.height >= 44);
  await control(page, 'Undo').dblclick();
  await topCard(page).getByText(first).waitFor();
  assert.deepEqual(await namesIn(liked, '/likes?mode=dating'), []);

  await tap(page, 'Pass');
  await eventually(() => namesIn(viewer, '/passes?mode=dating'), [first]);
  await eventually(async () => (await dealtName(page, 2)) === first, false);
});

test('a like is withdrawn from Likes sent; a double tap undoes one pass, and says if it cannot come', async () => {
  const viewer = await member('Viewer');
  for (const name of ['Cleo', LONG_NAME])
    await world.like(viewer, await member(name), 'friendship');
  const page = await open(viewer);
  await tap(page, /^Likes/, 'tab');
  await tap(page, 'Friendship', 'tab');
  await tap(page, 'Likes sent');
  await control(page, 'Withdraw like for Cleo').waitFor();
  await checkScreen(page, 'likes-sent');
  await tap(page, 'Withdraw like for Cleo');
  await see(page, 'Cleo is now among your passes');
  await tap(page, 'Back');
  await tap(page, 'Deck', 'tab');
  assert.equal(await control(page, 'Dating', 'tab').getAttribute('aria-selected'), 'true');

  const tall = await member('Dev', { heightCm: 200 });
  await pass(viewer, tall, 'friendship');
  await ok(viewer.put('/filters?mode=friendship', { heightMax: 180 }));
  await tap(page, 'Friendship', 'tab');
  await tap(page, 'Undo passes');
  await control(page, 'Undo pass on Dev').dblclick({ delay: 100 });
  await see(page, 'Dev is outside your filters');
  assert.deepEqual(await namesIn(viewer, '/passes?mode=friendship'), ['Cleo']);
});

test('a card, the rooms, Likes, passes and the deck are each read again when next shown', async () => {
  const viewer = await member('Viewer');
  const [blocker, leaver] = [await member('Bo'), await member('Lee', { hidden: true })];
  const [suspended, passed] = [await member('Sue', { hidden: true }), await member('Pia')];
  for (const liker of [leaver, suspended]) await world.like(liker, viewer, 'friendship');
  await world.like(blocker, viewer);
  await pass(viewer, passed, 'dating');
  const media = [await world.addPhoto(blocker)];
  media.push((await ok(blocker.upload(await voiceClip(2), 'voice'))).id);
  const page = await open(viewer);
  assert.equal(await dealtName(page, 1), 'Bo');
  await tap(page, 'Undo passes');
  await control(page, 'Undo pass on Pia').waitFor();
  await tap(page, 'Back');
  await tap(page, 'Rooms', 'tab');
  await control(page, /^Books and ideas, No members yet/).waitFor();
  await tap(page, 'Likes, 3 waiting', 'tab');

  const mediaShown = async () => [
    await control(page, 'Bo, photo 1 of 2', 'img').count(),
    await control(page, /^Play Bo's voice clip/).count(),
  ];
  await tap(page, 'Bo likes you');
  await eventually(mediaShown, [1, 1]);
  await tap(page, 'Report or block Bo');
  await control(page, 'Block Bo').waitFor();
  for (const id of media) await ok(blocker.delete(`/media/${id}`));
  await tap(page, 'Close');
  await control(page, 'Like').click({ trial: true });
  await eventually(mediaShown, [0, 0]);
  await tap(page, 'Back');

  for (const joiner of [blocker, passed]) await postInRoom(joiner, 'books');
  await tap(page, 'Rooms', 'tab');
  await control(page, /^Books and ideas, 2 members/).waitFor();

  for (const person of [blocker, passed]) await ok(person.post('/blocks', { userId: viewer.id }));
  await ok(leaver.delete('/account', { confirm: 'DELETE' }));
  const staff = await moderatorIn(world);
  await ok(staff.patch('/profile', { hidden: true }));
  await reportCard(staff, suspended);
  await staff.ruleOn(suspended, { action: 'suspend' });
  await tap(page, /^Likes/, 'tab');
  await see(page, 'No likes waiting');
  await tap(page, 'Go to the deck');
  await see(page, 'No one new right now');
  await control(page, 'Likes', 'tab').waitFor();
  await tap(page, 'Undo passes');
  await see(page, 'No passes to undo');
});
