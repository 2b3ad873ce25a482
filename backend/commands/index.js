import { readFileSync } from 'node:fs';
import { environment, readConfig } from '../app/config.js';
import { SetupError } from '../app/errors.js';

/** The job is loaded only when it is asked for. It takes the settings and gives a line to print. */
const job =
  (load, name) =>
  async (...words) =>
    (await load())[name](readConfig(environment()), ...words);
const community = (name) => job(() => import('./community.js'), name);
const corrections = (name) => job(() => import('./corrections.js'), name);
const storage = (name) => job(() => import('./storage.js'), name);

const COMMANDS = [
  {
    name: 'demo',
    about: 'Run the app with sample members, on this machine only',
    run: async () => (await import('./demo.js')).demo(),
  },
  {
    name: 'serve',
    about: 'Run the real server',
    run: async () => void (await import('../serve.js')),
  },
  {
    name: 'promote',
    takes: ['EMAIL'],
    about: 'Make a member a moderator',
    run: community('promote'),
  },
  {
    name: 'demote',
    takes: ['EMAIL'],
    about: 'Make a moderator a member',
    run: community('demote'),
  },
  {
    name: 'lift-hold',
    takes: ['EMAIL'],
    about: 'Let an email that failed the age gate try again',
    run: community('liftHold'),
  },
  {
    name: 'set-birth-date',
    takes: ['EMAIL', 'DATE'],
    about: 'Correct a birth date (YYYY-MM-DD). One under 18 deletes the account',
    run: corrections('setBirthDate'),
  },
  {
    name: 'set-email',
    takes: ['OLD', 'NEW'],
    about: 'Move an account to another email',
    run: corrections('setEmail'),
  },
  {
    name: 'corrections',
    about: 'List what those two have changed',
    run: corrections('listCorrections'),
  },
  { name: 'room list', about: 'List the open rooms', run: community('listRooms') },
  {
    name: 'room add',
    takes: ['THEME', '[DESCRIPTION]'],
    about: 'Open a room',
    run: community('addRoom'),
  },
  {
    name: 'room retire',
    takes: ['ID_OR_THEME'],
    about: 'Close a room',
    run: community('retireRoom'),
  },
  {
    name: 'migrate',
    about: 'Bring the database up to date, as the server does when it starts',
    run: storage('migrate'),
  },
  {
    name: 'backup',
    takes: ['FOLDER'],
    about: 'Copy the SQLite database, media and secret, also while the server runs',
    run: storage('backUp'),
  },
  {
    name: 'restore',
    takes: ['FOLDER'],
    about: 'Fill an empty installation from a backup',
    run: storage('restore'),
  },
  {
    name: 'move-to-postgres',
    about: 'Copy the SQLite database into the empty one at DATABASE_URL',
    run: storage('moveToPostgres'),
  },
  {
    name: 'note-backup',
    about: 'Record that a backup was just made with other tools',
    run: storage('noteBackup'),
  },
  {
    name: 'change-secret',
    about: 'Move the database to the SERVER_SECRET that is now set, with the server stopped',
    run: storage('changeSecret'),
  },
  {
    name: 'stats',
    about: "Print the community's figures",
    run: job(() => import('./stats.js'), 'stats'),
  },
  {
    name: 'doctor',
    about: 'Try the database, media, mail, settings and backups, and say what to fix',
    run: job(() => import('./doctor.js'), 'doctor'),
  },
  { name: 'version', about: 'Print the version', run: version },
  { name: 'help', about: 'Print this list', run: help },
];

const usage = ({ name, takes = [] }) => [name, ...takes].join(' ');

function version() {
  return JSON.parse(readFileSync(new URL('../../package.json', import.meta.url))).version;
}

function help() {
  const lines = COMMANDS.map((command) => `  ${usage(command).padEnd(30)}${command.about}`);
  return ['Commands:', ...lines, '', 'Settings come from the environment or from .env.'].join('\n');
}

export async function runCommand(given) {
  // So that `backup --help` makes no folder of that name.
  if (!given.length || given.some((word) => ['--help', '-h'].includes(word))) given = ['help'];
  if (given[0] === '--version') given = ['version'];
  const command = COMMANDS.find(({ name }) =>
    name.split(' ').every((word, at) => word === given[at]),
  );
  if (!command) throw new SetupError(`"${given.join(' ')}" is not a command.\n\n${help()}`);

  const words = given.slice(command.name.split(' ').length);
  const { takes = [] } = command;
  const needed = takes.filter((name) => !name.startsWith('[')).length;
  if (words.length < needed || words.length > takes.length) {
    throw new SetupError(`Usage: ${usage(command)}`);
  }
  const result = await command.run(...words);
  if (result) console.log(result);
}
