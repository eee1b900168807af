export function createFakeScreenWakeLock() {
  let holderCount = 0;
  return {
    isHeld: () => holderCount > 0,
    acquireLock() {
      holderCount += 1;
      return () => {
        holderCount -= 1;
      };
    },
  };
}
