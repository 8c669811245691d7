export * from './action.ts';
export * from './choice.ts';
export * from './nameMatching.ts';
export * from './phoneticKey.ts';
export * from './reply.ts';
export * from './spokenTag.ts';
export * from './token.ts';
export * from './tokenizeSpeech.ts';
