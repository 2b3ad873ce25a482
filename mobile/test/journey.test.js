import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { fill, launchApp, openApp, spokenMessages, tap } from './app';
import { serverForFile } from './server';

const world = serverForFile();

const EMAIL = 'ana@example.org';

async function passTheGate() {
  await tap('Sign up');
  await fill('Email', EMAIL);
  await tap('Send code');
  await screen.findByLabelText('Code');
  await fill('Code', await world.codeFor(EMAIL));
  await fill('Date of birth', 'May 17, 1994');
  await tap('Continue');
  await tap(/^I accept the terms/, 'checkbox');
  await tap(/^I agree to the storing/, 'checkbox');
  await tap('Confirm and continue');
}

async function setUpProfile() {
  await fill('Name', 'Ana');
  await tap('Woman', 'radio');
  await fill('Height', '1.70');
  if (Platform.OS === 'ios') await tap(/^State/);
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'OR');
  if (Platform.OS === 'ios') await tap('Done');
  await tap('Continue');
  await tap('Long-term relationship', 'checkbox');
  await tap('Continue');
  await tap('Men', 'checkbox');
  await tap('Women', 'checkbox');
  await tap('Continue');
  await screen.findByLabelText('Bio');
  await tap('Continue');

  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: await world.file('distinctPicture', 1) }],
  });
  await tap('Add a photo');
  await screen.findByText('Checking');
  await screen.findByText('Approved');
  await tap('Continue');
  await tap('Finish');
  await tap('Not now');
}

function swipeLeft() {
  const gesture = getByGestureTestId('swipe');
  const at = (translationX) => ({ translationX, translationY: 0, velocityX: 0 });
  return act(async () => fireGestureHandler(gesture, [at(0), at(-200), at(-400), at(-400)]));
}

test('from Welcome, through a match and its first message, to a resumed deck', async () => {
  const ben = await world.member({ displayName: 'Ben' });
  const phone = await openApp(world);
  await passTheGate();
  await setUpProfile();

  await screen.findByText(/^Ben/);
  const { card } = (await ben.get('/deck?mode=dating')).body;
  await ben.post('/swipes', { clientId: 'like', toId: card.id, mode: 'dating', action: 'like' });
  await world.member({ displayName: 'Cleo' });
  await swipeLeft();
  await screen.findByText("Let's go");
  expect(screen.getByText(/^A like is not consent/)).toBeOnTheScreen();
  await tap('Later');
  await screen.findByText('Your deck is paused');

  await launchApp(phone);
  await tap('Say hello to Ben');
  await fill('Message', 'Hello, Ben');
  await tap('Send');
  await waitFor(() => expect(spokenMessages()).toEqual([expect.stringMatching(/Sent$/)]));
  const [{ id: matchId }] = (await ben.get('/matches')).body.items;
  await ben.say({ matchId }, 'Hello, Ana');
  await screen.findByText('Hello, Ana');
  await tap('Back');
  expect(await screen.findByText(/^Cleo/)).toBeOnTheScreen();
});
