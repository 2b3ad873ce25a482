// Two phones talk through a line that keeps failing, while apps and the server keep restarting.
import { waitFor } from '@testing-library/react-native';
import { launchOnLine, layLine, openThread, storedMessages, textsIn } from '../../../test/line';
import { createPhone } from '../../../test/phone';
import { serverForFile } from '../../../test/server';
import { readOlder } from '../chats/history';
import { queueMessage } from './outbox';
import { selectThread } from '../chats/threads';

// The waits between tries would be most of the run; the order of events is what is tested.
jest.mock('../../gateways/backoff', () => ({ backoff: () => 5 }));

const SEED = Number(process.env.FAULT_SEED ?? 2027);
const MESSAGES = 2000;
const BACKLOG = 8;

const world = serverForFile({ limits: { messagesAMinute: 100_000, requestsAMinute: 100_000 } });

/** Mulberry32. */
function randomFrom(seed) {
  return () => {
    seed = (seed + 0x6d2b79f5) | 0;
    let mixed = Math.imul(seed ^ (seed >>> 15), seed | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

const backlogOf = ({ phone }) => phone.store.getState().outbox.items.length;

const drained = (side, down) =>
  waitFor(() => expect(backlogOf(side)).toBeLessThanOrEqual(down), { interval: 2 });

test(`${MESSAGES} messages survive lost frames, lost answers and restarts, once each and in order`, async () => {
  const script = randomFrom(SEED);
  const noise = randomFrom(SEED + 1);
  const members = await Promise.all([world.member(), world.member()]);
  const target = { matchId: await world.match(...members) };
  const faults = { lostSends: 0, lostAcks: 0, lostOthers: 0, tunnels: 0, apps: 0, servers: 0 };
  let calm = false;

  function loses({ type }) {
    if (calm || noise() > 0.015) return false;
    faults[{ 'message.send': 'lostSends', ack: 'lostAcks' }[type] ?? 'lostOthers']++;
    return true;
  }

  async function start(side) {
    side.line = Object.assign(layLine(side.phone), { loses, down: side.line?.down });
    await launchOnLine(side.phone, side.line);
    openThread(side.phone, target);
  }

  const sides = members.map((member) => ({
    member,
    phone: createPhone(world.url, member),
    wrote: [],
  }));
  await Promise.all(sides.map(start));

  for (let count = 0; count < MESSAGES; count++) {
    const side = sides[script() < 0.5 ? 0 : 1];
    const text = `message ${count}`;
    const { data } = await side.phone.store.dispatch(queueMessage(target, text));
    expect(data.text).toBe(text);
    side.wrote.push(text);

    const roll = script();
    if (count % 400 === 200) {
      faults.servers++;
      await world.restart();
    } else if (roll < 0.02) {
      faults.apps++;
      await start(side);
    } else if (roll < 0.05) {
      faults.tunnels++;
      side.line.cut();
    } else if (roll < 0.25 && side.line.down) {
      side.line.mend();
    }
    if (!side.line.down) await drained(side, BACKLOG);
  }

  calm = true;
  sides.forEach(({ line }) => line.mend());
  await Promise.all(sides.map((side) => drained(side, 0)));

  const stored = await storedMessages(members[0], target);
  const texts = stored.map(({ text }) => text);
  expect(stored.map(({ seq }) => seq)).toEqual(Array.from({ length: MESSAGES }, (_, n) => n + 1));
  for (const { member, phone, wrote } of sides) {
    expect(stored.filter((it) => it.senderId === member.id).map(({ text }) => text)).toEqual(wrote);
    await waitFor(async () => {
      const older = () => selectThread(phone.store.getState(), target).hasOlder;
      while (older()) await phone.store.dispatch(readOlder(target));
      expect(textsIn(phone, target)).toEqual(texts);
    });
    expect([...phone.rows.keys()].filter((name) => name.includes('outbox'))).toEqual([]);
  }
  for (const [fault, times] of Object.entries(faults))
    expect([fault, times >= 5]).toEqual([fault, true]);
}, 240_000);
