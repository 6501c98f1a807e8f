import { array, lazy, mixed, number, object, tuple, type InferType, type ISchema } from 'yup';
import { FOODS, type FoodName } from '../foods/catalog.ts';
import { NOODLES } from '../foods/noodles.ts';
import { SAUCES } from '../foods/sauces.ts';
import { createNameField, pointField, poseField } from './fields.ts';

export type FoodAmounts = Partial<Record<FoodName, number>>;

const MAX_PIECE_COUNT = 1000;
const length = number().positive().max(600);
const count = number().required().integer().min(1).max(MAX_PIECE_COUNT);

const food = createNameField(FOODS).required();
const sauce = createNameField(SAUCES);

const foodAmounts = mixed<FoodAmounts>()
  .required()
  .test((amounts, { path, createError }) => {
    if (typeof amounts !== 'object' || Object.keys(amounts).length === 0)
      return createError({ message: `${path} must map at least one food to an amount` });
    for (const [name, amount] of Object.entries(amounts)) {
      if (!Object.hasOwn(FOODS, name))
        return createError({ message: `${path} has the unknown food "${name}"` });
      if (!count.isValidSync(amount, { strict: true }))
        return createError({
          message: `${path}.${name} must be an integer from 1 to ${MAX_PIECE_COUNT}`,
        });
    }
    return true;
  });

const poseSchema = object({ at: pointField, angle: number() }).noUnknown();

const regionSchema = poseSchema.shape({
  radius: lazy((value) =>
    Array.isArray(value) ? tuple([length.required(), length.required()]) : length,
  ),
});

const styleSchema = object({
  scale: number().min(0.2).max(4),
  color: number().integer().min(0).max(0xffffff),
  coat: sauce,
  topping: sauce,
  sear: number().min(0).max(1.5),
  immersion: number().min(0).max(1),
});

const looseSchema = regionSchema.concat(styleSchema).shape({ spread: number().min(0).max(180) });

const SCHEMAS = {
  place: poseSchema.concat(styleSchema).shape({ place: food }),
  row: poseSchema.concat(styleSchema).shape({
    row: food,
    count: count.min(2),
    to: pointField.required(),
    fan: number(),
    curve: number(),
  }),
  ring: regionSchema.concat(styleSchema).shape({ ring: food, count, turn: number() }),
  scatter: looseSchema.shape({ scatter: foodAmounts }),
  heap: looseSchema.shape({ heap: foodAmounts }),
  nest: regionSchema.shape({ nest: createNameField(NOODLES).required(), coat: sauce }),
  fill: object({ fill: sauce.required() }).noUnknown(),
  pour: regionSchema.shape({ pour: sauce.required() }),
  drizzle: regionSchema.shape({ drizzle: sauce.required() }),
  swirl: regionSchema.shape({ swirl: sauce.required() }),
  splash: regionSchema.shape({ splash: sauce.required() }),
};

/** Makes the keys that may be undefined optional, as they are in a YAML file. */
type Loosen<Fields> = Partial<Fields> & {
  [Key in keyof Fields as undefined extends Fields[Key] ? never : Key]: Fields[Key];
};
type LayerType = keyof typeof SCHEMAS;

export type RegionFields = Loosen<InferType<typeof regionSchema>>;
export type StyleFields = InferType<typeof styleSchema>;
export type LayerOf<Type extends LayerType> = Loosen<InferType<(typeof SCHEMAS)[Type]>>;

/** Draws its layers once at each of `copies`, given as x, y and angle. */
export interface GroupLayer {
  group: Layer[];
  copies: [number, number, number][];
  scale?: number;
}

export type Layer = { [Type in LayerType]: LayerOf<Type> }[LayerType] | GroupLayer;

export const layerSchema: ISchema<Layer> = lazy((value: unknown) => {
  const group = object({
    group: array(layerSchema).required(),
    copies: array(poseField.required()).required(),
    scale: number().positive(),
  }).noUnknown();
  const schemas = { ...SCHEMAS, group };
  const match = Object.entries(schemas).find(([type]) => type in Object(value));
  const message = `\${path} must have one of the keys ${Object.keys(schemas).join(', ')}`;
  return (
    match?.[1] ??
    mixed<never>()
      .defined()
      .test('layer-type', message, () => false)
  );
});
