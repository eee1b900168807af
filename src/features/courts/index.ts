export * from './court';
