import { CONDITIONS } from '../conditions/pending';
import { getLineName } from '../events/lineDetails';
import type { EventLine, Photo } from '../schema';
import { renderConditionLabels } from './conditions';
import { html, type Markup } from './html';
import { renderImage } from './images';
import { renderNote } from './notes';
import { getContentSize } from './pageFormat';
import { LAYOUT } from './styles';
import type { ReportInput } from './types';

const FRAME_ASPECT_RATIO = 1.4;

function renderFigure(photo: Photo, width: number, input: ReportInput): Markup {
  const image = input.imagesByPhotoId.get(photo.id);
  const height = Math.round(width / FRAME_ASPECT_RATIO);
  return html`<figure style="width: ${width}px">
    <div class="frame" style="height: ${height}px">
      ${
        image
          ? renderImage(image, photo.caption ?? 'Photo', { width, height })
          : html`<span class="label">Photo unavailable</span>`
      }
    </div>
    <figcaption>
      <div><bdi>${photo.caption}</bdi></div>
      <div class="muted">
        Added ${input.formatter.formatTimestamp(photo.takenAt)}
      </div>
    </figcaption>
  </figure>`;
}

function renderPhotoRows(
  photos: Photo[],
  columnCount: number,
  input: ReportInput,
): Markup[] {
  const contentWidth = getContentSize(input.pageFormat).width;
  const width = Math.floor(
    (contentWidth + LAYOUT.columnGap) / columnCount - LAYOUT.columnGap,
  );
  return Array.from(
    { length: Math.ceil(photos.length / columnCount) },
    (_, rowIndex) => {
      const figures = photos
        .slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)
        .map(photo => renderFigure(photo, width, input));
      return html`<div class="unbroken">
        <div class="columns photo-row">${figures}</div>
      </div>`;
    },
  );
}

/** Renders the return note and photos of each of `lines` that has any. */
export function renderEvidence(
  lines: EventLine[],
  photoColumnCount: number,
  input: ReportInput,
): Markup[] {
  const { event, itemsById, formatter } = input;
  return lines
    .filter(line => line.returnNote || line.photos.length > 0)
    .map((line, index) => {
      const [firstPhotoRow, ...laterPhotoRows] = renderPhotoRows(
        line.photos,
        photoColumnCount,
        input,
      );
      // WebKit ignores `break-after: avoid`, so headings share a block with their content.
      return html`<section class="evidence">
        <div class="unbroken">
          ${index === 0 && html`<h2>Return notes and photos</h2>`}
          <div class="columns evidence-title">
            <h3 class="fill">
              <bdi>${getLineName(event, line, itemsById)}</bdi>
            </h3>
            ${renderConditionLabels(line, CONDITIONS, formatter)}
          </div>
          ${renderNote(line.returnNote)} ${firstPhotoRow}
        </div>
        ${laterPhotoRows}
      </section>`;
    });
}
