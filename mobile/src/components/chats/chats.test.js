import { DAY, MINUTE } from '@left-leaning-dating/rules';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fill, launchApp, openApp, tap } from '../../../test/app';
import { expectSpoken, matchWith, openConversation, write } from '../../../test/conversation';
import { storedTexts } from '../../../test/line';
import { serverForFile } from '../../../test/server';

const world = serverForFile({ limits: { messagesAMinute: 1000 } });

test('with no matches, the list says how to get one', async () => {
  await openApp(world, await world.member());
  await tap('Chats');
  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

test('the list has new matches first and closed ones last, and reading clears the badge', async () => {
  const ana = await world.member();
  const cleo = await matchWith(world, ana, 'Cleo', 'friendship');
  const ben = await matchWith(world, ana, 'Ben');
  await ben.write('Hello');
  const dev = await matchWith(world, ana, 'Dev');
  await ana.ask({ type: 'message.send', ...dev.target, kind: 'farewell' });
  await openApp(world, ana);

  await tap('Chats, 2 waiting');
  const rows = await screen.findAllByRole('button', { name: /^(Ben|Cleo|Dev), / });
  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    expect.stringMatching(`^${cleo.displayName}, Friendship, Say hello`),
    expect.stringMatching('^Ben, Dating, unread, Hello'),
    expect.stringMatching('^Dev, Dating, closed, You said farewell'),
  ]);

  await tap(/^Ben, /);
  await expectSpoken(/^Ben: Hello/);
  await tap('Back');
  expect(await screen.findByLabelText('Chats, 1 waiting')).toBeOnTheScreen();
});

test('a screen reader meets messages oldest first, each with sender and status', async () => {
  const { ben, line } = await openConversation(world);
  await ben.write('First');
  await expectSpoken(/First/);
  await write('Second');
  await expectSpoken(/^Ben: First\. \d/, /^You: Second\. \d.*, Sent$/);
  await ben.write('Third');
  const announced = () =>
    AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([words]) => words);
  await waitFor(() =>
    expect(announced()).toEqual(expect.arrayContaining(['Ben: First', 'Ben: Third'])),
  );
  line.answer = ({ text }) => text && { error: { code: 'rate_limited', message: 'Slow down.' } };
  await write('Fourth');

  await expectSpoken(/First/, /Second/, /^Ben: Third/, /^You: Fourth\. Not sent, retry$/);
  expect(screen.getByTestId('messages')).not.toHaveProp('inverted');
  const retry = await screen.findByRole('button', { name: 'Not sent, retry' });
  line.answer = null;
  fireEvent.press(retry);
  await expectSpoken(/First/, /Second/, /Third/, /^You: Fourth.*Sent$/);
});

