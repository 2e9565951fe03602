import { Command } from 'commander';
import { registerAuthCommands } from './auth/commands';
import { registerConditionCommands } from './conditions/commands';
import { loadEnvironmentFile } from './config';
import { registerMapImportCommands } from './map-import/commands';
import { registerOfflineCommands } from './offline/commands';
import { runCommand } from './operator-error';
import { registerProductCommands } from './products/commands';

loadEnvironmentFile();
const program = new Command('saltbush').description('Administer the data in DATABASE_URL and DATA_DIR');
registerMapImportCommands(program);
registerConditionCommands(program);
registerOfflineCommands(program);
registerAuthCommands(program);
registerProductCommands(program);

await runCommand(() => program.parseAsync());
