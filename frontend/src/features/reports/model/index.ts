export * from './links';
export * from './report';
export * from './reportDefinition';
export * from './reportTable';
export * from './valueFormat';