test('history, the queue and a draft all open after a cold start offline', async () => {
  const { ana, ben, phone, line } = await openConversation(world, 'Hello');
  await expectSpoken(/Hello/);
  line.cut();
  await write('Queued');
  await expectSpoken(/Hello/, /Queued/);
  await fill('Message', 'Half a thought');
  phone.setInFront(false);
  await waitFor(() => expect([...phone.rows.keys()].join()).toMatch('thread'));

  await launchApp(phone, line.adapt);
  await tap(/^Chats/);
  await tap(/^Ben, Dating, Waiting to send: Queued/);
  await expectSpoken(/Hello/, /Queued\. Waiting to send/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  line.mend();
  await waitFor(async () =>
    expect(await storedTexts(ana, ben.target)).toEqual(['Hello', 'Queued']),
  );
});

test('blank and over-long messages cannot be sent, and an emoji counts as one', async () => {
  const { ana, ben } = await openConversation(world);
  await fill('Message', ' \n ');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  await fill('Message', '🌹'.repeat(1001));
  expect(screen.getByText('1001/1000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  await fill('Message', '🌹'.repeat(1000));
  const send = screen.getByRole('button', { name: 'Send' });
  fireEvent.press(send);
  fireEvent.press(send);
  await expectSpoken(/Sent$/);
  expect(await storedTexts(ana, ben.target)).toEqual(['🌹'.repeat(1000)]);
});

test('a refused message and an overtaken draft stay until they are discarded', async () => {
  const { ben, line } = await openConversation(world, 'Hello');
  line.cut();
  await write('Too late');
  await expectSpoken(/Hello/, /Too late/);
  await fill('Message', 'Never finished');
  await ben.ask({ type: 'message.send', ...ben.target, kind: 'farewell' });
  line.mend();

  await screen.findByText(/^Not sent\. .*closed/);
  await screen.findByText('Your unsent draft: Never finished');
  await tap('Discard this message');
  await expectSpoken(/Hello/, /^Ben: Thank you for your time/);
});

test('a message that the server keeps failing on can be skipped, and keeps its text', async () => {
  const { ana, ben, line } = await openConversation(world);
  line.answer = ({ text }) => text === 'Cursed' && { error: { code: 'internal', message: 'Oops' } };
  await write('Cursed');
  await expectSpoken(/Cursed/);
  await write('Behind it');
  await screen.findByText(/^“Cursed” isn't getting through/);
  expect(await storedTexts(ana, ben.target)).toEqual([]);

  await tap('Skip it');
  await expectSpoken(/Cursed\. Not sent$/, /Behind it.*Sent$/);
  await tap('Back');
  await tap(/^Ben, Dating, You: Behind it/);
  await tap('Discard this message');
  await expectSpoken(/Behind it/);
});

test('a farewell is shown before it goes, and closes the composer', async () => {
  const { ana, ben } = await openConversation(world);
  await tap('Conversation menu');
  await tap(/^Send farewell/);
  await screen.findByText(/^Thank you for your time/);
  expect(await storedTexts(ana, ben.target)).toEqual([]);
  await tap('Send and close');
  await screen.findByText('This conversation is closed.');
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('blocking closes the conversation, leaves it readable, and hides its preview', async () => {
  await openConversation(world, 'Hello');
  await tap('Conversation menu');
  await tap('Block');
  await tap('Block Ben');
  await screen.findByText('This conversation is closed.');
  await expectSpoken(/^Ben: Hello/);
  await tap('Back');
  await screen.findByRole('button', { name: /^Ben, Dating, closed, You blocked this person/ });
});

test('a banner is quiet for the open conversation, and opens another', async () => {
  const { ana, ben, phone } = await openConversation(world, 'Hello');
  const banners = new Set();
  phone.store.subscribe(() => banners.add(phone.store.getState().banner?.matchId));
  await ben.write('Again');
  const cleo = await matchWith(world, ana, 'Cleo');
  await cleo.write('Psst');
  await screen.findByText('You have a new message.');
  await tap('Dismiss');
  expect(screen.queryByText('You have a new message.')).toBeNull();
  await cleo.write('Over here');

  await tap('You have a new message. Open');
  await expectSpoken(/^Cleo: Psst/, /^Cleo: Over here/);
  expect(banners).not.toContain(ben.target.matchId);
});

test('scrolling up brings earlier messages', async () => {
  await openConversation(world, ...Array.from({ length: 55 }, (_, n) => `Line ${n}`));
  await screen.findByText('Line 5');
  expect(screen.queryByText('Line 4')).toBeNull();
  const sizes = { contentSize: { height: 3000 }, layoutMeasurement: { height: 600 } };
  for (const y of [2400, 100]) {
    fireEvent.scroll(screen.getByTestId('messages'), {
      nativeEvent: { ...sizes, contentOffset: { y } },
    });
  }
  expect(await screen.findByText('Line 0')).toBeOnTheScreen();
});

test('a reminder tags the conversation, and a reply takes the tag away', async () => {
  await openConversation(world, 'Hello');
  await tap('Back');
  await world.advance(3 * DAY + MINUTE);
  await world.runJobs();
  await tap('Someone is waiting for your reply. Open');
  await tap('Back');
  await tap(/^Ben, .*Waiting for your reply/);
  await write('Sorry!');
  await expectSpoken(/Hello/, /Sent$/);
  await tap('Back');
  await screen.findByText('You: Sorry!');
  expect(screen.queryByText('Waiting for your reply')).toBeNull();
});

test("a report made from a match's card carries their messages", async () => {
  const { ben } = await openConversation(world, 'Something cruel');
  await tap('Ben, view profile');
  await tap('Report or block Ben');
  await tap(/^Report Ben/);
  await tap('Harassment or hate', 'radio');
  await tap('Send report');
  await screen.findByText('Report sent');

  const moderator = await world.member();
  await world.promote(moderator);
  const { items } = (await moderator.get('/moderation/cases')).body;
  const { id } = items.find(({ targetUserId }) => targetUserId === ben.id);
  const [report] = (await moderator.get(`/moderation/cases/${id}`)).body.reports;
  expect(report.messages.map(({ text }) => text)).toEqual(['Something cruel']);
});
