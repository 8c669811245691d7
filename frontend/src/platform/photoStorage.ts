export type PhotoStorage = object;
