const FRAME_ID = "printed-page";

// On the web, expo-print ignores the HTML and prints the app's own page.
export async function printHtml(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement("iframe"), {
    id: FRAME_ID,
    title: "Printed page",
    srcdoc: html,
  });
  frame.setAttribute("sandbox", "allow-same-origin allow-modals");
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0; visibility: hidden";
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve, { once: true });
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
