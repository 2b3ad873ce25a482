import { DAY } from '@left-leaning-dating/rules';
import { waitFor } from '@testing-library/react-native';
import { launchOnLine, layLine, openThread, storedTexts, whenLive } from '../../../test/line';
import { createPhone, signIn } from '../../../test/phone';
import { serverForFile } from '../../../test/server';
import { selectAccount } from '../api/savedReads';
import { accountApi } from '../api/account';
import { entryApi } from '../api/entry';
import { queueMessage } from '../outbox/outbox';
import { setPreference } from '../api/preferences';
import { signOut } from './session';

const world = serverForFile();

const sessionOf = (phone) => phone.store.getState().session;

async function signedIn() {
  const member = await world.member();
  const phone = createPhone(world.url, member);
  const line = await launchOnLine(phone);
  await whenLive(phone);
  return { member, phone, line };
}

test("after A signs out and B signs in, nothing of A's is left and nothing for A arrives", async () => {
  const ana = await world.member();
  const { token } = await world.signIn(ana.email);
  const phone = createPhone(world.url, { token });
  const line = await launchOnLine(phone);
  await whenLive(phone);
  const [ben, cleo, dev] = await Promise.all([world.member(), world.member(), world.member()]);
  const target = { matchId: await world.match(ana, cleo) };
  await cleo.say(target, 'secret history');
  await openThread(phone, target);
  phone.store.dispatch(setPreference('draft', 'secret draft'));
  line.cut();
  await phone.store.dispatch(queueMessage(target, 'secret queue'));
  phone.setInFront(false);
  await waitFor(async () => expect(JSON.stringify(await phone.stored())).toMatch('secret history'));
  phone.setInFront(true);

  await phone.store.dispatch(signOut());
  expect([phone.token, phone.rows.size]).toEqual([null, 0]);
  line.mend();
  await signIn(world, phone, ben.email);
  await whenLive(phone);

  const banners = new Set();
  phone.store.subscribe(() => banners.add(phone.store.getState().banner?.matchId));
  const anasMatch = await world.match(ana, dev);
  const bensMatch = await world.match(ben, await world.member());
  await waitFor(() => expect(banners).toContain(bensMatch));
  phone.setInFront(false);

  const onPhone = JSON.stringify([
    phone.store.getState(),
    await phone.stored(),
    phone.memory,
    [...banners],
  ]);
  for (const trace of [ana.id, ana.email, token, anasMatch, target.matchId, 'secret']) {
    expect(onPhone).not.toContain(trace);
  }
});

test('signing out ends the session on the server', async () => {
  const { member, phone } = await signedIn();
  await phone.store.dispatch(signOut());
  expect(sessionOf(phone)).toEqual({ phase: 'visitor', token: null, expired: false, unsent: null });
  expect((await member.get('/account')).status).toBe(401);
});

describe('a deletion that gets no answer', () => {
  const erase = ({ store }) =>
    store.dispatch(accountApi.endpoints.eraseAccount.initiate({ confirm: 'DELETE' }));

  /** The line breaks once the server has deleted the account. */
  async function erasedUnheard() {
    const { phone, line } = await signedIn();
    phone.store.dispatch(setPreference('draft:room:books', 'Half a thought'));
    const release = line.holdAnswers(/^\/account$/);
    const attempt = erase(phone);
    await waitFor(() => expect(line.held).toBe(1));
    line.cut();
    release();
    expect((await attempt).error.code).toBe('offline');
    return { phone, line };
  }

  const expectNothingKept = (phone) =>
    waitFor(() =>
      expect(sessionOf(phone)).toMatchObject({ phase: 'visitor', expired: false, unsent: null }),
    );

  test('succeeds when it is tried again', async () => {
    const { phone, line } = await erasedUnheard();
    line.down = false;
    expect((await erase(phone)).error).toBeUndefined();
    await expectNothingKept(phone);
  });

  test('keeps nothing on the device when the connection returns', async () => {
    const { phone, line } = await erasedUnheard();
    line.mend();
    await expectNothingKept(phone);
  });

  test('is not taken for done when it never arrived, and the session ends later', async () => {
    const { member, phone, line } = await signedIn();
    line.cut();
    await erase(phone);
    line.mend();
    await whenLive(phone);
    line.cut();
    await member.post('/auth/signout');
    line.down = false;
    expect((await erase(phone)).error.code).toBe('unauthorized');
    await waitFor(() => expect(sessionOf(phone).expired).toBe(true));
  });
});

test("an answer that arrives after sign-out does not enter the next member's store", async () => {
  const { member, phone, line } = await signedIn();
  const release = line.holdAnswers(/^\/account$/);
  const late = phone.store.dispatch(
    accountApi.endpoints.account.initiate(undefined, { forceRefetch: true }),
  );
  await waitFor(() => expect(line.held).toBe(1));
  await phone.store.dispatch(signOut());
  await signIn(world, phone, (await world.member()).email);
  release();
  await late;
  await whenLive(phone);
  expect(JSON.stringify(phone.store.getState())).not.toContain(member.email);
});

