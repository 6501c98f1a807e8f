import { expect, test } from 'vitest';
import { buildReviewAccount, buildSiteConfig, parseConfig } from './config.ts';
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

test('there is no review account by default', () => {
  expect(buildReviewAccount(parseConfig(REQUIRED_VARIABLES))).toBeUndefined();
});

test('the review account’s address is normalized like a typed one', () => {
  const config = parseConfig({
    ...REQUIRED_VARIABLES,
    REVIEW_ACCOUNT_EMAIL: 'Review@Example.com',
    REVIEW_ACCOUNT_CODE: '048213',
  });
  expect(buildReviewAccount(config)).toEqual({ email: 'review@example.com', code: '048213' });
});

test.each([undefined, '1234', 'abcdef'])(
  'a review account with the code %s is rejected',
  (code) => {
    const variables = { REVIEW_ACCOUNT_EMAIL: 'review@example.com', REVIEW_ACCOUNT_CODE: code };
    expect(() => parseConfig({ ...REQUIRED_VARIABLES, ...variables })).toThrow(
      'REVIEW_ACCOUNT_CODE',
    );
  },
);

test('the developer’s name and address default to the mail sender’s', () => {
  const config = parseConfig({ ...REQUIRED_VARIABLES, MAIL_FROM: 'Example Ltd <hi@example.com>' });
  expect(buildSiteConfig(config)).toMatchObject({
    developerName: 'Example Ltd',
    supportEmail: 'hi@example.com',
  });
});
