export * from './games';
export * from './replacePlayer';
export * from './schemas';
export * from './standings';
