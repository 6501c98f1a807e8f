export const CAMERA_PRIVACY_NOTE =
  'Winks are read on this phone by Google’s ML Kit. Pictures are never recorded or uploaded. ML Kit sends Google usage metrics, device details and a per-installation identifier.';
