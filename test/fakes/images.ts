import type { FakeFiles } from './files';

/** The content of a fake image file. */
export interface FakeImage {
  width: number;
  height: number;
  /** Distinguishes the bytes of images that have the same dimensions. */
  label?: string;
}

export const CAMERA_IMAGE: FakeImage = { width: 4032, height: 3024 };

export function writeFakeImage(
  files: FakeFiles,
  path: string,
  image: FakeImage = CAMERA_IMAGE,
) {
  files.setBytes(path, Buffer.from(JSON.stringify(image)));
}

/** Throws when the file is missing or is not a fake image. */
export function readFakeImage(files: FakeFiles, path: string): FakeImage {
  return JSON.parse(Buffer.from(files.getBytes(path)).toString());
}
