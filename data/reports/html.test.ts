import { html } from './html';

describe('html', () => {
  test('escapes interpolated text', () => {
    expect(html`${`<b>"Tom" & 'Jo'`}`.toString()).toBe(
      '&#60;b&#62;&#34;Tom&#34; &#38; &#39;Jo&#39;',
    );
  });

  test('keeps nested markup and escapes its text once', () => {
    expect(html`${[html`<b>${'&'}</b>`, '<']}`.toString()).toBe(
      '<b>&#38;</b>&#60;',
    );
  });

  test('renders nothing for false and undefined, and renders zero', () => {
    expect(html`${false}${undefined}${0}`.toString()).toBe('0');
  });
});
