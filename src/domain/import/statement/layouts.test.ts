import { printed, read } from '../../../../tests/support/read-file';

// One story in many layouts: pay of 1,500.00 on 13 November, then rent of 900.00 on the 16th and
// 12.34 of shopping on the 17th, which leaves 687.66. On a card, the 1,500.00 is a repayment.

const STORY = { rows: 3, sumCents: 58766, firstDate: '2026-11-13', lastDate: '2026-11-17', question: null };

const ACCOUNTS = {
  'a direction word first, and a trailing comma': `Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #
DEBIT,11/17/2026,"NOOK 11/16",-12.34,DEBIT_CARD,687.66,,
DEBIT,11/16/2026,"OAK HOMES WEB ID: 99",-900.00,ACH_DEBIT,700.00,,
CREDIT,11/13/2026,"ACME PPD ID: 1",1500.00,ACH_CREDIT,1600.00,,`,
  'a summary above, and an opening row': `Description,,Summary Amt.
Beginning balance as of 11/01/2026,,"100.00"
Total credits,,"1,500.00"
Total debits,,"-912.34"
Ending balance as of 11/17/2026,,"687.66"

Date,Description,Amount,Running Bal.
11/01/2026,Beginning balance as of 11/01/2026,,"100.00"
11/13/2026,"ACME","1,500.00","1,600.00"
11/16/2026,"OAK HOMES "A" BLOCK","-900.00","700.00"
11/17/2026,"NOOK","-12.34","687.66"`,
  'unsigned amounts with a type': `Account Number,Transaction Description,Transaction Date,Transaction Type,Transaction Amount,Balance
1234,NOOK,11/17/26,Debit,12.34,687.66
1234,OAK HOMES,11/16/26,Debit,900,700
1234,ACME,11/13/26,Credit,1500,1600`,
  'an indicator column and a separate type': `Posting Date,Transaction Date,Amount,Credit Debit Indicator,type,Description,Balance
11/13/2026,11/13/2026,1500.00,Credit,ACH Credit,ACME,1600.00
11/16/2026,11/16/2026,900.00,Debit,ACH Debit,OAK HOMES,700.00
11/17/2026,11/17/2026,12.34,Debit,POS,NOOK,687.66`,
  'dollar signs, and a sign set apart': `Date,Status,Type,CheckNumber,Description,Withdrawal (-),Deposit (+),RunningBalance
11/17/2026,Posted,VISA,,NOOK,$12.34,,$687.66
11/16/2026,Posted,CHECK,1043,OAK HOMES,$900.00,,$700.00
11/13/2026,Posted,ACH,,ACME,,"+ $1,500.00","$1,600.00"`,
  'brackets and five decimals': `Transaction ID,Posting Date,Effective Date,Transaction Type,Amount,Check Number,Description,Balance
20261117 1,11/17/2026,11/17/2026,Debit,(12.34000),,NOOK,687.66000
20261116 1,11/16/2026,11/16/2026,Debit,(900.00000),,OAK HOMES,700.00000
20261113 1,11/13/2026,11/13/2026,Credit,1500.00000,,ACME,1600.00000`,
  'sort codes and two amount columns': `Transaction Date,Transaction Type,Sort Code,Account Number,Transaction Description,Debit Amount,Credit Amount,Balance,
17/11/2026,DEB,'11-02-33,12345678,NOOK,12.34,,687.66
16/11/2026,SO,'11-02-33,12345678,OAK HOMES,900.00,,700.00
13/11/2026,BGC,'11-02-33,12345678,ACME,,1500.00,1600.00`,
  'a value column and spaced headings': `
Date, Type, Description, Value, Balance, Account Name, Account Number

13 Nov 2026,BAC,"'ACME , WAGES",1500.00,1600.00,"'SAM","'112233-12345678",
16 Nov 2026,S/O,"'OAK HOMES",-900.00,700.00,"'SAM","'112233-12345678",
17 Nov 2026,POS,"'4417 16NOV26 C , NOOK",-12.34,687.66,"'SAM","'112233-12345678",`,
  'pound signs, and the balance above': `"Account Name:","Everyday ****1234"
"Account Balance:","£687.66"
"Available Balance: ","£1,187.66"

"Date","Transaction type","Description","Paid out","Paid in","Balance"
"13 Nov 2026","Bank credit","ACME","","£1500.00","£1600.00"
"16 Nov 2026","Standing order","OAK HOMES","£900.00","","£700.00"
"17 Nov 2026","Contactless Payment","NOOK","£12.34","","£687.66"`,
  'a counter party and an opening balance of nothing': `Date,Counter Party,Reference,Type,Amount (GBP),Balance (GBP),Spending Category
,Opening Balance,,,,100.00,
13/11/2026,Acme,NOV,FASTER PAYMENT,1500.00,1600.00,INCOME
16/11/2026,Oak Homes,FLAT 2,FASTER PAYMENT,-900.00,700.00,BILLS
17/11/2026,Nook,NOOK LONDON,CONTACTLESS,-12.34,687.66,SHOPPING`,
  'fees apart, and a reverted row': `Type,Product,Started Date,Completed Date,Description,Amount,Fee,Currency,State,Balance
TOPUP,Current,2026-11-13 09:00:01,2026-11-13 09:00:02,Acme,1500.00,0.00,GBP,COMPLETED,1600.00
CARD_PAYMENT,Current,2026-11-14 10:00:00,,Hotel,-50.00,0.00,GBP,REVERTED,
TRANSFER,Current,2026-11-16 10:00:00,2026-11-16 10:00:00,Oak Homes,-900.00,0.00,GBP,COMPLETED,700.00
CARD_PAYMENT,Current,2026-11-17 10:00:00,2026-11-18 08:00:00,Nook,-12.00,0.34,GBP,COMPLETED,687.66`,
  'the balance only in a title': `Ledger Bal : 687.66 as of 20261118
Date,Unique Id,Tran Type,Payee,Memo,Amount
2026/11/13,2026111301,D/C,ACME,WAGES,1500.00
2026/11/16,2026111601,A/P,OAK HOMES,RENT,-900.00
2026/11/17,2026111701,EFTPOS,NOOK,,-12.34`,
  'no header: out, in and balance': `11/13/2026,ACME,,1500.00,1600.00
11/16/2026,OAK HOMES,900.00,,700.00
11/17/2026,NOOK,12.34,,687.66`,
  'no header: amount, words and balance': `17/11/2026,"-12.34","NOOK Card xx4417 Value Date: 15/11/2026","+687.66"
16/11/2026,"-900.00","OAK HOMES","+700.00"
13/11/2026,"+1500.00","ACME","+1600.00"`,
  'no header: an account number among the amounts': `17 Nov 26,-12.34,000123456789,,EFTPOS DEBIT,NOOK,687.66
16 Nov 26,-900.00,000123456789,,TRANSFER DEBIT,OAK HOMES,700.00
13 Nov 26,1500.00,000123456789,,INTER-BANK CREDIT,ACME,1600.00`,
  'a narrative, and negative debits': `Bank Account,Date,Narrative,Debit Amount,Credit Amount,Balance,Categories,Serial
032000123456,17/11/2026,NOOK,-12.34,,687.66,PAYMENT,
032000123456,16/11/2026,OAK HOMES,-900.00,,700.00,PAYMENT,
032000123456,13/11/2026,ACME,,1500.00,1600.00,DEP,`,
  'German, with payer and payee': `"Girokonto";"DE00123456781234567890"
""
"Kontostand vom 17.11.2026:";"687,66 €"
""
"Buchungsdatum";"Wertstellung";"Status";"Zahlungspflichtige*r";"Zahlungsempfänger*in";"Verwendungszweck";"Umsatztyp";"IBAN";"Betrag (€)"
"17.11.26";"17.11.26";"Gebucht";"Sam";"Nook";"";"Ausgang";"DE01";"-12,34"
"16.11.26";"16.11.26";"Gebucht";"Sam";"Oak Homes";"Miete";"Ausgang";"DE02";"-900"
"13.11.26";"13.11.26";"Gebucht";"Acme";"Sam";"Lohn";"Eingang";"DE03";"1.500"`,
  'German, with S and H and totals below': `Buchungstag;Valuta;Empfänger/Zahlungspflichtiger;Vorgang/Verwendungszweck;Währung;Umsatz;
17.11.2026;17.11.2026;Nook;"Karte
Filiale 2";EUR;12,34;S
16.11.2026;16.11.2026;Oak Homes;Miete;EUR;900,00;S
13.11.2026;13.11.2026;Acme;Lohn;EUR;1.500,00;H

01.11.2026;;;Anfangssaldo;EUR;100,00;H
17.11.2026;;;Endsaldo;EUR;687,66;H`,
  'Dutch, with packed dates': `"Datum";"Naam / Omschrijving";"Rekening";"Tegenrekening";"Code";"Af Bij";"Bedrag (EUR)";"Mutatiesoort";"Mededelingen";"Saldo na mutatie"
"20261117";"Nook";"NL01";"";"BA";"Af";"12,34";"Betaalautomaat";"Pas 1";"687,66"
"20261116";"Oak Homes";"NL01";"NL02";"IC";"Af";"900,00";"Incasso";"Huur";"700,00"
"20261113";"Acme";"NL01";"NL03";"OV";"Bij";"1500,00";"Overschrijving";"Loon";"1600,00"`,
  'no header: tabs, with the balance before and after': `123456789\tEUR\t20261113\t100,00\t1600,00\t20261113\t1500,00\tACME
123456789\tEUR\t20261116\t1600,00\t700,00\t20261116\t-900,00\tOAK HOMES
123456789\tEUR\t20261117\t700,00\t687,66\t20261117\t-12,34\tNOOK`,
  'French, with spaces in amounts': `Téléchargement du 18/11/2026;
Solde au 17/11/2026 687,66 €

Date;Libellé;Débit euros;Crédit euros;
17/11/2026;"PAIEMENT PAR CARTE
NOOK
";12,34;;
16/11/2026;"PRELEVEMENT OAK HOMES";900,00;;
13/11/2026;"VIREMENT ACME";;1\u00a0500,00;`,
  Spanish: `F. Operación;F. Valor;Concepto;Importe;Saldo
17/11/2026;18/11/2026;Compra Nook;-12,34 EUR;687,66 EUR
16/11/2026;18/11/2026;Recibo Oak Homes;-900,00 EUR;700,00 EUR
13/11/2026;18/11/2026;Acme;1.500,00 EUR;1.600,00 EUR`,
  Italian: `Data contabile;Data valuta;Entrate;Uscite;Descrizione;Saldo
13/11/2026;13/11/2026;1.500,00;;Acme;1.600,00
16/11/2026;16/11/2026;;-900,00;Oak Homes;700,00
17/11/2026;17/11/2026;;-12,34;Nook;687,66`,
  Swedish: `sep=;
Bokföringsdag;Belopp;Avsändare;Mottagare;Namn;Rubrik;Saldo;Valuta
2026/11/17;−12,34;1234 56;;;Nook;687,66;SEK
2026/11/16;−900,00;1234 56;;;Oak Homes;700,00;SEK
2026/11/13;1500,00;;1234 56;;Acme;1600,00;SEK`,
  'headings in an unknown language': `Kuupäev;Selgitus;Käive;Jääk
13.11.2026;Acme;1500,00;1600,00
16.11.2026;Oak Homes;-900,00;700,00
17.11.2026;Nook;-12,34;687,66`,
  'signs that only the balance shows': `Date,Description,Amount,Balance
2026-11-12,Opening balance,100.00,100.00
2026-11-13,Acme,1500.00,1600.00
2026-11-16,Oak Homes,900.00,700.00
2026-11-17,Nook,12.34,687.66`,
  'markers on amounts and balances': `Date,Particulars,Amount,Balance
13-Nov-26,Acme,"1,500.00 CR","1,600.00 CR"
16-Nov-26,Oak Homes,900.00 DR,700.00 CR
17-Nov-26,Nook,12.34 DR,687.66 CR`,
};

