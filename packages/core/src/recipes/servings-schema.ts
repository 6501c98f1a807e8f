import { number } from 'yup';
import { MAX_SERVINGS, MIN_SERVINGS } from './recipe.ts';

export const servingsSchema = number().integer().min(MIN_SERVINGS).max(MAX_SERVINGS);
