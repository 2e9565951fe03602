import type { Command } from 'commander';
import { runWithContext } from '../command-context';
import { importMap } from './import-map';
import { summariseMap } from './summary';

interface CommandOptions {
  elevation?: string;
  imagery?: string;
  attribution?: string;
  skipTruncationCheck?: boolean;
}

function printProgress(message: string): void {
  console.log(`[${process.uptime().toFixed(1).padStart(6)} s] ${message}`);
}

export function registerMapImportCommands(program: Command): void {
  program
    .command('import-map <FILE.osm.pbf>')
    .description('replace the map with an OpenStreetMap extract')
    .option(
      '--elevation <DIRECTORY>',
      'SRTM tiles (.hgt or .hgt.zip) for hillshade, contours and route profiles',
    )
    .option('--imagery <FILE.pmtiles>', 'a raster archive for the satellite and hybrid maps in the browser')
    .option('--attribution <TEXT>', "the data credit shown on the map, in place of OpenStreetMap's")
    .option('--skip-truncation-check', 'import a complete file that is refused as truncated')
    .action((pbfPath: string, { elevation, imagery, ...options }: CommandOptions) =>
      runWithContext(async (context) => {
        const map = await importMap(context, {
          ...options,
          pbfPath,
          elevationDirectory: elevation,
          imageryPath: imagery,
          onProgress: printProgress,
        });
        printProgress(`Map version ${map.id} is now being served`);
        console.log(await summariseMap(context, map));
      }),
    );
}
