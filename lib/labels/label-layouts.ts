import type { PaperSize } from '@/lib/platform/files/paper-size';

/** Lengths are in millimetres. The grid is centred horizontally, and its rows touch. */
export type LabelLayout = {
  productName: string;
  pageWidth: number;
  topMargin: number;
  columnCount: number;
  rowCount: number;
  columnGap: number;
  labelWidth: number;
  labelHeight: number;
  codeSize: number;
};

export const LABEL_LAYOUTS: Record<PaperSize, LabelLayout> = {
  a4: {
    productName: 'Avery L7160',
    pageWidth: 210,
    topMargin: 15.15,
    columnCount: 3,
    rowCount: 7,
    columnGap: 2.5,
    labelWidth: 63.5,
    labelHeight: 38.1,
    codeSize: 30,
  },
  letter: {
    productName: 'Avery 5160',
    pageWidth: 215.9,
    topMargin: 12.7,
    columnCount: 3,
    rowCount: 10,
    columnGap: 3.175,
    labelWidth: 66.675,
    labelHeight: 25.4,
    codeSize: 25,
  },
};

export function countLabelsPerPage({ columnCount, rowCount }: LabelLayout): number {
  return columnCount * rowCount;
}
