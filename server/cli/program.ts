import { Command } from 'commander';

import { description, name, version } from '@/package.json';

import { addOperatorCommands } from './operator';
import { addReplayCommand } from './replay';
import { addScanCommand } from './scan';
import { addScreenCommand } from './screen';

export function createProgram(): Command {
  const program = new Command(name).description(description).version(version);
  addScanCommand(program);
  addScreenCommand(program);
  addReplayCommand(program);
  addOperatorCommands(program);
  return program;
}
