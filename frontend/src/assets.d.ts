declare module '*.wasm' {
  const asset: string;
  export default asset;
}

declare module '*.png' {
  const asset: number;
  export default asset;
}
