// The sockets of this node, and who among them hears each event. An event holds any of:
//   frame, with `to` (member ids) or with `room` and `from` (the sender, whose blocks apply)
//   membership: {userId, roomId, on}     sight: {viewerId, personId, unseen}     end: {userId, tokenHash?, code}
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@left-leaning-dating/rules';

/** A reader that falls this far behind is cut off; it catches up over HTTP when it returns. */
const MOST_UNSENT_BYTES = 256 * 1024;

const MOST_SOCKETS_A_MEMBER = 20;
const TOO_MANY = 1008;
const RESTARTING = 1012;

// Each socket is pinged once a round, a slice at a time, and dropped if it has not answered by the next.
const HEARTBEAT_SLICES = 300;
const SLICE_TIME = (30 * SECOND) / HEARTBEAT_SLICES;

function keepsUp(socket) {
  if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
  return socket.readyState === socket.OPEN;
}

const toggle = (set, item, on) => (on ? set.add(item) : set.delete(item));

export class Hub {
  /** Member id to `{links, rooms, blocked}`. A link is `{socket, userId, tokenHash, ready}`. */
  #members = new Map();
  /** Room id to those of the above who are in it. */
  #rooms = new Map();

  /** Every socket, signed in or not, with whether it has answered its last ping. */
  #slices = Array.from({ length: HEARTBEAT_SLICES }, () => new Map());
  #beat = 0;
  #watched = 0;
  #timer = setInterval(() => this.#heartbeat(), SLICE_TIME).unref();

  constructor(events) {
    events.on('event', (event) => this.#handle(event));
    // Clients catch up when they reconnect, which is how they recover what this node missed.
    events.on('gap', () => this.#sockets().forEach((socket) => socket.close(RESTARTING)));
  }

  watch(socket) {
    const slice = this.#slices[this.#watched++ % HEARTBEAT_SLICES];
    const heard = () => slice.has(socket) && slice.set(socket, true);
    slice.set(socket, true);
    socket.on('pong', heard).on('message', heard);
    socket.on('ping', () => keepsUp(socket));
    socket.on('close', () => slice.delete(socket));
  }

  send(socket, text) {
    if (keepsUp(socket)) socket.send(text);
  }

  /** Gives clients a moment to take their leave, and waits for none beyond it. */
  async close() {
    clearInterval(this.#timer);
    for (const socket of this.#sockets()) socket.close(RESTARTING);
    for (let waited = 0; waited < SECOND && this.#sockets().length; waited += 10) await sleep(10);
    for (const socket of this.#sockets()) socket.terminate();
  }

  #sockets() {
    return this.#slices.flatMap((slice) => [...slice.keys()]);
  }

  #heartbeat() {
    const slice = this.#slices[this.#beat++ % HEARTBEAT_SLICES];
    for (const [socket, answered] of slice) {
      slice.set(socket, false);
      if (answered) socket.ping();
      else socket.terminate();
    }
  }

  add(link) {
    if (!this.#members.has(link.userId)) {
      this.#members.set(link.userId, { links: new Set(), rooms: new Set(), blocked: new Set() });
    }
    const { links } = this.#members.get(link.userId);
    links.add(link);
    if (links.size > MOST_SOCKETS_A_MEMBER) this.#end(links.values().next().value, TOO_MANY);
  }

  /** Starts the link's events. It was added first, so no change since the lists were read is missed. */
  open(link, { roomIds, blockedIds }) {
    const member = this.#members.get(link.userId);
    if (!member?.links.has(link)) return;
    for (const roomId of roomIds) this.#setMembership(member, roomId, true);
    for (const id of blockedIds) member.blocked.add(id);
    link.ready = true;
  }

  remove(link) {
    link.ready = false;
    const member = this.#members.get(link.userId);
    if (!member?.links.delete(link) || member.links.size) return;
    for (const roomId of member.rooms) this.#setMembership(member, roomId, false);
    this.#members.delete(link.userId);
  }

  #handle({ frame, to, room, from, membership, sight, end }) {
    if (membership && this.#members.has(membership.userId)) {
      this.#setMembership(this.#members.get(membership.userId), membership.roomId, membership.on);
    }
    if (sight && this.#members.has(sight.viewerId)) {
      toggle(this.#members.get(sight.viewerId).blocked, sight.personId, sight.unseen);
    }
    if (frame) {
      const text = JSON.stringify(frame);
      const hearers = to ? to.map((id) => this.#members.get(id)) : (this.#rooms.get(room) ?? []);
      for (const member of hearers) {
        if (!member || member.blocked.has(from)) continue;
        for (const link of member.links) if (link.ready) this.send(link.socket, text);
      }
    }
    for (const link of this.#members.get(end?.userId)?.links ?? []) {
      if (!end.tokenHash || end.tokenHash === link.tokenHash) this.#end(link, end.code);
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
