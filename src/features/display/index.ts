export {
  createDisplayScore,
  type DisplayScore,
  type DisplayTeam,
} from './displayScore';
export * from './frames';
export * from './pairingCode';
