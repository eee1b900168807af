export * from './backupFile';
export * from './csv';
