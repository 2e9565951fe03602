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
import { quoteValue } from './values';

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

  parser.on('opentag', ({ name, attributes }) => {
    const localName = name.slice(name.indexOf(':') + 1);
    if (handler) handler.openElement(localName, attributes, text);
    else handler = createHandler(localName, attributes, document, parser);
    depth += 1;
    text = '';
  });
  parser.on('closetag', () => {
    depth -= 1;
    if (depth > 0) handler?.closeElement(text);
    text = '';
  });
  parser.on('text', (content) => (text += content));
  parser.on('cdata', (content) => (text += content));
  parser.on('error', ({ message }) => {
    throw new TripFileError(
      `This file is damaged at line ${parser.line}: ${message.replace(/^[\d:]+ /, '')}`,
    );
  });

  return {
    readText: (chunk) => void parser.write(chunk),
    finishDocument() {
      if (depth > 0) {
        throw new TripFileError(
          'This file is cut short, or has an “&” that should be written “&amp;”. Export it again.',
        );
      }
      parser.close();
    },
  };
}
