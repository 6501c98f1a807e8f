import fastifyStatic from '@fastify/static';
import { fastify } from 'fastify';
import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Exports the preview and serves it on a free loopback port. */
export async function startStaticPreview(
  previewDirectory: string,
): Promise<{ url: string; stop: () => Promise<void> }> {
  execFileSync('npm', ['run', 'export'], { cwd: previewDirectory });
  const server = fastify();
  await server.register(fastifyStatic, { root: path.join(previewDirectory, 'dist') });
  server.setNotFoundHandler((_request, reply) => reply.code(200).sendFile('index.html'));
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), stop: () => server.close() };
}
