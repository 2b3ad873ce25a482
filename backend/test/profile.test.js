import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OPEN_FILTERS, PAST_MATCH_NAME, SECOND } from '@left-leaning-dating/rules';
import { ok, outcome } from './support/client.js';
import { PLAIN_PROFILE } from './support/members.js';
import { tablesHolding } from './support/tables.js';
import { onBothEngines, startWorld } from './support/world.js';

onBothEngines('the profile', {}, (world) => {
  test('every bad field is named at once, and nothing is saved', async () => {
    const member = await world.member({ profile: false });
    const bad = {
      displayName: 'A',
      gender: 'x',
      bio: 'x'.repeat(501),
      heightCm: 90,
      lifestyle: ['yachts'],
    };
    const { status, body } = await member.put('/profile', {
      ...PLAIN_PROFILE,
      ...bad,
      modes: { dating: false, friendship: false },
    });
    assert.equal(status, 400);
    assert.deepEqual(Object.keys(body.error.fields).sort(), [...Object.keys(bad), 'modes'].sort());
    assert.deepEqual(
      (await member.put('/profile', { ...PLAIN_PROFILE, state: 'SP' })).body.error.fields,
      {
        state: 'SP is not in the list of states.',
      },
    );
    assert.equal((await ok(member.get('/account'))).profile, null);
    assert.equal(await outcome(member.patch('/profile', { dailyLimit: 3 })), 'profile_needed');
  });

  test('names in any script, markup and typed heights are kept as meant, across a restart', async () => {
    const typed = {
      displayName: '  Zoë 李 🌹 ',
      heightCm: '1,72',
      bio: "<b>hi</b>'); drop table users;--\nbye",
    };
    const member = await world.member(typed);
    await ok(member.patch('/profile', { dailyLimit: 3, hidden: true }));
    await ok(member.put('/profile', { ...PLAIN_PROFILE, ...typed }));
    await world.restart();
    const { displayName, heightCm, bio, dailyLimit, hidden } = (await ok(member.get('/account')))
      .profile;
    assert.deepEqual(
      [displayName, heightCm, bio, dailyLimit, hidden],
      ['Zoë 李 🌹', 172, typed.bio, 3, true],
    );
  });

  test("the product's own names are refused, in any language, case or look-alike letters", async () => {
    const member = await world.member();
    const named = (displayName) => member.patch('/profile', { displayName });
    const reserved = `Moderator;STAFF;admin;Deleted user;left leaning dating;Suporte;MODERAÇÃO;Usuario eliminado;Member
      ;МОDЕRАТОR;Mоdеrаtоr;Adrnin;AdmIn;Supp0rt;Ｓｔａｆｆ;𝐀𝐝𝐦𝐢𝐧;Mod\u200Derator;M o d e r a t o r;🛡️ Staff;| Admin |`;
    for (const name of reserved.split(';'))
      assert.match((await named(name)).body.error?.fields.displayName ?? name, /uses that name/);
    for (const name of ['Stafford', 'Not a moderator', 'Adminah', 'Member 12', '李明', '🌹🌹'])
      await ok(named(name));
    const newcomer = await world.member({ profile: false });
    const form = { ...PLAIN_PROFILE, displayName: 'Admin' };
    assert.equal(await outcome(newcomer.put('/profile', form)), 'invalid');
  });

  test('pronouns, causes and answers reach the card, and a request without them keeps them', async () => {
    const { causes, prompts } = await ok(world.visitor.get('/config'));
    const values = {
      pronouns: 'ela/dela',
      causes: causes.slice(0, 5),
      answers: prompts.slice(0, 3).map((prompt) => ({ prompt, text: `On ${prompt}` })),
    };
    const [member, viewer] = [await world.member(values), await world.member()];
    await ok(member.patch('/profile', { language: 'pt-BR' }));
    assert.equal((await ok(member.put('/profile', PLAIN_PROFILE))).language, 'pt-BR');
    await world.like(member, viewer);
    const card = await ok(viewer.get(`/people/${member.id}?mode=dating`));
    assert.deepEqual({ ...card, ...values }, card);

    const [first] = values.answers;
    for (const bad of [
      { pronouns: 'x'.repeat(31) },
      { causes: causes.slice(0, 6) },
      { causes: ['yachts'] },
      { answers: [...values.answers, { prompt: prompts[3], text: 'One more' }] },
      { answers: [first, first] },
      { answers: [{ ...first, text: ' ' }] },
      { answers: [{ ...first, text: 'x'.repeat(201) }] },
      { language: 'tlh' },
    ]) {
      const { error } = (await member.patch('/profile', bad)).body;
      assert.deepEqual(Object.keys(error.fields), Object.keys(bad));
    }
    const cleared = await ok(member.patch('/profile', { pronouns: ' ', causes: [], answers: [] }));
    assert.deepEqual([cleared.pronouns, cleared.causes, cleared.answers], [null, [], []]);
  });

  test('a position is rounded again, and clearing it clears the distance filters', async () => {
    const member = await world.member();
    const distance = async (answer) => (await ok(answer)).distanceKm;
    assert.equal(await distance(member.put('/filters?mode=dating', { distanceKm: 25 })), null);
    await ok(member.put('/location', { lat: 45.523064, lng: -122.676483 }));
    assert.deepEqual(await tablesHolding(world.ctx, '45.523'), []);
    assert.equal(
      await distance(member.put('/filters?mode=dating', { distanceKm: 25, ageMin: 30 })),
      25,
    );
    await ok(member.delete('/location'));
    assert.deepEqual(await ok(member.get('/filters?mode=dating')), { ...OPEN_FILTERS, ageMin: 30 });
    assert.deepEqual(await tablesHolding(world.ctx, '-122.68'), []);
  });

  test("filters belong to one mode, take only that mode's intentions, and reset what is left out", async () => {
    const member = await world.member();
    await ok(member.put('/filters?mode=dating', { genders: ['man'], ageMax: 40 }));
    assert.deepEqual(await ok(member.get('/filters?mode=friendship')), OPEN_FILTERS);
    assert.equal(
      await outcome(member.put('/filters?mode=friendship', { intentions: ['casual'] })),
      'invalid',
    );
    assert.deepEqual(await ok(member.put('/filters?mode=dating', { ageMax: 50 })), {
      ...OPEN_FILTERS,
      ageMax: 50,
    });
  });

  test('after a change of name and gender, matches stay and the old name appears nowhere', async () => {
    const member = await world.member({ displayName: 'Formername' });
    const [first, second] = await world.members(2);
    await world.match(member, first);
    await world.match(member, second, 'friendship');
    const socket = await member.socket();
    await socket.ask({ type: 'room.join', roomId: 'books' });
    await socket.ask({ type: 'message.send', roomId: 'books', text: 'Hello' });
    const seeker = await world.member();
    await ok(seeker.put('/filters?mode=dating', { genders: ['nonbinary'] }));
    assert.equal((await ok(seeker.get('/deck?mode=dating'))).state, 'empty');

    await ok(member.patch('/profile', { displayName: 'Rowan', gender: 'nonbinary' }));
    assert.deepEqual(await tablesHolding(world.ctx, 'Formername'), []);
    assert.equal((await ok(member.get('/matches'))).items.length, 2);
    assert.equal((await ok(first.get('/matches'))).items[0].person.displayName, 'Rowan');
    assert.equal((await ok(member.get('/rooms/books/messages'))).items[0].senderName, 'Rowan');
    assert.equal((await ok(seeker.get('/deck?mode=dating'))).card.id, member.id);
  });

  test('a name chosen after a match closed is kept from that person, however it closed', async () => {
    const member = await world.member({ displayName: 'Robin' });
    const [blocked, parted, friend] = await world.members(3);
    await world.match(member, friend, 'friendship');
    const socket = await member.socket();
    for (const other of [parted, friend]) {
      const matchId = await world.match(member, other);
      await socket.ask({ type: 'message.send', matchId, kind: 'farewell' });
    }
    await world.match(member, blocked);
    const namesIn = async (reader, list) =>
      (await ok(reader.get(list))).items.map((item) => (item.person ?? item).displayName);

    await ok(member.patch('/profile', { displayName: 'Rowan' }));
    world.clock.advance(SECOND);
    await ok(member.post('/blocks', { userId: blocked.id }));
    await ok(member.put('/profile', { ...PLAIN_PROFILE, displayName: 'Rowan', bio: 'New' }));
    assert.deepEqual(await namesIn(blocked, '/matches'), ['Rowan'], 'a name they knew stays');

    await ok(member.put('/profile', { ...PLAIN_PROFILE, displayName: 'Sky' }));
    await ok(blocked.post('/blocks', { userId: member.id }));
    assert.deepEqual(await namesIn(blocked, '/matches'), [PAST_MATCH_NAME]);
    assert.deepEqual(await namesIn(blocked, '/blocks'), [PAST_MATCH_NAME]);
    assert.deepEqual(await namesIn(parted, '/matches'), [PAST_MATCH_NAME]);
    assert.deepEqual(await namesIn(friend, '/matches'), ['Sky', 'Sky']);
    assert.equal((await ok(member.get('/account/export'))).records.lastRename.length, 1);
  });

  test('bodies that are too large, broken or not JSON each get their own error', async () => {
    const member = await world.member();
    const send = async (type, body) => {
      const headers = { authorization: `Bearer ${member.token}`, 'content-type': type };
      return (await (await fetch(`${world.url}/profile`, { method: 'PUT', headers, body })).json())
        .error.code;
    };
    assert.equal(
      await send('application/json', JSON.stringify({ bio: 'x'.repeat(70_000) })),
      'too_large',
    );
    assert.equal(await send('application/json', '{"bio":'), 'invalid');
    assert.equal(await send('application/xml', '<bio/>'), 'unsupported_media');
  });
});

test("REGION=BR offers Brazil's states and no others", async (t) => {
  const world = await startWorld({ env: { REGION: 'br' } });
  t.after(world.stop);
  assert.equal((await ok(world.visitor.get('/config'))).states.length, 27);
  const member = await world.member({ state: 'SP' });
  assert.equal(await outcome(member.patch('/profile', { state: 'OR' })), 'invalid');
});
