import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@left-leaning-dating/rules';
import { diceFor } from '../../bench/community/people.js';
import { openCase } from '../app/services/members/cases.js';
import { ok } from './support/client.js';
import { admin } from './support/processes.js';
import { moderatorIn, reportCard } from './support/staff.js';
import { onBothEngines } from './support/world.js';

const MONDAY = Date.UTC(2027, 2, 1);
const dice = diceFor(19);

onBothEngines("the community's figures", { now: MONDAY + DAY / 2 }, (world) => {
  /** Three weeks of life. Gives the distinct things that happened, by week and by figure. */
  async function live(members, moderator) {
    const weeks = [0, 1, 2].map(() => ({}));
    for (let day = 0; day < 21; day += 2) {
      world.clock.set(MONDAY + (day + 0.5) * DAY);
      const note = (name, id) => (weeks[Math.floor(day / 7)][name] ??= new Set()).add(id);
      const arrivals = [];
      for (let n = 0; n < 5; n += 1) {
        const profile = n < 4 || dice(day, 'sets up') < 0.5;
        const member = await world.member({ profile, state: ['OR', 'OR', 'OR', 'WY', 'TX'][n] });
        for (const name of ['joined', 'present', ...(profile ? ['setUp'] : [])])
          note(name, member.id);
        if (profile) arrivals.push(member);
      }
      for (const member of members.filter((_, n) => dice(day, n, 'visits') < 0.3)) {
        await ok(member.get('/account'));
        note('present', member.id);
      }
      for (const pair of [arrivals.slice(0, 2), arrivals.slice(2, 4)]) {
        const matchId = await world.match(...pair);
        note('matches', matchId);
        for (const [at, name] of ['started', 'answered'].entries()) {
          if (dice(day, members.length, pair[0] === arrivals[0], name) > 0.85) break;
          const socket = await pair[at].socket();
          await socket.ask({ type: 'message.send', matchId, text: 'Hello' });
          await socket.close();
          note(name, matchId);
        }
      }
      for (const [n, { id, photoId }] of arrivals.slice(0, 3).entries()) {
        const hold = { kind: 'photo', targetUserId: id, mediaId: photoId, reasons: ['qr_code'] };
        const held = await openCase(world.ctx, hold);
        note('held', held.id);
        if (n === 0) continue;
        await ok(moderator.post(`/moderation/cases/${held.id}/decision`, { action: 'dismiss' }));
        note('present', moderator.id);
        note('overturned', held.id);
      }
      if (day === 0) for (const name of ['joined', 'setUp']) note(name, moderator.id);
      members.push(...arrivals);
    }
    return weeks;
  }

  test('equal a naive count, and show no group under five', async () => {
    const [members, moderator] = [[], await world.member()];
    await world.promote(moderator);
    const happened = await live(members, moderator);
    const lonely = await Promise.all(
      ['VT', 'VT', 'VT', 'VT', 'VT', 'ME', 'ME', 'NH'].map((state) => world.member({ state })),
    );
    for (const member of lonely) {
      await ok(member.put('/filters?mode=dating', { ageMin: 98 }));
      for (const name of ['joined', 'setUp', 'present']) happened[2][name].add(member.id);
      assert.equal((await ok(member.get('/deck?mode=dating'))).state, 'empty');
    }

    const { weeks, emptyDecks, queue } = await ok(moderator.get('/moderation/health'));
    assert.deepEqual([weeks.length, weeks[0].joined, weeks[5].start], [8, 0, '2027-03-01']);
    for (const [at, things] of happened.entries()) {
      const week = weeks[5 + at];
      for (const [name, { size }] of Object.entries(things)) {
        assert.equal(week[name], size < 5 ? null : size, `${name} in week ${at}`);
      }
    }
    assert.equal(
      weeks.reduce((sum, { mailSent }) => sum + mailSent, 0),
      world.mails.length,
    );
    assert.deepEqual(emptyDecks, { states: [{ state: 'VT', members: 5 }], elsewhere: null });
    assert.deepEqual([queue.open, queue.oldestAt.slice(0, 10)], [11, '2027-03-01']);

    const { stdout } = await admin(world.settings, 'stats');
    assert.match(
      stdout,
      /^Week from Monday.*\nJoined( +<?\d+){8}\n[^]*Open cases: 11, the oldest since 2027-03-01/,
    );
  });

  test('tell no moderator of a case about themselves', async () => {
    const [reported, colleague] = [await moderatorIn(world), await moderatorIn(world)];
    const queueFor = async (reader) => (await ok(reader.get('/moderation/health'))).queue;
    const before = await queueFor(reported);
    await reportCard(await world.member(), reported);
    assert.deepEqual(await queueFor(reported), before);
    assert.equal((await queueFor(colleague)).open, before.open + 1);
  });
});
