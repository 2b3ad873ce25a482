// The notification rules read the slow, obvious way: lists of what happened, searched afresh each time.
import { DAY, MINUTE } from '@left-leaning-dating/rules';
import { wallDate } from './wallClock.js';

const wallHour = (timeZone, now) =>
  Number(new Date(now).toLocaleString('en', { timeZone, hour: 'numeric', hourCycle: 'h23' }));

export class NaiveNotifications {
  /** Each is `{from, to, mode, seen, gone}`. */
  likes = [];
  /** Each is `{id, pair, mode, at, messages, closed}`, and a message `{from, at, farewell}`. */
  matches = [];
  blocks = [];
  /** Each is `{to, kind, at, match?, about?, mode?, seen, mailed}`. */
  told = [];

  /** `person` is `{timeZone}`, and gains its switches and its record of mail and visits. */
  join(person) {
    return Object.assign(person, { notifications: true, mail: true, mails: [], visitedAt: 0 });
  }

  apart(a, b) {
    return a.deleted || b.deleted || this.blocks.some((it) => it.includes(a) && it.includes(b));
  }

  like(from, to, mode, now, matchId) {
    const back = this.likes.find((it) => it.from === to && it.to === from && it.mode === mode);
    this.likes.push({ from, to, mode, gone: Boolean(matchId) });
    if (!matchId) return;
    back.gone = true;
    const match = { id: matchId, pair: [from, to], mode, at: now, messages: [] };
    this.matches.push(match);
    for (const member of match.pair) this.told.push({ to: member, kind: 'match', match, at: now });
  }

  /** A like whose mail is done counts only until a newer one is told. */
  unseenLikes(to, mode) {
    const latest = this.told.findLast((it) => it.to === to && it.mode === mode);
    const counts = (it) => it.to === to && it.mode === mode && !it.seen && !it.gone;
    const current = (it) => (it.mailedIn ?? latest) === latest;
    return this.likes.filter((it) => counts(it) && current(it) && !this.apart(it.from, to));
  }

  noteMailed(told) {
    told.mailed = true;
    for (const like of this.unseenLikes(told.to, told.mode)) like.mailedIn = told;
  }

  say(match, from, now, farewell) {
    match.messages.push({ from, at: now, farewell });
    match.closed = farewell;
    const to = match.pair.find((member) => member !== from);
    const unread = (it) => it.to === to && it.match === match && it.kind === 'message' && !it.seen;
    if (!this.told.some(unread)) this.told.push({ to, kind: 'message', match, at: now });
  }

  read(match, member) {
    for (const it of this.told) if (it.to === member && it.match === match) it.seen = true;
  }

  stands({ to, kind, match, about, mode }) {
    if (to.deleted) return false;
    if (kind === 'notice') return true;
    if (kind === 'like') return this.unseenLikes(to, mode).length > 0;
    if (this.apart(...match.pair)) return false;
    const last = match.messages.at(-1);
    if (match.closed) return kind === 'message' && last.from !== to;
    if (kind === 'match') return !match.messages.some(({ from }) => from === to);
    return kind === 'message' || about === last;
  }

  waitingFor(member) {
    return this.told.filter((it) => it.to === member && !it.seen && this.stands(it));
  }

  remind(now) {
    for (const match of this.matches.filter((it) => !it.closed)) {
      const about = match.messages.at(-1);
      const [kind, wait] = about ? ['reminder', 3 * DAY] : ['unstarted', DAY];
      const done = this.told.some(
        (it) => it.match === match && it.kind === kind && it.about === about,
      );
      if (done || now - (about ?? match).at < wait) continue;
      for (const to of match.pair.filter((member) => member !== about?.from))
        this.told.push({ to, kind, match, about, at: now });
    }
  }

  mail(member, now) {
    const unmailed = this.waitingFor(member).filter((it) => !it.mailed);
    const due = unmailed.filter((it) => now - it.at >= 15 * MINUTE);
    if (!due.length) return;
    const unanswered = member.mails.filter(({ at }) => at >= member.visitedAt).length;
    if (!member.notifications || !member.mail || unanswered >= 3)
      return due.forEach((it) => this.noteMailed(it));

    // A day lasts until midnight where its first mail found the member.
    const day = member.mails.at(-1)?.day;
    const sameDay = day && wallDate(day.timeZone, now) === day.date;
    const hour = wallHour(member.timeZone, now);
    if (hour < 8 || hour >= 22 || (sameDay && member.mails.at(-2)?.day === day)) return;
    const { timeZone } = member;
    member.mails.push({
      at: now,
      day: sameDay ? day : { timeZone, date: wallDate(timeZone, now) },
    });
    for (const it of unmailed) this.noteMailed(it);
  }
}
