/** metro.config.js makes these files assets, whose import is their URL. */
declare module '*.wasm' {
  const url: string;
  export default url;
}
