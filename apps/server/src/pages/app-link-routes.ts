import type { FastifyInstance } from 'fastify';
import type { SiteConfig } from '../context/site-config.ts';

const APP_PATH_PATTERNS = ['/sign-in', '/invite/*'];

/** Serves the files that let iOS and Android open this server's links in the app. */
export function registerAppLinkRoutes(
  server: FastifyInstance,
  { appIdentifier, appleTeamId, androidCertificateFingerprints }: SiteConfig,
): void {
  if (appleTeamId) {
    const components = APP_PATH_PATTERNS.map((pattern) => ({ '/': pattern }));
    server.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [`${appleTeamId}.${appIdentifier}`], components }] },
    }));
  }

  if (androidCertificateFingerprints) {
    server.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: appIdentifier,
          sha256_cert_fingerprints: androidCertificateFingerprints,
        },
      },
    ]);
  }
}
