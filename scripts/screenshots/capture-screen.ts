import { mkdir } from "node:fs/promises";
import path from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { sumBy } from "es-toolkit";
import sharp from "sharp";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");
const GAP = 12;
const SETTLE_DURATION_MS = 500;
const MIN_TARGET_SIZE = 44;
/** The last variant is left applied for the steps that follow. */
const VARIANTS = [
  { width: 320, height: 640, colorScheme: "light", textScale: 1.4, insets: { top: 20, bottom: 0 } },
  { width: 430, height: 932, colorScheme: "light", textScale: 1, insets: { top: 54, bottom: 34 } },
  { width: 390, height: 844, colorScheme: "dark", textScale: 1, insets: { top: 47, bottom: 34 } },
] as const;

async function listAccessibilityProblems(page: Page): Promise<string[]> {
  // Phones scroll by touch, so a scroll view needs no keyboard focus.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules("scrollable-region-focusable")
    .analyze();
  const smallTargets = await page
    .getByRole("button")
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map((element) => `target-size: ${element.ariaLabel ?? element.textContent}`),
      MIN_TARGET_SIZE,
    );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(0, 200)}`)
    .concat(smallTargets);
}

/** Writes `screenshots/<name>.png` with the current screen in every variant, and checks its accessibility. */
export async function captureScreen({ page }: { page: Page }, name: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const layers: { input: Buffer; left: number; top: number }[] = [];
  let left = GAP;
  for (const { width, height, colorScheme, textScale, insets } of VARIANTS) {
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.evaluate(`window.devControls?.updateSimulator({ textScale: ${textScale} })`);
    await page.waitForTimeout(SETTLE_DURATION_MS);
    layers.push({ input: await page.screenshot(), left, top: GAP });
    left += width + GAP;
    if (textScale === 1) {
      expect.soft(await listAccessibilityProblems(page), `${name} (${colorScheme})`).toEqual([]);
    }
  }
  const width = sumBy(VARIANTS, (variant) => variant.width + GAP) + GAP;
  const height = Math.max(...VARIANTS.map((variant) => variant.height)) + 2 * GAP;
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: "gray" } })
    .composite(layers)
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}
