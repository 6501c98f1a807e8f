import { inviteCodeSchema } from '@weeknight/core/account/invite-code.ts';
import type { FastifyInstance } from 'fastify';
import { createRequire } from 'node:module';
import path from 'node:path';
import { object, string } from 'yup';
import type { ServerContext } from '../context/server-context.ts';
import { registerAppLinkRoutes } from './app-link-routes.ts';
import { registerDeletionRoutes } from './deletion-routes.ts';
import {
  buildInvalidLinkPage,
  buildInvitePage,
  buildSignInPage,
  SCENE_NAMES,
} from './link-pages.ts';
import { buildPrivacyPage } from './privacy-page.ts';
import { sendPage } from './send-page.ts';
import { buildTermsPage } from './terms-page.ts';

const ASSET_MODULES = [
  './site.css',
  '@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf',
  '@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf',
  '@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf',
];
const SCENE_DIRECTORY = path.resolve(import.meta.dirname, '../../../mobile/assets/scenes');

const signInQuerySchema = object({
  token: string()
    .required()
    .matches(/^[\w-]{1,100}$/),
});

function registerAssetRoutes(server: FastifyInstance): void {
  const require = createRequire(import.meta.url);
  const filePaths = [
    ...ASSET_MODULES.map((moduleName) => require.resolve(moduleName)),
    ...SCENE_NAMES.map((name) => path.join(SCENE_DIRECTORY, `${name}.webp`)),
  ];
  for (const filePath of filePaths) {
    const { dir: directory, base: fileName } = path.parse(filePath);
    server.get(`/assets/${fileName}`, (_request, reply) =>
      reply.sendFile(fileName, directory, { immutable: false, maxAge: '1h' }),
    );
  }
}

export async function registerPageRoutes(
  server: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  const { site } = context;
  registerAssetRoutes(server);
  registerAppLinkRoutes(server, site);
  await server.register((routes) => registerDeletionRoutes(routes, context));

  server.get('/privacy', (_request, reply) => sendPage(reply, buildPrivacyPage(site)));
  server.get('/terms', (_request, reply) => sendPage(reply, buildTermsPage(site)));

  server.get('/sign-in', ({ query }, reply) =>
    signInQuerySchema.isValidSync(query)
      ? sendPage(reply, buildSignInPage(site, query.token))
      : sendPage(reply, buildInvalidLinkPage(site), 400),
  );

  server.get<{ Params: { code: string } }>('/invite/:code', ({ params }, reply) =>
    inviteCodeSchema.isValidSync(params.code)
      ? sendPage(reply, buildInvitePage(site, inviteCodeSchema.cast(params.code)))
      : sendPage(reply, buildInvalidLinkPage(site), 400),
  );
}
