import type { ReactElement } from 'react';
import { Field, type FieldProps } from '@/components/ui/Field';
import { useAppDispatch } from '@/hooks/useStore';
import { discardPhoto } from '@/store/photos/queue';
import { PhotoButtons } from './PhotoButtons';
import { PhotoStrip } from './PhotoStrip';

interface PhotoFieldProps extends Omit<FieldProps, 'disabled'> {
  value: string | null | undefined;
  onChange: (photoId: string | null) => void;
}

/** Takes one photo and gives its id at once. The photo uploads by itself. */
export function PhotoField({ value, onChange, ...field }: PhotoFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const remove = (id: string): void => {
    onChange(null);
    void dispatch(discardPhoto(id));
  };
  return (
    <Field {...field}>
      {value ? (
        <PhotoStrip photoIds={[value]} onRemove={remove} />
      ) : (
        <PhotoButtons subject={field.label} room={1} onAdd={onChange} />
      )}
    </Field>
  );
}
