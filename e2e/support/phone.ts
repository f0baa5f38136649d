import { expect } from '@playwright/test';

/** One person's phone: a page, driven only by what is on the screen. */
export function phoneOf(page) {
  const control = (role, name) =>
    page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
  const text = (shown) => page.getByText(shown).filter({ visible: true });

  return {
    page,
    control,
    text,
    tap: (name, role = 'button') => control(role, name).click(),
    type: (label, typed) => control('textbox', label).fill(typed),
    pick: (label, choice) => control('combobox', label).selectOption({ label: choice }),
    async pickDate(label, day) {
      await page
        .getByRole('button', { name: `${label}:` })
        .last()
        .click();
      const picker = page.getByRole('dialog', { name: label, exact: true });
      await picker.locator('input').fill(day);
      await picker.getByRole('button').first().click();
      await expect(picker).toBeHidden();
    },
    scrollTo: (shown) =>
      page
        .getByText(shown, { exact: true })
        .filter({ visible: true })
        .first()
        .evaluate((element) => element.scrollIntoView()),
    sees: (shown) => expect(text(shown).first()).toBeVisible(),
    doesNotSee: (shown) => expect(text(shown)).toHaveCount(0),
    /** The app stores its cache a moment after drawing from it. */
    hasCached: (part) =>
      page.waitForFunction((it) => localStorage.getItem('naranhi.cache')?.includes(it), part),
    /** As if it came back from the background, which makes it check its connection. */
    resume: () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),
    /** As if the app were killed and opened again. */
    restart: () => page.reload(),
  };
}
