import type { PictureFileName } from '../samples/pictures';

export async function fetchPicture(fileName: PictureFileName): Promise<Uint8Array> {
  const response = await fetch(`/${fileName}`);
  if (!response.ok) throw new Error(`GET /${fileName} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
