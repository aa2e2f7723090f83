import { PLACEHOLDER_OPTION, SOLE_OPTION } from './columnNames';
import { getCell, joinLines } from './parseTextCells';
import type { CsvTable } from './readCsvTable';
import type { ColumnMapping } from './recognizeColumns';

export interface ItemReader {
  /** Returns the record that names the item of `record`. Call it for each record, in order. */
  findItemRecord(record: string[]): string[];
  /** Returns the item's name with the options of `record`: "Apron (Blue / L)". */
  getName(record: string[], itemRecord: string[]): string;
  /** Returns true if `record` is a variant row that takes its name from an earlier row. */
  isContinuation(record: string[]): boolean;
}

/** Reads files in which an item with variants takes several rows. */
export function createItemReader(table: CsvTable, { fields }: ColumnMapping): ItemReader {
  const optionIndexes = [fields.option1, fields.option2, fields.option3].filter(
    (index) => index !== undefined,
  );
  let lastNamedRecord: string[] | undefined;
  let recordsByHandle: Map<string, string[]> | undefined;
  let namesWithVariants: Set<string> | undefined;

  function getOptions(record: string[]): string {
    let options = '';
    for (const columnIndex of optionIndexes) {
      const option = getCell(record, columnIndex);
      if (option === '' || option.toLowerCase() === PLACEHOLDER_OPTION) continue;
      options += options === '' ? option : ` / ${option}`;
    }
    return options;
  }

  function findNamesWithVariants(): Set<string> {
    const names = new Set<string>();
    let name = '';
    for (const record of table.records.slice(table.firstDataIndex)) {
      name = getCell(record, fields.name) || name;
      const options = getOptions(record);
      if (options !== '' && options.toLowerCase() !== SOLE_OPTION) names.add(name);
    }
    return names;
  }

  function indexRecordsByHandle(): Map<string, string[]> {
    return new Map(
      table.records
        .slice(table.firstDataIndex)
        .filter((record) => getCell(record, fields.name) !== '')
        .map((record) => [getCell(record, fields.handle), record]),
    );
  }

  function isContinuation(record: string[]): boolean {
    return getCell(record, fields.name) === '' && getOptions(record) !== '';
  }

  return {
    isContinuation,

    findItemRecord(record) {
      if (getCell(record, fields.name) !== '') {
        lastNamedRecord = record;
        return record;
      }
      const handle = getCell(record, fields.handle);
      if (handle === '') return isContinuation(record) ? (lastNamedRecord ?? record) : record;
      if (lastNamedRecord && getCell(lastNamedRecord, fields.handle) === handle)
        return lastNamedRecord;
      // Only a file that was sorted has a variant away from its item.
      return (recordsByHandle ??= indexRecordsByHandle()).get(handle) ?? record;
    },

    getName(record, itemRecord) {
      const name = getCell(itemRecord, fields.name);
      const options = getOptions(record);
      if (name === '' || options === '') return joinLines(name);
      const isSoleOption =
        options.toLowerCase() === SOLE_OPTION &&
        !(namesWithVariants ??= findNamesWithVariants()).has(name);
      return joinLines(isSoleOption ? name : `${name} (${options})`);
    },
  };
}
