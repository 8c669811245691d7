/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module '*.png' {
  const assetId: number;
  export default assetId;
}
