import Papa from 'papaparse';

import { toIso } from '@/domain/calendar/day';
import { plainAmount } from '@/domain/money/money-format';

import type { Generated, Row } from './generate';

const OPENING_CENTS = 150_000;

function withBalances(rows: Row[]) {
  let balance = OPENING_CENTS;
  return rows.map((row) => ({ ...row, balance: (balance += row.cents) }));
}

/** American files are signed and newest first. British ones have a column for each direction. */
export function toCsv({ rows, region }: Pick<Generated, 'rows' | 'region'>): string {
  const table = withBalances(rows).map(({ day, cents, text, balance }) => {
    const [year, month, date] = toIso(day).split('-');
    const amount = plainAmount(Math.abs(cents));
    const money =
      region === 'US'
        ? { Amount: plainAmount(cents) }
        : { 'Paid out': cents < 0 ? amount : '', 'Paid in': cents < 0 ? '' : amount };
    const written = region === 'US' ? `${month}/${date}/${year}` : `${date}/${month}/${year}`;
    return { Date: written, Description: text, ...money, Balance: plainAmount(balance) };
  });
  return Papa.unparse(region === 'US' ? table.reverse() : table, { quotes: region === 'US' });
}

export function toOfx({ rows, end }: Pick<Generated, 'rows' | 'end'>): string {
  const stamp = (day: number) => `${toIso(day).replaceAll('-', '')}120000`;
  const entries = rows.map(
    ({ day, cents, text }, index) =>
      `<STMTTRN>\n<TRNTYPE>${cents < 0 ? 'DEBIT' : 'CREDIT'}\n<DTPOSTED>${stamp(day)}\n<TRNAMT>${plainAmount(cents)}\n` +
      `<FITID>${index}\n<NAME>${text.replaceAll('&', '&amp;')}\n</STMTTRN>\n`,
  );
  const balance = plainAmount(withBalances(rows).at(-1)?.balance ?? OPENING_CENTS);
  return (
    `OFXHEADER:100\nDATA:OFXSGML\n\n<OFX><BANKMSGSRSV1><STMTTRNRS><STMTRS><BANKTRANLIST>\n${entries.join('')}</BANKTRANLIST>` +
    `<LEDGERBAL><BALAMT>${balance}<DTASOF>${stamp(end)}</LEDGERBAL></STMTRS></STMTTRNRS></BANKMSGSRSV1></OFX>\n`
  );
}
