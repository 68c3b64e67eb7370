import {
  drawBalloons,
  drawPennants,
  drawSphere,
  PARTY_COLORS,
} from './ornaments';
import {
  COLORS,
  cycleColor,
  drawRectangle,
  drawStudio,
  fillPath,
  mirrorShape,
  positionShape,
  repeatShape,
  strokePath,
} from './shapes';

function drawBallRow(y: number, count: number): string {
  return repeatShape(count, index =>
    drawSphere(
      [(index - (count - 1) / 2) * 24, y + ((index * 5) % 3) * 3],
      14,
      cycleColor(PARTY_COLORS, index * 5 + count),
    ),
  );
}

const TOWER =
  drawRectangle([76, -62, 40, 150], '#FFFFFF', 18) +
  fillPath('M72 -58L96 -116L120 -58Q96 -50 72 -58Z', COLORS.blush) +
  strokePath('M80 -14H112M80 30H112', '#E4E6EE', 2);

export const SOFT_PLAY_PICTURES = {
  ballPit: (): string =>
    drawStudio('#F8DFDA', 300) +
    '<ellipse cy="14" rx="132" ry="34" fill="#F1EAE8"/>' +
    drawBallRow(-24, 5) +
    drawBallRow(-8, 8) +
    drawBallRow(10, 9) +
    drawBallRow(30, 10) +
    fillPath(
      'M-132 14Q-120 46 0 46T132 14V88Q120 118 0 118T-132 88Z',
      '#FFFFFF',
    ) +
    strokePath('M-130 30Q-112 60 0 60T130 30', '#F1E4E1', 2.5) +
    drawSphere([-52, -76], 14, COLORS.sky) +
    drawSphere([14, -96], 14, COLORS.butter) +
    drawSphere([66, -62], 14, COLORS.rose) +
    drawSphere([126, 108], 14, COLORS.sage),

  bounceHouse: (): string =>
    drawStudio('#CFE3EC', 290) +
    drawRectangle([-84, -50, 168, 130], '#EAF0F6') +
    mirrorShape(
      repeatShape(5, index =>
        strokePath(
          `M${32 + index * 10} 26V76M28 ${30 + index * 10}H80`,
          '#FFFFFF',
          1.5,
        ),
      ) + strokePath('M28 76V24H80', '#FFFFFF', 9),
    ) +
    strokePath('M-90 -42Q0 -92 90 -42', '#FFFFFF', 26) +
    mirrorShape(TOWER) +
    positionShape([0, -30], drawPennants([0, 0], 330), { scale: 0.46 }) +
    drawRectangle([-124, 72, 248, 40], '#FFFFFF', 20) +
    drawRectangle([-46, 92, 92, 26], '#EEF0F6', 13) +
    drawBalloons(3, index => [-118, 92 - index * 24]),

  playTent: (): string =>
    drawStudio('#DCE5D5', 250) +
    mirrorShape(strokePath('M-16 -118L100 110', COLORS.timber, 6)) +
    fillPath('M-8 -82H8L104 108H-104Z', COLORS.cream) +
    fillPath('M8 -82L104 108H72Z', COLORS.ink, 0.06) +
    fillPath('M0 -24Q14 56 52 108H-52Q-14 56 0 -24Z', '#D8C3A8') +
    drawRectangle([-36, 82, 40, 26], COLORS.rose, 10) +
    drawRectangle([-2, 78, 38, 30], COLORS.butter, 10) +
    mirrorShape(fillPath('M0 -24Q14 56 52 108L62 66Q24 40 0 -24Z', '#FFFFFF')) +
    positionShape([0, -24], drawPennants([0, 0], 190), { scale: 0.4 }) +
    strokePath('M-9 -84H9', COLORS.rose, 6),
};
