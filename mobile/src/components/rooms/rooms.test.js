import { screen, waitFor } from '@testing-library/react-native';
import { fill, openAppOnLine, spokenMessages, tap } from '../../../test/app';
import { whenLive } from '../../../test/line';
import { serverForFile } from '../../../test/server';

const world = serverForFile();

async function atTheDoor(index) {
  const [ana, ben] = await Promise.all([world.member(), world.member({ displayName: 'Ben' })]);
  const room = (await ben.get('/rooms')).body.items[index];
  const target = { roomId: room.id };
  await ben.ask({ type: 'room.join', ...target });
  await ben.say(target, 'Earlier');
  const { phone, line } = await openAppOnLine(world, ana);
  await tap('Rooms');
  await tap(new RegExp(`^${room.theme}, 1 member,`));
  await whenLive(phone);
  return { ben, target, line };
}

const expectTexts = (...texts) =>
  waitFor(() => expect(spokenMessages().map((words) => words.split('.')[0])).toEqual(texts));

test('a member joins, reads the history, chats through a drop and leaves', async () => {
  const { ben, target, line } = await atTheDoor(0);
  await tap('Join room');
  await expectTexts('Ben: Earlier');
  line.cut();
  await ben.say(target, 'Missed');
  await fill('Message', 'Queued');
  await tap('Send');
  line.mend();
  await expectTexts('Ben: Earlier', 'Ben: Missed', 'You: Queued');

  await tap('Leave');
  await tap('Leave room');
  await screen.findByText('Join room');
  expect(await screen.findByText('1 member')).toBeOnTheScreen();
});

test('joining offline says why it did not work', async () => {
  const { line } = await atTheDoor(1);
  line.cut();
  await tap('Join room');
  expect(await screen.findByText(/can't reach the server/)).toBeOnTheScreen();
});

test('blocking a sender hides all that they wrote', async () => {
  await atTheDoor(2);
  await tap('Join room');
  await tap('Report or block Ben');
  await tap('Block Ben');
  await screen.findByText('Block Ben?');
  await tap('Block Ben');
  expect(await screen.findByText('Start the conversation')).toBeOnTheScreen();
});

test('two people whose names look alike are told apart, and others keep a plain name', async () => {
  const { target } = await atTheDoor(3);
  await tap('Join room');
  await expectTexts('Ben: Earlier');
  const tags = [];
  for (const displayName of ['B\u0435n', 'Cleo']) {
    const other = await world.member({ displayName });
    await other.ask({ type: 'room.join', ...target });
    await other.say(target, 'Later');
    tags.push(...(await other.get(`/rooms/${target.roomId}/messages`)).body.items);
  }
  const [first, second] = tags.map(({ senderTag }) => senderTag);
  await expectTexts(`Ben #${first}: Earlier`, `B\u0435n #${second}: Later`, 'Cleo: Later');
});
