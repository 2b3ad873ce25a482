// The sockets of this node, and who among them hears each event. An event holds any of:
//   frame, with `to` (member ids) or with `room`. A post also has `from`, its sender
//   membership: {userId, roomId, on}     sight: {viewerId, personId, unseen}     end: {userId, tokenHash?, code}
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@left-leaning-dating/rules';
import { Heartbeat } from './heartbeat.js';
import { Outlet, keepsUp } from './outlet.js';

const MOST_SOCKETS_A_MEMBER = 20;
const TOO_MANY = 1008;
const RESTARTING = 1012;

const toggle = (set, item, on) => (on ? set.add(item) : set.delete(item));

export class Hub {
  /**
   * Member id to `{links, rooms, blocked}`. A link is `{socket, stream, userId, tokenHash}`, with
   * `watching` once its app has named the rooms on its screen, and `missed` while it signs in.
   */
  #members = new Map();
  /** Room id to those of the above who are in it. */
  #rooms = new Map();
  #heartbeat = new Heartbeat();
  #outlet = new Outlet();

  constructor(events) {
    events.on('event', (event) => this.#handle(event));
    // Clients catch up when they reconnect, which is how they recover what this node missed.
    events.on('gap', () => this.#closeAll());
  }

  get socketCount() {
    return this.#heartbeat.sockets().length;
  }

  watch(socket) {
    this.#heartbeat.watch(socket);
    socket.on('ping', () => keepsUp(socket));
  }

  send(link, frame) {
    this.#outlet.send(link, JSON.stringify(frame));
  }

  /** Gives clients a moment to take their leave, and waits for none beyond it. */
  async close() {
    this.#heartbeat.stop();
    this.#closeAll();
    for (let waited = 0; waited < SECOND && this.socketCount; waited += 10) await sleep(10);
    for (const socket of this.#heartbeat.sockets()) socket.terminate();
  }

  #closeAll() {
    for (const socket of this.#heartbeat.sockets()) socket.close(RESTARTING);
  }

  /** Call it before reading the member's rooms and blocks, so that no later change is missed. */
  add(link) {
    const id = link.userId;
    if (!this.#members.has(id))
      this.#members.set(id, { links: new Set(), rooms: new Set(), blocked: new Set() });
    const { links } = this.#members.get(id);
    link.missed = [];
    links.add(link);
    if (links.size > MOST_SOCKETS_A_MEMBER) this.#end(links.values().next().value, TOO_MANY);
  }

  /** Starts the link's events. The lists may be older than a change that came meanwhile, which wins. */
  open(link, { roomIds, blockedIds }) {
    const member = this.#members.get(link.userId);
    if (!member?.links.has(link)) return;
    for (const roomId of roomIds) this.#setMembership(member, roomId, true);
    for (const id of blockedIds) member.blocked.add(id);
    for (const change of link.missed) change(member);
    link.missed = null;
  }

  remove(link) {
    const member = this.#members.get(link.userId);
    if (!member?.links.delete(link) || member.links.size) return;
    for (const roomId of member.rooms) this.#setMembership(member, roomId, false);
    this.#members.delete(link.userId);
  }

  #change(userId, change) {
    const member = this.#members.get(userId);
    if (!member) return;
    change(member);
    for (const link of member.links) link.missed?.push(change);
  }

  #handle(event) {
    const { frame, to, membership, sight, end } = event;
    if (membership) {
      const { userId, roomId, on } = membership;
      this.#change(userId, (member) => this.#setMembership(member, roomId, on));
    }
    if (sight) {
      const { viewerId, personId, unseen } = sight;
      this.#change(viewerId, (member) => toggle(member.blocked, personId, unseen));
    }
    if (frame && to) this.#tellMembers(event);
    else if (frame) this.#tellRoom(event);
    for (const link of this.#members.get(end?.userId)?.links ?? []) {
      if (!end.tokenHash || end.tokenHash === link.tokenHash) this.#end(link, end.code);
    }
  }

  #tellMembers({ frame, to }) {
    let text;
    for (const id of to) {
      for (const link of this.#members.get(id)?.links ?? []) {
        if (!link.missed) this.#outlet.send(link, (text ??= JSON.stringify(frame)));
      }
    }
  }

  #tellRoom({ frame, room, from }) {
    const bytes = Buffer.from(JSON.stringify(frame));
    for (const member of this.#rooms.get(room) ?? []) {
      if (member.blocked.has(from)) continue;
      for (const link of member.links) {
        const lookingAway = from && link.watching?.includes(room) === false;
        if (!link.missed && !lookingAway) this.#outlet.sendSoon(link, bytes);
      }
    }
  }

  #end(link, code) {
    this.remove(link);
    link.socket.close(code);
  }

  #setMembership(member, roomId, on) {
    if (!this.#rooms.has(roomId)) this.#rooms.set(roomId, new Set());
    toggle(member.rooms, roomId, on);
    toggle(this.#rooms.get(roomId), member, on);
  }
}
