export {createDisplayScore, type DisplayScore} from './displayScore';
export * from './frames';
export * from './pairingCode';
