export * from './grant.ts';
export * from './invite.ts';
export * from './team.ts';
