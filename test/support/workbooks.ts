import ExcelJS from "exceljs";

/** A cell with a number format is given as `[value, format]`. */
export async function buildWorkbook(
  tabs: Record<string, unknown[][]>,
  editWorkbook?: (workbook: ExcelJS.Workbook) => void,
) {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(tabs)) {
    const sheet = workbook.addWorksheet(name);
    rows.forEach((row, rowIndex) =>
      row.forEach((cell, columnIndex) => {
        const [value, numFmt] = Array.isArray(cell) ? cell : [cell];
        Object.assign(sheet.getCell(rowIndex + 1, columnIndex + 1), { value }, numFmt && { numFmt });
      }),
    );
  }
  editWorkbook?.(workbook);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}
