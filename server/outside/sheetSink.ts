export type ScoreRow = {
  term: string;
  class: string;
  name: string;
  kudos: number;
  props: number;
  total: number;
  timestamp: string;
};

/** A school's online spreadsheet. Implementations must store strings as text, not as formulas. */
export type SheetSink = {
  appendRows(rows: ScoreRow[]): Promise<void>;
};
