import { screen } from '@testing-library/react-native';
import { fill, launchApp, openApp, tap } from '../../../test/app';
import { serverForFile } from '../../../test/server';

const world = serverForFile();

async function openSetting(name) {
  await tap('You');
  await tap('Settings');
  await tap(name);
}

test('a change of email survives a trip to the mail app', async () => {
  const member = await world.member();
  const phone = await openApp(world, member);
  await openSetting('Change email');
  await fill('New email', ' New@example.org');
  await tap('Send codes');
  await screen.findByLabelText('Code at your new email');

  await launchApp(phone);
  await openSetting('Change email');
  await fill('Code at your new email', await world.codeFor('new@example.org'));
  await fill('Code at your current email', await world.codeFor(member.email));
  await tap('Change my email');
  await screen.findByText('Signed in as new@example.org');
});

test('a pasted list is added, and another device is signed out', async () => {
  const member = await world.member();
  await world.signIn(member.email);
  await openApp(world, member);
  await openSetting(/^Hide from people you know/);
  await fill('Emails', 'Boss <boss@example.org>; aunt@example.org');
  await tap('Add to the list');
  await screen.findByText('On your list: 2 of 200');
  await tap('Back');

  await tap('Signed-in devices');
  await tap(/^Sign out Device/);
  await tap('Yes, sign it out');
  await screen.findByText('That device is signed out.');
  expect((await member.get('/sessions')).body.items).toHaveLength(1);
});
