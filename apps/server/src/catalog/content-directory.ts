import path from 'node:path';

export const CONTENT_DIRECTORY = path.resolve(import.meta.dirname, '../../../../content');
