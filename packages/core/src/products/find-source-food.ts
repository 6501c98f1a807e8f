import type { Aisle } from '../foods/aisles.ts';
import { findFood } from '../foods/find-food.ts';
import { findProduct } from './find-product.ts';
import { toStockAmount } from './stock-amount.ts';

interface SourceFood {
  name: string;
  aisle: Aisle;
  piecesPerUnit: number;
}

/** Returns the lemons that one `unit` of lemon juice takes, or null for a food that is bought as it is. */
export function findSourceFood(name: string, unit: string | null): SourceFood | null {
  const product = findProduct(name);
  const food = product?.sourceFoodName && findFood(product.sourceFoodName);
  if (!food || !product.gramsPerUnit.count) return null;
  const weight = toStockAmount({ quantity: 1, unit }, null, product);
  if (weight.unit !== 'g') return null;
  const piecesPerUnit = weight.quantity / product.gramsPerUnit.count;
  return { name: food.name, aisle: food.aisle, piecesPerUnit };
}
