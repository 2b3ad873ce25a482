// Members who behave like the app: they repeat a request until it is answered, and note each answer.
import { setTimeout as pause } from 'node:timers/promises';
import WebSocket from 'ws';
import { clientOf, newClientId } from '../../backend/test/support/client.js';
import { dealEarlier } from '../../backend/test/support/members.js';
import { distinctPicture } from '../../backend/test/support/pictures.js';

const CONVERSATIONS = 3;
const MESSAGES_A_ROUND = 8;
const PAIRS_A_ROUND = 8;
const MOST_TRIES = 1200;
export const ROOM = 'welcome';

/** Answers in a round: both sides of each conversation and of each pair, and one upload. */
export const ANSWERS_A_ROUND = 2 * (CONVERSATIONS * MESSAGES_A_ROUND + PAIRS_A_ROUND) + 1;

/** Signs up enough members for the rounds, and deals them the people whom they will swipe. */
export async function gatherCrowd(world, rounds) {
  const talkers = [];
  for (let made = 0; made < CONVERSATIONS; made += 1) {
    const pair = await world.members(2);
    const matchId = await world.match(...pair);
    for (const member of pair) {
      const socket = await member.socket();
      await socket.ask({ type: 'room.join', roomId: ROOM });
      await socket.close();
      talkers.push({ member, matchId });
    }
  }
  const swipers = await world.members(Math.max(rounds, 2 * PAIRS_A_ROUND + 1));
  const pairs = swipers
    .flatMap((one, at) => swipers.slice(0, at).map((other) => [one, other]))
    .slice(0, rounds * PAIRS_A_ROUND);
  for (const [one, other] of pairs) {
    await dealEarlier(world, one, other, 'dating');
    await dealEarlier(world, other, one, 'dating');
  }
  return { talkers, swipers, pairs };
}

export class Traffic {
  messages = [];
  swipes = [];
  photos = [];
  repeats = 0;
  onAnswer = () => {};
  #turn = 0;
  #stopped = false;

  constructor(crowd, urls) {
    this.crowd = crowd;
    this.urls = urls;
  }

  stop() {
    this.#stopped = true;
  }

  /** Tries node after node. Only a lost connection or `unavailable` is a reason to try again. */
  async #insist(member, attempt) {
    for (let tries = 0; tries < MOST_TRIES && !this.#stopped; tries += 1) {
      const client = clientOf(this.urls[this.#turn++ % this.urls.length], member.token);
      const answer = await attempt(client).catch(() => null);
      if (answer && !answer.error) {
        if (tries > 0) this.repeats += 1;
        this.onAnswer();
        return answer;
      }
      if (answer && answer.error.code !== 'unavailable') {
        throw new Error(`A request was refused: ${JSON.stringify(answer.error)}`);
      }
      await pause(50);
    }
    throw new Error('No node answered.');
  }

  async #talk({ member, matchId }) {
    let socket;
    for (let said = 0; said < MESSAGES_A_ROUND; said += 1) {
      const clientId = newClientId();
      const where = said % 4 === 3 ? { roomId: ROOM } : { matchId };
      const { message } = await this.#insist(member, async (client) => {
        if (socket?.ws.readyState !== WebSocket.OPEN) socket = await client.socket();
        return socket.ask({
          type: 'message.send',
          clientId,
          ...where,
          text: `Message ${clientId}`,
        });
      });
      this.messages.push(message);
    }
    await socket.close();
  }

  async #swipe(from, to, action) {
    const swipe = { clientId: newClientId(), toId: to.id, mode: 'dating', action };
    const answer = await this.#insist(
      from,
      async (client) => (await client.post('/swipes', swipe)).body,
    );
    this.swipes.push({
      ...swipe,
      fromId: from.id,
      id: answer.id,
      matchId: answer.match?.id ?? null,
    });
  }

  async #upload(member, picture) {
    const clientId = newClientId();
    const { id } = await this.#insist(
      member,
      async (client) => (await client.upload(picture, 'photo', { clientId })).body,
    );
    this.photos.push({ member, id });
  }

  /** Everyone acts at once. Most pairs like each other at the same instant, on different nodes. */
  async round(number) {
    const { talkers, swipers, pairs } = this.crowd;
    const picture = await distinctPicture(number);
    await Promise.all([
      this.#upload(swipers[number], picture),
      ...talkers.map((talker) => this.#talk(talker)),
      ...pairs
        .slice(number * PAIRS_A_ROUND, (number + 1) * PAIRS_A_ROUND)
        .flatMap(([one, other], at) => [
          this.#swipe(one, other, 'like'),
          this.#swipe(other, one, at % 4 ? 'like' : 'pass'),
        ]),
    ]);
  }
}
