import { addRoom } from '../../app/services/operator/operator.js';
import { newClientId, ok } from './client.js';

/** A new room with `count` members in it, each with an open `link`. */
export async function gathering(world, count) {
  const roomId = await addRoom(world.ctx, `Test room ${newClientId()}`);
  const join = async (member) => {
    const link = await member.socket();
    await link.ask({ type: 'room.join', roomId });
    return {
      ...member,
      link,
      say: (text, more) => link.ask({ type: 'message.send', roomId, text, ...more }),
      history: async () =>
        (await ok(member.get(`/rooms/${roomId}/messages`))).items.map(({ text }) => text),
      async heard() {
        await link.flush();
        return link.frames
          .filter(({ type }) => type === 'room.message')
          .map(({ message }) => message.text);
      },
    };
  };
  return { roomId, people: await Promise.all((await world.members(count)).map(join)) };
}
