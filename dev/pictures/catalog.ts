import { ARCH_PICTURES } from './arches';
import { BACKDROP_PICTURES } from './backdrops';
import { EVIDENCE_PICTURES } from './evidence';
import { FURNITURE_PICTURES } from './furniture';
import { LINEN_PICTURES } from './linens';
import { PROP_PICTURES } from './props';
import { createSvgImage, type SvgImage } from './shapes';
import { SIGN_PICTURES } from './signs';
import { SOFT_PLAY_PICTURES } from './softPlay';

const PICTURES = {
  ...ARCH_PICTURES,
  ...BACKDROP_PICTURES,
  ...EVIDENCE_PICTURES,
  ...FURNITURE_PICTURES,
  ...LINEN_PICTURES,
  ...PROP_PICTURES,
  ...SIGN_PICTURES,
  ...SOFT_PLAY_PICTURES,
};

export type PictureName = keyof typeof PICTURES;

/** The pixel size of every picture but the logo. */
export const PICTURE_SIZE = { width: 960, height: 720 };

const LOGO_SIZE = { width: 480, height: 480 };

/** A dataset's file name starts with the name of the picture that it shows. */
export function createPictureFileName(name: PictureName, id: string): string {
  return `${name}-${id}.jpg`;
}

export function parsePictureName(fileName: string): PictureName {
  const name = fileName.slice(0, fileName.indexOf('-'));
  if (!(name in PICTURES)) {
    throw new Error(`fileName=${fileName} does not start with a picture name`);
  }
  return name as PictureName;
}

export function drawPicture(name: PictureName): SvgImage {
  const size = name === 'logo' ? LOGO_SIZE : PICTURE_SIZE;
  return createSvgImage(PICTURES[name](), size);
}
