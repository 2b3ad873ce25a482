// A checker's worker that misbehaves on cue: it hangs on a black picture and dies on a white one.
import { threadId } from 'node:worker_threads';

export default function inspectPixels({ classifier: { data } }) {
  if (data[0] === 255) process.exit(1);
  while (data[0] === 0);
  return threadId;
}
