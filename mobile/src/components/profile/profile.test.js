import { DAY } from '@left-leaning-dating/rules';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createAudioPlayer,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { AppState, Linking, Modal, Platform } from 'react-native';
import { fill, goBack, launchApp, openApp, openAppOnLine, tap } from '../../../test/app';
import { whenLive } from '../../../test/line';
import { createPhone } from '../../../test/phone';
import { serverForFile } from '../../../test/server';

const world = serverForFile();

const accountOf = async (member) => (await member.get('/account')).body;

async function openEditor(member) {
  const { line } = await openAppOnLine(world, member);
  await tap(/^You/);
  await tap('Edit profile');
  return line;
}

async function addPhoto(uri) {
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri }] });
  await tap('Add a photo');
}

async function chooseState(code) {
  if (Platform.OS === 'ios') await tap(/^State/);
  fireEvent((await screen.findAllByLabelText('State')).at(-1), 'valueChange', code);
  if (Platform.OS === 'ios') await tap('Done');
}

test('set-up resumes after the app is closed, and ends with a checked photo', async () => {
  const member = await world.member({ profile: false });
  const phone = await openApp(world, member);
  await fill('Name', 'Inês');
  await tap('Woman', 'radio');
  await fill('Height', `5'8"`);
  await screen.findByText('That is 173 cm.');
  await chooseState('OR');
  await tap('Continue');
  await fill('Bio', 'Half a thought');

  await launchApp(phone);
  await screen.findByDisplayValue('Half a thought');
  await goBack();
  await screen.findByDisplayValue('Inês');
  await tap('Continue');
  await tap('Continue');

  await addPhoto(await world.file('distinctPicture', 1));
  await screen.findByRole('button', { name: 'Photo 1, checking' });
  await screen.findByRole('button', { name: 'Photo 1, approved, main photo' });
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

test('a photo that cannot be re-encoded is never sent as it is, and the form is kept', async () => {
  const member = await world.member();
  await openEditor(member);
  await fill('Bio', 'Typed before the photo');
  const context = {
    release: jest.fn(),
    renderAsync: () => Promise.reject(new Error('10-bit HEIC')),
  };
  ImageManipulator.manipulate.mockReturnValueOnce(context);
  await addPhoto(await world.file('gpsPicture', 2));

  await screen.findByText(/We couldn't read that picture/);
  expect(context.release).toHaveBeenCalled();
  expect((await accountOf(member)).photos).toHaveLength(1);
  await goBack();
  await screen.findByText('Discard your changes?');
  // With a sheet up, Android gives its back key to the sheet.
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  await tap('Save');
  await tap('Preview my card');
  await screen.findByText('Typed before the photo');
});

test('a recording ends when the app is hidden, and recording mode is off before it plays', async () => {
  const member = await world.member();
  const recorder = useAudioRecorder();
  recorder.uri = await world.file('voiceClip', 3);
  await openEditor(member);

  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await tap('Record');
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(recorder.record).not.toHaveBeenCalled();

  AppState.addEventListener.mockClear();
  await tap('Record');
  await screen.findByRole('button', { name: 'Stop recording' });
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: true }),
  );
  await waitFor(() => AppState.addEventListener.mock.lastCall[1]('background'));

  const play = await screen.findByRole('button', { name: 'Play your voice clip, 3 seconds' });
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false }),
  );
  fireEvent.press(play);
  await waitFor(() => expect(createAudioPlayer).toHaveBeenCalled());
  const { voiceId } = (await accountOf(member)).profile;
  expect(createAudioPlayer.mock.lastCall[0].uri).toMatch(new RegExp(`^${world.url}/.*${voiceId}`));
  const player = createAudioPlayer.mock.results.at(-1).value;
  expect(player.play).toHaveBeenCalled();

  await tap('Back');
  await waitFor(() => expect(player.release).toHaveBeenCalled());
});

test('a busy microphone can be tried again, and a call ends the clip', async () => {
  const recorder = useAudioRecorder();
  recorder.uri = await world.file('voiceClip', 2);
  await openEditor(await world.member());
  recorder.record.mockImplementationOnce(() => {
    throw new Error('start failed');
  });
  await tap('Record');
  await screen.findByText(/no other app is using the microphone/);

  await tap('Record');
  await screen.findByRole('button', { name: 'Stop recording' });
  expect(recorder.record).toHaveBeenLastCalledWith({ forDuration: 30 });
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ interruptionMode: 'doNotMix' }),
  );
  recorder.isRecording = false;
  await screen.findByRole('button', { name: 'Play your voice clip, 2 seconds' });
});

test('a photo sent again after a lost answer is stored once', async () => {
  const member = await world.member();
  const line = await openEditor(member);
  let crossings = 0;
  line.loses = ({ path }) => path === '/media' && ++crossings === 2;
  await addPhoto(await world.file('distinctPicture', 3));
  await tap(/^Retry/);
  await waitFor(() => expect(crossings).toBe(4));
  expect((await accountOf(member)).photos).toHaveLength(2);
});

// Last, since it moves the server's clock.
test('a set-up resumed after its links have expired can still play the clip', async () => {
  const member = await world.member({ profile: false });
  await member.uploadFile('voiceClip', 'voice', 3);
  const phone = createPhone(world.url, member);
  phone.rows.set('lld.preferences', '{"setupStep":2}');
  await launchApp(phone);
  await screen.findByRole('button', { name: /^Play your voice clip/ });
  phone.setInFront(false);
  await waitFor(() => expect([...phone.rows.values()].join()).toMatch('signature='));

  await world.advance(3 * DAY);
  await launchApp(phone);
  await whenLive(phone);
  createAudioPlayer.mockClear();
  await tap(/^Play your voice clip/);
  await waitFor(() => expect(createAudioPlayer).toHaveBeenCalled());
  expect((await fetch(createAudioPlayer.mock.lastCall[0].uri)).status).toBe(200);
});
