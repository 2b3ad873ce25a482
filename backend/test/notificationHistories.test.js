// Random histories, played on the server and on a naive reading of the rules. NOTIFY_SEED picks others.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, MODES } from '@left-leaning-dating/rules';
import fc from 'fast-check';
import { notify } from '../app/services/notifications/notifications.js';
import { ok } from './support/client.js';
import { NaiveNotifications } from './support/naiveNotifications.js';
import { UNPACED, mailsTo, unseen } from './support/notifications.js';
import { onBothEngines } from './support/world.js';

const seed = Number(process.env.NOTIFY_SEED ?? 1);
const numRuns = Number(process.env.NOTIFY_RUNS ?? 3);

const ZONES = [
  'UTC',
  'America/New_York',
  'Asia/Kolkata',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const WAITS = [
  MINUTE,
  14 * MINUTE,
  15 * MINUTE,
  16 * MINUTE,
  HOUR,
  3 * HOUR,
  7 * HOUR,
  DAY,
  3 * DAY,
];

const pick = (list, number) => list[number % list.length];

async function say({ naive, member, match, now }, farewell) {
  if (!match || match.closed || naive.apart(...match.pair)) return false;
  const socket = await member.socket();
  const words = farewell ? { kind: 'farewell' } : { text: 'Hello' };
  assert.equal(
    (await socket.ask({ type: 'message.send', matchId: match.id, ...words })).type,
    'ack',
  );
  await socket.close();
  naive.say(match, member, now, farewell);
}

const change = async (member, fields) => {
  await ok(member.patch('/profile', fields));
  Object.assign(member, fields);
};

/** Each with its weight. One that gives false has not been a visit. */
const STEPS = {
  wait: [14, ({ world, number }) => (world.clock.advance(pick(WAITS, number)), false)],
  // News that keeps coming while a member is away is what meets the limits on mail.
  notices: [
    2,
    async ({ world, naive, member, number, compare }) => {
      for (let count = 0; count <= number % 4; count++) {
        await notify(world.ctx, { userId: member.id, kind: 'notice', ref: `${naive.told.length}` });
        naive.told.push({ to: member, kind: 'notice', at: world.clock.now() });
        world.clock.advance(pick([16 * MINUTE, HOUR, 9 * HOUR], number + count));
        await compare();
      }
      return false;
    },
  ],
  like: [
    10,
    async ({ world, naive, member, other, mode, now }) => {
      const again = naive.likes.some(
        (it) => it.from === member && it.to === other && it.mode === mode,
      );
      const passed = naive.likes.some(
        (it) => it.from === other && it.to === member && it.mode === mode && it.gone,
      );
      if (again || passed || naive.apart(member, other)) return false;
      const { id, match } = await world.like(member, other, mode);
      naive.like(member, other, mode, now, match?.id);
      naive.likes.at(-1).id = id;
    },
  ],
  withdraw: [
    1,
    async ({ naive, member, number }) => {
      const standing = (it) => it.from === member && !it.gone && !naive.apart(member, it.to);
      const like = pick(naive.likes.filter(standing), number);
      if (!like) return false;
      await ok(member.post(`/swipes/${like.id}/withdraw`));
      like.gone = true;
    },
  ],
  say: [8, (step) => say(step, false)],
  farewell: [1, (step) => say(step, true)],
  read: [
    4,
    async ({ naive, member, match }) => {
      if (!match) return false;
      await ok(member.post(`/matches/${match.id}/read`, { seq: match.messages.length }));
      naive.read(match, member);
    },
  ],
  openLikes: [
    2,
    async ({ naive, member, mode }) => {
      await ok(member.get(`/likes?mode=${mode}`));
      for (const like of naive.unseenLikes(member, mode)) like.seen = true;
    },
  ],
  visit: [1, ({ member }) => ok(member.get('/account'))],
  travel: [2, ({ member, number }) => change(member, { timeZone: pick(ZONES, number) })],
  mail: [1, ({ member, number }) => change(member, { mail: number % 3 > 0 })],
  notifications: [1, ({ member, number }) => change(member, { notifications: number % 3 > 0 })],
  part: [
    1,
    async ({ naive, member, other, number }) => {
      if (number % 3) {
        await ok(member.post('/blocks', { userId: other.id }));
        naive.blocks.push([member, other]);
      } else await erase(member);
    },
  ],
};

async function erase(member) {
  await ok(member.delete('/account', { confirm: 'DELETE' }));
  member.deleted = true;
}

const names = Object.entries(STEPS).flatMap(([name, [weight]]) => Array(weight).fill(name));
const step = fc.tuple(fc.constantFrom(...names), fc.nat(3), fc.nat(2), fc.nat(999));

/** The rules leave open when a like is told, so the server's choice is checked and then taken over. */
async function followLikes({ ctx }, naive, member, now) {
  const rows = await ctx.db.all`select id, ref, created_at from notifications
    where user_id = ${member.id} and kind = 'like' and id is not null`;
  const mine = () => naive.told.filter((it) => it.to === member && it.kind === 'like');
  for (const { id, ref: mode, createdAt } of rows.filter(
    (row) => !mine().some((it) => it.id === row.id),
  )) {
    assert.ok(naive.unseenLikes(member, mode).length, 'a like is told only while it stands');
    assert.ok(
      mine().every(({ at }) => createdAt - at >= DAY),
      'at most one a day',
    );
    naive.told.push({ id, to: member, kind: 'like', mode, at: createdAt });
  }
  for (const it of mine()) it.seen = !rows.some(({ id }) => id === it.id);
  const hadTurn = mine().some(({ at }) => now - at < DAY);
  for (const mode of MODES.filter((mode) => naive.unseenLikes(member, mode).length))
    assert.ok(
      hadTurn || rows.some(({ ref }) => ref === mode),
      'an unseen like is told within a day',
    );
}

const options = {
  now: '2027-03-10T09:00Z',
  frozen: true,
  limits: { ...UNPACED, requestsASecond: 1e9, requestsAMinute: 1e9 },
};

onBothEngines('notifications in random histories', options, (world) => {
  const met = new Set();

  async function compare(naive, members) {
    const now = world.clock.now();
    await world.runJobs();
    naive.remind(now);
    for (const member of members.filter(({ deleted }) => !deleted)) {
      await followLikes(world, naive, member, now);
      naive.mail(member, now);
      const waiting = member.notifications ? naive.waitingFor(member) : [];
      assert.deepEqual(
        (await unseen(member))
          .map(({ kind, matchId, mode }) => `${kind} ${matchId ?? mode}`)
          .sort(),
        waiting.map(({ kind, match, mode }) => `${kind} ${match?.id ?? mode}`).sort(),
      );
      for (const { kind } of waiting) met.add(kind);
      if (member.mails.length) met.add('mail');
    }
    assert.deepEqual(
      members.map((member) => mailsTo(world, member).length),
      members.map(({ mails }) => mails.length),
    );
  }

  async function play(steps) {
    const naive = new NaiveNotifications();
    const members = [];
    for (const timeZone of ZONES.slice(0, 4))
      members.push(naive.join({ ...(await world.member({ timeZone })), timeZone }));
    try {
      for (const [name, who, whom, number] of steps) {
        const [member, other] = [members[who], pick(members, who + 1 + whom)];
        if (member.deleted && name !== 'wait') continue;
        world.clock.advance(1);
        const now = world.clock.now();
        const match = pick(
          naive.matches.filter(
            ({ pair }) => pair.includes(member) && !pair.every((it) => it.deleted),
          ),
          number,
        );
        const given = {
          world,
          naive,
          member,
          other,
          match,
          number,
          now,
          compare: () => compare(naive, members),
          mode: pick(['dating', ...MODES], number),
        };
        if ((await STEPS[name][1](given)) !== false) member.visitedAt = now;
        await compare(naive, members);
      }
    } finally {
      for (const member of members.filter(({ deleted }) => !deleted))
        await member.delete('/account', { confirm: 'DELETE' });
    }
  }

  test('what is unseen, and every mail, is as the rules say', async () => {
    const history = fc.array(step, { minLength: 80, maxLength: 80 });
    await fc.assert(fc.asyncProperty(history, play), {
      seed,
      numRuns,
      unbiased: true,
      endOnFailure: true,
    });
    assert.deepEqual([...met].sort(), [
      'like',
      'mail',
      'match',
      'message',
      'notice',
      'reminder',
      'unstarted',
    ]);
  });
});
