import de from './de/common.json';
import en from './en/common.json';
import es from './es/common.json';
import fr from './fr/common.json';

const entriesOf = (node, path = '') =>
  typeof node === 'string' ? [[path, node]] : Object.entries(node).flatMap(([key, child]) => entriesOf(child, `${path}.${key}`));

const placeholdersByKey = strings =>
  Object.fromEntries(entriesOf(strings).map(([key, text]) => [key, text.trim() ? (text.match(/{{\w+}}/g) ?? []).sort() : 'empty']));

test.each(Object.entries({ es, fr, de }))('%s has every English string, with the same placeholders', (_language, strings) => {
  expect(placeholdersByKey(strings)).toEqual(placeholdersByKey(en));
});
