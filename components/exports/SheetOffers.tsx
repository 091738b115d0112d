import {
  type AuditFilters,
  exportName,
  type FindingFilters,
  LIMITS,
  SHEET_FORMATS,
  SHEET_TITLES,
  type SheetFormat,
  type SheetKind,
} from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ClipboardCheck, type Icon, ListChecks, TriangleAlert } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useIsAdmin } from '@/hooks/useSession';
import { ExportOffer } from './ExportOffer';

const ICONS: Record<SheetKind, Icon> = {
  findings: TriangleAlert,
  audits: ClipboardCheck,
  answers: ListChecks,
};
const FORMAT_LABELS: Record<SheetFormat, string> = { xlsx: 'Excel', csv: 'CSV' };

export interface SheetOffersProps {
  kinds: readonly SheetKind[];
  filters: FindingFilters | AuditFilters;
}

export function SheetOffers({ kinds, filters }: SheetOffersProps): ReactElement {
  const { today } = usePlantTime();
  const audit = useIsAdmin() ? 'audit' : 'of your audits';
  const descriptions: Record<SheetKind, string> = {
    findings: 'A row for each finding, from the fail to whether its fix held',
    audits: `A row for each ${audit}, with who, when and how long`,
    answers: 'A row for each answer in those audits',
  };
  return (
    <View className="gap-5">
      {kinds.map((kind) => (
        <ExportOffer
          key={kind}
          icon={ICONS[kind]}
          title={SHEET_TITLES[kind]}
          description={descriptions[kind]}
          files={SHEET_FORMATS.map((format) => ({
            label: FORMAT_LABELS[format],
            request: {
              url: `/exports/${kind}.${format}`,
              params: filters,
              fileName: `${exportName(kind, filters, today)}.${format}`,
            },
          }))}
        />
      ))}
      <Text variant="meta">
        Times are plant time. Excel takes up to {LIMITS.workbookRows.toLocaleString('en')} rows; CSV has no
        limit.
      </Text>
    </View>
  );
}