test.each(['socket', 'request'])(
  'a session that the server ended is wiped, heard by %s',
  async (way) => {
    const { member, phone, line } = await signedIn();
    if (way === 'request') line.loses = (frameOrCall) => frameOrCall.type === 'auth';
    if (way === 'request') line.cut();
    await member.post('/auth/signout');
    line.mend();
    await waitFor(() =>
      expect(sessionOf(phone)).toEqual({
        phase: 'visitor',
        token: null,
        expired: true,
        unsent: null,
      }),
    );
    await waitFor(() => expect([phone.token, phone.rows.size]).toEqual([null, 0]));
  },
);

describe('what was unsent when the server ended the session', () => {
  const onDevice = async (phone) => JSON.stringify([phone.store.getState(), await phone.stored()]);
  const readAccount = ({ store }) => store.dispatch(accountApi.endpoints.account.initiate());

  async function cutShort(endIt) {
    const { member, phone, line } = await signedIn();
    const ben = await world.member();
    const target = { matchId: await world.match(member, ben) };
    line.cut();
    await phone.store.dispatch(queueMessage(target, 'secret queue'));
    phone.store.dispatch(setPreference('draft:any', 'secret draft'));
    await waitFor(async () =>
      expect((await phone.stored()).preferences['draft:any']).toMatch('secret'),
    );
    await endIt({ member, phone, line });
    await phone.launch();
    expect([...phone.rows.keys()]).toEqual(['lld.unsent']);
    expect(sessionOf(phone)).toMatchObject({ phase: 'visitor', expired: true });
    return { member, ben, phone, target };
  }

  async function onServer({ member, phone, line }) {
    await member.post('/auth/signout');
    line.mend();
    await waitFor(() => expect(phone.token).toBeNull());
  }

  test.each([
    ['by a 401', onServer],
    ['by a keystore that lost its key', ({ phone }) => (phone.token = null)],
  ])('is sent once its author is back: %s', async (_, endIt) => {
    const { member, ben, phone, target } = await cutShort(endIt);
    await signIn(world, phone, member.email);
    await readAccount(phone);
    expect(phone.store.getState().preferences['draft:any']).toBe('secret draft');
    await waitFor(async () => expect(await storedTexts(ben, target)).toEqual(['secret queue']));
    await waitFor(() => expect([...phone.rows.keys()].join()).not.toMatch(/outbox|unsent/));
  });

  test('is erased, unsent and unseen, when someone else signs in', async () => {
    const { ben, phone, target } = await cutShort(onServer);
    const shown = new Set();
    phone.store.subscribe(() => {
      const { outbox, preferences } = phone.store.getState();
      shown.add(JSON.stringify([outbox, preferences]));
    });
    await signIn(world, phone, ben.email);
    await readAccount(phone);
    await whenLive(phone);
    await waitFor(async () => expect(await onDevice(phone)).not.toContain('secret'));
    expect([...shown].join()).not.toContain('secret');
    expect(await storedTexts(ben, target)).toEqual([]);
  });

  test('is not written back after a sign-out in another tab', async () => {
    const { member, phone } = await signedIn();
    phone.store.dispatch(setPreference('draft:any', 'secret draft'));
    phone.token = null;
    await member.post('/auth/signout');
    await waitFor(() => expect(phone.rows.size).toBe(0));
  });

  test('is erased after thirty days', async () => {
    const { phone } = await cutShort(onServer);
    const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30 * DAY);
    await phone.launch();
    later.mockRestore();
    expect(phone.rows.size).toBe(0);
  });
});

test('a token in the keychain with no app storage, as after a reinstall, is dropped', async () => {
  const phone = createPhone(world.url, await world.member());
  phone.rows.clear();
  await phone.launch();
  expect([sessionOf(phone).phase, phone.token]).toEqual(['visitor', null]);
});

test('a keychain that cannot be read for once does not cost the queue', async () => {
  const { phone, line } = await signedIn();
  line.cut();
  await phone.store.dispatch(queueMessage({ matchId: 'any' }, 'Hello'));
  await phone.launch(({ tokenVault }) => ({
    tokenVault: {
      ...tokenVault,
      read: () => Promise.reject(new Error('User interaction is not allowed')),
    },
  }));
  await launchOnLine(phone, Object.assign(layLine(phone), { down: true }));
  expect(phone.store.getState().outbox.items).toMatchObject([{ text: 'Hello' }]);
});

test('a sign-up resumes at the age gate after a restart', async () => {
  const phone = createPhone(world.url);
  await phone.launch();
  await signIn(world, phone, 'newcomer@example.org');
  const store = await phone.launch();
  expect(sessionOf(phone).phase).toBe('signUp');
  await store.dispatch(entryApi.endpoints.declareBirthDate.initiate({ birthDate: '1990-05-05' }));
  expect(sessionOf(phone).phase).toBe('member');
});

test('a suspension shows at once, and keeps the session', async () => {
  const { member, phone } = await signedIn();
  await world.suspend(member, 'Scam');

  await waitFor(() => expect(selectAccount(phone.store.getState()).status).toBe('suspended'));
  expect(phone.store.getState()).toMatchObject({
    session: { phase: 'member' },
    connection: { socket: 'idle' },
  });
});

test('the device registers for pushes under the same token at every launch', async () => {
  const { phone, line } = await signedIn();
  const registered = ({ calls }) => calls.find(({ path }) => path === '/devices')?.body;
  await waitFor(() => expect(registered(line)).toMatchObject({ platform: 'ios' }));
  const again = await launchOnLine(phone);
  await waitFor(() => expect(registered(again)).toEqual(registered(line)));
});
