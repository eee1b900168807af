import {mkdir} from '@dr.pogodin/react-native-fs';
import {
  ANDROID_FILES_PATH,
  IOS_LIBRARY_PATH,
  open,
} from '@op-engineering/op-sqlite';
import {Platform} from 'react-native';

import type {DatabaseFiles} from '.';

export function createDeviceDatabaseFiles(): DatabaseFiles {
  const rootDirectory: string =
    Platform.OS === 'ios' ? IOS_LIBRARY_PATH : ANDROID_FILES_PATH;
  return {
    async openConnection(name) {
      // Android's backup rules exclude the `health` directory by name.
      const location = `${rootDirectory}/${name}`;
      await mkdir(location, {NSURLIsExcludedFromBackupKey: name === 'health'});
      const connection = open({name: `${name}.sqlite`, location});
      // Up to Android 12, SQLite finds no temporary directory, so a large sort or statement journal fails.
      await connection.execute('PRAGMA temp_store = MEMORY');
      return {
        execute: async (sql, parameters) =>
          (await connection.execute(sql, parameters)).rows,
        close: () => connection.closeAsync(),
      };
    },
  };
}
