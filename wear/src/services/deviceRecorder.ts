import {PermissionsAndroid, Platform, type Permission} from 'react-native';

import NativeWearRecorder from '../specs/NativeWearRecorder';
import type {Recorder} from '.';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;
const HEALTH_PERMISSION_API_LEVEL = 36;

function listPermissions(apiLevel: number): Permission[] {
  const {ACTIVITY_RECOGNITION, BODY_SENSORS, POST_NOTIFICATIONS} =
    PermissionsAndroid.PERMISSIONS;
  const heartRatePermission =
    apiLevel >= HEALTH_PERMISSION_API_LEVEL
      ? ('android.permission.health.READ_HEART_RATE' as Permission)
      : BODY_SENSORS;
  return apiLevel >= NOTIFICATION_PERMISSION_API_LEVEL
    ? [heartRatePermission, ACTIVITY_RECOGNITION, POST_NOTIFICATIONS]
    : [heartRatePermission, ACTIVITY_RECOGNITION];
}

export function createDeviceRecorder(): Recorder {
  let promptedMatchId: string | null = null;
  return {
    async startRecording(matchId, shouldRecordMotion) {
      // Closing the prompt resumes the app, which calls this again.
      if (promptedMatchId !== matchId) {
        await PermissionsAndroid.requestMultiple(
          listPermissions(Number(Platform.Version)),
        );
        promptedMatchId = matchId;
      }
      await NativeWearRecorder.startRecording(matchId, shouldRecordMotion);
    },
    pauseRecording: () => NativeWearRecorder.pauseRecording(),
    finishRecording: async matchId =>
      JSON.parse(await NativeWearRecorder.finishRecording(matchId)),
    deleteRecordingsExcept: matchIds =>
      NativeWearRecorder.deleteRecordingsExcept(matchIds),
    subscribeToReadings(listener) {
      const subscription = NativeWearRecorder.onReading(listener);
      return () => subscription.remove();
    },
  };
}
