import { FLORAL_ARCH } from './arches';
import { drawPennants } from './ornaments';
import { LANTERN } from './props';
import {
  createSvgImage,
  drawStudio,
  mirrorShape,
  positionShape,
  type SvgImage,
} from './shapes';

/** Larger than the highest photo quality, so a captured photo is always resized. */
const SENSOR_SIZE = { width: 1920, height: 2560 };

export function drawCameraScene(): SvgImage {
  const scene =
    drawStudio('#E6D6C9', 220) +
    positionShape([0, -176], drawPennants([0, 0], 760), { scale: 0.5 }) +
    FLORAL_ARCH +
    mirrorShape(positionShape([44, 140], LANTERN, { scale: 0.3 }));
  return createSvgImage(
    positionShape([0, 10], scene, { scale: 0.8 }),
    SENSOR_SIZE,
  );
}
