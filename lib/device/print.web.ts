// On the web expo-print ignores its HTML and prints the app itself, so the document gets a frame of its own.
let frame: HTMLIFrameElement | undefined;

/** Opens the browser's print dialog, which can save a PDF. */
export function sharePdf(name: string, html: string): Promise<void> {
  frame?.remove();
  const printed = Object.assign(document.createElement("iframe"), { title: name, srcdoc: html, inert: true });
  frame = printed;
  // Not `display: none`, which some browsers print blank.
  printed.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
  return new Promise((resolve) => {
    printed.onload = () => {
      printed.contentWindow!.onafterprint = () => setTimeout(() => printed.remove());
      printed.contentWindow!.print();
      resolve();
    };
    document.body.append(printed);
  });
}
