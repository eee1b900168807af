export * from './court';
export * from './mapCamera';
export * from './mapPins';
export * from './mapScale';
