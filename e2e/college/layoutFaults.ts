import type { Page } from 'playwright-core';

/** The texts in front that are cut off at the side, or lie on another text. */
export const layoutFaults = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    const layers = [...document.querySelectorAll('[role="main"], [aria-modal="true"]')];
    const front = layers
      .filter((layer) => layer.checkVisibility({ visibilityProperty: true }))
      .at(-1)!;
    const walker = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
    const faults: string[] = [];
    const lines: { text: string; box: DOMRect; block: Element; scroller: Element | null }[] = [];
    while (walker.nextNode()) {
      const text = walker.currentNode.textContent!.trim();
      const block = walker.currentNode.parentElement!.closest('[dir]')!;
      const range = document.createRange();
      range.selectNodeContents(walker.currentNode);
      let scroller: Element | null = block;
      while (scroller && getComputedStyle(scroller).overflowY !== 'auto') {
        scroller = scroller.parentElement;
      }
      const frame = block.parentElement!.getBoundingClientRect();
      const own = block.getBoundingClientRect();
      const outside =
        own.left < Math.max(frame.left, 0) - 1 || own.right > Math.min(frame.right, innerWidth) + 1;
      if (outside || block.scrollWidth > block.clientWidth + 1) faults.push(`cut off: ${text}`);
      for (const box of range.getClientRects()) lines.push({ text, box, block, scroller });
    }
    for (const [index, a] of lines.entries()) {
      for (const b of lines.slice(index + 1)) {
        if (a.block === b.block || a.scroller !== b.scroller) continue;
        const across = Math.min(a.box.right, b.box.right) - Math.max(a.box.left, b.box.left);
        const down = Math.min(a.box.bottom, b.box.bottom) - Math.max(a.box.top, b.box.top);
        if (across > 1 && down > 1) faults.push(`overlap: ${a.text} / ${b.text}`);
      }
    }
    return lines.length > 0 ? faults : ['no text'];
  });
