export function createFakeSharing() {
  const sharing = {
    isSaveDenied: false,
    sharedTexts: [] as string[],
    sharedImageUris: [] as string[],
    savedImageUris: [] as string[],
    async shareText(text: string) {
      sharing.sharedTexts.push(text);
    },
    async shareImage(uri: string) {
      sharing.sharedImageUris.push(uri);
    },
    async saveImage(uri: string): Promise<'saved' | 'denied'> {
      if (sharing.isSaveDenied) {
        return 'denied';
      }
      sharing.savedImageUris.push(uri);
      return 'saved';
    },
  };
  return sharing;
}
