import { see, tap } from './controls.js';

export const bubble = (page, name) => page.getByRole('article', { name });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function say(member, target, ...texts) {
  const socket = await member.socket();
  for (const text of texts) await socket.ask({ type: 'message.send', ...target, text });
  await socket.close();
}

/** A match whose moment both have already seen. */
export async function matched(world, a, b, mode) {
  const matchId = await world.match(a, b, mode);
  await Promise.all([a, b].map((member) => member.post(`/matches/${matchId}/read`, { seq: 0 })));
  return { matchId };
}

export async function openConversation(page, name) {
  await openTab(page, 'Chats');
  await tap(page, new RegExp(`^${name}, (Dating|Friendship)`));
  await see(page, 'A like is not consent.');
}
