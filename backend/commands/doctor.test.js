import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startMailServer } from '../test/support/mailServer.js';
import { reservePort } from '../test/support/ports.js';
import { admin, scratchFolder } from '../test/support/processes.js';
import { onBothEngines } from '../test/support/world.js';

onBothEngines('the doctor command', {}, (world, engine) => {
  test('says what to fix, and then that all is well', async (t) => {
    const mail = await startMailServer({ password: 'right' });
    t.after(() => mail.stop());
    const smtpWith = (password) => mail.url.replace('//', `//app:${password}@`);

    const ill = await admin(
      {
        ...world.settings,
        SERVER_SECRET: 'another secret, long enough',
        SMTP_URL: smtpWith('wrong'),
        PUBLIC_URL: 'http://example.org',
        BUCKET_URL: `http://127.0.0.1:${await reservePort()}/media`,
        BUCKET_ACCESS_KEY: 'a',
        BUCKET_SECRET_KEY: 'b',
      },
      'doctor',
    );
    assert.deepEqual([ill.code, ill.stderr], [1, 'To fix: 6 of 6.\n']);
    for (const advice of [
      /FIX {2}Database: SERVER_SECRET is not/,
      /FIX {2}Media store: It failed \(ECONNREFUSED\)\. Check BUCKET_URL/,
      /FIX {2}Mail server: It failed \(.*Wrong password/,
      /FIX {2}Public URL: PUBLIC_URL must begin with https/,
      /FIX {2}Contact: Set OPERATOR_NAME/,
      /FIX {2}Backup: None is recorded/,
    ])
      assert.match(ill.stdout, advice);

    const settings = {
      ...world.settings,
      NODE_ENV: 'production',
      SERVER_SECRET: world.ctx.config.secret,
      SMTP_URL: smtpWith('right'),
      MAIL_FROM: 'no-reply@example.org',
      PUBLIC_URL: 'https://example.org',
      TRUST_PROXY: '127.0.0.1',
      OPERATOR_NAME: 'Example Collective',
      OPERATOR_CONTACT: 'safety@example.org',
    };
    await admin(settings, ...(engine === 'sqlite' ? ['backup', scratchFolder()] : ['note-backup']));
    const well = await admin(settings, 'doctor');
    assert.equal(well.code, 0, well.stdout);
    assert.match(well.stdout, /ok {3}Backup: The last was 0 h ago/);
    assert.deepEqual(mail.inbox, []);
  });
});
