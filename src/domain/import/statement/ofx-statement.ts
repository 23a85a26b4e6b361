import { type Fields, readOfxRecords } from './ofx-records';
import { byDay, type Statement, type Transaction } from './statement';
import { readAmountCell } from '../cells/amount-cell';
import { readDateCell } from '../cells/date-cell';
import { remembering } from '../collections';
import { type Problem, quoted, visit, type Work } from '../reading';

const TYPE_WORDS: Fields = {
  DIRECTDEBIT: 'direct debit',
  REPEATPMT: 'standing order',
  DIRECTDEP: 'direct deposit',
  INT: 'interest',
  DIV: 'dividend',
  ATM: 'atm',
};

const SPENDING_TYPES = new Set('DEBIT POS ATM CHECK FEE SRVCHG DIRECTDEBIT REPEATPMT CASH'.split(' '));

export const isOfx = (text: string) => /OFXHEADER|<OFX[\s>]/i.test(text.slice(0, 2000));

/** OFX has no thousands marks, so whichever mark is there is the decimal one. */
const centsOf = (text = '') => readAmountCell(text, text.includes('.') ? '.' : ',');

export function* readOfxStatement(text: string, share: number): Work<Statement> {
  const { records, file, accounts } = yield* readOfxRecords(text, share * 0.8);
  // The day is the bank's own. Its time and zone follow the first eight digits.
  const dayOf = remembering((stamp) => readDateCell(stamp.replaceAll('-', '').slice(0, 8))?.dmy ?? null);

  const transactions: Transaction[] = [];
  const problems: Problem[] = [];
  const entries = records.filter(({ tag }) => tag.startsWith('STMTTRN'));
  const isUnsigned = !entries.some(({ fields }) => fields.TRNAMT?.startsWith('-'));
  yield* visit(entries, [share * 0.8, share], ({ tag, fields }, index) => {
    const { TRNAMT = '', TRNTYPE = '', NAME = '', MEMO = '' } = fields;
    const stamp = fields.DTPOSTED ?? fields.DTTRAN ?? fields.DTUSER ?? '';
    const [day, cents] = [dayOf(stamp.slice(0, 10)), centsOf(TRNAMT)];
    if (day === null || cents === null) {
      const cause = day === null ? `${quoted(stamp)} is not a date.` : `${quoted(TRNAMT)} is not an amount.`;
      return problems.push({ where: `Transaction ${index + 1}`, text: cause });
    }
    const type = TRNTYPE.toUpperCase();
    // A name holds 32 characters, and the memo often has the whole of it.
    const payee = MEMO.startsWith(NAME) ? MEMO : NAME;
    transactions.push({
      day,
      // Some banks leave the sign to the type.
      cents: isUnsigned && SPENDING_TYPES.has(type) ? 0 - cents : cents,
      payee: payee || TRNTYPE,
      details: `${payee === MEMO ? '' : MEMO} ${TYPE_WORDS[type] ?? ''}`,
      pending: tag === 'STMTTRNP',
    });
  });
  transactions.sort(byDay);

  const balanceIn = (wanted: string) => records.findLast(({ tag }) => tag === wanted)?.fields;
  const cents = centsOf(balanceIn('LEDGERBAL')?.BALAMT);
  const day = dayOf(balanceIn('LEDGERBAL')?.DTASOF ?? '') ?? transactions.at(-1)?.day;
  const availableCents = centsOf(balanceIn('AVAILBAL')?.BALAMT) ?? undefined;
  return {
    transactions,
    balance: cents === null || day === undefined || accounts.size > 1 ? null : { cents, day, availableCents },
    isCard: file.ACCTTYPE === 'CREDITLINE' && accounts.size <= 1,
    currency: file.CURDEF ?? null,
    problems,
    question: null,
  };
}
