import { screen, waitFor } from '@testing-library/react-native';
import { openAppOnLine, tap } from '../../../test/app';
import { expectSpoken, openConversation, write } from '../../../test/conversation';
import { whenLive } from '../../../test/line';
import { serverForFile } from '../../../test/server';
import { messageArrived } from '../../store/chats/threads';

const world = serverForFile();

test('Chats is read again when it is shown, since no event tells of a deletion after a farewell', async () => {
  const { ben, phone } = await openConversation(world, 'Hello');
  await ben.ask({ type: 'message.send', ...ben.target, kind: 'farewell' });
  await screen.findByText('This conversation is closed.');
  await tap('Back');
  await tap(/^Rooms/);
  await whenLive(phone);
  await ben.delete('/account', { confirm: 'DELETE' });
  await tap(/^Chats/);
  await screen.findByRole('button', { name: /^Deleted user, Dating, closed/ });
});

test('offline a room shows its gap, and what was written for a retired room can be reached', async () => {
  const [ana, ben] = await Promise.all([world.member(), world.member({ displayName: 'Ben' })]);
  const [{ id: roomId, theme }] = (await ana.get('/rooms')).body.items;
  for (const member of [ana, ben]) await member.ask({ type: 'room.join', roomId });
  await ben.say({ roomId }, 'First');
  const { phone, line } = await openAppOnLine(world, ana);
  await tap(/^Rooms/);
  await tap(new RegExp(`^${theme},`));
  await expectSpoken(/First/);
  await tap('Back');
  await whenLive(phone);
  line.cut();
  // The third came live, as the room was being left.
  phone.store.dispatch(messageArrived((await ben.say({ roomId }, 'Missed', 'Third')).message));

  await tap(new RegExp(`^${theme},`));
  await expectSpoken(/First/, /Third/);
  expect(screen.getAllByText('Messages may be missing here')).toHaveLength(1);
  expect(screen.getByText(/^Anything newer will show/)).toBeOnTheScreen();

  await write('Anyone here?');
  await expectSpoken(/First/, /Third/, /Anyone here/);
  await tap('Back');
  await world.retireRoom(roomId);
  line.mend();
  await screen.findByText('Anyone here?');
  await tap('Discard this message');
  await waitFor(() => expect(screen.queryByText('Anyone here?')).toBeNull());
});
