export * from './detectShots';
export type {MotionSample, Vector3, WatchArm} from './motionSample';
export {
  MOTION_WINDOW,
  motionWindowSchema,
  type MotionWindow,
} from './motionWindow';
export * from './shot';
export * from './windowCutter';
