import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { filesUnder, MOBILE, mobileTool } from './build.js';
import { execute, ROOT } from './steps.js';

/** Shows a runner's output as it comes, and reads the counts from the report that it writes. */
async function runAndCount(command, options, countsIn) {
  const folder = mkdtempSync(join(tmpdir(), 'lld-report-'));
  const report = join(folder, 'report');
  try {
    const { ok } = await execute(command(report), { stdio: 'inherit', ...options });
    const counts = existsSync(report) ? countsIn(readFileSync(report, 'utf8')) : {};
    const { passed = 0, failed = 0, skipped = 0 } = counts;
    // A runner that crashed, or that found nothing to run, has not passed.
    return { passed, skipped, failed: failed || (ok && passed + skipped > 0 ? 0 : 1) };
  } finally {
    rmSync(folder, { recursive: true });
  }
}

export function runNodeTests(folders, concurrency, { minutes = 10, only } = {}) {
  const files = folders
    .flatMap((folder) => filesUnder(join(ROOT, folder)))
    .filter((path) => path.endsWith('.test.js'))
    .map((path) => relative(ROOT, path))
    .filter((path) => only?.test(path) ?? true);
  const command = (report) => [
    process.execPath,
    '--test',
    `--test-concurrency=${concurrency}`,
    `--test-timeout=${minutes * 60_000}`,
    ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
    ...['--test-reporter=tap', `--test-reporter-destination=${report}`],
    ...files,
  ];
  return runAndCount(command, {}, (tap) => {
    const total = (name) => Number(tap.match(new RegExp(`^# ${name} (\\d+)$`, 'm'))?.[1] ?? 0);
    return {
      passed: total('pass'),
      failed: total('fail') + total('cancelled'),
      // The runner's own total leaves out a skipped describe().
      skipped: tap.match(/^\s*ok .* # (SKIP|TODO)\b/gm)?.length,
    };
  });
}

export function runJest(workers) {
  const command = (report) => [
    process.execPath,
    mobileTool('jest/bin/jest'),
    ...[`--maxWorkers=${workers}`, '--json', `--outputFile=${report}`],
  ];
  return runAndCount(command, { cwd: MOBILE }, (text) => {
    const { numPassedTests, numFailedTests, numPendingTests } = JSON.parse(text);
    return { passed: numPassedTests, failed: numFailedTests, skipped: numPendingTests };
  });
}
