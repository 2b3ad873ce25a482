import { screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { fill, openApp, tap } from '../../../test/app';
import { serverForFile } from '../../../test/server';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

const world = serverForFile();

test('settings save, unblock, open the ideas site, share the export and delete the account', async () => {
  const member = await world.member();
  const other = await world.member({ displayName: 'Pat' });
  await world.like(other, member);
  await member.post('/blocks', { userId: other.id });
  const phone = await openApp(world, member);
  await tap(/^You/, /button|tab/);
  await tap('Settings');

  await tap('Hide my profile', 'switch');
  await waitFor(async () => expect((await member.get('/account')).body.profile.hidden).toBe(true));

  await tap(/^Ideas/, 'link');
  expect(openBrowserAsync).toHaveBeenCalledWith(`${world.url}/site/ideas.html`);

  await tap(/^Export my data/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const saved = unzipSync(await new File(shareAsync.mock.lastCall[0]).bytes());
  expect(strFromU8(saved['my-data.json'])).toContain(member.email);
  expect(Object.keys(saved)).toContainEqual(expect.stringMatching(/^photo-\w+\.jpg$/));

  await tap('Blocked members');
  await tap('Unblock Pat');
  await tap('Yes, unblock');
  await screen.findByText('No one is blocked');
  await tap('Back');

  await tap('Delete account');
  await fill('Type DELETE to confirm', 'DELETE');
  await tap('Delete my account');
  await screen.findByText(/Your account is deleted/);
  await waitFor(() => expect(phone.token).toBeNull());
  expect((await member.get('/account')).status).toBe(401);
});

test('a suspended member reads the reason, appeals and signs out', async () => {
  const member = await world.member();
  await world.suspend(member, 'A scam.');

  await openApp(world, member);
  await screen.findByText('A scam.');
  await fill('Why should we look again?', 'It was a misunderstanding.');
  await tap('Send appeal');
  await screen.findByText(/Your appeal is with our moderators/);
  await tap('Sign out');
  await tap('Yes, sign out');
  await screen.findByRole('button', { name: 'Sign up' });
});
