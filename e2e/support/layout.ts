import { expect, test, type Page } from '@playwright/test';
import { expectAccessible } from '.';

/** Runs in the page, on the sheet or screen that is on top. */
function layoutFaults() {
  const shown = (selector: string, within: ParentNode = document) =>
    [...within.querySelectorAll<HTMLElement>(selector)].filter((node) => node.checkVisibility());
  const top = shown('[role=dialog]').at(-1) ?? shown('[role=main]').at(-1)!;
  const faults: string[] = [];
  const report = (fault: string, node: HTMLElement) =>
    faults.push(`${fault}: ${node.ariaLabel ?? node.innerText.slice(0, 40)}`);
  const scrollers = (axis: 'overflowX' | 'overflowY') =>
    shown('div', top).filter((node) => getComputedStyle(node)[axis] === 'auto');

  const strips = scrollers('overflowX');
  const controls = shown(
    '[role=button], [role=radio], [role=checkbox], [role=switch], input, textarea',
    top,
  );
  const texts = shown('[dir=auto]:not(input, textarea)', top);
  for (const node of [...controls, ...texts]) {
    const { left, right } = node.getBoundingClientRect();
    const isOutside = left < -1 || right > innerWidth + 1;
    if (isOutside && !strips.some((strip) => strip.contains(node))) report('off screen', node);
  }
  for (const node of texts) {
    const overhang =
      node.getBoundingClientRect().right - node.parentElement!.getBoundingClientRect().right;
    if (overhang > 1) report('out of its box', node);
    const hasEllipsis = getComputedStyle(node).textOverflow === 'ellipsis';
    if (!hasEllipsis && node.scrollWidth > node.clientWidth + 1) report('clipped', node);
  }
  for (const node of controls) {
    if (Math.min(node.offsetWidth, node.offsetHeight) < 44) report('too small to tap', node);
  }

  for (const toast of shown('[aria-live] [role=status]', top)) {
    const box = toast.getBoundingClientRect();
    const covered = new Set<HTMLElement>();
    for (let x = box.left; x < box.right; x += 20) {
      for (const y of [box.top + 1, (box.top + box.bottom) / 2, box.bottom - 1]) {
        for (const node of document.elementsFromPoint(x, y)) covered.add(node as HTMLElement);
      }
    }
    for (const node of [...controls, ...(top.role === 'main' ? shown('[role=tab]') : [])]) {
      if (covered.has(node) && !toast.contains(node)) report('under a toast', node);
    }
  }

  const [content] = scrollers('overflowY');
  const floor = shown('[role=tablist]')[0]?.getBoundingClientRect().top;
  if (content && floor && top.role === 'main') {
    const stillToScroll = content.scrollHeight - content.clientHeight - content.scrollTop;
    for (const node of [...controls, ...texts]) {
      if (node.getBoundingClientRect().bottom - stillToScroll > floor)
        report('behind the tab bar', node);
    }
  }
  if (content && content.clientHeight < Math.min(content.scrollHeight, innerHeight / 4)) {
    report('no room to scroll', content);
  }
  return faults;
}

export interface Look {
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  /** axe is slow, and finds the same at every text size. */
  axe?: boolean;
}

export async function takeLook(page: Page, { width, height, colorScheme }: Look) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
}

/** Checks what is on screen in each look, and leaves a picture of each in test-results/. */
export async function inspect(page: Page, name: string, looks: Look[]) {
  for (const look of looks) {
    const label = `${name}-${look.width}-${look.colorScheme}`;
    await takeLook(page, look);
    if (look.axe) await test.step(label, () => expectAccessible(page));
    await expect.poll(() => page.evaluate(layoutFaults), { message: label }).toEqual([]);
    await page.screenshot({ path: test.info().outputPath(`${label}.png`) });
  }
}
