export * from './matchHealth';
export * from './watchMeasurements';
