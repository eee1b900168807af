export * from './drills';
export * from './focus';
export * from './weeklyReport';
