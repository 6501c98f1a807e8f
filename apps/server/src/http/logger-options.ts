import type { FastifyServerOptions } from 'fastify';
import type { ServerDependencies } from '../context/server-context.ts';

const EMAIL_PATTERN = /[^\s<>"'(]{1,64}@[\w-]+\.[\w.-]+/g;

function redactEmailAddresses(text: string): string {
  return text.replace(EMAIL_PATTERN, '[email]');
}

/**
 * Keeps tokens, codes and email addresses out of the logs. A request is logged by its route pattern
 * instead of its URL, and an error without its other properties, which may quote rows or headers.
 */
export function buildLoggerOptions({
  logLevel,
  logStream,
}: ServerDependencies): FastifyServerOptions['logger'] {
  return {
    level: logLevel,
    stream: logStream,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      err: (error) => ({
        type: error.name,
        code: error.code,
        message: redactEmailAddresses(error.message),
        stack: redactEmailAddresses(error.stack ?? ''),
      }),
    },
  };
}
