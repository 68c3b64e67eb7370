import { html, type Markup } from './html';
import { LAYOUT } from './layout';
import { getContentSize, type PageFormat } from './pageFormat';
import type { Block } from './types';

/** Left free on each page, for fonts that are wider than the estimate. */
const PAGE_RESERVE_HEIGHT = 44;

/** Returns one block that keeps `blocks` on the same page. */
export function joinBlocks(...blocks: (Block | false | undefined)[]): Block {
  const presentBlocks = blocks.filter(block => !!block);
  return {
    markup: html`${presentBlocks.map(block => block.markup)}`,
    height: presentBlocks.reduce((sum, block) => sum + block.height, 0),
  };
}

/**
 * Keeps `heading` with the first of `blocks`, and puts `continuedHeading` above
 * any later one that starts a page.
 */
export function addHeading(
  blocks: Block[],
  heading: Block,
  continuedHeading?: Block,
): Block[] {
  return blocks.map((block, index) =>
    index === 0
      ? joinBlocks(heading, block)
      : {
          ...block,
          continuedHeading: joinBlocks(
            continuedHeading,
            block.continuedHeading,
          ),
        },
  );
}

function paginateBlocks(blocks: Block[], pageCapacity: number): Block[][] {
  const fullPages: Block[][] = [];
  let page: Block[] = [];
  let usedHeight = 0;

  for (const block of blocks) {
    if (page.length > 0 && usedHeight + block.height > pageCapacity) {
      const heading = joinBlocks(block.continuedHeading);
      fullPages.push(page);
      page = [heading];
      usedHeight = LAYOUT.runningTitleHeight + heading.height;
    }
    page.push(block);
    usedHeight += block.height;
  }
  return [...fullPages, page];
}

/**
 * Breaks the pages explicitly, because iOS repeats no header. It keeps a `<div>`
 * whole, though not a table row, so a wrong estimate moves a block but never cuts it.
 */
export function renderPages(
  blocks: Block[],
  runningTitle: Markup,
  pageFormat: PageFormat,
): Markup[] {
  const pages = paginateBlocks(
    blocks,
    getContentSize(pageFormat).height - PAGE_RESERVE_HEIGHT,
  );
  return pages.map((page, index) => {
    const content = page.map(
      block => html`<div class="unbroken">${block.markup}</div>`,
    );
    return index === 0
      ? html`${content}`
      : html`<section class="new-page">
          <div class="columns label running-title">
            <div class="fill">${runningTitle}</div>
            <div>Page ${index + 1} of ${pages.length}</div>
          </div>
          ${content}
        </section>`;
  });
}
