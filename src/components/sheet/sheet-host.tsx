import { createContext, Fragment, type ReactElement, type ReactNode, use, useMemo, useState } from 'react';

import { SheetFrame } from './sheet-frame';

export interface Sheets {
  /** Takes the place of any open sheet: iOS cannot present one modal while another is leaving. */
  show(sheet: ReactElement): void;
  close(): void;
}

const SheetsContext = createContext<Sheets | null>(null);

export function SheetHost({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState<{ sheet: ReactElement; key: number } | null>(null);
  const sheets = useMemo<Sheets>(
    () => ({
      show: (sheet) => setOpen((last) => ({ sheet, key: (last?.key ?? 0) + 1 })),
      close: () => setOpen(null),
    }),
    [],
  );
  return (
    <SheetsContext value={sheets}>
      {children}
      {open && (
        <SheetFrame onClose={sheets.close}>
          <Fragment key={open.key}>{open.sheet}</Fragment>
        </SheetFrame>
      )}
    </SheetsContext>
  );
}

export function useSheets(): Sheets {
  const sheets = use(SheetsContext);
  if (!sheets) throw new Error('useSheets needs a SheetHost.');
  return sheets;
}
