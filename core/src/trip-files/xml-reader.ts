import { SaxesParser } from 'saxes';
import { createGpxHandler } from './gpx-reader';
import { createKmlHandler } from './kml-reader';
import {
  createFormatError,
  type TextReader,
  type TripDocument,
  TripFileError,
  type XmlHandler,
} from './trip-document';
import { quoteValue } from './parse-values';

function createHandler(
  rootName: string,
  attributes: Record<string, string>,
  document: TripDocument,
  parser: SaxesParser,
): XmlHandler {
  if (rootName === 'gpx') return createGpxHandler(document, attributes.creator ?? '', parser);
  if (rootName === 'kml') return createKmlHandler(document);
  if (rootName === 'TrainingCenterDatabase') throw createFormatError('a Garmin TCX file');
  throw createFormatError(`an XML file of ${quoteValue(rootName)} data`);
}

/** Streams GPX or KML, whichever the root element names, into `document`. Its methods throw TripFileError. */
export function createXmlReader(document: TripDocument): TextReader {
  const parser = new SaxesParser();
  let handler: XmlHandler | null = null;
  let depth = 0;
  let text = '';
  const lastTagEnd = { line: 0, column: 0 };

  function endTag(): void {
    text = '';
    lastTagEnd.line = parser.line;
    lastTagEnd.column = parser.column;
  }

  parser.on('opentag', ({ name, attributes }) => {
    const localName = name.slice(name.indexOf(':') + 1);
    if (handler) handler.openElement(localName, attributes, text);
    else handler = createHandler(localName, attributes, document, parser);
    depth += 1;
    endTag();
  });
  parser.on('closetag', () => {
    depth -= 1;
    if (depth > 0) handler?.closeElement(text);
    endTag();
  });
  parser.on('text', (content) => (text += content));
  parser.on('cdata', (content) => (text += content));
  parser.on('error', ({ message }) => {
    throw new TripFileError(
      `This file is damaged at line ${parser.line}: ${message.replace(/^[\d:]+ /, '')}`,
    );
  });

  return {
    readText(chunk) {
      for (let offset = 0, pointOffset = 0; offset < chunk.length;) {
        pointOffset = chunk.indexOf('<trkpt', Math.max(offset, pointOffset + 1));
        const endOffset =
          pointOffset < 0 ? chunk.length : offset + chunk.slice(offset, pointOffset).trimEnd().length;
        parser.write(chunk.slice(offset, endOffset));
        // Inside a comment or CDATA, no tag ends here.
        const followsTag = parser.line === lastTagEnd.line && parser.column === lastTagEnd.column;
        offset = (followsTag && handler?.readPlainPoints?.(chunk, endOffset)) || endOffset;
        // Passing on the skipped line breaks keeps the parser's line number correct.
        if (offset > endOffset) parser.write(chunk.slice(endOffset, offset).replace(/[^\r\n]+/g, ''));
      }
    },
    finishDocument() {
      if (depth > 0) {
        throw new TripFileError(
          'This file is cut short, or has an “&” that should be written “&amp;”. Export it again.',
        );
      }
      parser.close();
      return handler?.finishDocument?.();
    },
  };
}
