import { DOMParser, type Document } from '@xmldom/xmldom';

/** Throws on any well-formedness error, including those that xmldom would repair. */
export function parseXml(content: string): Document {
  const parser = new DOMParser({
    onError(_level, message) {
      throw new Error(message);
    },
  });
  return parser.parseFromString(content, 'text/xml');
}
