import { SaxesParser } from 'saxes';
import { AppError } from '../../../domain';

/** Smaller than a DOM node: a 50 MB statement has millions of elements. */
export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  /** Excludes the text of `children`. */
  text: string;
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new AppError(
      'invalid_input',
      'The file is not UTF-8 text; save it with the UTF-8 encoding'
    );
  }
}

function buildTree(xml: string): XmlElement {
  const document: XmlElement = {
    name: '',
    attributes: {},
    children: [],
    text: '',
  };
  const ancestors: XmlElement[] = [];
  let currentElement = document;
  const appendText = (text: string): void => {
    currentElement.text += text;
  };

  const parser = new SaxesParser();
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('opentag', ({ name, attributes }) => {
    const element: XmlElement = {
      name: name.slice(name.indexOf(':') + 1),
      attributes: { ...attributes },
      children: [],
      text: '',
    };
    currentElement.children.push(element);
    ancestors.push(currentElement);
    currentElement = element;
  });
  parser.on('closetag', () => {
    currentElement = ancestors.pop() ?? document;
  });
  // `message` starts with "line:column:".
  parser.on('error', ({ message }) => {
    throw new AppError(
      'invalid_input',
      `The file is not well-formed XML: line ${message}`
    );
  });
  parser.write(xml).close();
  // A missing root element is a parser error.
  return document.children[0] as XmlElement;
}

/** Returns the root element. The parser loads no DTD and expands no custom entity. */
export function parseXmlDocument(bytes: Uint8Array): XmlElement {
  return buildTree(decodeUtf8(bytes).trimStart());
}

/** `path` is element names separated by slashes, such as `Acct/Id/IBAN`. */
export function findElements(parent: XmlElement, path: string): XmlElement[] {
  let elements = [parent];
  for (const name of path.split('/')) {
    elements = elements.flatMap(({ children }) =>
      children.filter((child) => child.name === name)
    );
  }
  return elements;
}

/** The non-empty texts at `path`, trimmed. */
export function findTexts(parent: XmlElement, path: string): string[] {
  return findElements(parent, path)
    .map((element) => element.text.trim())
    .filter((text) => text !== '');
}

/** The first text at any of `paths`, which are tried in order. */
export function findText(
  parent: XmlElement,
  ...paths: string[]
): string | undefined {
  for (const path of paths) {
    const [text] = findTexts(parent, path);
    if (text !== undefined) {
      return text;
    }
  }
  return undefined;
}

export function requireText(parent: XmlElement, ...paths: string[]): string {
  const text = findText(parent, ...paths);
  if (text === undefined) {
    throw new AppError('invalid_input', `${paths.join(' or ')} is missing`);
  }
  return text;
}
