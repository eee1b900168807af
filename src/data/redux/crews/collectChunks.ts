/** Returns to the event loop after each chunk: a whole photo would block taps for up to a second. */
export async function collectChunks<Chunk>(
  chunks: Iterable<Chunk>,
): Promise<Chunk[]> {
  const collected: Chunk[] = [];
  for (const chunk of chunks) {
    collected.push(chunk);
    await new Promise<void>(resolve => setTimeout(resolve, 0));
  }
  return collected;
}
