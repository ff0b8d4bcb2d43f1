/** Commas also occur in prose and numbers, so they delimit cells only under a comma header. */
export function findDelimiter(line: string): string | null {
  const textOutsideParentheses = line.replace(/\([^()\t]*\)/g, '');
  return ['\t', '|', ';'].find((delimiter) => textOutsideParentheses.includes(delimiter)) ?? null;
}

function unquoteCell(cell: string): string {
  const [, quotedText] = /^"(.*)"$/.exec(cell.trim()) ?? [];
  return (quotedText?.replace(/""/g, '"') ?? cell).trim();
}

/** Splits at `delimiter` outside double quotes. A Markdown row's outer pipes are dropped. */
export function splitCells(line: string, delimiter: string): string[] {
  const unquotedDelimiterPattern = new RegExp(`[${delimiter}](?=(?:[^"]*"[^"]*")*[^"]*$)`);
  return line
    .replace(/^\s*\||\|\s*$/g, '')
    .split(unquotedDelimiterPattern)
    .map(unquoteCell);
}
