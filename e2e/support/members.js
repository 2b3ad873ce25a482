import { afterEach } from 'node:test';
import { ok } from '../../backend/test/support/client.js';

/** Like `world.member`, but each is hidden after its test, so that no later deck deals them. */
export function membersPerTest(world) {
  const made = [];
  afterEach(() => Promise.all(made.splice(0).map((it) => it.patch('/profile', { hidden: true }))));
  return async (displayName, { dailyLimit, ...wishes } = {}) => {
    const member = await world.member({ displayName, ...wishes });
    if (dailyLimit) await ok(member.patch('/profile', { dailyLimit }));
    made.push(member);
    return member;
  };
}

/** Makes several at once with `member`: "Person 0", "Person 1" and so on. */
export const crowdOf = (member) => (count, wishes) =>
  Promise.all(Array.from({ length: count }, (_, index) => member(`Person ${index}`, wishes)));

/** The longest names allowed: 40 characters, with spaces and without. */
export const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausenberg';
export const UNBROKEN_NAME = 'WolfeschlegelsteinhausenbergerdorffWWWMM';
