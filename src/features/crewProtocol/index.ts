export * from './errors';
export * from './http';
export * from './inviteLink';
export * from './limits';
export * from './records';
export * from './socket';
