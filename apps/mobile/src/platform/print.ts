import { printAsync } from "expo-print";

/** Opens the system's print dialog on a whole HTML page. */
export async function printHtml(html: string): Promise<void> {
  await printAsync({ html }).catch((error: { code?: string }) => {
    // iOS rejects when the user closes the dialog without printing.
    if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
  });
}
