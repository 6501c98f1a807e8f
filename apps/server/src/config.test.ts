import { expect, test } from 'vitest';
import { parseConfig } from './config.ts';
import { buildGestureFlags } from './gesture-config.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/weeknight',
  PUBLIC_URL: 'https://weeknight.example',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'hello@weeknight.example',
};

test('optional variables have defaults', () => {
  expect(parseConfig(REQUIRED_VARIABLES)).toMatchObject({ PORT: 3000, IMPORT_ENABLED: true });
});

test.each(Object.keys(REQUIRED_VARIABLES))('a missing %s is named', (name) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(
    `${name} is a required field`,
  );
});

test('an invalid URL is reported without its value', () => {
  expect(() =>
    parseConfig({ ...REQUIRED_VARIABLES, DATABASE_URL: 'mysql://user:secret@localhost' }),
  ).toThrow(
    /^Invalid configuration: DATABASE_URL must be a URL that starts with postgres: or postgresql:$/,
  );
});

test('a trailing slash is removed from PUBLIC_URL', () => {
  expect(
    parseConfig({ ...REQUIRED_VARIABLES, PUBLIC_URL: 'https://weeknight.example/' }).PUBLIC_URL,
  ).toBe('https://weeknight.example');
});

test('a gesture variable overrides only its own threshold', () => {
  const config = parseConfig({ ...REQUIRED_VARIABLES, GESTURE_HOLD_MS: '250' });

  expect(buildGestureFlags(config).gesture_thresholds).toEqual({
    closedProbability: 0.2,
    openProbability: 0.7,
    holdMs: 250,
    cooldownMs: 1000,
  });
});

test('a closed threshold above the open threshold is rejected', () => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, GESTURE_CLOSED_PROBABILITY: '0.8' })).toThrow(
    'GESTURE_CLOSED_PROBABILITY must be less than 0.7',
  );
});
