import { screen } from '@testing-library/react-native';
import { openApp, tap } from '../../../test/app';
import { serverForFile } from '../../../test/server';

const world = serverForFile();

const BIO = 'Buy my coin.';
const LABEL = 'Call 555 0100';

/** Reports a new member's card, and opens that case as a new moderator. */
async function openCaseAbout(displayName) {
  const [moderator, reporter] = [await world.member(), await world.member()];
  const target = await world.member({ displayName, bio: BIO, genderLabel: LABEL });
  await world.promote(moderator);
  await world.like(target, reporter);
  await reporter.post('/reports', { targetUserId: target.id, context: 'card', reason: 'fake' });
  await openApp(world, moderator);
  await tap(/^You/, /button|tab/);
  await tap(/^Moderation queue/);
  await tap(new RegExp(`^${displayName}, Report`));
  await screen.findByText(BIO);
  return { moderator, target };
}

test('a moderator removes only what is ticked, and reverses it from the log', async () => {
  const { target } = await openCaseAbout('Troy');
  const account = async () => (await target.get('/account')).body;
  await tap('Show photo');
  await screen.findByRole('button', { name: 'Blur photo' });
  await tap('Remove');
  await tap('Yes, remove');
  await screen.findByText('Choose what to remove.');
  await tap(`Bio: ${BIO}`, 'checkbox');
  await tap('Yes, remove');
  await screen.findByText('All clear');
  expect(await account()).toMatchObject({ profile: { bio: '' }, photos: [{ status: 'approved' }] });

  await tap('Decision log');
  await tap('Reverse: Content removed, Troy');
  await tap('Yes, reverse');
  await screen.findByText('Reversed');
  expect((await account()).profile.bio).toBe(BIO);
});

test.each([
  ['bio', { displayName: 'Vic', genderLabel: LABEL, bio: '' }],
  ['gender description', { displayName: 'Wes', genderLabel: null, bio: BIO }],
])('a %s is removed with the third tap from the queue', async (item, left) => {
  const { target } = await openCaseAbout(left.displayName);
  await tap(`Remove ${item}`);
  await tap('Yes, remove');
  await screen.findByText('All clear');
  expect((await target.get('/account')).body.profile).toMatchObject(left);
});

test('a moderator who comes second to a case is told, and changes nothing', async () => {
  const { moderator, target } = await openCaseAbout('Uma');
  await tap('Suspend');
  const [{ id }] = (await moderator.get('/moderation/cases')).body.items;
  await moderator.post(`/moderation/cases/${id}/decision`, { action: 'dismiss' });
  await tap('Yes, suspend');
  await screen.findByText('This case has already been decided.');
  expect((await target.get('/account')).body.status).toBe('active');
});
