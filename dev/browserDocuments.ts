/**
 * Rasterizes the SVG inside element at its layout size and the screen's density, as
 * react-native-view-shot does on a phone. The preview's scale transform must not apply.
 */
export async function captureSvg(element: HTMLElement): Promise<string> {
  const svg = element.querySelector('svg');
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d');
  if (!svg || !context) throw new Error('The element has no SVG, or the canvas has no 2D context');

  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();
  canvas.width = element.offsetWidth * window.devicePixelRatio;
  canvas.height = element.offsetHeight * window.devicePixelRatio;
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/png').split(',')[1];
}

export function openPrintDialog(html: string): void {
  document.querySelector('#print-frame')?.remove();
  const frame = document.createElement('iframe');
  frame.id = 'print-frame';
  frame.hidden = true;
  frame.srcdoc = html;
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}
