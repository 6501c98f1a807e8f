import { string } from 'yup';
import { buildTextSchema } from '../api/field-schemas.ts';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 15;

const EMAIL_MESSAGE = 'Enter an email address like name@example.com.';
const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the email.`;

export const emailSchema = buildTextSchema(254)
  .transform((value: unknown) => (typeof value === 'string' ? value.toLowerCase() : value))
  .required(EMAIL_MESSAGE)
  .email(EMAIL_MESSAGE)
  .matches(/\.[a-z0-9-]{2,}$/, EMAIL_MESSAGE);

export const signInCodeSchema = string()
  .transform((value: unknown) => (typeof value === 'string' ? value.replace(/[\s-]/g, '') : value))
  .required(CODE_MESSAGE)
  .matches(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), CODE_MESSAGE);
