import { string } from 'yup';

/** Omits the look-alike groups 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
export const INVITE_CODE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';
export const INVITE_CODE_LENGTH = 8;

const INVITE_PATH = '/invite/';
const INVITE_LINK_PATTERN = new RegExp(`${INVITE_PATH}([\\w-]+)`);
const FORMAT_MESSAGE = `An invite code has ${INVITE_CODE_LENGTH} letters and numbers.`;

export function buildInviteLink(serverUrl: string, inviteCode: string): string {
  return `${serverUrl}${INVITE_PATH}${inviteCode}`;
}

/** Accepts a code in any case with spaces or dashes, or any text that contains an invite link. */
function normalizeInviteCode(text: string): string {
  const code = INVITE_LINK_PATTERN.exec(text)?.[1] ?? text;
  return code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

export const inviteCodeSchema = string()
  .transform((value: unknown) => (typeof value === 'string' ? normalizeInviteCode(value) : value))
  .required(FORMAT_MESSAGE)
  .matches(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`), FORMAT_MESSAGE);
