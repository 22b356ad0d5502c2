import type { Page } from '@playwright/test';

/** Names the text on show that is cut off, leaves its control, is split inside a word, is tiny or overlaps other text. */
export const textFaults = (page: Page) =>
  page.evaluate(() => {
    const SLACK = 1.5;
    const SMALLEST = 10;
    const PADDING = 12;
    const WORD = /[^\s\-‐–/\u00ad\u200b\u3000-\u9fff\uff00-\uffef]+/g;
    const CONTROL = 'button, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
    type Edges = Record<'left' | 'right' | 'top' | 'bottom', number>;

    const shared = (a: Edges, b: Edges): Edges => ({
      left: Math.max(a.left, b.left),
      right: Math.min(a.right, b.right),
      top: Math.max(a.top, b.top),
      bottom: Math.min(a.bottom, b.bottom),
    });
    const hasArea = ({ left, right, top, bottom }: Edges) => right - left > SLACK && bottom - top > SLACK;

    function linesOf(node: Text, start = 0, end = node.length) {
      const range = new Range();
      range.setStart(node, start);
      range.setEnd(node, end);
      return [...range.getClientRects()].filter(({ width }) => width > 0);
    }

    const faults = new Set<string>();
    const drawn: { node: Text; ink: Edges }[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      const parent = node.parentElement!;
      if (
        !parent.checkVisibility({ opacityProperty: true, visibilityProperty: true }) ||
        parent.closest('[inert]')
      )
        continue;
      const report = (fault: string) => faults.add(`${fault}: ${node.data.slice(0, 40)}`);
      const size = parseFloat(getComputedStyle(parent).fontSize);
      if (size < SMALLEST) report('tiny');

      for (const { 0: word, index } of node.data.matchAll(WORD)) {
        const parts = linesOf(node, index, index + word.length);
        if (!parts.some(({ top }) => top - parts[0].top > size)) continue;
        // A word that would be tiny on one line of its control, as on a narrow chip, is meant to break.
        const atSmallest = (parts.reduce((sum, { width }) => sum + width, 0) * SMALLEST) / size;
        if (atSmallest + PADDING < (parent.closest(CONTROL)?.clientWidth ?? Infinity)) report('split');
      }

      const runs = [...node.data.matchAll(/\S+/g)].flatMap(({ 0: run, index }) =>
        linesOf(node, index, index + run.length),
      );
      for (const { left, right, top, height } of runs) {
        // A font's own box can be twice as tall as its letters.
        let ink = { left, right, top: top + (height - size) / 2, bottom: top + (height + size) / 2 };
        for (let box: Element | null = parent; box && hasArea(ink); box = box.parentElement) {
          const { overflowX, overflowY } = getComputedStyle(box);
          // An icon may be a badge on its control's corner.
          if (overflowX === 'visible' && (parent.ariaHidden || !box.matches(CONTROL))) continue;
          const edges = box.getBoundingClientRect();
          const wide = ink.left < edges.left - SLACK || ink.right > edges.right + SLACK;
          const tall = ink.top < edges.top - SLACK || ink.bottom > edges.bottom + SLACK;
          if ((wide && overflowX !== 'auto') || (tall && overflowY !== 'auto')) report('clipped');
          ink = shared(ink, edges);
        }
        const under = drawn.find((other) => other.node !== node && hasArea(shared(other.ink, ink)));
        if (under) report(`over “${under.node.data.slice(0, 20)}”`);
        drawn.push({ node, ink });
      }
    }
    return [...faults];
  });
