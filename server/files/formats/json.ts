import { isHeader } from '@/server/files/columns';
import { LIMITS, pastLimit } from '@/server/files/limits';
import type { Table } from '@/server/files/table';
import { Refusal } from '@/server/refusal';

type Fields = Record<string, unknown>;

/** data.go.kr, the deepest, keeps its rows at `response.body.items.item`. */
const ENVELOPE_DEPTH = 6;

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Every field of a reply's envelope, however it is nested. */
function envelopeFields(value: unknown, depth = ENVELOPE_DEPTH): [string, unknown][] {
  if (!isFields(value) || depth === 0) return [];
  return Object.entries(value).flatMap((field) => [field, ...envelopeFields(field[1], depth - 1)]);
}

function parse(file: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Refusal(
      `${file} is cut short or is not valid JSON (${(error as Error).message}). Download it again.`,
    );
  }
}

/** The list of records in a reply, with their field names as row 0. */
export function jsonTable(file: string, text: string): Table {
  const fields = envelopeFields({ reply: parse(file, text) });
  const envelope = Object.fromEntries(fields);
  const lists = fields.flatMap(([, value]) => (Array.isArray(value) ? [value.filter(isFields)] : []));
  const records = lists.filter((list) => isHeader(Object.keys(list[0] ?? {}))).flat();

  const serviceMessage = envelope.resultMsg ?? envelope.respMsg;
  if (records.length === 0 && typeof serviceMessage === 'string') {
    throw new Refusal(
      `${file} holds no prices; the service answered "${serviceMessage}". Check the request's key and date, and download it again.`,
    );
  }

  const names = new Set<string>();
  for (const record of records) for (const name in record) names.add(name);
  if (names.size > LIMITS.columns) throw pastLimit(file, 'columns');
  const header = [...names];
  const totalCount = Number(envelope.totalCount);
  return {
    file,
    page:
      records.length < totalCount
        ? { number: Number(envelope.pageNo), rowCount: records.length, totalCount }
        : undefined,
    forEachRow(visit) {
      visit(header, 0);
      records.forEach((record, at) =>
        visit(
          header.map((name) => cellOf(record[name])),
          at + 1,
        ),
      );
    },
  };
}

function cellOf(value: unknown): string {
  if (value === undefined || value === null) return '';
  return typeof value === 'string' ? value : JSON.stringify(value);
}
