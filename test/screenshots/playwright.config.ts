import { createPlaywrightConfig } from '../support/playwright-config';

export default createPlaywrightConfig({ mapData: 'seed', timeout: 600_000 });
