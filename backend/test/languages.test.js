import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { acceptedLanguage } from '../app/languages.js';
import { startWorld } from './support/world.js';

const world = await startWorld();
after(() => world.stop());

async function ask(language, path, body) {
  const response = await fetch(world.url + path, {
    method: body ? 'POST' : 'GET',
    headers: { 'accept-language': language, ...(body && { 'content-type': 'application/json' }) },
    body: body && JSON.stringify(body),
  });
  return response.json();
}

test('Accept-Language is read by weight, and anything odd in it means English', () => {
  const headers = {
    'fr-CH, fr;q=0.9, es;q=0.8, en;q=0.7': 'es',
    'en;q=0.2, pt;q=0.9': 'pt-BR',
    'pt-br;q=0, es-419': 'es',
    '*': 'en',
    ';;,q=,es;q=x': 'en',
    constructor: 'en',
  };
  for (const [header, language] of Object.entries(headers))
    assert.equal(acceptedLanguage(header), language, header);
  assert.equal(acceptedLanguage(undefined), 'en');
});

test('an error keeps its code, and is worded for each reader with its fields', async () => {
  const messages = {
    en: 'Enter the 6 digits from the email.',
    'pt-BR': 'Digite os 6 números do e-mail.',
    es: 'Escribe los 6 dígitos del correo.',
  };
  for (const [language, message] of Object.entries(messages)) {
    const { error } = await ask(language, '/auth/verify', { email: 'a@example.org', code: '1' });
    assert.deepEqual(error, { code: 'invalid', message, fields: { code: message } });
  }
  assert.equal((await ask('es', '/nowhere')).error.message, 'No hay nada en esta dirección.');
});

test('a refused frame is worded in the language that it names', async () => {
  const socket = await (await world.member()).socket();
  const send = (language) =>
    socket.ask({ type: 'message.send', matchId: 'none', text: ' ', language });
  assert.equal((await send('pt-BR')).error.message, 'Escreva uma mensagem primeiro.');
  assert.equal((await send({ not: 'a tag' })).error.message, 'Write a message first.');
  await socket.close();
});

test('the config lists the languages, and the states as the reader names and sorts them', async () => {
  const { languages, states } = await ask('es', '/config');
  assert.deepEqual(languages, ['en', 'pt-BR', 'es']);
  assert.deepEqual(states.slice(4, 6), [
    { code: 'CA', name: 'California' },
    { code: 'NC', name: 'Carolina del Norte' },
  ]);
});
