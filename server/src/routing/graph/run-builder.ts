import { execFile } from 'node:child_process';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { create as createTar } from 'tar';
import { OperatorError } from '../../operator-error';
import { createBuilderConfig } from '../valhalla';

const runProgram = promisify(execFile);
const LOG_TAIL_LENGTH = 1500;

/** The package's `valhalla` command exits with status 0 when its child is killed, so the builder is run directly. */
async function findBuilderPath(): Promise<string> {
  const packageDirectory = path.dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs'));
  const commandPath = path.join(packageDirectory, 'bin', 'valhalla-cli.js');
  const { stdout } = await runProgram(process.execPath, [commandPath, 'print_bin_path']);
  return path.join(stdout.trim(), 'valhalla_build_tiles');
}

/** Builds Valhalla tiles from `pbfPaths` in the scratch directory `tileDirectory`, and archives them as `graphPath`. */
export async function runGraphBuilder(
  pbfPaths: string[],
  tileDirectory: string,
  graphPath: string,
): Promise<void> {
  await mkdir(tileDirectory);
  const configPath = path.join(tileDirectory, 'config.json');
  await writeFile(configPath, JSON.stringify(createBuilderConfig(tileDirectory)));
  await runProgram(await findBuilderPath(), ['--config', configPath, ...pbfPaths], {
    maxBuffer: Infinity,
  }).catch((error: { code: unknown; signal: string | null; stdout: string; stderr: string }) => {
    throw new OperatorError(
      `valhalla_build_tiles failed (${error.signal ?? error.code}). Check free memory and the free space in DATA_DIR.\n${(error.stdout + error.stderr).slice(-LOG_TAIL_LENGTH)}`,
    );
  });
  const levelNames = (await readdir(tileDirectory)).filter((name) => /^\d$/.test(name));
  await createTar({ file: graphPath, cwd: tileDirectory, portable: true, noPax: true }, levelNames);
  await rm(tileDirectory, { recursive: true });
}
