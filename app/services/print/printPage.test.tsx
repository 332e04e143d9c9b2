import { printAsync } from 'expo-print';
import { markup } from './markup';
import { printPage } from './printPage';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const page = { title: '<Sol>', styles: markup`p { margin: 0 }`, body: markup`<p>Bread</p>` };

test("a phone hands the whole page to the system's dialog", async () => {
  await printPage(page);
  expect(printAsync.mock.calls[0][0].html).toMatch(/<title>&#60;Sol&#62;<\/title>.*<body><p>Bread<\/p><\/body>/s);
});

test('closing the dialog is no error, but a failed print is', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' }).mockRejectedValueOnce(new Error('No printer'));
  await printPage(page);
  await expect(printPage(page)).rejects.toThrow('No printer');
});
