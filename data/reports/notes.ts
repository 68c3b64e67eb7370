import { html, type Markup } from './html';

/** Renders one paragraph per line of `note`, each in its own text direction. */
export function renderNote(note = ''): Markup[] {
  return note
    .split('\n')
    .filter(line => line.trim() !== '')
    .map(line => html`<p class="note" dir="auto">${line}</p>`);
}

export function renderEventNotes(notes: string | undefined): Markup {
  const [firstParagraph, ...laterParagraphs] = renderNote(notes);
  return firstParagraph
    ? html`<div class="unbroken">
          <h2>Notes</h2>
          ${firstParagraph}
        </div>
        ${laterParagraphs}`
    : html``;
}
