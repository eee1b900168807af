import type {Photo} from 'services/photoPicker';

export function createFakePhotoPicker() {
  const picker = {
    /** Null simulates a cancelled picker. */
    nextPhoto: null as Photo | null,
    pickPhoto: async (): Promise<Photo | null> => picker.nextPhoto,
  };
  return picker;
}
