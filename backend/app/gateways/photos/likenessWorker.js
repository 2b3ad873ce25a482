// The tasks of the pool in likeness.js.
import { distancesFrom, searchIn } from './cropSearch.js';

const TASKS = {
  search: ({ picture }) => searchIn(picture),
  compare: ({ picture, lists }) => lists.map((others) => distancesFrom(picture, others)),
};

export default (task) => TASKS[task.name](task);
