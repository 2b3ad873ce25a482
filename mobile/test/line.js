// The line between a phone's real gateways and the real server, with the faults of a bad one.
import { waitFor } from '@testing-library/react-native';
import { WebSocket as RealSocket } from 'ws';
import { OFFLINE } from '../src/gateways/http';
import { accountApi } from '../src/store/api/account';
import { chatsApi } from '../src/store/api/chats';
import { catchUp } from '../src/store/chats/history';
import { selectThread, threadOpened } from '../src/store/chats/threads';

const lines = new Map();

/** Finds its line by the address, which `layLine` marks with a user name that the server ignores. */
class LineSocket extends RealSocket {
  constructor(url) {
    super(url);
    this.line = lines.get(new URL(url).username);
  }

  send(text) {
    const frame = JSON.parse(text);
    if (this.line?.down || this.line?.loses(frame)) return this.terminate();
    const answer = this.line?.answer?.(frame);
    if (!answer) return super.send(text);
    const reply = JSON.stringify({ type: 'error', clientId: frame.clientId, ...answer });
    this.emit('message', Buffer.from(reply), false);
  }

  emit(event, data, ...rest) {
    if (event === 'message' && this.line) {
      const frame = JSON.parse(data);
      if (this.readyState !== this.OPEN || (this.line.deaf && frame.type !== 'ready')) return false;
      if (this.line.loses(frame)) return this.terminate();
    }
    return super.emit(event, data, ...rest);
  }
}

globalThis.WebSocket = LineSocket;

/**
 * `line.adapt` goes to `phone.launch`. Set `deaf` to lose what the socket hears, `answer(frameOrCall)`
 * to fail in the server's place, and `loses(frameOrCall)` to break the link at that very point.
 */
export function layLine(phone) {
  const name = `line${lines.size}`;
  let gate = null;
  const line = {
    calls: [],
    held: 0,
    down: false,
    deaf: false,
    answer: null,
    loses: () => false,

    cut() {
      line.down = true;
      phone.setNetwork(false);
    },
    mend() {
      line.down = false;
      phone.setNetwork(true);
    },

    /** The server answers these paths at once, but the phone hears only when the result is called. */
    holdAnswers(paths) {
      let release;
      gate = { paths, opened: new Promise((resolve) => (release = resolve)) };
      return release;
    },

    adapt: ({ http, openSocket }) => ({
      openSocket: (options) =>
        openSocket({ ...options, serverUrl: phone.serverUrl.replace('//', `//${name}@`) }),
      http: {
        async request(call) {
          line.calls.push(call);
          if (line.down || line.loses(call)) return { error: OFFLINE };
          const answer = line.answer?.(call) || (await http.request(call));
          if (gate?.paths.test(call.path)) {
            line.held++;
            await gate.opened;
          }
          return line.down || line.loses(call) ? { error: OFFLINE } : answer;
        },
      },
    }),
  };
  lines.set(name, line);
  return line;
}

/** Starts the store alone, reading what the tab bar would keep it reading. */
export async function launchOnLine(phone, line = layLine(phone)) {
  const { dispatch } = await phone.launch(line.adapt);
  await Promise.all([
    dispatch(accountApi.endpoints.account.initiate()),
    dispatch(chatsApi.endpoints.matches.initiate()),
  ]);
  return line;
}

/** Resolves once the socket is up and the reads that follow have been answered or held. */
export const whenLive = (phone) =>
  waitFor(() => {
    const { connection, api } = phone.store.getState();
    expect(connection.socket).toBe('live');
    expect(Object.values(api.queries).map(({ status }) => status)).not.toContain('pending');
  });

export function openThread({ store }, target) {
  store.dispatch(threadOpened(target));
  return store.dispatch(catchUp(target));
}

export const textsIn = ({ store }, target) =>
  selectThread(store.getState(), target).messages.map(({ text }) => text);

/** The whole of a conversation, as the server has it. */
export async function storedMessages(member, { matchId }) {
  const messages = [];
  for (let more = true; more;) {
    const before = messages.length ? `?before=${messages[0].id}` : '';
    const { body } = await member.get(`/matches/${matchId}/messages${before}`);
    messages.unshift(...body.items);
    more = body.next;
  }
  return messages;
}

export const storedTexts = async (member, target) =>
  (await storedMessages(member, target)).map(({ text }) => text);
