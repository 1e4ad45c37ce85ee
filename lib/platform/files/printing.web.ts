/**
 * Opens the browser's print dialog, which also saves a PDF. expo-print would print the app instead of `html`.
 * A browser takes the paper size from the document's `@page` rule.
 */
export async function printHtml(html: string, title: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.title = title;
  frame.srcdoc = html;
  // Without `allow-scripts`, nothing in the document can run.
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow?.print();
}
