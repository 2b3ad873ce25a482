import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCatalogue } from '@left-leaning-dating/rules/catalogues';
import fc from 'fast-check';
import { DEFAULT_THRESHOLDS, photoVerdict } from './photoVerdict.js';

const { photoFlags, photos } = await readCatalogue('en');

const HARMLESS = {
  explicit: 0.01,
  suggestive: 0.01,
  youngestAge: null,
  qrCode: false,
  removedDistance: Infinity,
  suspendedDistance: Infinity,
};

const EDGES = [
  [{}, 'approved'],
  [{ explicit: 0.299, suggestive: 0.699, youngestAge: 18 }, 'approved'],
  [{ removedDistance: 41, suspendedDistance: 41 }, 'approved'],
  [{ explicit: 0.3 }, 'held', 'explicit'],
  [{ explicit: 0.899 }, 'held', 'explicit'],
  [{ suggestive: 0.7 }, 'held', 'suggestive'],
  [{ youngestAge: 17.9 }, 'held', 'looks_underage'],
  [{ qrCode: true }, 'held', 'qr_code'],
  [{ removedDistance: 40 }, 'held', 'near_removed'],
  [{ removedDistance: 32 }, 'held', 'near_removed'],
  [{ suspendedDistance: 0 }, 'held', 'suspended_account'],
  [{ resembles: 'a photo' }, 'held', 'another_member'],
  [{ explicit: NaN }, 'held', 'check_failed'],
  [{ suggestive: undefined }, 'held', 'check_failed'],
  [{ explicit: 0.9 }, 'rejected', 'explicit'],
  [{ explicit: 0.9, youngestAge: 15 }, 'rejected', 'explicit', 'looks_underage'],
  [{ removedDistance: 31 }, 'rejected', 'removed_before'],
  [{ removedDistance: 0, explicit: 0.5 }, 'rejected', 'removed_before', 'explicit'],
];

test('each signal changes the outcome exactly at its threshold', () => {
  for (const [signals, outcome, ...flags] of EDGES) {
    assert.deepEqual(
      { signals, ...photoVerdict({ ...HARMLESS, ...signals }) },
      { signals, outcome, flags },
    );
  }
});

test("the operator's thresholds replace the defaults", () => {
  const cautious = { ...DEFAULT_THRESHOLDS, age: 21 };
  assert.equal(photoVerdict({ ...HARMLESS, youngestAge: 20 }, cautious).outcome, 'held');
});

test('a higher score never softens a verdict, and every flag has its wording', () => {
  const score = fc.nat(100).map((percent) => percent / 100);
  const signals = fc.record({
    explicit: score,
    suggestive: score,
    youngestAge: fc.option(fc.nat(90)),
    qrCode: fc.boolean(),
    resembles: fc.option(fc.constant('a photo')),
    removedDistance: fc.nat(256),
    suspendedDistance: fc.nat(256),
  });
  const severity = ({ outcome }) => ['approved', 'held', 'rejected'].indexOf(outcome);
  const property = fc.property(signals, score, (given, rise) => {
    const verdict = photoVerdict(given);
    const worse = {
      ...given,
      explicit: given.explicit + rise,
      suggestive: given.suggestive + rise,
    };
    assert.ok(severity(photoVerdict(worse)) >= severity(verdict));
    assert.equal(verdict.flags.length === 0, verdict.outcome === 'approved');
    assert.ok(verdict.flags.every((flag) => flag in photoFlags));
    if (verdict.outcome === 'rejected') assert.ok(verdict.flags[0] in photos.rejected.reasons);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
