// Two members in a conversation, with the first on a phone: the whole app, or its store alone.
import { screen, waitFor } from '@testing-library/react-native';
import { selectQueued } from '../src/store/outbox/outbox';
import { fill, openAppOnLine, spokenMessages, tap } from './app';
import { launchOnLine, openThread, whenLive } from './line';
import { createPhone } from './phone';

/** A new member, in a match whose moment `member` has already seen. */
export async function matchWith(world, member, displayName, mode) {
  const person = await world.member({ displayName });
  const matchId = await world.match(member, person, mode);
  await member.post(`/matches/${matchId}/read`, { seq: 0 });
  return { ...person, target: { matchId }, write: (...texts) => person.say({ matchId }, ...texts) };
}

/** `texts` are what Ben has written so far. */
export async function openConversation(world, ...texts) {
  const ana = await world.member();
  const ben = await matchWith(world, ana, 'Ben');
  if (texts.length) await ben.write(...texts);
  const { phone, line } = await openAppOnLine(world, ana);
  await tap(/^Chats/);
  await tap(/^Ben, Dating/);
  await screen.findByText(/^A like is not consent/);
  await whenLive(phone);
  return { ana, ben, phone, line };
}

export async function write(text) {
  await fill('Message', text);
  await tap('Send');
}

export const expectSpoken = (...patterns) =>
  waitFor(() => expect(spokenMessages()).toEqual(patterns.map((it) => expect.stringMatching(it))));

export async function phoneInConversation(world) {
  const [ana, ben] = await Promise.all([world.member(), world.member()]);
  const target = { matchId: await world.match(ana, ben) };
  const phone = createPhone(world.url, ana);
  const line = await launchOnLine(phone);
  await whenLive(phone);
  await openThread(phone, target);
  return { ana, ben, target, phone, line };
}

export const queued = (phone) => selectQueued(phone.store.getState());

export const whenSent = (phone) => waitFor(() => expect(queued(phone)).toEqual([]));
