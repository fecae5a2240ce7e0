import { formatPath } from '@snipstow/core';
import { toLocalDate, type LocatedItem } from '@snipstow/domain';
import type { TFunction } from 'i18next';
import Papa from 'papaparse';

// Without it, Excel reads the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';

const COLUMNS = [
  'name',
  'location',
  'tags',
  'note',
  'expiryDate',
  'isContainer',
  'status',
  'createdAt',
  'lastSeenAt',
  'photoPath',
] as const;

type Row = Record<(typeof COLUMNS)[number], string | null>;

const FORMULA_PATTERN = /^[=+\-@＝＋－＠]/;
const BOOLEAN_PATTERN = /^(true|false)$/i;
const NUMERIC_PATTERN = /^(?=\D*\d)[\d\s.,:/()%$€£¥+-]+((?<=\d)e[+-]?\d+|[ap]m)?$/i;
const MONTH_PATTERN =
  /jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sept?(ember)?|oct(ober)?|(nov|dec)(ember)?/i;

/** Prefixes an apostrophe to text that a spreadsheet would read as a formula, number or date. */
function escapeText(text: string): string {
  const isInterpreted =
    FORMULA_PATTERN.test(text) ||
    BOOLEAN_PATTERN.test(text) ||
    NUMERIC_PATTERN.test(text.replace(MONTH_PATTERN, ''));
  return isInterpreted ? `'${text}` : text;
}

function createRow(t: TFunction, item: LocatedItem): Row {
  const location = item.path.length === 0 ? '' : formatPath(t, item.path);
  return {
    name: escapeText(item.name),
    location: escapeText(location),
    tags: escapeText(item.tagNames.join(', ')),
    note: escapeText(item.note),
    expiryDate: item.expiryDate,
    isContainer: t(item.isContainer ? 'backup.csv.yes' : 'backup.csv.no'),
    status: t(`backup.csv.${item.status}`),
    createdAt: toLocalDate(item.createdAt),
    lastSeenAt: toLocalDate(item.lastSeenAt),
    photoPath: item.photoPath,
  };
}

function formatLines(lines: (string | null)[][]): string {
  return `${Papa.unparse(lines, { quotes: true })}\r\n`;
}

export function formatCsvHeader(t: TFunction): string {
  return BYTE_ORDER_MARK + formatLines([COLUMNS.map((name) => t(`backup.csv.columns.${name}`))]);
}

export function formatCsvRows(t: TFunction, items: readonly LocatedItem[]): string {
  const rows = items.map((item) => createRow(t, item));
  return formatLines(rows.map((row) => COLUMNS.map((name) => row[name])));
}
