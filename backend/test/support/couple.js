import { ok } from './client.js';

/** Two matched members, each with an open `link` and short ways to use their conversation. */
export async function couple(world, wishes = []) {
  const members = [await world.member(wishes[0]), await world.member(wishes[1])];
  const matchId = await world.match(...members);
  const [a, b] = await Promise.all(
    members.map(async (member) => {
      const link = await member.socket();
      return {
        ...member,
        link,
        say: (text, more) => link.ask({ type: 'message.send', matchId, text, ...more }),
        history: (query = '') => ok(member.get(`/matches/${matchId}/messages${query}`)),
        match: () => ok(member.get(`/matches/${matchId}`)),
      };
    }),
  );
  return { a, b, matchId };
}
