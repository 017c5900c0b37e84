import type { Locator, Page } from "@playwright/test";

export function button(page: Page | Locator, name: string): Locator {
  return page.getByRole("button", { name, exact: true });
}

export function field(page: Page | Locator, name: string): Locator {
  return page.getByRole("textbox", { name, exact: true });
}

/** Opens a `Select` by its label, and picks one of its options. */
export async function select(page: Page, label: string, option: string): Promise<void> {
  await page
    .getByRole("button", { name: `${label}:` })
    .last()
    .click();
  await page.getByRole("dialog").last().getByRole("radio", { name: option }).click();
}

/** Presses a control that asks for a file, and answers with one that holds `text`. */
export async function chooseFile(control: Locator, name: string, text: string): Promise<void> {
  const chooser = control.page().waitForEvent("filechooser");
  await control.click();
  await (await chooser).setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(text) });
}
