export { appApi } from './appApi';
export * from './endpoints';
export * from './hooks';
export * from './sessionThunks';
