/** Each audit lists what is wrong with the screen as it stands. */
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function axeFaults(page: Page): Promise<string[]> {
  // The app has no frames, so axe needs no second page to gather their results in.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations.map(({ id, nodes }) => {
    const [{ html, failureSummary }] = nodes;
    return `axe ${id} (${nodes.length}): ${failureSummary?.split('\n')[1]?.trim()} ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`;
  });
}

/** A control is whatever takes the keyboard's focus or shows a hand to the mouse, other than an area that scrolls. */
export function controlFaults(page: Page, leastSize: number): Promise<string[]> {
  return page.evaluate((least) => {
    const hasHand = (element: Element): boolean => getComputedStyle(element).cursor === 'pointer';
    const controls = [...document.querySelectorAll<HTMLElement>('body *')].filter((element) => {
      const { overflowX, overflowY } = getComputedStyle(element);
      if (!element.offsetWidth || !element.offsetHeight || element.closest('[aria-hidden="true"]')) return false;
      if (element.matches('button, input')) return true;
      const takesFocus = element.tabIndex >= 0 && ![overflowX, overflowY].includes('auto');
      return takesFocus || (hasHand(element) && !hasHand(element.parentElement!));
    });
    if (controls.length === 0) return ['no controls'];

    return controls.flatMap((control) => {
      const { ariaLabel, role, offsetWidth: width, offsetHeight: height } = control;
      const faults = [
        !role && !control.matches('button, input') && 'has no role',
        !ariaLabel?.trim() && 'has no label',
        Math.min(width, height) < least && `is ${width}x${height}, under ${least}`,
      ];
      return faults.flatMap((fault) => (fault ? `"${ariaLabel ?? control.innerText}" ${fault}` : []));
    });
  }, leastSize);
}

/** Words and controls that are cut off or off the screen where no scrolling reaches them, or words that leave their key. */
export function clippingFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    type Span = [start: number, end: number];
    const SLACK = 1.5;
    const LEAST_SCROLLER = 44;
    const faults = new Set<string>();
    const isShown = (element: Element): boolean =>
      element.checkVisibility() && !element.closest('[aria-hidden="true"]');
    const leaves = (inner: Span, outer: Span): boolean => inner[0] < outer[0] - SLACK || inner[1] > outer[1] + SLACK;
    const spanOf = (box: DOMRect, axis: 'x' | 'y'): Span =>
      axis === 'x' ? [box.left, box.right] : [box.top, box.bottom];

    function faultOf(start: Span, within: Element, axis: 'x' | 'y'): string | undefined {
      let span = start;
      for (let parent: Element | null = within; parent; parent = parent.parentElement) {
        const overflow = getComputedStyle(parent)[axis === 'x' ? 'overflowX' : 'overflowY'];
        const room = spanOf(parent.getBoundingClientRect(), axis);
        if (overflow === 'auto' || overflow === 'scroll') {
          // What lies before a scroller's start can never be scrolled to.
          if (span[0] + (axis === 'x' ? parent.scrollLeft : parent.scrollTop) < room[0] - SLACK)
            return 'is out of reach';
          if (room[1] - room[0] < LEAST_SCROLLER && leaves(span, room)) return 'scrolls in a slit';
          span = room;
        } else if (leaves(span, room)) {
          if (overflow !== 'visible') return 'is clipped';
          if (parent.matches('button, [role="tab"]')) return 'spills out of its key';
        }
      }
      return leaves(span, [0, axis === 'x' ? innerWidth : innerHeight]) ? 'is off the screen' : undefined;
    }

    function check(name: string, box: DOMRect, within: Element): void {
      for (const axis of ['x', 'y'] as const) {
        const fault = faultOf(spanOf(box, axis), within, axis);
        if (fault) faults.add(`"${name.slice(0, 40)}" ${fault} (${axis})`);
      }
    }

    for (const control of document.querySelectorAll('button, input, [role="tab"]')) {
      if (isShown(control)) check(control.ariaLabel ?? '', control.getBoundingClientRect(), control.parentElement!);
    }
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const { parentElement: parent, textContent } = texts.currentNode;
      if (!isShown(parent!)) continue;
      const size = parseFloat(getComputedStyle(parent!).fontSize);
      for (const { 0: word, index } of textContent!.matchAll(/[\p{L}\d]+/gu)) {
        const range = new Range();
        range.setStart(texts.currentNode, index);
        range.setEnd(texts.currentNode, index + word.length);
        const lines = [...range.getClientRects()].filter(({ width }) => width > 0);
        if (lines.length > 1) faults.add(`"${word}" is broken across lines`);
        // A font's box is taller than its letters.
        for (const { x, y, width, height } of lines)
          check(textContent!, new DOMRect(x, y + (height - size) / 2, width, size), parent!);
      }
    }
    return [...faults];
  });
}
