export * from './analyzeMatch';
export {listRallyRecords, tallyRallies, type RallyRecord} from './rallyRecords';
export * from './tally';
