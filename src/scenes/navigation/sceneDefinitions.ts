import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';

export type SceneDefinition = {
  /** Called on the first visit, so that launch evaluates only the scenes it shows. */
  load(): {default: ComponentType};
  options?: NativeStackNavigationOptions;
};

export type SceneDefinitions<Routes> = Record<keyof Routes, SceneDefinition>;
