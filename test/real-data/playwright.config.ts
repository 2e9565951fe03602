import { createPlaywrightConfig } from '../support/playwright-config';

export default createPlaywrightConfig({ mapData: 'real', timeout: 360_000 });
