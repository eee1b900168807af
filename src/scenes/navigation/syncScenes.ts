import type {SceneDefinitions} from './sceneDefinitions';

export type SyncRoutes = {
  Backup: {shouldOpenSave: true} | undefined;
};

export const syncScenes: SceneDefinitions<SyncRoutes> = {
  Backup: {load: () => require('scenes/backup')},
};
