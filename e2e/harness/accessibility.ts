import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { inEachScheme } from "./schemes.ts";

/** Fails on a serious or critical axe finding in what the page shows now, in light and in dark. */
export async function expectAccessible(page: Page): Promise<void> {
  await inEachScheme(page, async (scheme) => {
    // Only colours differ in the dark, and legacy mode spares axe a second page.
    const axe = new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ["violations"], iframes: false });
    const { violations } = await (
      scheme === "dark" ? axe.withRules("color-contrast") : axe
    ).analyze();
    const findings = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
      );
    expect(findings, `axe findings in ${scheme}`).toEqual([]);
  });
}
