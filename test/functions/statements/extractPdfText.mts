// Reads a PDF from stdin and prints each page's text as JSON. It runs in its own
// process, because pdfjs-dist is an ES module that Jest cannot load.
import { buffer } from 'node:stream/consumers';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

async function printPageTexts() {
  const data = new Uint8Array(await buffer(process.stdin));
  const pdf = await getDocument({ data }).promise;
  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    pageTexts.push(
      items.map(item => ('str' in item ? item.str : '')).join(' '),
    );
  }
  process.stdout.write(JSON.stringify(pageTexts));
}

printPageTexts();
