/** Ways of saving an XML document that leave its meaning unchanged. */
export const XML_VARIANTS = {
  'a byte order mark': (xml) => `\uFEFF${xml}`,
  'CRLF line endings': (xml) => xml.replace(/\r?\n/g, '\r\n'),
  'a namespace prefix': (xml) =>
    xml
      .replace(/<(\/?)(\w+[\s/>])/g, '<$1ns2:$2')
      .replace('xmlns=', 'xmlns:ns2='),
  'no indentation': (xml) => xml.replace(/>\s+</g, '><'),
  'each value on its own line': (xml) =>
    xml.replace(/>([^<\s][^<]*)</g, '>\n\t$1\n<'),
  'comments': (xml) => xml.replaceAll('</', '<!-- comment --></'),
  'a leading blank line': (xml) => `\n${xml}`,
};
