/** `ratesByDate` is such as `{ '2026-03-31': { USD: '1.0812' } }`. */
export function buildEcbXml(ratesByDate) {
  const days = Object.entries(ratesByDate).map(([date, rates]) => {
    const quotes = Object.entries(rates).map(
      ([currency, rate]) => `<Cube currency="${currency}" rate="${rate}"/>`
    );
    return `<Cube time="${date}">\n${quotes.join('\n')}\n</Cube>`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01" xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
<Cube>
${days.join('\n')}
</Cube>
</gesmes:Envelope>`;
}
