import { counted, LIMITS, readNames, type NewAreasInput } from '@tierwalk/domain';
import { useState, type ReactElement } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { TextField } from '@/components/ui/TextField';
import { useBoundField } from '@/components/ui/useBoundField';

const MOST_SHOWN = 8;

/** The `areas` of the surrounding form, typed or pasted as a list, with how the list was read. */
export function AreaListField(): ReactElement {
  const { control } = useFormContext<NewAreasInput>();
  const { value, onChange, ref, error } = useBoundField({ control, name: 'areas' });
  const { errors } = useFormState({ control, name: 'areas' });
  const [text, setText] = useState(() =>
    (value as NewAreasInput['areas']).map(({ name }) => name).join('\n'),
  );
  const names = readNames(text);
  const tooLong = errors.areas && names.find((name) => name.length > LIMITS.name);
  const change = (typed: string): void => {
    setText(typed);
    onChange(readNames(typed).map((name) => ({ name })));
  };
  return (
    <>
      <TextField
        ref={ref}
        multiline
        lines={7}
        autoCorrect={false}
        label="Areas"
        placeholder={'Press 1\nWeld cell\nPacking'}
        hint={
          names.length > 0
            ? counted(names.length, 'area')
            : 'One on each line. You can paste a column from a spreadsheet.'
        }
        error={tooLong ? `Shorten “${tooLong.slice(0, 24)}…” to ${LIMITS.name} characters` : error}
        value={text}
        onChangeText={change}
      />
      {names.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {names.slice(0, MOST_SHOWN).map((name, index) => (
            <Badge key={index} tone="info" label={name} />
          ))}
          {names.length > MOST_SHOWN && <Badge label={`and ${names.length - MOST_SHOWN} more`} />}
        </View>
      )}
    </>
  );
}
