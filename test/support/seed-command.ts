import { runWithContext } from '@saltbush/server/command-context';
import { seedSampleData } from '../../dev/seed/seed';

await runWithContext(seedSampleData);
