import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const TARGET = 44;
const GROUNDS = { light: "rgb(242, 243, 245)", dark: "rgb(17, 18, 20)" };
const ROLES = ["button", "tab", "radio", "checkbox", "switch", "link"];
const CONTROLS = ["input", "textarea", "button", ...ROLES.map((role) => `[role=${role}]`)].join();

function poorControls(page: Page) {
  return page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], least) =>
        controls.flatMap((control) => {
          // An icon is a private-use character, which names nothing.
          const name = (control.ariaLabel ?? control.innerText).replace(/\p{Co}/gu, "").trim();
          const { width, height } = control.getBoundingClientRect();
          if (!name) return `No name: ${control.outerHTML}`;
          return Math.round(Math.min(width, height)) < least ? `${name}: ${width} × ${height}` : [];
        }),
      TARGET
    );
}

async function seriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Checks the screen as it stands, in both schemes. A fault fails the test without ending it. */
export async function audit(page: Page, screen: string) {
  expect.soft(await poorControls(page), screen).toEqual([]);
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator("main")).toHaveCSS("background-color", GROUNDS[colorScheme]);
    expect.soft(await seriousViolations(page), `${screen}, ${colorScheme}`).toEqual([]);
  }
}
