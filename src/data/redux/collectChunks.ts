/** Half a frame. A timer can wait for the next frame, so one after every chunk would add up. */
const MAX_BLOCKING_MS = 8;

/** Returns to the event loop between chunks: a whole photo, or a match's motion windows, would block taps for up to a second. */
export async function collectChunks<Chunk>(
  chunks: Iterable<Chunk>,
): Promise<Chunk[]> {
  const collected: Chunk[] = [];
  let resumedAt = Date.now();
  for (const chunk of chunks) {
    collected.push(chunk);
    if (Date.now() - resumedAt >= MAX_BLOCKING_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      resumedAt = Date.now();
    }
  }
  return collected;
}
