export * from './cloudFiles';
export * from './entries';
export * from './merge';
export * from './status';
export * from './timelines';
