import { exportBundles, getProjectPath } from './expo-export';
import { generateServiceWorker } from './service-worker';

/** Builds the browser app of `project` for serving under /app/, and returns the output directory. */
export async function buildWebApp(project: 'mobile' | 'dev'): Promise<string> {
  const outputDirectory = getProjectPath(`${project}/dist/web`);
  await exportBundles(project, ['--platform', 'web', '--output-dir', outputDirectory], {
    WEB_BASE_PATH: '/app',
  });
  await generateServiceWorker(outputDirectory);
  return outputDirectory;
}
