export * from './matchHealth';
