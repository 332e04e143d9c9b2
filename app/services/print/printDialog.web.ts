// In a browser, expo-print ignores the HTML and prints the app's own page.
const FRAME_ID = 'printed-page';

export async function openPrintDialog(html: string): Promise<void> {
  // The frame stays until the next print, since some browsers return from `print` while their dialog still reads it.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html, tabIndex: -1 });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.setAttribute('aria-hidden', 'true');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise(resolve => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
