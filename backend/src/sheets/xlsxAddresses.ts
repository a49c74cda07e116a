import { formatColumnLetter, parseColumnLetter } from "./grid";

const ROW_OR_CELL_TAGS = /<(row|c)(?=[\s/>])([^<>]*)/g;
const ADDRESS_ATTRIBUTE = /\sr=["']([A-Z]*)(\d+)/;

/**
 * A row or cell without an `r` attribute follows the previous one, but ExcelJS requires the attribute.
 * Returns a function that adds it to the consecutive fragments of one sheet.
 */
export function createAddressWriter(): (xml: string) => string {
  let rowNumber = 0;
  let columnIndex = -1;

  function addAddress(tag: string, name: string, attributes: string): string {
    const [attribute, letter, digits] = ADDRESS_ATTRIBUTE.exec(attributes) ?? [];
    if (name === "row") {
      rowNumber = digits ? Number(digits) : rowNumber + 1;
      columnIndex = -1;
      return attribute ? tag : `<row r="${rowNumber}"${attributes}`;
    }
    columnIndex = letter ? parseColumnLetter(letter) : columnIndex + 1;
    return attribute ? tag : `<c r="${formatColumnLetter(columnIndex)}${rowNumber}"${attributes}`;
  }

  return (xml) => xml.replace(ROW_OR_CELL_TAGS, addAddress);
}
