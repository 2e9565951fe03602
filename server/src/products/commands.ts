import { productIdSchema } from '@saltbush/core/api/products';
import { recordNameSchema } from '@saltbush/core/api/trips';
import { formatDate } from '@saltbush/core/format/dates';
import { getTermEnd, SUBSCRIPTION_MONTHS } from '@saltbush/core/products/subscription-status';
import { type Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { resolveEmailArgument } from '../auth/commands';
import { runWithContext } from '../command-context';
import type { StorageContext } from '../context';
import { OperatorError } from '../operator-error';
import { addProduct } from './add-product';
import { grantEntitlement } from './entitlement-repository';
import { listPaidProducts, type PaidProduct, type ProductDetails } from './repository';

const storeProductIdSchema = z
  .string()
  .regex(/^[\w.-]{1,100}$/, 'Use the product id from the store’s console');
const MONTHS_MESSAGE = 'Use a whole number from 0 to 120';
const monthCountSchema = z
  .string()
  .regex(/^\d+$/, MONTHS_MESSAGE)
  .transform(Number)
  .pipe(z.number().max(120, MONTHS_MESSAGE));

function createOptionParser<Output>(schema: z.ZodType<Output>): (text: string) => Output {
  return (text) => {
    const result = schema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError(`${result.error.issues[0]?.message}.`);
    return result.data;
  };
}

async function resolveProductArgument(context: StorageContext, productId: string): Promise<PaidProduct> {
  const products = await listPaidProducts(context);
  const product = products.find(({ id }) => id === productId);
  if (product) return product;
  throw new OperatorError(
    `No paid product has the id "${productId}". Registered ids: ${products.map(({ id }) => id).join(', ') || 'none'}.`,
  );
}

export function registerProductCommands(program: Command): void {
  program
    .command('add-product <FILE.pmtiles>')
    .description('register a raster archive as a paid map, or replace the archive of an existing id')
    .requiredOption('--id <ID>', 'permanent id, used in URLs', createOptionParser(productIdSchema))
    .requiredOption('--name <NAME>', 'name shown in the app', createOptionParser(recordNameSchema))
    .option('--description <TEXT>', 'one or two sentences shown in the app')
    .option('--apple-product-id <ID>', 'App Store subscription', createOptionParser(storeProductIdSchema))
    .option('--google-product-id <ID>', 'Google Play subscription', createOptionParser(storeProductIdSchema))
    .action((archivePath: string, details: ProductDetails) =>
      runWithContext(async (context) => {
        const { id, name, raster } = await addProduct(context, archivePath, details);
        console.log(
          `Registered ${name} as "${id}": zoom ${raster.minZoom} to ${raster.maxZoom}, bounds ${raster.bbox.join(', ')}.`,
        );
      }),
    );

  program
    .command('grant-entitlement <EMAIL> <PRODUCT_ID>')
    .description('give an account a paid map without a store purchase')
    .option(
      '--months <COUNT>',
      'term from now; 0 ends an earlier grant',
      createOptionParser(monthCountSchema),
      SUBSCRIPTION_MONTHS,
    )
    .action((email: string, productId: string, { months }: { months: number }) =>
      runWithContext(async (context) => {
        const user = await resolveEmailArgument(context, email);
        const product = await resolveProductArgument(context, productId);
        const expiresAt = getTermEnd(context.getTime(), months);
        await grantEntitlement(context, { userId: user.id, productId, expiresAt });
        console.log(`${user.email} has ${product.name} until ${formatDate(expiresAt)}.`);
      }),
    );
}
