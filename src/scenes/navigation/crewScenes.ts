import type {ResultId} from 'data/redux/crews/shareQueries';
import type {CrewPhoto, ResultSource} from 'features/crews';

import type {SceneDefinitions} from './sceneDefinitions';

/** With `shouldReturn`, the scene goes back to its caller instead of opening the crew. */
type EntryOptions = {shouldReturn?: boolean};

export type CrewRoutes = {
  Crew: {crewId: string};
  CrewCreate: EntryOptions | undefined;
  CrewEdit: {crewId: string};
  CrewJoin: (EntryOptions & {link?: string}) | undefined;
  CrewPhoto: {photo: CrewPhoto; title: string};
  CrewReports: {crewId: string};
  CrewResultPicker: {crewId: string; kind: ResultSource['kind']};
  /** `crewId` fixes the crew; without it the user picks one. */
  ShareToCrew: ResultId & {crewId?: string};
};

export const crewScenes: SceneDefinitions<CrewRoutes> = {
  Crew: {load: () => require('scenes/crew')},
  CrewCreate: {load: () => require('scenes/crewCreate')},
  CrewEdit: {load: () => require('scenes/crewEdit')},
  CrewJoin: {load: () => require('scenes/crewJoin')},
  CrewPhoto: {load: () => require('scenes/crewPhoto')},
  CrewReports: {load: () => require('scenes/crewReports')},
  CrewResultPicker: {load: () => require('scenes/crewResultPicker')},
  ShareToCrew: {load: () => require('scenes/shareToCrew')},
};
