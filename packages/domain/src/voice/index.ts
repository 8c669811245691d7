export * from './action.ts';
export * from './nameMatching.ts';
export * from './phoneticKey.ts';
export * from './reply.ts';
export * from './token.ts';
export * from './tokenizeSpeech.ts';
