#!/usr/bin/env node
import { runProgram } from '../backend/app/program.js';
import { runCommand } from '../backend/commands/index.js';

await runProgram(() => runCommand(process.argv.slice(2)));
