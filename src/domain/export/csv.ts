const BYTE_ORDER_MARK = '\ufeff';
// Spreadsheets in East Asian locales also accept the full-width forms.
const FORMULA_PREFIX = /^\s*[=+\-@＝＋－＠]/;
// A spreadsheet set to split on semicolons or tabs must not find a cell inside a value.
const NEEDS_QUOTES = /[",;\t\r\n]/;

function formatField(value: string): string {
  const text = FORMULA_PREFIX.test(value) ? `'${value}` : value;
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** RFC 4180, with the byte-order mark that makes Excel read the file as UTF-8. */
export function formatCsv(rows: readonly (readonly string[])[]): string {
  const lines = rows.map(row => `${row.map(formatField).join(',')}\r\n`);
  return BYTE_ORDER_MARK + lines.join('');
}
