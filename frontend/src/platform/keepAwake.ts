export type KeepAwake = object;
