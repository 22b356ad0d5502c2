import { XMLParser } from 'fast-xml-parser';

export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  /** What stands directly inside it. */
  text: string;
}

type Parsed = Record<string, unknown>;

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
});

function elementOf(name: string, nodes: Parsed[], attributes: unknown = {}): XmlElement {
  const children = nodes.flatMap(({ ':@': given, '#text': _, ...node }) =>
    Object.entries(node).map(([tag, inner]) => elementOf(tag, inner as Parsed[], given)),
  );
  const text = nodes.map((node) => node['#text'] ?? '').join('');
  return { name, attributes: attributes as XmlElement['attributes'], children, text };
}

/** The document's outermost element. Undefined if it is not well formed. */
export function parseXml(xml: string): XmlElement | undefined {
  try {
    return elementOf('', parser.parse(xml, true)).children.at(-1);
  } catch {
    return undefined;
  }
}
