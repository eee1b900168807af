export * from './match';
export * from './schemas';
