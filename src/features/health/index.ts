export * from './matchHealth';
export * from './watchMeasurements';
export * from './workout';
