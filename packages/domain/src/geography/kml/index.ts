export * from './parseKml.ts';
