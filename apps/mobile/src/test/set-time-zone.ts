import { runInThisContext } from 'node:vm';

/** Jest gives a test a copy of `process.env`, and Node reads the time zone only from the original. */
const environment = runInThisContext('process.env');
const initialTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => setTimeZone(initialTimeZone));

export function setTimeZone(timeZone: string): void {
  environment.TZ = timeZone;
}
