import { html } from './html';

test('escapes text', () => {
  expect(String(html`<p>${`<b>"a" & 'b'</b>`}</p>`)).toBe(
    '<p>&lt;b&gt;&quot;a&quot; &amp; &#39;b&#39;&lt;/b&gt;</p>',
  );
});

test('inserts nested templates as markup and the text beside them as text', () => {
  expect(String(html`<p>${[html`<b>${'&'}</b>`, '<']}</p>`)).toBe('<p><b>&amp;</b>&lt;</p>');
});

test('omits null, undefined and false but keeps zero', () => {
  expect(String(html`<p>${[null, undefined, false, 0]}</p>`)).toBe('<p>0</p>');
});
