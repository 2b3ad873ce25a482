import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIFETIMES, SECOND } from '@left-leaning-dating/rules';
import { AppError } from '../backend/app/errors.js';
import { choose, control, fill, see, seeAlert, tap } from './support/controls.js';
import { askForCode, signUpIn } from './support/entry.js';
import { checkScreen, hear, reloadOnceKept, startStage } from './support/index.js';

const NOW = '2027-06-15T12:00:00Z';

const { world, open } = await startStage({ now: NOW });
const signUp = signUpIn(world);

async function openAtNow(options) {
  return open(null, { prepare: (page) => page.clock.install({ time: NOW }), ...options });
}

async function giveDate(page, typed) {
  await fill(page, 'Date of birth', typed);
  await tap(page, 'Continue');
}

async function agree(page) {
  await tap(page, /^I accept the terms/, 'checkbox');
  await tap(page, /^I agree to the storing/, 'checkbox');
  await tap(page, 'Confirm and continue');
}

async function assertNoAccount() {
  const { db } = world.ctx;
  assert.deepEqual(
    [await db.all`select id from users`, await db.all`select user_id from profiles`],
    [[], []],
  );
}

test('Acceptance check 1: a 17-year-old is blocked, and no profile is created', async () => {
  const page = await openAtNow();
  await see(page, 'For adults only');
  await checkScreen(page, 'welcome');
  await signUp(page, 'teen@example.org');
  await see(page, 'When were you born?');
  await checkScreen(page, 'gate');
  await giveDate(page, 'January 20, 2010');
  await see(page, 'That makes you 17 years old');
  await checkScreen(page, 'gate-confirm');
  assert.doesNotMatch(await page.locator('#root').innerText(), /18|adult/);
  await agree(page);
  await see(page, "We can't make you an account");
  await see(page, 'only for people aged 18 and over');
  await checkScreen(page, 'blocked');
  await assertNoAccount();
});

test('no date goes nowhere, 18 tomorrow is blocked, and that email stays blocked', async () => {
  const page = await openAtNow();
  await signUp(page, 'almost@example.org');
  await see(page, 'When were you born?');
  await tap(page, 'Continue');
  await seeAlert(page, 'Enter your date of birth.');
  await giveDate(page, '16/6/2009');
  await agree(page);
  await tap(page, 'Back to the start');

  await signUp(page, ' Almost+2@Example.org');
  await see(page, "This email can't be used here");
  await tap(page, 'Back to the start');
  await signUp(page, 'another@example.org');
  await see(page, 'recently tried to join on this device');
  await assertNoAccount();
});

test('an ambiguous date is asked about, and consent is needed, before an adult gets in', async () => {
  const page = await openAtNow();
  await signUp(page, 'Adult+left@example.org');
  await see(page, 'When were you born?');
  await tap(page, 'Back');
  await tap(page, 'Keep going');
  await giveDate(page, '31/02/1990');
  await seeAlert(page, 'That date does not exist');
  await giveDate(page, '03/04/1990');
  await seeAlert(page, 'That could be March 4, 1990 or April 3, 1990');
  await checkScreen(page, 'gate-ambiguous');
  await tap(page, 'April 3, 1990');
  await tap(page, 'Confirm and continue');
  await seeAlert(page, 'Tick both boxes');
  await agree(page);
  await see(page, 'Born April 3, 1990');
});

test('the picked day is the day that is sent, in any time zone and at any hour', async () => {
  const zones = {
    'America/Sao_Paulo': '-03:00',
    'Pacific/Kiritimati': '+14:00',
    'Pacific/Pago_Pago': '-11:00',
  };
  for (const [timezoneId, offset] of Object.entries(zones)) {
    const page = await openAtNow({ timezoneId, colorScheme: 'dark' });
    await page.route('**/auth/birthdate', (route) => route.abort());
    await signUp(page, 'traveller@example.org');
    for (const hour of ['00:30', '23:30']) {
      await page.clock.setSystemTime(`2027-06-15T${hour}:00${offset}`);
      await fill(page, 'Date of birth', '');
      await tap(page, 'Choose the date');
      assert.ok(await control(page, 'Use this date').isDisabled());
      if (offset === '-03:00' && hour === '00:30') await checkScreen(page, 'gate-picker');
      for (const [part, label] of Object.entries({ Month: 'November', Day: '2', Year: '2004' })) {
        await choose(page, part, label);
      }
      await tap(page, 'Use this date');
      await tap(page, 'Continue');
      const sent = page.waitForRequest('**/auth/birthdate');
      await agree(page);
      assert.deepEqual((await sent).postDataJSON(), {
        birthDate: '2004-11-02',
        timeZone: timezoneId,
        acceptTerms: true,
      });
      await tap(page, 'Change the date');
    }
  }
});

test('a wrong, a spent and an expired code each say so, and a pasted code signs in', async () => {
  const { email } = await world.member();
  const page = await openAtNow();
  await askForCode(page, email);
  await see(page, /a new code in \d+ s/);

  const wrong = (by) => String((Number(world.codeFor(email)) + by) % 1e6).padStart(6, '0');
  for (const by of [1, 2, 3, 4]) {
    await fill(page, 'Code', wrong(by));
    await seeAlert(page, 'That code is not right');
  }
  await checkScreen(page, 'code');
  await fill(page, 'Code', wrong(5));
  await seeAlert(page, 'Too many wrong tries');

  await tap(page, 'Send a new code');
  await hear(page, 'A new code is on its way');
  await see(page, /a new code in \d+ s/);
  await page.clock.fastForward(31 * SECOND);
  await control(page, 'Send a new code').waitFor();
  world.clock.advance(LIFETIMES.code + SECOND);
  await fill(page, 'Code', world.codeFor(email));
  await seeAlert(page, 'That code has expired');

  await tap(page, 'Send a new code');
  await see(page, /a new code in \d+ s/);
  await fill(
    page,
    'Code',
    `Your code is ${world.codeFor(email).replace(/.../, '$& - ')}. It lasts 10 minutes.`,
  );
  await control(page, 'Deck', 'tab').waitFor();
});

test('after a failed request and a closed tab, the code that came all the same signs in', async (t) => {
  const { email } = await world.member();
  const page = await openAtNow();
  t.mock.method(world.ctx.mail, 'send', async (mail) => {
    world.mails.push(mail);
    throw new AppError('mail_unavailable', 'errors.internal');
  });
  await tap(page, 'Sign in');
  await fill(page, 'Email', email);
  await tap(page, 'Send code');
  await tap(page, 'I have a code');
  const code = world.codeFor(email);
  await tap(page, 'Send a new code');
  await hear(page, 'Something went wrong');
  await reloadOnceKept(page, email);
  await fill(page, 'Code', code);
  await control(page, 'Deck', 'tab').waitFor();
});

test('a bad address and being offline keep the email, which can be changed after sending', async () => {
  const page = await openAtNow();
  await tap(page, 'Sign in');
  await fill(page, 'Email', 'sam@example');
  await tap(page, 'Send code');
  await seeAlert(page, 'Enter an email address');
  await checkScreen(page, 'sign-in');

  await fill(page, 'Email', 'sam@example.org');
  await page.context().setOffline(true);
  await tap(page, 'Send code');
  await see(page, "You're offline");
  await page.getByRole('alert').waitFor();
  await checkScreen(page, 'sign-in-offline');
  assert.equal(world.codeFor('sam@example.org'), undefined);

  await page.context().setOffline(false);
  await tap(page, 'Send code');
  await tap(page, 'Use a different email');
  assert.equal(await control(page, 'Email', 'textbox').inputValue(), 'sam@example.org');
});
