import { type QuestionFilters, SHEET_FORMATS, type SheetFormat } from '@tierwalk/domain';
import { type Href, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Download, Ellipsis, Plus, Sparkles, Upload } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useDownload } from '@/hooks/useDownload';
import { usePlantTime } from '@/hooks/usePlantTime';
import { useWidth } from '@/hooks/useWidth';

const exportWording: Record<SheetFormat, { title: string; meta: string }> = {
  xlsx: { title: 'Export for Excel', meta: 'Edit the whole bank there, and import it back' },
  csv: { title: 'Export as CSV', meta: 'The whole bank, for other programs' },
};

export function BankActions({ filters: { layer, area } }: { filters: QuestionFilters }): ReactElement {
  const { isPhone } = useWidth();
  const { today } = usePlantTime();
  const download = useDownload();
  const [open, setOpen] = useState(false);
  const New = isPhone ? IconButton : Button;

  const goTo = (screen: Href) => (): void => {
    setOpen(false);
    router.push(screen);
  };
  const exportRow = (format: SheetFormat): ReactElement => {
    const url = `/exports/questions.${format}`;
    const save = async (): Promise<void> => {
      if (download.active) return;
      await download.start({ url, fileName: `questions-${today}.${format}` });
      setOpen(false);
    };
    const { title, meta } = exportWording[format];
    return (
      <ListRow
        key={format}
        icon={Download}
        title={title}
        meta={download.active?.url === url ? download.active.status : meta}
        chevron={false}
        onPress={save}
      />
    );
  };

  return (
    <>
      <IconButton variant="secondary" icon={Ellipsis} label="More actions" onPress={() => setOpen(true)} />
      {!isPhone && (
        <Button variant="secondary" icon={Upload} label="Import" onPress={goTo('/questions/import')} />
      )}
      <New
        variant="primary"
        icon={Plus}
        label="New question"
        onPress={goTo({ pathname: '/questions/new', params: { layer, area } })}
      />
      <Sheet open={open} title="More actions" onClose={() => setOpen(false)}>
        <View>
          <ListRow
            divider={false}
            icon={Upload}
            title="Import questions"
            meta="From Excel, CSV or pasted text"
            onPress={goTo('/questions/import')}
          />
          <ListRow
            icon={Sparkles}
            title="Starter set"
            meta="Ready-made questions that suit any line"
            onPress={goTo('/questions/starter')}
          />
          {SHEET_FORMATS.map(exportRow)}
        </View>
      </Sheet>
    </>
  );
}
