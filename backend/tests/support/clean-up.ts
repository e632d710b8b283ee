const cleanUps = [];

/** What a test file starts or creates is gone when the file ends, also after a failure. */
export const atEnd = (cleanUp) => cleanUps.push(cleanUp);

export async function cleanUpAll() {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
}
