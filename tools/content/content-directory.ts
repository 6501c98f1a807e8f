import path from 'node:path';

export const CONTENT_DIRECTORY = path.join(import.meta.dirname, '../../content');
