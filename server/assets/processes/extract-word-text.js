// Reads a Word 97–2003 file from standard input and writes its text to standard output.
import { stdin, stdout } from 'node:process';
import { buffer } from 'node:stream/consumers';

import WordExtractor from 'word-extractor';

const wordDocument = await new WordExtractor().extract(await buffer(stdin));

// A résumé often has the name and contact details in a header or a text box.
const sections = [
  wordDocument.getHeaders({ includeFooters: false }),
  wordDocument.getBody(),
  wordDocument.getTextboxes(),
  wordDocument.getFootnotes(),
  wordDocument.getEndnotes(),
  wordDocument.getFooters(),
];
stdout.write(sections.join('\n'));
