import { html } from './html';

it('escapes every character that could end text or an attribute', () => {
  expect(html`${`<b>&"'`}`.markup).toBe('&#60;b&#62;&#38;&#34;&#39;');
});

it('does not escape nested markup again', () => {
  const items = ['a&', 'b'].map((text) => html`<li>${text}</li>`);

  expect(html`${items}`.markup).toBe('<li>a&#38;</li><li>b</li>');
});

it('omits null, undefined and false, but not 0', () => {
  expect(html`${null}${undefined}${false}${0}`.markup).toBe('0');
});
