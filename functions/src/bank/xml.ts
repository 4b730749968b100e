import { parseXml, XmlElement } from '@rgrove/parse-xml';
import { AppError } from '../../../domain';

export type { XmlElement };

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

/** Returns the root element. The parser loads no DTD and expands no custom entity. */
export function parseXmlDocument(bytes: Uint8Array): XmlElement {
  const text = decodeUtf8(bytes).trimStart();
  try {
    // The parser throws when there is no root element.
    return parseXml(text).root as XmlElement;
  } catch (error) {
    const [reason] = (error as Error).message.split('\n');
    throw new AppError(
      'invalid_input',
      `The file is not well-formed XML: ${reason}`
    );
  }
}

/** The name without its namespace prefix. */
export function getLocalName({ name }: XmlElement): string {
  return name.slice(name.indexOf(':') + 1);
}

/** `path` is local names separated by slashes, such as `Acct/Id/IBAN`. */
export function findElements(parent: XmlElement, path: string): XmlElement[] {
  let elements = [parent];
  for (const name of path.split('/')) {
    elements = elements.flatMap(({ children }) =>
      children.filter(
        (child): child is XmlElement =>
          child instanceof XmlElement && getLocalName(child) === name
      )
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
