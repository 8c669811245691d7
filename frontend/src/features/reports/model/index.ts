export * from './filterSelection';
export * from './links';
export * from './ranking';
export * from './report';
export * from './reportDefinition';
export * from './reportTable';
export * from './timeAxis';
export * from './valueFormat';
