import { DAY, HOUR } from '@left-leaning-dating/rules';
import { ok } from './client.js';

export const unseen = async (member) => (await ok(member.get('/notifications'))).items;

export const unseenKinds = async (member) => (await unseen(member)).map(({ kind }) => kind).sort();

/** The notification mails that the member has been sent. */
export const mailsTo = (world, { email }) =>
  world.mails.filter(({ to, background }) => background && to === email);

/** Lets time pass, and delivers what is due then. */
export async function pass(world, time) {
  world.clock.advance(time);
  await world.runJobs();
}

/** Moves on to this hour, in UTC, of the next day. */
export const tomorrowAt = (world, hour) =>
  pass(world, DAY - (world.clock.now() % DAY) + hour * HOUR);

export const UNPACED = { mailsASecond: 1e6 };
