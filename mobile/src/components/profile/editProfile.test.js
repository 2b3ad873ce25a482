import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createAudioPlayer,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { AppState, Linking, Modal, Platform } from 'react-native';
import { fill, goBack, openAppOnLine, tap } from '../../../test/app';
import { serverForFile } from '../../../test/server';
import { reencodePhoto } from '../../gateways/photos';

const world = serverForFile();

const accountOf = async (member) => (await member.get('/account')).body;
const button = (name) => screen.findByRole('button', { name });
const audioMode = () => setAudioModeAsync.mock.lastCall[0];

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

async function recordForASecond(label = 'Record') {
  await tap(label);
  await screen.findByText(/^Recording 0:(?!00)/);
}

test("a photo that cannot be re-encoded is never sent, and a save leaves another device's change alone", async () => {
  const member = await world.member({ heightCm: 172 });
  await openEditor(member);
  await fill('Pronouns (optional)', 'typed/before');
  const context = {
    release: jest.fn(),
    renderAsync: () => Promise.reject(new Error('10-bit HEIC')),
  };
  ImageManipulator.manipulate.mockReturnValueOnce(context);
  await addPhoto(await world.file('gpsPicture', 2));
  await screen.findByText(/We couldn't read that picture/);
  expect(context.release).toHaveBeenCalled();

  await goBack();
  await screen.findByText('Discard your changes?');
  // With a sheet up, Android gives its back key to the sheet.
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  await member.patch('/profile', { bio: 'From the laptop' });
  await tap('Save');
  await button('Preview my card');
  const { profile, photos } = await accountOf(member);
  expect(profile).toMatchObject({
    pronouns: 'typed/before',
    bio: 'From the laptop',
    heightCm: 172,
  });
  expect(photos).toHaveLength(1);
});

test('a picture that may be clear is not made a JPEG where that would turn it black', async () => {
  const typeFrom = async (mimeType) => (await reencodePhoto({ uri: 'file:///a', mimeType })).type;
  expect(await typeFrom('image/png')).toBe(Platform.OS === 'android' ? 'image/png' : 'image/jpeg');
  expect(await typeFrom('image/heic')).toBe('image/jpeg');
});

test('a photo whose answer was lost is stored once, and shown once', async () => {
  const member = await world.member();
  const line = await openEditor(member);
  let crossings = 0;
  line.loses = ({ path }) => path === '/media' && ++crossings === 2;
  await addPhoto(await world.file('distinctPicture', 3));
  await button('Photo 2, not saved yet');
  await tap('Save');
  await button('Photo 2, approved');
  await screen.findByRole('button', { name: 'Save', busy: false });
  expect(screen.queryByText(/not sent|^Not all/i)).toBeNull();
  await tap('Save');
  await button('Preview my card');
  expect((await accountOf(member)).photos).toHaveLength(2);
});

test('a recording that is cut off in the background replaces nothing until it is kept and saved', async () => {
  const member = await world.member();
  await member.uploadFile('voiceClip', 'voice', 1);
  const voiceOf = async () => (await accountOf(member)).voice;
  const before = await voiceOf();
  const recorder = useAudioRecorder();
  recorder.uri = await world.file('voiceClip', 3);
  await openEditor(member);
  await button('Play your voice clip, 1 second');

  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await tap('Record again');
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(recorder.record).not.toHaveBeenCalled();

  AppState.addEventListener.mockClear();
  await recordForASecond('Record again');
  expect(audioMode()).toMatchObject({ allowsRecording: true, interruptionMode: 'doNotMix' });
  // Android pauses other apps' music only for a player.
  const silence = createAudioPlayer.mock.results[0]?.value;
  expect(silence?.play.mock.calls.length).toBe(Platform.OS === 'android' ? 1 : undefined);
  await act(async () => AppState.addEventListener.mock.lastCall[1]('background'));
  await screen.findByText(/^The recording was interrupted/);
  expect(silence?.pause.mock.calls.length).toBe(silence?.play.mock.calls.length);
  expect(audioMode().allowsRecording).toBe(false);

  await tap(/^Play your voice clip, (1 second|\d+ seconds)$/);
  await waitFor(() => expect(createAudioPlayer.mock.lastCall?.[0].uri).toBe(recorder.uri));
  const player = createAudioPlayer.mock.results.at(-1).value;
  await tap('Save');
  await screen.findByText('Keep or discard your recording first.');
  await tap('Keep this one');
  expect((await voiceOf()).id).toBe(before.id);
  await tap('Save');
  await button('Preview my card');
  expect((await voiceOf()).seconds).toBe(3);
  await waitFor(() => expect(player.release).toHaveBeenCalled());
});

test('a busy microphone, a call and an empty recording each lead back to Record', async () => {
  const member = await world.member();
  const recorder = useAudioRecorder();
  recorder.uri = await world.file('voiceClip', 0);
  await openEditor(member);
  recorder.record.mockImplementationOnce(() => {
    throw new Error('start failed');
  });
  await tap('Record');
  await screen.findByText(/no other app is using the microphone/);

  await recordForASecond();
  expect(recorder.record).toHaveBeenLastCalledWith({ forDuration: 30 });
  recorder.isRecording = false;
  await screen.findByText(/^The recording was interrupted/);
  await tap('Keep this one');
  await tap('Save');
  await screen.findByText('That recording is empty. Record it again.');
  await button('Record');
  expect((await accountOf(member)).voice).toBeNull();
});
