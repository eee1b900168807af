export * from './frames';
export * from './messages';
export * from './phoneRules';
export * from './watchSession';
