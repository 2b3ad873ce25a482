import { CLOSE_CODES, FRAMES, SECOND } from '@left-leaning-dating/rules';
import { currentLanguage } from '../language';
import { backoff } from './backoff';
import { OFFLINE, readJson } from './http';

const HEARTBEAT = 20 * SECOND;
const PATIENCE = 10 * SECOND;

/**
 * Keeps one signed-in socket open until `close()`, or until the server refuses the session.
 * `onStatus` hears `connecting`, `live` and `down`; one drop alone is not `down`, since the next
 * try usually works. `onRefused` hears the close code, and `onFrame` every event. A link that
 * drops while `isWanted()` is false stays down until `wake()`.
 */
export function openSocket({
  serverUrl,
  token,
  onStatus,
  onFrame,
  onRefused,
  isWanted = () => true,
}) {
  const asked = new Map();
  let link = null;
  let live = false;
  let closed = false;
  let failures = 0;
  let nextStep; // The next heartbeat or, between links, the next try.
  let deadline = null;

  function later(step, wait) {
    clearTimeout(nextStep);
    nextStep = setTimeout(step, wait);
  }

  // A link that died in a tunnel never closes: only the silence shows it.
  function expectAnswer() {
    deadline ??= setTimeout(drop, PATIENCE);
  }

  function heard() {
    clearTimeout(deadline);
    deadline = null;
  }

  function send(frame) {
    expectAnswer();
    link.send(JSON.stringify(frame));
  }

  const ping = () => send({ type: FRAMES.ping });

  function release() {
    heard();
    clearTimeout(nextStep);
    if (link) {
      link.onopen = link.onmessage = link.onclose = null;
      link.close();
    }
    link = null;
    live = false;
    asked.forEach((settle) => settle({ error: OFFLINE }));
  }

  function drop() {
    const wasLive = live;
    release();
    later(() => isWanted() && connect(), backoff(failures++));
    onStatus(wasLive ? 'connecting' : 'down');
  }

  function receive(frame) {
    heard();
    later(ping, HEARTBEAT);
    if (frame.type === FRAMES.ready) {
      live = true;
      failures = 0;
      onStatus('live');
    } else if (frame.type === FRAMES.ack || frame.type === FRAMES.error) {
      asked.get(frame.clientId)?.(frame.error ? { error: frame.error } : { data: frame });
    } else if (frame.type !== FRAMES.pong) {
      onFrame(frame);
    }
  }

  function connect() {
    release();
    expectAnswer();
    link = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/socket`);
    link.onopen = () => {
      heard();
      send({ type: FRAMES.auth, token });
    };
    link.onmessage = ({ data }) => receive(readJson(data, serverUrl));
    link.onerror = () => {}; // A close always follows.
    link.onclose = ({ code }) => {
      if (!Object.values(CLOSE_CODES).includes(code)) return drop();
      close();
      onRefused(code);
    };
  }

  function close() {
    closed = true;
    release();
  }

  connect();

  return {
    close,

    /** Resolves to `{data}` with the ack, or to `{error}`. After `offline`, it may have arrived. */
    ask(frame) {
      if (!live) return Promise.resolve({ error: OFFLINE });
      return new Promise((resolve) => {
        // Other frames show that the link is alive, but not that this one will be answered.
        const timer = setTimeout(drop, PATIENCE);
        asked.set(frame.clientId, (answer) => {
          clearTimeout(timer);
          asked.delete(frame.clientId);
          resolve(answer);
        });
        send({ ...frame, language: currentLanguage() });
      });
    },

    /** Tests a live link, or skips the wait for a new one. */
    wake() {
      if (live) ping();
      else if (!closed) connect();
    },

    /** Gives up a link whose network is known to be gone. */
    lose() {
      if (!closed) drop();
    },
  };
}
