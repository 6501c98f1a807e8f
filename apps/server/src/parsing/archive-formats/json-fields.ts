/** Schemas for another app's JSON, in which any field may be missing or null. */
import { array, boolean, type ISchema, number, string } from 'yup';

const MAX_IMAGE_COUNT = 3;

function replaceNull(value: unknown): unknown {
  return value ?? undefined;
}

export const textField = string().transform(replaceNull).defined().default('');

export const numberField = number()
  .transform((value: number) => value || undefined)
  .default(0);

export const booleanField = boolean().transform(replaceNull).default(false);

export function buildListField<Item>(itemSchema: ISchema<Item>): ISchema<Item[]> {
  return array(itemSchema).transform(replaceNull).defined().default([]);
}

export function parseJsonFile(content: Uint8Array): unknown {
  return JSON.parse(new TextDecoder().decode(content));
}

export function decodeImages(base64Texts: string[]): Uint8Array[] {
  return base64Texts
    .filter((text) => text !== '')
    .slice(0, MAX_IMAGE_COUNT)
    .map((text) => Buffer.from(text, 'base64'));
}
