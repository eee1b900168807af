export * from './lineup';
export * from './matchDraft';
export * from './names';
export * from './player';
