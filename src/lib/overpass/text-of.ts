/** Gives a body's next bytes, or nothing at its end. */
export type NextChunk = () => Promise<Uint8Array<ArrayBuffer> | undefined>;

export async function textOf(next: NextChunk): Promise<string> {
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  for (let chunk = await next(); chunk; chunk = await next()) chunks.push(chunk);
  return new Blob(chunks.splice(0)).text();
}

/** Only a phone makes a copy. */
export async function deleteReplyCopy(): Promise<void> {}
