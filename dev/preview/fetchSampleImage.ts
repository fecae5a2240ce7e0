import type { SampleImageFileName } from '../samples/sampleImages';

export async function fetchSampleImage(fileName: SampleImageFileName): Promise<Uint8Array> {
  const response = await fetch(`/${fileName}`);
  if (!response.ok) throw new Error(`GET /${fileName} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
