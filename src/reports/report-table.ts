import sumBy from 'lodash/sumBy';
import { type Html, type HtmlContent, buildHtml } from './html';

/** About a third of a page, in rows of one line. */
const MAX_BLOCK_HEIGHT = 11;
/** A table's last rows join the block before them when they are no taller than this. */
const MAX_REMAINDER_HEIGHT = 2;
const NOTE_CHARACTERS_PER_ROW = 200;

export type Column<Row> = {
  label: string;
  unit?: string;
  /** Relative to the other columns. The widths of a full table add up to about 690. */
  width: number;
  isNumeric?: boolean;
  /** Null is a blank cell. A column whose cells are all blank is left out. */
  getCell(row: Row): HtmlContent;
  total?: HtmlContent;
};

type Table<Row> = {
  title: string;
  rows: Row[];
  columns: Column<Row>[];
  /** Text that spans the table under a row. */
  getNote?(row: Row): string | null;
};

/** A block never breaks across pages, unless it is taller than one. */
export function renderBlock(content: HtmlContent): Html {
  return buildHtml`<div class="block">${content}</div>`;
}

export function renderLines(lines: HtmlContent[]): Html {
  return buildHtml`${lines.map((line) => buildHtml`<div>${line}</div>`)}`;
}

function splitRows<Row>({ rows, getNote }: Table<Row>): Row[][] {
  function estimateHeight(row: Row): number {
    return 1 + Math.ceil((getNote?.(row)?.length ?? 0) / NOTE_CHARACTERS_PER_ROW);
  }
  const blocks: Row[][] = [];
  let blockHeight = 0;
  let remainingHeight = sumBy(rows, estimateHeight);
  for (const row of rows) {
    const rowHeight = estimateHeight(row);
    const isFull = blockHeight + rowHeight > MAX_BLOCK_HEIGHT;
    if (blocks.length === 0 || (isFull && remainingHeight > MAX_REMAINDER_HEIGHT)) {
      blocks.push([]);
      blockHeight = 0;
    }
    blocks.at(-1)?.push(row);
    blockHeight += rowHeight;
    remainingHeight -= rowHeight;
  }
  return blocks;
}

function renderCells<Row>(
  columns: Column<Row>[],
  getContent: (column: Column<Row>) => HtmlContent,
): Html[] {
  return columns.map((column) =>
    column.isNumeric
      ? buildHtml`<td class="number">${getContent(column)}</td>`
      : buildHtml`<td>${getContent(column)}</td>`,
  );
}

function renderHead<Row>(columns: Column<Row>[]): Html {
  const totalWidth = sumBy(columns, 'width');
  const cells = columns.map(({ label, unit, width, isNumeric }) => {
    const percentage = ((100 * width) / totalWidth).toFixed(2);
    return buildHtml`<th class="${isNumeric ? 'number' : ''}" style="width: ${percentage}%">
      ${label}${unit !== undefined && buildHtml`<div class="unit">${unit}</div>`}</th>`;
  });
  return buildHtml`<thead><tr>${cells}</tr></thead>`;
}

function renderRow<Row>(columns: Column<Row>[], row: Row, note: string | null): Html {
  const noteRow =
    note &&
    buildHtml`<tr><td></td><td class="note" colspan="${columns.length - 1}">${note}</td></tr>`;
  return buildHtml`<tbody><tr>${renderCells(columns, (column) => column.getCell(row))}</tr>${noteRow}</tbody>`;
}

/** Returns blocks that each have the header row, since iOS does not repeat it on a new page. */
export function renderTable<Row>(table: Table<Row>): Html[] {
  const columns = table.columns.filter(({ getCell }) =>
    table.rows.some((row) => getCell(row) !== null),
  );
  const totalRow =
    columns.some(({ total }) => total) &&
    buildHtml`<tbody class="total"><tr>${renderCells(columns, ({ total }) => total ?? null)}</tr></tbody>`;

  return splitRows(table).map((rows, index, blocks) =>
    renderBlock([
      index === 0 ? buildHtml`<h2>${table.title}</h2>` : buildHtml`<div class="continued"></div>`,
      buildHtml`<table>${renderHead(columns)}
        ${rows.map((row) => renderRow(columns, row, table.getNote?.(row) ?? null))}
        ${index === blocks.length - 1 && totalRow}</table>`,
    ]),
  );
}
