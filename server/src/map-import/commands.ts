import { type Command, Option } from 'commander';
import { runWithContext } from '../command-context';
import { refreshCommunityRows } from '../search/community-rows';
import { importMap } from './import-map';
import { SIDE_INPUTS, type SideInputOptions } from './side-inputs';
import { summarizeMap } from './summary';

interface CommandOptions {
  drop?: string[];
  attribution?: string;
  skipTruncationCheck?: boolean;
}

function printProgress(message: string): void {
  console.log(`[${process.uptime().toFixed(1).padStart(6)} s] ${message}`);
}

export function registerMapImportCommands(program: Command): void {
  const command = program
    .command('import-map <FILE.osm.pbf>')
    .description('replace the map with an OpenStreetMap extract, keeping any input that is not given again');
  const sourcePaths: SideInputOptions = {};
  for (const { name, argument, description, optionKey } of SIDE_INPUTS)
    command.option(`--${name} <${argument}>`, description, (value) => (sourcePaths[optionKey] = value));
  command
    .addOption(
      new Option('--drop <INPUT...>', 'remove inputs that the current map has').choices(
        SIDE_INPUTS.map(({ name }) => name),
      ),
    )
    .option('--attribution <TEXT>', "the data credit shown on the map, in place of OpenStreetMap's")
    .option('--skip-truncation-check', 'import a complete file that is refused as truncated')
    .action((pbfPath: string, { drop, attribution, skipTruncationCheck }: CommandOptions) =>
      runWithContext(async (context) => {
        const map = await importMap(context, {
          ...sourcePaths,
          pbfPath,
          droppedInputs: drop,
          attribution,
          skipTruncationCheck,
          onProgress: printProgress,
        });
        printProgress(`Map version ${map.id} is now being served`);
        await refreshCommunityRows(context);
        console.log(await summarizeMap(context, map));
      }),
    );
}
