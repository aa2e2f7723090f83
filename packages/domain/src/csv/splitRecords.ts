import Papa from 'papaparse';

export interface SplitRecords {
  /** One entry for each row that a spreadsheet shows, blank rows included. */
  records: string[][];
  /** Indexes in `records` of the rows with an unbalanced quotation mark. */
  malformedIndexes: ReadonlySet<number>;
}

/**
 * Splits `text`, whose lines end in "\n". An unclosed quotation mark would swallow the rows after
 * it, so the text of such a record is split again one line at a time.
 */
export function splitRecords(text: string, delimiter: string): SplitRecords {
  const config = { delimiter, newline: '\n' } as const;
  const malformedIndexes = new Set<number>();
  const parsed = Papa.parse<string[]>(text, config);
  if (parsed.errors.length === 0) return { records: parsed.data, malformedIndexes };

  const records: string[][] = [];
  let startIndex = 0;
  Papa.parse<string[]>(text, {
    ...config,
    step: ({ data, errors, meta }) => {
      const recordText = text.slice(startIndex, meta.cursor).replace(/\n$/, '');
      startIndex = meta.cursor;
      if (errors.length === 0) {
        records.push(data);
        return;
      }
      for (const line of recordText.split('\n')) {
        const parsedLine = Papa.parse<string[]>(line, config);
        if (parsedLine.errors.length > 0) malformedIndexes.add(records.length);
        records.push(parsedLine.data[0] ?? []);
      }
    },
  });
  return { records, malformedIndexes };
}
