import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@left-leaning-dating/rules';
import fc from 'fast-check';
import { MAIL_DELAY, notify } from '../../backend/app/services/notifications/notifications.js';
import { startMailServer } from '../../backend/test/support/mailServer.js';
import { scratchFolder } from '../../backend/test/support/processes.js';
import { startWorld } from '../../backend/test/support/world.js';

const START = Date.parse('2027-03-01T08:00Z');
const ROUND = 2 * MINUTE;
const MEMBERS_A_ROUND = 16;

/** All of them fit in one day's waking hours. */
export const MOST_KILLS = 50;

/** A node has this many mails under way at most, so a kill cannot fall within more. */
const AT_ONCE = 5;

async function startNode(settings, name) {
  const child = fork(path.join(import.meta.dirname, 'mailNode.js'), {
    cwd: scratchFolder(),
    execArgv: [],
    env: { ...settings, LOG_LEVEL: 'silent', MAIL_FROM: `${name}@example.org` },
  });
  const ended = once(child, 'exit');
  const answer = () => Promise.race([once(child, 'message'), ended]);
  await answer();
  return {
    name,
    workAt: (time) => (child.send(time), answer()),
    kill: () => (child.kill('SIGKILL'), ended),
  };
}

/** Each round's members have something that falls due as it begins. */
async function gatherMembers(world, rounds) {
  const emails = [];
  for (let round = 0; round < rounds; round++) {
    const members = await world.members(MEMBERS_A_ROUND, { photo: false });
    const clock = { now: () => START + round * ROUND - MAIL_DELAY };
    await notify(
      { ...world.ctx, clock },
      ...members.map(({ id }) => ({ userId: id, kind: 'notice' })),
    );
    emails.push(...members.map(({ email }) => email));
  }
  return emails;
}

/** The first try at each address meets one of these. A hang ends with the line dropped. */
function misbehave(mailServer, emails, seed, counts) {
  const kinds = fc.constantFrom('accepted', 'accepted', 'accepted', 'greylisted', 'failed', 'hung');
  const drawn = fc.sample(kinds, { seed, numRuns: emails.length, unbiased: true });
  const fates = new Map(emails.map((email, at) => [email, drawn[at]]));
  const meets = (email, kind) => fates.get(email) === kind && fates.delete(email) && ++counts[kind];
  mailServer.onRecipient = (email) => meets(email, 'greylisted') && 451;
  mailServer.onMail = ({ to: [email] }) =>
    meets(email, 'hung') ? sleep(300, 421) : meets(email, 'failed') && 452;
}

function audit(mailServer, emails, killedIn) {
  const repeated = [];
  for (const email of emails) {
    const mails = mailServer.mailsTo(email);
    assert.ok(mails.length, `${email} got no mail`);
    mails.slice(0, -1).forEach(({ sender, round }, at) => {
      assert.equal(killedIn.get(sender), round, `${email} got a repeat that no kill explains`);
      assert.ok(mails[at + 1].round > round, `two nodes both mailed ${email}`);
      repeated.push(sender);
    });
  }
  for (const name of killedIn.keys())
    assert.ok(repeated.filter((sender) => sender === name).length <= AT_ONCE);
  return repeated.length;
}

/**
 * Kills nodes while they mail through a server that greylists, fails, hangs and goes down. Every other
 * kill falls between a mail's acceptance and its commit. On PostgreSQL there are two nodes.
 */
export async function mailRun({ engine, kills, seed }) {
  const mailServer = await startMailServer();
  // Everyone signs up from one address, whose budget a frozen clock never refills.
  const limits = { requestsAMinute: 1e9 };
  const world = await startWorld({ engine, limits, now: START - MAIL_DELAY, frozen: true });
  const counts = { greylisted: 0, failed: 0, hung: 0 };
  const killedIn = new Map();
  let [nodes, started, round] = [[], 0, 0];
  try {
    const emails = await gatherMembers(world, kills);
    await world.halt();
    const settings = { ...world.settings, SMTP_URL: mailServer.url };
    const start = () => startNode(settings, `node${++started}`);
    nodes = await Promise.all(Array.from({ length: engine === 'postgres' ? 2 : 1 }, start));
    const work = (time) => Promise.all(nodes.map((node) => node.workAt(time)));
    misbehave(mailServer, emails, seed, counts);

    let acceptedUntilKill;
    mailServer.onAccepted = async (mail) => {
      Object.assign(mail, { round, sender: /^From: (\w+)@/m.exec(mail.source)[1] });
      if (--acceptedUntilKill !== 0) return;
      killedIn.set(mail.sender, round);
      const victim = nodes.find(({ name }) => name === mail.sender);
      if (round % 2) setTimeout(victim.kill, 30);
      else await victim.kill();
    };

    for (const count of fc.sample(fc.integer({ min: 1, max: 4 }), { seed, numRuns: kills })) {
      acceptedUntilKill = count;
      await work(START + round * ROUND);
      const replaced = (node) => (killedIn.has(node.name) ? node.kill().then(start) : node);
      nodes = await Promise.all(nodes.map(replaced));
      round++;
    }

    acceptedUntilKill = Infinity;
    await mailServer.stop();
    await work(START + round++ * ROUND);
    await mailServer.start();
    for (let step = 1; step <= 3; step++) await work(START + round++ * ROUND + step * 30 * MINUTE);

    const repeats = audit(mailServer, emails, killedIn);
    return { kills: killedIn.size, members: emails.length, ...counts, repeats };
  } finally {
    await Promise.all(nodes.map((node) => node.kill()));
    await Promise.all([world.stop(), mailServer.stop()]);
  }
}
