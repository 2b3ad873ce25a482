// The tasks of the pool in likeness.js.
import { distancesFrom, searchIn } from './cropSearch.js';
import { fingerprintOf } from './fingerprint.js';

const TASKS = {
  fingerprint: ({ picture }) => fingerprintOf(picture),
  search({ picture }) {
    const fingerprint = fingerprintOf(picture);
    return { fingerprint, ...(fingerprint && searchIn(picture)) };
  },
  compare: ({ picture, lists }) => lists.map((others) => distancesFrom(picture, others)),
};

export default (task) => TASKS[task.name](task);
