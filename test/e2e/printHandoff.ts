import { extractImages, extractText, getDocumentProxy } from 'unpdf';

import type { AppDriver } from './AppDriver';

export interface PrintedHandoff {
  /** Each page's text, with runs of white space reduced to one space. */
  pages: string[];
  pageWidthPt: number;
  firstPageImageWidths: number[];
  /** How far content extends past the page's width, in CSS pixels. */
  overflowPx: number;
}

/** Prints the HTML that the app last shared, with Chromium, to output/pdf/<name>.pdf. */
export async function printHandoff(app: AppDriver, name: string): Promise<PrintedHandoff> {
  const html = await app.getSharedHtml();
  const page = await app.page.context().newPage();
  await page.setViewportSize({ width: 697, height: 1000 });
  await page.setContent(html);
  const overflowPx = await page.evaluate(
    () => document.documentElement.scrollWidth - window.innerWidth,
  );
  const content = await page.pdf({ path: `output/pdf/${name}.pdf`, preferCSSPageSize: true });
  await page.close();

  const pdf = await getDocumentProxy(new Uint8Array(content));
  const { text } = await extractText(pdf);
  return {
    pages: text.map((pageText) => pageText.replace(/\s+/g, ' ')),
    pageWidthPt: (await pdf.getPage(1)).view[2],
    firstPageImageWidths: (await extractImages(pdf, 1)).map((image) => image.width),
    overflowPx,
  };
}