const WITHOUT_BALANCE = {
  'no header: stars and a cheque number': `"11/17/2026","-12.34","*","","NOOK"
"11/16/2026","-900.00","*","1043","OAK HOMES"
"11/13/2026","1500.00","*","","ACME"`,
  'no header: words, then amount': `17/11/2026,NOOK ))),-12.34
16/11/2026,OAK HOMES SO,-900.00
13/11/2026,ACME CR,"1,500.00"`,
  'no header: out and in': `2026-11-17,Point of Sale NOOK,12.34,
2026-11-16,PREAUTHORIZED DEBIT OAK HOMES,900.00,
2026-11-13,PAY ACME,,1500.00`,
  'a column for each currency': `"Account Type","Account Number","Transaction Date","Cheque Number","Description 1","Description 2","CAD$","USD$"
Chequing,01234-5678901,11/13/2026,,"PAYROLL DEPOSIT","ACME",1500.00,,
Chequing,01234-5678901,11/16/2026,,"MISC PAYMENT","OAK HOMES",-900.00,,
Chequing,01234-5678901,11/17/2026,,"IDP PURCHASE - 1234","NOOK",-12.34,,`,
  'a card number first, and packed dates': `Following data is valid as of 20261118101500 (Year/Month/Day/Hour/Minute/Second)

First Bank Card,Transaction Type,Date Posted, Transaction Amount,Description

'5510290000000000',CREDIT,20261113,1500.0,[DN]ACME
'5510290000000000',DEBIT,20261116,-900.0,[DS]OAK HOMES
'5510290000000000',DEBIT,20261117,-12.34,[PR]NOOK`,
  'a memo for the name': `Number,Date,Account,Amount,Subcategory,Memo
0,17/11/2026,20-11-22 12345678,-12.34,Debit,NOOK \tON 16 NOV BCC
0,16/11/2026,20-11-22 12345678,-900.00,Standing Order,OAK HOMES \tFLAT 2 STO
0,13/11/2026,20-11-22 12345678,1500.00,Counter Credit,ACME \tBGC`,
  'an amount and both directions': `Transaction ID,Date,Time,Type,Name,Category,Amount,Currency,Local amount,Local currency,Description,Money Out,Money In
tx_1,13/11/2026,09:00:00,Faster payment,Acme,Income,1500.00,GBP,1500.00,GBP,NOV,,1500.00
tx_2,16/11/2026,09:00:00,Direct Debit,Oak Homes,Bills,-900.00,GBP,-900.00,GBP,123,-900.00,
tx_3,17/11/2026,09:00:00,Card payment,Nook,Shopping,-12.34,GBP,-14.00,EUR,NOOK PARIS,-12.34,`,
};

