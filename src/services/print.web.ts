/** expo-print would print the app's own page here, so the document goes into a hidden frame. */
export async function printHtml(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-modals', 'allow-same-origin');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}

export const savePdf = null;
