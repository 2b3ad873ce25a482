import { screen, waitFor } from '@testing-library/react-native';
import { openApp, tap } from '../../../test/app';
import { serverForFile } from '../../../test/server';

const world = serverForFile();

const LABEL = 'Call 555 0100';

const accountOf = async (member) => (await member.get('/account')).body;

async function newModerator() {
  const moderator = await world.member();
  await world.promote(moderator);
  return moderator;
}

async function openQueue(moderator) {
  await openApp(world, moderator);
  await tap(/^You/);
  await tap(/^Moderation queue/);
}

async function reported(reporter, displayName, fields) {
  const target = await world.member({ displayName, bio: `Ask ${displayName}`, ...fields });
  await reporter.post('/reports', { targetUserId: target.id, context: 'card', reason: 'fake' });
  return target;
}

test('a moderator removes only what is ticked, and reverses it from the log', async () => {
  const moderator = await newModerator();
  const target = await reported(moderator, 'Troy');
  await openQueue(moderator);
  await tap(/^Troy, Report.*Fake profile or scam, Joined.*Ask Troy/);
  await tap('Show Photo');
  await screen.findByRole('button', { name: 'Blur Photo' });
  await tap('Remove');
  await tap('Yes, remove');
  await screen.findByText('Choose what to remove.');
  await tap('Bio: Ask Troy', 'checkbox');
  await tap('Yes, remove');
  await screen.findByText('All clear');
  expect(await accountOf(target)).toMatchObject({
    profile: { bio: '' },
    photos: [{ status: 'approved' }],
  });

  await tap('Decision log');
  await tap('Reverse: Content removed, Troy');
  await tap('Yes, reverse');
  await screen.findByText('Reversed');
  expect((await accountOf(target)).profile.bio).toBe('Ask Troy');
});

test('the bin leaves a case open, closing it opens the next, and whoever comes second is told', async () => {
  const moderator = await newModerator();
  const vic = await reported(moderator, 'Vic', { genderLabel: LABEL, pronouns: 'spam/spam' });
  const uma = await reported(moderator, 'Uma');
  await openQueue(moderator);
  await tap(/^Vic, Report/);
  for (const item of ['Gender description', 'Pronouns']) {
    await tap(`Remove ${item}`);
    await tap('Yes, remove');
    await waitFor(() => expect(screen.queryByText('Yes, remove')).toBeNull());
  }
  await tap('Close case');
  await tap('Yes, close case');
  await screen.findByRole('heading', { name: 'Uma' });
  expect((await accountOf(vic)).profile).toMatchObject({
    genderLabel: null,
    pronouns: null,
    bio: 'Ask Vic',
  });

  await tap('Suspend');
  const [{ id }] = (await moderator.get('/moderation/cases')).body.items;
  await moderator.post(`/moderation/cases/${id}/decision`, { action: 'dismiss' });
  await tap('Yes, suspend');
  await screen.findByText('This case has already been decided.');
  expect((await accountOf(uma)).status).toBe('active');
  await tap('Next case');
  await screen.findByText('All clear');
});

test('explicit and under-18 scores reach the staff screens, age first', async () => {
  const moderator = await newModerator();
  const owners = {};
  for (const [seed, [displayName, scores]] of Object.entries({
    Eve: { explicit: 0.5 },
    Kit: { youngestAge: 15 },
    Lee: { explicit: 0.95, youngestAge: 15 },
  }).entries()) {
    owners[displayName] = await world.member({ displayName, photo: false });
    await world.scoreNextPhoto(scores);
    await owners[displayName].uploadFile('distinctPicture', 'photo', seed + 1);
    await world.runJobs();
  }
  await openQueue(moderator);
  await screen.findByRole('button', { name: /^Eve, Photo.*May be explicit/ });
  await tap(/^Kit, Photo.*A face may be under 18/);
  await screen.findByRole('button', { name: 'Show Photo' });
  await tap('Suspend');
  await tap('Yes, suspend');

  await screen.findByText(/^This photo is already rejected/);
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  await tap('Close case');
  await tap('Yes, close case');

  await screen.findByRole('heading', { name: 'Eve' });
  await tap('Remove');
  await tap('Yes, remove');
  await screen.findByText('All clear');

  expect((await accountOf(owners.Kit)).suspension.note).toMatch(/for adults only/);
  expect((await accountOf(owners.Lee)).photos[0].status).toBe('rejected');
  expect((await accountOf(owners.Eve)).notices[0].note).toMatch(/sexual content/);
});

test('a moderator removes a room message on the spot', async () => {
  const [moderator, spammer] = [await newModerator(), await world.member({ displayName: 'Sid' })];
  for (const member of [moderator, spammer])
    await member.ask({ type: 'room.join', roomId: 'food' });
  await spammer.say({ roomId: 'food' }, 'Buy my coin');
  await openApp(world, moderator);
  await tap(/^Rooms/);
  await tap(/^Food and cooking/);
  await tap(/Sid/);
  await tap('Remove this message');
  await tap('Yes, remove');
  await screen.findByText('Content removed');
  expect((await moderator.get('/rooms/food/messages')).body.items).toEqual([]);
  expect((await accountOf(spammer)).notices[0].note).toMatch(/advertising/);
});
