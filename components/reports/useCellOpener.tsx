import { CELL_STATE_LABELS, type PlanCell } from '@tierwalk/domain';
import { type ReactElement, useCallback, useState } from 'react';
import { openAudit } from '@/components/navigation/links';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { CellMark } from './CellMark';

interface CellOpener {
  openCell: (cell: PlanCell, title: string) => void;
  cellSheet: ReactElement | undefined;
}

/** A cell opens its audit for those who may see it. For the rest, a sheet says what it stands for. */
export function useCellOpener(): CellOpener {
  const [shown, setShown] = useState<PlanCell & { title: string; open: boolean }>();
  return {
    openCell: useCallback(
      (cell, title) => (cell.auditId ? openAudit(cell.auditId) : setShown({ ...cell, title, open: true })),
      [],
    ),
    cellSheet: shown && (
      <Sheet open={shown.open} title={shown.title} onClose={() => setShown({ ...shown, open: false })}>
        <ListRow
          divider={false}
          leading={<CellMark state={shown.state} size={32} />}
          title={CELL_STATE_LABELS[shown.state]}
          meta={shown.reason}
        />
      </Sheet>
    ),
  };
}
