/** dev/metro.config.js registers `wasm` as an asset extension. */
declare module '*.wasm' {
  const assetModule: number | string;
  export default assetModule;
}
