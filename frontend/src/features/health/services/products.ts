import { RuleError } from '@aboio/domain/errors';
import { healthProductTable } from '@aboio/domain/health';
import type { FieldsInput } from '@aboio/domain/tables';
import { normalizeText } from '@aboio/domain/text';

import { buildCreate, buildDelete, buildUpdate } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { saveChanges } from '@/database/saveChanges';

import { listHealthProducts } from '../repositories/productRepository';

type ProductFields = FieldsInput<typeof healthProductTable>;

async function assertUniqueName(scope: FarmScope, name: string, productId?: string): Promise<void> {
  const products = await listHealthProducts(scope);
  const duplicate = products.find(
    (product) => product.id !== productId && normalizeText(product.name) === normalizeText(name),
  );
  if (duplicate) {
    throw new RuleError('product_name_in_use', { name: duplicate.name });
  }
}

/** Resolves with the id of the product. */
export async function createHealthProduct(
  context: FarmContext,
  fields: ProductFields,
): Promise<string> {
  const [product] = await saveChanges(context, async (scope) => {
    await assertUniqueName(scope, fields.name);
    return [buildCreate(healthProductTable, fields)];
  });
  return product.rowId;
}

export async function updateHealthProduct(
  context: FarmContext,
  { productId, ...fields }: { productId: string } & Partial<ProductFields>,
): Promise<void> {
  await saveChanges(context, async (scope) => {
    if (fields.name !== undefined) {
      await assertUniqueName(scope, fields.name, productId);
    }
    return [buildUpdate(healthProductTable, productId, fields)];
  });
}

export async function deleteHealthProduct(
  context: FarmContext,
  { productId }: { productId: string },
): Promise<void> {
  await saveChanges(context, () => [buildDelete(healthProductTable, productId)]);
}
