export const UNIT_SYSTEMS = ['metric', 'us'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** An exact quantity. `unit` is a canonical singular name (`g`, `cup`, `clove`), or null for a count. */
export interface Amount {
  quantity: number;
  unit: string | null;
}

/** An amount whose `quantity` is the lower bound of a range when `quantityMax` is a number. */
export interface AmountRange extends Amount {
  quantityMax?: number | null;
}
