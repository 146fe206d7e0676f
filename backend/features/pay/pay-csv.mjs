import { formatUkTime, ukDateOf } from "@recovery/common/rules/uk-time";
import { stringify } from "csv-stringify/sync";

const MONTH =
  "jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?";
// What a spreadsheet would turn into a number, a date, a time, a truth value or an error.
const READS_AS_VALUE = new RegExp(
  `^((?=.*\\d)([\\d\\s.,:/()%£$€+-]|[et]|[ap]m?|${MONTH})+|true|false|#\\S+)$`,
  "i",
);

/** Quotes alone don't keep a cell as text. The library puts the same mark before a formula. */
const asText = (text) => (READS_AS_VALUE.test(text) ? `'${text}` : text);

const COLUMNS = {
  Date: (line) => ukDateOf(line.earnedAt),
  "Time (UK)": (line) => formatUkTime(line.earnedAt),
  Operator: (line) => asText(line.operator.name),
  Truck: (line) => asText(line.operator.truckPlate),
  Job: (line) => asText(line.reference),
  Vehicle: (line) => asText(`${line.make} ${line.model}`),
  For: (line) => asText(line.reason),
  "Amount (£)": (line) => line.amountPence / 100,
  "Added by": (line) => line.addedBy,
  "Operator ID": (line) => line.operator.id,
};

export function payCsv(lines, { isStart }) {
  const rows = lines.map((line) => Object.values(COLUMNS).map((cellOf) => cellOf(line)));
  return stringify(rows, {
    columns: Object.keys(COLUMNS),
    header: isStart,
    // Without it, Excel garbles £ and accents.
    bom: isStart,
    record_delimiter: "windows",
    escape_formulas: true,
    // LibreOffice also splits cells at these.
    quoted_match: /[;\t]/,
    cast: { number: (pounds) => ({ value: pounds.toFixed(2), escape_formulas: false }) },
  });
}
