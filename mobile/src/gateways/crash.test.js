// The real Sentry SDK, reporting to a stand-in on loopback.
import { screen, waitFor } from '@testing-library/react-native';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { openApp, tap } from '../../test/app';
import { serverForFile } from '../../test/server';
import * as words from '../components/common/chat/words';
import { reportCrash, startCrashReports } from './crash';

let mockSentryLoads = 0;
jest.mock('@sentry/react-native', () => {
  mockSentryLoads++;
  return jest.requireActual('@sentry/react-native');
});

const world = serverForFile();
const received = [];
const sentry = createServer(async (request, response) => {
  received.push(await text(request));
  response.end('{}');
});

afterAll(async () => {
  await require('@sentry/react-native').close();
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  sentry.close().closeAllConnections();
});

test('without a DSN, Sentry is not even loaded', async () => {
  startCrashReports();
  await reportCrash(new Error('Unheard'));
  expect(mockSentryLoads).toBe(0);
});

test('a crash in a conversation is reported without its text, and the app can try again', async () => {
  await once(sentry.listen(0, '127.0.0.1'), 'listening');
  process.env.EXPO_PUBLIC_SENTRY_DSN = `http://key@127.0.0.1:${sentry.address().port}/1`;
  startCrashReports();

  const [ana, ben] = await Promise.all([world.member(), world.member({ displayName: 'Benedict' })]);
  const matchId = await world.match(ana, ben);
  await ben.say({ matchId }, 'Hello');
  await openApp(world, ana);
  await tap('Open conversation');
  await screen.findByText('Hello');

  // React itself logs what a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(words, 'textOf').mockImplementation(function cannotDraw(message) {
    throw new TypeError(`Cannot draw for ${ana.email} ${ana.token}: ${message.text}`, {
      cause: new Error(message.text),
    });
  });
  // Its later lines pass for stack frames, V8's and Safari's.
  await ben.say(
    { matchId },
    'Meet me\n    at the union hall (/Main:7:30)\nsoup@http://kitchen:8:15',
  );
  await screen.findByText('Something went wrong');

  await waitFor(() => expect(received).not.toEqual([]));
  await require('@sentry/react-native').flush();
  expect(String(broken.mock.results.at(-1).value)).toContain(`${ana.email} ${ana.token}`);
  const { exception } = JSON.parse(received[0].split('\n')[2]);
  expect(exception.values).toMatchObject([{ type: 'TypeError' }]);
  expect(exception.values[0].stacktrace.frames.at(-1).function).toMatch(/cannotDraw/);
  for (const secret of [
    'Hello',
    'Meet me',
    'union hall',
    'soup',
    'kitchen',
    'Benedict',
    ana.email,
    ana.token,
    ana.id,
    matchId,
  ]) {
    expect(received.join()).not.toContain(secret);
  }

  broken.mockRestore();
  await tap('Try again');
  await tap(/^Chats/);
  expect(await screen.findByText(/^Meet me/)).toBeOnTheScreen();
});
