import { DAY } from '@left-leaning-dating/rules';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { fill, goBack, launchApp, openApp, tap } from '../../../test/app';
import { whenLive } from '../../../test/line';
import { createPhone } from '../../../test/phone';
import { serverForFile } from '../../../test/server';

const world = serverForFile();

const accountOf = async (member) => (await member.get('/account')).body;

async function addPhoto(uri) {
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri }] });
  await tap('Add a photo');
}

async function chooseState(code) {
  if (Platform.OS === 'ios') await tap(/^State/);
  fireEvent((await screen.findAllByLabelText('State')).at(-1), 'valueChange', code);
  if (Platform.OS === 'ios') await tap('Done');
}

async function continueTo(...steps) {
  for (const step of steps) {
    await tap('Continue');
    await screen.findByLabelText(new RegExp(`^Step ${step} of`));
  }
}

test('set-up resumes after the app is closed, and ends with a checked photo', async () => {
  const member = await world.member({ profile: false });
  const phone = await openApp(world, member);
  await fill('Name', 'Inês');
  await tap('Woman', 'radio');
  await fill('Height', `5'8"`);
  await screen.findByText('That is 5 ft 8 in.');
  await chooseState('OR');
  await continueTo(2, 3);
  await tap('Women', 'checkbox');
  await continueTo(4);
  await fill('Bio', 'Half a thought');

  await launchApp(phone);
  await screen.findByDisplayValue('Half a thought');
  await goBack();
  await screen.findByRole('checkbox', { name: 'Women', checked: true });
  await goBack();
  await goBack();
  await screen.findByDisplayValue('Inês');
  await continueTo(2, 3, 4, 5);

  await addPhoto(await world.file('distinctPicture', 1));
  await screen.findByRole('button', { name: 'Photo 1, checking, main photo' });
  await screen.findByRole('button', { name: 'Photo 1, approved, main photo' });
  await tap('Continue');
  await tap('Finish');
  await tap('Not now');
  await screen.findByLabelText('Rooms');
  expect((await accountOf(member)).profile).toMatchObject({
    displayName: 'Inês',
    heightCm: 173,
    state: 'OR',
    bio: 'Half a thought',
  });
});

// Last, since it moves the server's clock.
test('a set-up resumed after its links have expired can still play the clip', async () => {
  const member = await world.member({ profile: false });
  await member.uploadFile('voiceClip', 'voice', 3);
  const phone = createPhone(world.url, member);
  phone.rows.set('lld.preferences', '{"setupAt":"photos"}');
  await launchApp(phone);
  await screen.findByRole('button', { name: /^Play your voice clip/ });
  phone.setInFront(false);
  await waitFor(async () => expect(JSON.stringify(await phone.stored())).toMatch('signature='));

  await world.advance(3 * DAY);
  await launchApp(phone);
  await whenLive(phone);
  createAudioPlayer.mockClear();
  await tap(/^Play your voice clip/);
  await waitFor(() => expect(createAudioPlayer).toHaveBeenCalled());
  expect((await fetch(createAudioPlayer.mock.lastCall[0].uri)).status).toBe(200);
});
