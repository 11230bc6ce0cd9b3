import type { PrintedPage } from '@vena/core/print';

/** Opens the browser's print dialog, which saves a PDF, on the page alone. */
export async function printPage({ title, markup }: PrintedPage): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), {
    title,
    srcdoc: markup,
    tabIndex: -1,
    ariaHidden: 'true',
  });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  Object.assign(frame.style, { position: 'fixed', width: '0', height: '0', border: '0' });
  await new Promise(resolve => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow?.print();
}
