import axe from 'axe-core';

const TOUCH_TARGET = 44;

const RULES_ON_A_PHONE = [
  // A browser needs a tab stop to scroll by keyboard. A phone's scroll views need none.
  { id: 'scrollable-region-focusable', enabled: false },
  // Where a control hides some of its text, a phone speaks that as the hint, which react-native-web
  // drops, or as a figure in the label, which the rule cannot find in "3개". Icons are not text.
  {
    id: 'label-content-name-mismatch',
    selector: ':not(:has([aria-hidden=true]:not([style*=Icons])))',
  },
];

/** What is wrong with the screen that a page shows, one line a flaw. */
export async function flawsOn(page, textAreas) {
  return [
    ...(await accessibilityFlaws(page)),
    ...(await page.evaluate(smallTargets, TOUCH_TARGET)),
    ...(await page.evaluate(clippedTexts)),
    ...(await page.evaluate(brokenAmounts)),
    ...(await untranslatedTexts(page, textAreas)),
  ];
}

async function accessibilityFlaws(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate((rules) => {
    window.axe.configure({ rules });
    return window.axe.run({ resultTypes: ['violations'], preload: false });
  }, RULES_ON_A_PHONE);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

async function untranslatedTexts(page, textAreas) {
  const keyOrPlaceholder = new RegExp(`\\b(${textAreas.join('|')})\\.[\\w.]+|{{.*?}}`, 'gi');
  const found = (await page.locator('body').innerText()).match(keyOrPlaceholder) ?? [];
  return found.map((text) => `untranslated: ${text}`);
}

// The rest run inside the page.

function smallTargets(least) {
  const roles = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
  const controls = ['input', 'select', 'textarea', ...roles.map((role) => `[role=${role}]`)];
  return [...document.querySelectorAll(controls.join())]
    .filter((control) => control.checkVisibility() && !control.ariaDisabled)
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < least)
    .map((it) => `${it.offsetWidth}×${it.offsetHeight} target: ${it.ariaLabel ?? it.innerText}`);
}

/** A name may end in an ellipsis. Nothing may run out of its own box, or off the screen. */
function clippedTexts() {
  const scrollsSideways = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  function isClipped(text) {
    const { left, right } = text.getBoundingClientRect();
    if (left < 0 || right > window.innerWidth) return !scrollsSideways(text);
    const hasEllipsis = getComputedStyle(text).textOverflow === 'ellipsis';
    const hasAmount = /₩\d|\d[만억]?원/.test(text.innerText);
    return text.scrollWidth > text.clientWidth + 1 && (!hasEllipsis || hasAmount);
  }

  return [...document.querySelectorAll('div[dir], h1[dir]')]
    .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden=true], [data-visible]'))
    .filter(isClipped)
    .map((text) => `clipped: ${text.innerText}`);
}

/** An amount that wraps in the middle reads as two smaller ones. */
function brokenAmounts() {
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const broken = [];
  while (texts.nextNode()) {
    for (const { 0: amount, index } of texts.currentNode.data.matchAll(/₩[\d,]*\d/g)) {
      const range = new Range();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + amount.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lines.size > 1) broken.push(`broken across lines: ${amount}`);
    }
  }
  return broken;
}
