import type { FastifyReply } from 'fastify';
import { renderDocument, type Page } from './layout.ts';

/** The pages run no script. Their URLs may contain a token, so they are neither cached nor sent as referrers. */
const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy':
    "default-src 'self'; script-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'",
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
};

export function sendPage(reply: FastifyReply, page: Page, statusCode = 200): FastifyReply {
  return reply.status(statusCode).headers(PAGE_HEADERS).send(renderDocument(page));
}
