import { markup } from './markup';

test('text stays text, in an element and in an attribute', () => {
  const typed = `"><img src=x onerror='go()'> &amp;`;
  const escaped = '&#34;&#62;&#60;img src=x onerror=&#39;go()&#39;&#62; &#38;amp;';
  expect(String(markup`<p title="${typed}">${[typed]}</p>`)).toBe(`<p title="${escaped}">${escaped}</p>`);
});

test('markup nests without being escaped again, and an absent part leaves nothing', () => {
  const rows = ['a<b', 0].map(cell => markup`<li>${cell}</li>`);
  expect(String(markup`<ul>${rows}${null}${false}${undefined}</ul>`)).toBe('<ul><li>a&#60;b</li><li>0</li></ul>');
});
