import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bubble, openTab, say } from './support/chat.js';
import { control, fill, see, seeAlert, tap } from './support/controls.js';
import { checkScreen, startStage } from './support/index.js';

const { world, open } = await startStage();

const target = { roomId: 'books' };

test('a moderator calms a raided room, and its members see what that means for them', async () => {
  const names = ['Mod', 'Ana', 'Ben', 'Ben'];
  const people = await Promise.all(names.map((displayName) => world.member({ displayName })));
  const [moderator, ana, ben, namesake] = people;
  await world.promote(moderator);
  for (const member of people) await (await member.socket()).ask({ type: 'room.join', ...target });
  await say(ben, target, 'Has anyone read The Dispossessed?');
  await say(namesake, target, 'I never said that.');

  const staff = await open(moderator);
  await openTab(staff, 'Rooms');
  await tap(staff, /^Books and ideas, 4 members/);
  await bubble(staff, /^Ben #\w{4}: I never said that/).waitFor();
  await tap(staff, 'Calm this room');
  await tap(staff, 'Slow the room', 'switch');
  await see(staff, /^Ends: /);
  await checkScreen(staff, 'room-calm');

  const page = await open(ana, { locale: 'pt-BR', colorScheme: 'dark' });
  await openTab(page, 'Salas');
  await see(page, 'Apoio mútuo');
  await checkScreen(page, 'rooms-pt');
  await tap(page, /^Livros e ideias, 4 pessoas/);
  await see(page, 'Sala em modo lento');
  for (const text of ['Oi, gente!', 'Cheguei agora']) {
    await fill(page, 'Mensagem', text);
    await control(page, 'Mensagem', 'textbox').press('Enter');
    await bubble(page, /Oi, gente!.*Enviada/).waitFor();
  }
  await seeAlert(page, 'Espere alguns segundos');
  assert.equal(await control(page, 'Mensagem', 'textbox').inputValue(), 'Cheguei agora');
  await checkScreen(page, 'room-slowed-pt');

  await tap(staff, 'Close to new accounts', 'switch');
  await see(page, 'fechada para contas com menos de um dia');
  await checkScreen(page, 'room-closed-pt');
  await tap(page, 'Sair');
  await tap(page, 'Sair da sala');
  await see(page, '3 pessoas');
  assert.equal(await control(page, 'Entrar na sala').count(), 0);
  await checkScreen(page, 'room-door-closed-pt');

  await tap(staff, 'Close');
  await checkScreen(staff, 'room-staff');
});
