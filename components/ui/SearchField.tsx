import { useEffect, useState, type ReactElement } from 'react';
import { useStableCallback } from '@/hooks/useStableCallback';
import { IconButton } from './IconButton';
import { Search, X } from './icons';
import { inFrame, TextField } from './TextField';

interface SearchFieldProps {
  /** Also the placeholder: "Search findings". */
  label: string;
  value: string;
  /** Called once the typing pauses. */
  onChange: (search: string) => void;
  pauseMs?: number;
  className?: string;
}

export function SearchField({
  label,
  value,
  onChange,
  pauseMs = 300,
  className,
}: SearchFieldProps): ReactElement {
  const [text, setText] = useState(value);
  const [sent, setSent] = useState(value);
  const [seen, setSeen] = useState(value);
  if (value !== seen) {
    setSeen(value);
    // Our own search coming back must not undo what was typed since; "Clear filters" must.
    if (value !== sent) {
      setText(value);
      setSent(value);
    }
  }

  const search = text.trim();
  const send = useStableCallback(onChange);
  useEffect(() => {
    if (search === sent) return;
    const timer = setTimeout(() => {
      setSent(search);
      send(search);
    }, pauseMs);
    return () => clearTimeout(timer);
  }, [search, sent, pauseMs, send]);

  return (
    <TextField
      hideLabel
      onPage
      label={label}
      placeholder={label}
      icon={Search}
      value={text}
      onChangeText={setText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      className={className}
      trailing={
        text ? (
          <IconButton icon={X} label="Clear search" className={inFrame} onPress={() => setText('')} />
        ) : null
      }
    />
  );
}
