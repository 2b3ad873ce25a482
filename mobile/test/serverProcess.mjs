// The real server, in a process of its own because Jest's module system cannot load it.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { mock } from 'node:test';
import { pathToFileURL } from 'node:url';
import { retireRoom } from '../../backend/app/services/operator/operator.js';
import * as pictureMakers from '../../backend/test/support/pictures.js';
import { HARMLESS_SIGNALS } from '../../backend/test/support/uploads.js';
import { startWorld } from '../../backend/test/support/world.js';

const world = await startWorld(JSON.parse(process.argv[2]));
const folder = await mkdtemp(path.join(tmpdir(), 'lld-phone-'));
const pictures = { ...pictureMakers };
const members = new Map();
let files = 0;

// On the way here, a member has lost its methods and an argument left out has become null.
const real = (value) => members.get(value?.id) ?? value ?? undefined;

const CALLS = {
  async member(fields) {
    const member = await world.member(fields);
    members.set(member.id, member);
    const { id, email, token, displayName } = member;
    return { id, email, token, displayName };
  },
  http: (member, method, ...rest) => member[method](...rest),
  uploadFile: async (member, maker, kind, ...rest) =>
    member.upload(await pictures[maker](...rest), kind),
  async ask(member, ...frames) {
    const socket = await member.socket();
    const answers = [];
    for (const frame of frames)
      answers.push(await socket.ask({ clientId: crypto.randomUUID(), ...frame }));
    await socket.close();
    return answers.at(-1);
  },
  async file(maker, ...rest) {
    const name = path.join(folder, String(files++));
    await writeFile(name, await pictures[maker](...rest));
    return pathToFileURL(name).href;
  },
  retireRoom: async (id) => void (await retireRoom(world.ctx, id)),
  /** Has the checker give these scores to the next photo. */
  scoreNextPhoto(scores) {
    const inspect = async () => ({ ...HARMLESS_SIGNALS, ...scores });
    mock.method(world.ctx.checker, 'inspect', inspect, { times: 1 });
  },
  advance: (ms) => void world.clock.advance(ms),
  restart: async () => void (await world.restart()),
};

process.on('message', async ({ id, name, args }) => {
  try {
    const result = await (CALLS[name] ?? world[name].bind(world))(...args.map(real));
    process.send({ id, result });
  } catch (error) {
    process.send({ id, error: error.stack });
  }
});

process.on('disconnect', async () => {
  await world.stop();
  await rm(folder, { recursive: true });
  process.exit();
});

process.send({ url: world.url });
