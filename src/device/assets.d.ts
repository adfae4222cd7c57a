// Metro resolves an imported asset to its id in the asset registry.
declare module '*.html' {
  const assetId: number;
  export default assetId;
}

declare module '*.pdf' {
  const assetId: number;
  export default assetId;
}
