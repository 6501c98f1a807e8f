import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parse } from 'yaml';
import type { Schema } from 'yup';

/** Returns the names of the YAML files in `directory`, sorted and without the extension. */
export function listSlugs(directory: string): string[] {
  return readdirSync(directory)
    .filter((name) => name.endsWith('.yaml'))
    .map((name) => basename(name, '.yaml'))
    .sort();
}

export function loadYamlFile<Value>(directory: string, slug: string, schema: Schema<Value>): Value {
  const path = join(directory, `${slug}.yaml`);
  try {
    return schema.validateSync(parse(readFileSync(path, 'utf8')), { strict: true });
  } catch (error) {
    throw new Error(`Cannot load ${path}: ${(error as Error).message}`);
  }
}
