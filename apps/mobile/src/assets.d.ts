/** Metro turns an imported image into the id of a bundled asset. */
declare module '*.webp' {
  const assetId: number;
  export default assetId;
}

declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
