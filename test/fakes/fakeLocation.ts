import type {Coordinates} from 'features/courts';
import type {Location} from 'services/location';

type FakeLocation = Location & {
  /** `undetermined` is granted by the first prompt. */
  permission: 'undetermined' | 'granted' | 'denied';
  /** Null when the phone has no fix. */
  coordinates: Coordinates | null;
  promptCount: number;
};

export function createFakeLocation(): FakeLocation {
  const location: FakeLocation = {
    permission: 'undetermined',
    coordinates: {latitude: 40.45, longitude: -3.69},
    promptCount: 0,
    async getCurrentLocation({canPrompt}) {
      if (canPrompt && location.permission === 'undetermined') {
        location.promptCount++;
        location.permission = 'granted';
      }
      if (location.permission !== 'granted') {
        return {status: 'denied'};
      }
      const {coordinates} = location;
      return coordinates
        ? {status: 'located', coordinates}
        : {status: 'unavailable'};
    },
  };
  return location;
}
