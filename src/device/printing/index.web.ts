import type { Printing } from './types';

/** The pages are printed from a frame of their own, in which no script can run. */
export function createPrinting(): Printing {
  let last: HTMLIFrameElement | undefined;
  return {
    async print({ html }) {
      // Some browsers go on reading the frame after `print` returns, so it stays until the next one.
      last?.remove();
      const frame = (last = document.createElement('iframe'));
      frame.sandbox.add('allow-same-origin', 'allow-modals');
      frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
      frame.inert = true;
      frame.srcdoc = html;
      await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
      });
      const pages = frame.contentWindow!;
      await Promise.all(Array.from(pages.document.fonts, (font) => font.load()));
      pages.print();
      // Switches are keys, which the app hears only while it has the focus.
      window.focus();
    },
    savePdf: null,
  };
}
