// What the phone's disk holds, and what happens when its secure storage fails.
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { DAY } from '@left-leaning-dating/rules';
import { createCipher } from '../src/gateways/cipher';
import { createStorage } from '../src/gateways/storage';
import { setPreference } from '../src/store/api/preferences';
import { safetyApi } from '../src/store/api/safety';
import { queueMessage } from '../src/store/outbox/outbox';
import { signOut } from '../src/store/session/session';
import { launchApp } from './app';
import { phoneInConversation, queued } from './conversation';
import { launchOnLine, layLine, textsIn, whenLive } from './line';
import { createPhone, signIn } from './phone';
import { serverForFile } from './server';

const world = serverForFile();

const launchOffline = (phone) => launchOnLine(phone, Object.assign(layLine(phone), { down: true }));
const refuse = () => Promise.reject(new Error('The keystore is busy'));
const withVault = (phone, vault) => () => ({
  storage: createStorage(phone.disk, createCipher(vault)),
});

async function withUnsent({ message, draft }) {
  const scene = await phoneInConversation(world);
  const { phone, line, target } = scene;
  line.cut();
  if (draft) phone.store.dispatch(setPreference('draft:any', draft));
  if (message) await phone.store.dispatch(queueMessage(target, message));
  await waitFor(async () => expect((await phone.stored()).preferences['draft:any']).toBe(draft));
  return scene;
}

test('history, drafts and the outbox are encrypted, open again whole, and sign-out drops the key', async () => {
  const { ana, ben, target, phone, line } = await phoneInConversation(world);
  await ben.say(target, 'Secret história 🌹');
  await waitFor(() => expect(textsIn(phone, target)).toHaveLength(1));
  line.cut();
  phone.store.dispatch(setPreference('draft:any', 'Secret draft'));
  await phone.store.dispatch(queueMessage(target, 'Secret queue'));
  phone.setInFront(false);
  await waitFor(async () => expect(JSON.stringify(await phone.stored())).toMatch('história'));

  const decoded = [...phone.rows.values()].map((row) => Buffer.from(row.slice(5), 'base64'));
  for (const trace of ['Secret', ana.email, phone.key])
    expect([...phone.rows, ...decoded].join()).not.toContain(trace);

  await launchOffline(phone);
  expect(textsIn(phone, target)).toEqual(['Secret história 🌹']);
  expect(queued(phone)).toMatchObject([{ text: 'Secret queue' }]);
  expect(phone.store.getState().preferences['draft:any']).toBe('Secret draft');

  // A row that is moved or cut short does not open, and costs no other.
  phone.rows.set('lld.outbox.moved', phone.rows.get('lld.session'));
  phone.rows.set('lld.preferences', phone.rows.get('lld.preferences').slice(0, -8));
  await launchOffline(phone);
  expect(phone.store.getState().outbox.items).toMatchObject([{ text: 'Secret queue' }]);
  expect(phone.store.getState().preferences['draft:any']).toBeUndefined();

  await phone.store.dispatch(signOut());
  expect([phone.key, phone.rows.size]).toEqual([null, 0]);
});

test.each([
  ['a message', { message: 'Hello' }, 1],
  ['a draft', { draft: 'Hel' }, 1],
  ['nothing', {}, 0],
])('a lost key starts clean, and says so if it took %s', async (_, unsent, notices) => {
  const { ana, phone } = await withUnsent(unsent);
  phone.key = null;
  await launchApp(phone);
  await screen.findByRole('button', { name: 'Sign in' });
  expect(screen.queryAllByText(/what you had not sent yet is gone/)).toHaveLength(notices);
  expect([phone.token, phone.rows.size]).toEqual([null, 0]);
  await waitFor(async () => expect((await ana.get('/account')).status).toBe(401));
});

test('a key that cannot be read for once is not lost, and one that never can is replaced', async () => {
  const { ana, phone } = await withUnsent({ message: 'Hello' });
  const vault = { read: refuse, write: jest.fn(), clear: jest.fn() };
  await launchApp(phone, withVault(phone, vault));
  await screen.findByText(/couldn't open what it had saved/);
  expect([...vault.write.mock.calls, ...vault.clear.mock.calls]).toEqual([]);
  await launchOffline(phone);
  expect(queued(phone)).toMatchObject([{ text: 'Hello' }]);

  vault.clear = async () => void (vault.read = async () => null);
  vault.write = async (key) => void (phone.key = key);
  await phone.launch(withVault(phone, vault));
  await signIn(world, phone, ana.email);
  await phone.launch();
  expect(phone.store.getState().session.phase).toBe('member');
});

test('clear rows stay readable until a key has been stored for them', async () => {
  const phone = createPhone(world.url, await world.member());
  await phone.launch(withVault(phone, { read: async () => null, write: refuse }));
  expect(phone.store.getState().session.phase).toBe('member');
  expect(phone.rows.get('lld.session')).toBe('"member"');
  await phone.launch();
  expect(phone.rows.get('lld.session')).toMatch(/^aes1:/);
});

test('cached pictures go after a block, a deletion, a day and sign-out, but not for a message', async () => {
  const cleared = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  const bounded = jest.spyOn(Image, 'configureCache').mockImplementation(() => {});
  const { ana, ben, target, phone } = await phoneInConversation(world);
  async function expectCleared(cause) {
    await whenLive(phone);
    cleared.mockClear();
    await cause();
    await waitFor(() => expect(cleared).toHaveBeenCalled());
  }
  expect(bounded.mock.lastCall?.[0].maxDiskSize).toBe(
    Platform.OS === 'ios' ? 100 << 20 : undefined,
  );

  cleared.mockClear();
  await ben.say(target, 'Hello');
  await waitFor(() => expect(textsIn(phone, target)).toEqual(['Hello']));
  await launchOnLine(phone);
  await whenLive(phone);
  expect(cleared).not.toHaveBeenCalled();

  const { id } = await world.member();
  await expectCleared(() => phone.store.dispatch(safetyApi.endpoints.block.initiate(id)));
  await expectCleared(() => ben.delete('/account', { confirm: 'DELETE' }));
  const [photo] = (await ana.get('/account')).body.photos;
  await expectCleared(() => ana.delete(`/media/${photo.id}`));

  const realNow = Date.now;
  await expectCleared(() => {
    jest.spyOn(Date, 'now').mockImplementation(() => realNow() + DAY);
    return launchOnLine(phone);
  });
  Date.now.mockRestore();
  await expectCleared(() => phone.store.dispatch(signOut()));
});
