// Each release's phone.json holds the rows that its app wrote, offline, for its community's member.
import { waitFor } from '@testing-library/react-native';
import { cpSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { draftKey } from '../src/store/chats/threads';
import { selectQueued } from '../src/store/outbox/outbox';
import { launchOnLine, layLine, textsIn } from './line';
import { createPhone, signIn } from './phone';
import { serverForFile } from './server';

const RELEASES = path.join(__dirname, '../../backend/test/releases');

describe.each(readdirSync(RELEASES).filter((name) => /^\d/.test(name)))('rows of %s', (version) => {
  const { now, people, matchId, reads } = require(path.join(RELEASES, version, 'facts.json'));
  const stored = require(path.join(RELEASES, version, 'phone.json'));
  const history = reads[`member /matches/${matchId}/messages`].items.map(({ text }) => text);

  function upgradedServer() {
    const folder = mkdtempSync(path.join(tmpdir(), 'lld-release-'));
    cpSync(path.join(RELEASES, version, 'backup'), folder, { recursive: true });
    const world = serverForFile({ now, env: { DATA_DIR: folder } });
    afterAll(() => rmSync(folder, { recursive: true }));
    return world;
  }

  async function expectAllDelivered(world, phone) {
    const read = async (address) => {
      const headers = { authorization: `Bearer ${people.member.token}` };
      return (await (await fetch(world.url + address, { headers })).json()).items;
    };
    await waitFor(async () =>
      expect((await read(`/matches/${matchId}/messages`)).slice(history.length)).toMatchObject([
        { text: 'Written on the train 🚂' },
        { kind: 'farewell' },
      ]),
    );
    expect((await read('/rooms/books/messages')).at(-1).text).toBe('Any poetry lovers here?');
    expect(await read('/likes?mode=dating')).toEqual([]);
    await waitFor(() => expect(selectQueued(phone.store.getState())).toEqual([]));
    expect(phone.store.getState().preferences[draftKey({ matchId })]).toBe('Half a thought');
  }

  describe('signed in', () => {
    const world = upgradedServer();

    test('open offline, and what was queued is sent', async () => {
      const phone = createPhone(world.url, people.member);
      phone.rows = new Map(Object.entries(stored.signedIn));
      const line = layLine(phone);
      line.cut();
      await launchOnLine(phone, line);
      expect(textsIn(phone, { matchId })).toEqual(history);
      expect(selectQueued(phone.store.getState())).toHaveLength(4);
      expect([...phone.rows.keys()]).toEqual(expect.arrayContaining(Object.keys(stored.signedIn)));
      for (const row of phone.rows.values()) expect(row).toMatch(/^aes1:[\w+/=]+$/);
      await launchOnLine(phone, line);
      expect(textsIn(phone, { matchId })).toEqual(history);
      line.mend();
      await expectAllDelivered(world, phone);
    });
  });

  describe('set aside when the session ended', () => {
    const world = upgradedServer();

    test('are sent once their author is back', async () => {
      // They are kept for 30 days from when they were written.
      const [realNow, shift] = [Date.now, now - Date.now()];
      const clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + shift);
      const phone = createPhone(world.url);
      phone.rows = new Map(Object.entries(stored.sessionEnded));
      await launchOnLine(phone);
      await signIn(world, phone, people.member.email);
      await launchOnLine(phone);
      await expectAllDelivered(world, phone);
      clock.mockRestore();
    });
  });
});
