import { CONDITIONS } from '../conditions/pending';
import { getLineName } from '../events/lineDetails';
import type { EventLine, Photo } from '../schema';
import { renderConditionLabels } from './conditions';
import { html, type Markup } from './html';
import { renderImage } from './images';
import { estimateTextHeight, LAYOUT, TEXT_STYLES } from './layout';
import { buildParagraphs } from './notes';
import { getContentSize } from './pageFormat';
import { addHeading, joinBlocks } from './pagination';
import type { Block, ReportInput } from './types';

const FRAME_ASPECT_RATIO = 4 / 3;
const MIN_TEXT_WIDTH = 160;
/** Fits the longest condition label, `99,999 damaged`. */
const LABEL_WIDTH = 130;

const SEPARATOR: Block = { height: LAYOUT.groupGap + 1, markup: html`<hr />` };

const SECTION_HEADING: Block = {
  height: LAYOUT.sectionGap + TEXT_STYLES.heading.lineHeight,
  markup: html`<h2>Return notes and photos</h2>`,
};

function buildFigure(photo: Photo, width: number, input: ReportInput): Block {
  const image = input.imagesByPhotoId.get(photo.id);
  const height = Math.round(width / FRAME_ASPECT_RATIO);
  const captionHeight = photo.caption
    ? estimateTextHeight(photo.caption, TEXT_STYLES.small, width)
    : 0;
  return {
    height:
      height +
      LAYOUT.paragraphGap +
      captionHeight +
      TEXT_STYLES.small.lineHeight,
    markup: html`<figure style="width: ${width}px">
      <div class="frame" style="height: ${height}px">
        ${
          image
            ? renderImage(image, photo.caption ?? 'Photo', { width, height })
            : html`<span class="label">Photo unavailable</span>`
        }
      </div>
      <figcaption>
        <div><bdi>${photo.caption}</bdi></div>
        <div class="muted photo-date">
          Added ${input.formatter.formatTimestamp(photo.takenAt)}
        </div>
      </figcaption>
    </figure>`,
  };
}

/** Places `columns` side by side. */
function buildRow(columns: Block[]): Block {
  return {
    height: LAYOUT.groupGap + Math.max(...columns.map(({ height }) => height)),
    markup: html`<div class="columns evidence-row">
      ${columns.map(({ markup }) => markup)}
    </div>`,
  };
}

function buildTextColumn(...blocks: Block[]): Block {
  const { height, markup } = joinBlocks(...blocks);
  return { height, markup: html`<div class="fill">${markup}</div>` };
}

function buildTitle(
  title: string,
  width: number,
  labels: Markup[] = [],
): Block {
  const labelLineCount = Math.ceil((labels.length * LABEL_WIDTH) / width);
  return {
    height:
      estimateTextHeight(title, TEXT_STYLES.subheading, width) +
      labelLineCount * TEXT_STYLES.body.lineHeight +
      LAYOUT.paragraphGap,
    markup: html`<div class="evidence-title">
      <h3><bdi>${title}</bdi></h3>
      ${labels}
    </div>`,
  };
}

function buildPhotoRows(figures: Block[], columnCount: number): Block[] {
  return Array.from(
    { length: Math.ceil(figures.length / columnCount) },
    (_, index) =>
      buildRow(figures.slice(index * columnCount, (index + 1) * columnCount)),
  );
}

/** A short note stays on the page of its first photos. */
function stackNoteAndPhotos(paragraphs: Block[], photoRows: Block[]): Block[] {
  const note = joinBlocks(...paragraphs);
  const [firstRow] = photoRows;
  return firstRow && note.height <= firstRow.height
    ? addHeading(photoRows, note)
    : [...paragraphs, ...photoRows];
}

/** Puts the text beside the photos where it fits, and else above them. */
function buildLineEvidence(
  line: EventLine,
  photoWidth: number,
  input: ReportInput,
): Block[] {
  if (!line.returnNote?.trim() && line.photos.length === 0) {
    return [];
  }
  const { width } = getContentSize(input.pageFormat);
  const name = getLineName(input.event, line, input.itemsById);
  const labels = renderConditionLabels(line, CONDITIONS, input.formatter);
  const figures = line.photos.map(photo =>
    buildFigure(photo, photoWidth, input),
  );
  const columnWidth = photoWidth + LAYOUT.columnGap;

  const textWidth = width - figures.length * columnWidth;
  if (figures.length > 0 && textWidth >= MIN_TEXT_WIDTH) {
    const text = buildTextColumn(
      buildTitle(name, textWidth, labels),
      ...buildParagraphs(line.returnNote, textWidth),
    );
    if (figures.some(figure => figure.height >= text.height)) {
      return [joinBlocks(SEPARATOR, buildRow([text, ...figures]))];
    }
  }
  return addHeading(
    stackNoteAndPhotos(
      buildParagraphs(line.returnNote, width),
      buildPhotoRows(
        figures,
        Math.floor((width + LAYOUT.columnGap) / columnWidth),
      ),
    ),
    joinBlocks(SEPARATOR, buildRow([buildTitle(name, width, labels)])),
    buildRow([buildTitle(`${name} (continued)`, width)]),
  );
}

/** Builds the return note and photos of each of `lines` that has any. */
export function buildEvidence(
  lines: EventLine[],
  photoWidth: number,
  input: ReportInput,
): Block[] {
  return addHeading(
    lines.flatMap(line => buildLineEvidence(line, photoWidth, input)),
    SECTION_HEADING,
  );
}
