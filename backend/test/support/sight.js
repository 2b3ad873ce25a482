// Who sees whom, asked as members would find out.
import { MODES } from '@left-leaning-dating/rules';
import { stateCodes } from '../../app/services/common/regions.js';
import { ok } from './client.js';

let places = 0;

/** Gives `join(wishes)`, whose members can be dealt one another and nobody else. */
export function neighbours(world) {
  const state = stateCodes('US')[places++];
  return async (wishes) => {
    const member = await world.member({ state, ...wishes });
    for (const mode of MODES) await ok(member.put(`/filters?mode=${mode}`, { states: [state] }));
    return member;
  };
}

/** The ids of the cards in hand, one for each mode that has one. */
export async function dealtTo(member) {
  const decks = await Promise.all(MODES.map((mode) => ok(member.get(`/deck?mode=${mode}`))));
  return decks.flatMap(({ card }) => card?.id ?? []);
}

export async function inRoom(member) {
  member.link = await member.socket();
  await member.link.ask({ type: 'room.join', roomId: 'books' });
  return member;
}

let said = 0;

/** Whether what the speaker says now reaches the listener. Live and history must agree. */
export async function hears(listener, speaker) {
  const say = async ({ link }) =>
    (await link.ask({ type: 'message.send', roomId: 'books', text: `Line ${++said}` })).message.id;
  const id = await say(speaker);
  // The room's messages arrive in order, so once this one has, the speaker's has or never will.
  const own = await say(listener);
  await listener.link.next(({ type, message }) => type === 'room.message' && message.id === own);
  const live = listener.link.frames.some(({ message }) => message?.id === id);
  const { items } = await ok(listener.get('/rooms/books/messages'));
  if (items.some((message) => message.id === id) !== live) throw new Error('History disagrees');
  return live;
}
