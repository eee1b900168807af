import type {Controls} from '../controls';
import type {DeviceStandIns} from './deviceStandIns';

export type StandInContext = {
  controls: Controls;
  device: DeviceStandIns;
  crewServerUrl: string;
};
