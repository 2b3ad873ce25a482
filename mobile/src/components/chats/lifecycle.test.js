// What a browser cannot show: the system moves the app about, through the phone's own gateways.
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, Modal, Share } from 'react-native';
import { fill, goBack, launchApp, tap } from '../../../test/app';
import { expectSpoken, matchWith, write } from '../../../test/conversation';
import { layLine, storedTexts, whenLive } from '../../../test/line';
import { createPhone } from '../../../test/phone';
import { serverForFile } from '../../../test/server';
import { watchForeground } from '../../gateways/foreground';
import { watchNetwork } from '../../gateways/network';

const world = serverForFile();

const becomes = (state) =>
  act(async () =>
    AppState.addEventListener.mock.calls.forEach(
      ([name, hear]) => name === 'change' && hear(state),
    ),
  );

const joins = (type) =>
  act(async () =>
    NetInfo.addEventListener.mock.lastCall[0]({ type, isConnected: type !== 'none' }),
  );

function launch(phone, line) {
  AppState.addEventListener.mockClear();
  return launchApp(phone, (it) => ({ ...line.adapt(it), watchForeground, watchNetwork }));
}

async function inConversation() {
  const ana = await world.member();
  const ben = await matchWith(world, ana, 'Ben');
  await ben.write('Hello');
  const phone = createPhone(world.url, ana);
  const line = layLine(phone);
  await launch(phone, line);
  await joins('wifi');
  await tap(/^Chats/);
  await tap(/^Ben, Dating/);
  await expectSpoken(/Hello/);
  await whenLive(phone);
  const onServer = async () => (await ana.get(`/matches/${ben.target.matchId}`)).body;
  await waitFor(async () => expect(await onServer()).toMatchObject({ unread: false }));
  return { ana, ben, phone, line, onServer };
}

test('in the background nothing is read, and a change of network loses nothing', async () => {
  const { ana, ben, phone, line, onServer } = await inConversation();
  await becomes('background');
  await ben.write('While away');
  await expectSpoken(/Hello/, /While away/);
  expect(phone.store.getState().matches.readHere).toEqual({ [ben.target.matchId]: 1 });
  await becomes('active');
  await waitFor(async () => expect(await onServer()).toMatchObject({ unread: false }));

  // The old network's link is dead, and nothing has said so.
  line.down = true;
  await joins('cellular');
  await screen.findByText(/^You're offline/);
  await write('At the door');
  await ben.write('Meanwhile');
  await expectSpoken(/Hello/, /While away/, /At the door\. Waiting to send/);
  line.down = false;
  await joins('wifi');
  await expectSpoken(/Hello/, /While away/, /Meanwhile/, /At the door.*Sent$/);
  expect(await storedTexts(ana, ben.target)).toHaveLength(4);
});

test('a message queued before the system ended the app goes later, and leaves replies unread', async () => {
  const { ben, phone, line, onServer } = await inConversation();
  line.down = true;
  await joins('none');
  await write('From the tunnel');
  await expectSpoken(/Hello/, /From the tunnel/);
  await becomes('background');
  await ben.write('One', 'Two');

  line.down = false;
  await launch(phone, line);
  await tap('Chats, 1 waiting');
  await screen.findByRole('button', { name: /^Ben, Dating, unread, You: From the tunnel/ });
  expect(await onServer()).toMatchObject({ unread: true, lastMessage: { seq: 4 } });
});

test('a plan goes to the share sheet alone, and Back undoes one step at a time', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const call = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { line } = await inConversation();
  const frames = [];
  line.answer = (sent) => void frames.push(sent);
  await fill('Message', 'Half a thought');
  await tap('Conversation menu');
  // Android gives its back key to the dialog on top.
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByText('Meeting up?')).toBeNull();

  await tap('Conversation menu');
  await tap(/^Meeting up\?/);
  await fill('Where', 'Café Rosa');
  await tap('Share the plan');
  await screen.findByText("Say when you're meeting.");
  await fill('When', 'Saturday at 3');
  await tap('Share the plan');
  const message = expect.stringContaining('Who: Ben\nWhere: Café Rosa\nWhen: Saturday at 3');
  expect(share.mock.calls).toEqual([[{ message }]]);
  await tap(/^Call 911/);
  expect(call).toHaveBeenCalledWith('tel:911');

  await goBack();
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
  await goBack();
  await screen.findByRole('button', { name: /^Ben, Dating, Draft: Half a thought/ });
  expect(JSON.stringify(frames)).not.toMatch('Rosa');
});
