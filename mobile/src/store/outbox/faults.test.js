// Two members, one of them on two devices, write and read through lines that keep failing, while
// apps and the server keep restarting.
import { waitFor } from '@testing-library/react-native';
import { launchOnLine, layLine, openThread, storedMessages, textsIn } from '../../../test/line';
import { createPhone } from '../../../test/phone';
import { serverForFile } from '../../../test/server';
import { readOlder } from '../chats/history';
import { markRead, selectMatch } from '../chats/matches';
import { queueMessage } from './outbox';
import { selectThread } from '../chats/threads';

// The waits between tries would be most of the run; the order of events is what is tested.
jest.mock('../../gateways/backoff', () => ({ backoff: () => 5 }));

const SEED = Number(process.env.FAULT_SEED ?? 2027);
const MESSAGES = 2000;
const BACKLOG = 8;
const MARKS_EVERY = 40;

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

test(`${MESSAGES} messages survive lost frames, lost answers and restarts, once each, in order and unread until read`, async () => {
  const script = randomFrom(SEED);
  const noise = randomFrom(SEED + 1);
  const members = await Promise.all([world.member(), world.member()]);
  const target = { matchId: await world.match(...members) };
  const faults = { lostSends: 0, lostAcks: 0, lostOthers: 0, tunnels: 0, apps: 0, servers: 0 };
  let calm = false;
  const readUpTo = new Map(members.map((member) => [member, 0]));
  const marks = { read: 0, unread: 0, unreadBehindOwn: 0 };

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

  const sides = [...members, members[0]].map((member) => ({
    member,
    phone: createPhone(world.url, member),
    wrote: [],
  }));
  await Promise.all(sides.map(start));

  /** As the screen does: the other's latest message before any gap. */
  function read(side) {
    const { messages, synced } = selectThread(side.phone.store.getState(), target);
    const last = messages.findLast((it) => it.senderId !== side.member.id && it.seq <= synced.seq);
    if (!last || !selectMatch(side.phone.store.getState(), target.matchId)) return;
    side.phone.store.dispatch(markRead(target.matchId, last.seq));
    side.hasRead = true;
    readUpTo.set(side.member, Math.max(readUpTo.get(side.member), last.seq));
  }

  async function settle() {
    calm = true;
    sides.forEach(({ line }) => line.mend());
    await Promise.all(sides.map((side) => drained(side, 0)));
  }

  async function checkMarks() {
    await settle();
    const latest = (await members[0].get(`/matches/${target.matchId}/messages`)).body.items;
    for (const side of sides) {
      const { member, phone } = side;
      const readSeq = readUpTo.get(member);
      const unread = latest.some((it) => it.senderId !== member.id && it.seq > readSeq);
      const expected = { readSeq, unread, lastMessage: { seq: latest.at(-1).seq } };
      await waitFor(
        async () => {
          expect(selectMatch(phone.store.getState(), target.matchId)).toMatchObject(expected);
          expect((await member.get(`/matches/${target.matchId}`)).body).toMatchObject(expected);
        },
        { interval: 5 },
      );
      const behindOwn = latest.at(-1).senderId === member.id;
      marks[unread ? (behindOwn ? 'unreadBehindOwn' : 'unread') : 'read']++;
      side.hasRead = false;
    }
    calm = false;
  }

  const anySide = () => sides[Math.floor(script() * sides.length)];

  for (let count = 0; count < MESSAGES; count++) {
    const side = anySide();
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
      // An app that is left saves its marks. One that crashes may show a message as unread again.
      if (side.hasRead) side.phone.setInFront(false);
      await start(side);
    } else if (roll < 0.05) {
      faults.tunnels++;
      side.line.cut();
    } else if (roll < 0.25 && side.line.down) {
      side.line.mend();
    }
    if (!side.line.down) await drained(side, BACKLOG);
    if (script() < 0.1) read(anySide());
    if (count % MARKS_EVERY === MARKS_EVERY - 1) {
      await checkMarks();
      read(anySide());
      await checkMarks();
    }
  }

  await settle();
  const stored = await storedMessages(members[0], target);
  const texts = stored.map(({ text }) => text);
  expect(stored.map(({ seq }) => seq)).toEqual(Array.from({ length: MESSAGES }, (_, n) => n + 1));
  for (const { member, phone, wrote } of sides) {
    const own = stored.filter((it) => it.senderId === member.id && wrote.includes(it.text));
    expect(own.map(({ text }) => text)).toEqual(wrote);
    await waitFor(async () => {
      const older = () => selectThread(phone.store.getState(), target).hasOlder;
      while (older()) await phone.store.dispatch(readOlder(target));
      expect(textsIn(phone, target)).toEqual(texts);
    });
    expect([...phone.rows.keys()].filter((name) => name.includes('outbox'))).toEqual([]);
  }
  for (const [event, times] of Object.entries({ ...faults, ...marks }))
    expect([event, times >= 5]).toEqual([event, true]);
}, 240_000);