const CARDS = {
  'purchases positive': `Trans. Date,Post Date,Description,Amount,Category
11/13/2026,11/13/2026,INTERNET PAYMENT - THANK YOU,-1500.00,Payments and Credits
11/16/2026,11/18/2026,OAK HOMES,900.00,Services
11/17/2026,11/18/2026,NOOK,12.34,Merchandise`,
  'purchases negative': `Transaction Date,Post Date,Description,Category,Type,Amount,Memo
11/17/2026,11/18/2026,NOOK,Shopping,Sale,-12.34,
11/16/2026,11/18/2026,OAK HOMES,Home,Sale,-900.00,
11/13/2026,11/13/2026,Payment Thank You-Mobile,,Payment,1500.00,`,
  'negative credits': `Status,Date,Description,Debit,Credit,Member Name
Cleared,11/17/2026,NOOK,12.34,,SAM LEE
Cleared,11/16/2026,OAK HOMES,900.00,,SAM LEE
Cleared,11/13/2026,"ONLINE PAYMENT, THANK YOU",,-1500.00,SAM LEE`,
  'a repayment known only by its type': `Transaction Date,Clearing Date,Description,Merchant,Category,Type,Amount (USD),Purchased By
11/17/2026,11/18/2026,NOOK 12 HIGH ST,Nook,Other,Purchase,12.34,Sam
11/16/2026,11/17/2026,OAK HOMES 1 LOW RD,Oak Homes,Other,Purchase,900.00,Sam
11/13/2026,11/13/2026,ACH DEPOSIT INTERNET TRANSFER,Ach Deposit,Payment,Payment,-1500.00,Sam`,
};

const payeeOfRent = (text) => read(text).transactions.find(({ cents }) => cents === -90000);

test.each(Object.entries(ACCOUNTS))('an account with %s', (_, text) => {
  expect(printed(text)).toMatchObject({ ...STORY, closingBalanceCents: 68766, isCard: false });
  expect(payeeOfRent(text).payee).toMatch(/oak homes/i);
});

test.each(Object.entries(WITHOUT_BALANCE))('an account with %s', (_, text) => {
  expect(printed(text)).toMatchObject({ ...STORY, closingBalanceCents: null, isCard: false });
  expect(payeeOfRent(text).payee).toMatch(/oak homes/i);
});

test.each(Object.entries(CARDS))('a card with %s', (_, text) => {
  expect(printed(text)).toMatchObject({ ...STORY, closingBalanceCents: null, isCard: true });
});

test('a balance that rises with spending is a debt', () => {
  const rows = ['2026-11-13,,1500.00,100.00', '2026-11-16,900.00,,1000.00', '2026-11-17,12.34,,1012.34'];
  const text = ['Date,Debit,Credit,Balance', ...rows];
  expect(printed(text)).toMatchObject({ ...STORY, closingBalanceCents: -101234, isCard: true });
});
