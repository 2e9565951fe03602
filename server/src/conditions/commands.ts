import { type Command, Option } from 'commander';
import { runWithContext } from '../command-context';
import { OperatorError } from '../operator-error';
import {
  type ConditionImportOptions,
  FEED_FORMATS,
  importConditions,
  toSourceId,
} from './official/import-conditions';
import { deleteSource, listSources } from './official/repository';

export function registerConditionCommands(program: Command): void {
  program
    .command('import-conditions <FILE...>')
    .description("replace one source's official road conditions with those of all its files")
    .addOption(new Option('--format <FORMAT>', 'the publisher').choices(FEED_FORMATS).makeOptionMandatory())
    .option('--source <NAME>', 'the authority, with --format geojson')
    .option('--allow-empty', "accept files with no events, which clears the source's conditions")
    .action((filePaths: string[], options: ConditionImportOptions) =>
      runWithContext(async (context) => {
        const result = await importConditions(context, filePaths, options);
        console.log(
          `${result.sourceName}: ${result.matchedCount} matched, ${result.unmatchedCount} unmatched, ${result.skippedCount} skipped`,
        );
      }),
    );

  program
    .command('remove-conditions <SOURCE>')
    .description('remove a source of official conditions: nsw, qld, sa, wa, or the NAME given to --source')
    .action((name: string) =>
      runWithContext(async ({ database }) => {
        if (await deleteSource(database, toSourceId(name))) return console.log(`Removed ${name}`);
        const ids = (await listSources(database)).map(({ id }) => id);
        throw new OperatorError(`There is no source "${name}". Sources: ${ids.join(', ') || 'none'}.`);
      }),
    );
}
