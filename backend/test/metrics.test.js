import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '@left-leaning-dating/rules';
import { ok } from './support/client.js';
import { reservePort } from './support/ports.js';
import { startWorld } from './support/world.js';

test('METRICS_PORT serves times, sockets and backlogs, and nothing that names a member', async (t) => {
  const env = { METRICS_PORT: await reservePort() };
  const world = await startWorld({ env, frozen: true });
  t.after(() => world.stop());
  const [member, other] = await world.members(2);
  await member.socket();
  await member.get(`/people/${other.id}?mode=dating`);
  await ok(member.post('/reports', { targetUserId: other.id, context: 'card', reason: 'fake' }));
  // The report keeps this photo, so its erasure is not late.
  await ok(other.delete(`/media/${other.photoId}`));
  world.clock.advance(HOUR);

  const text = await (await fetch(`http://127.0.0.1:${env.METRICS_PORT}/metrics`)).text();
  for (const line of [
    'http_request_duration_seconds_count{method="GET",route="/people/:id",status="404"} 1',
    'sockets{state="open"} 1',
    'backlog_age_seconds{backlog="cases"} 3600',
    'backlog_age_seconds{backlog="photo_checks"} 0',
    'backlog_age_seconds{backlog="erasures"} 0',
    'mail_today{outcome="failed"} 0',
    'nodejs_eventloop_lag_p99_seconds ',
  ])
    assert.ok(text.includes(`\n${line}`), line);
  assert.ok(![member.id, other.id, member.email].some((it) => text.includes(it)));
  assert.equal((await world.visitor.get('/metrics')).status, 404);
  await assert.rejects(startWorld({ env }), /METRICS_PORT \(\d+\) cannot be used \(EADDRINUSE\)/);
});
