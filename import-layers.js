/** The directories of each source root, lowest first. A directory imports only those before it. */
export const IMPORT_LAYERS = {
  'packages/core/src': `
    caching billing gestures random text quantities time api archives foods products ingredients
    rows collections diets feedback spice substitutions recipes catalog eaters account import plan
    cooking grocery seasons proposal search sync format-1`,
  'packages/client/src': `
    api import storage context account catalog grocery recipes sync format-1`,
  'apps/server/src': `
    database jobs mail parsing context config http users auth catalog identity billing import
    realtime sync archives cleanup households account pages`,
  'apps/mobile/src': `
    services ui adapters hooks components navigation features app`,
  'apps/mobile/src/features': `
    archive-import feedback food-declarations hands-free plan browse grocery cook import
    collections preferences eaters recipe-detail recipe-picker home plan-week sign-in onboarding
    subscription household paywall settings shell`,
  'tools/illustrations': 'raster pieces table foods app-icon composition layers',
};
