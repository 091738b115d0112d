import {
  createContext,
  use,
  useEffect,
  useId,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { failureOf } from '@/components/ui/failure';
import { IconButton } from '@/components/ui/IconButton';
import { CircleAlert, CircleCheck, Info, TriangleAlert, X } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { shadows, tones } from '@/config/theme';
import { ToastContext, type Toast, type Toaster } from '@/hooks/useToast';
import { useWidth } from '@/hooks/useWidth';

const icons = { success: CircleCheck, info: Info, warning: TriangleAlert, danger: CircleAlert };

/** Plain good news goes quickly and lets taps through, so it never holds up the next step. */
const isPassing = (toast: Toast): boolean => toast.tone === 'success' && !toast.action;

function ToastCard({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactElement {
  const { tone, title, message, action } = toast;
  const Glyph = icons[tone];
  const act = (): void => {
    onDismiss();
    action?.onPress();
  };
  return (
    <View
      pointerEvents={isPassing(toast) ? 'none' : 'auto'}
      className="min-h-14 w-full max-w-dialog flex-row items-center rounded-xl border border-l-4 border-line bg-white pl-3 pr-1"
      style={{ ...shadows.raised, borderLeftColor: tones[tone].solid }}
    >
      <Glyph size={20} color={tones[tone].ink} />
      {action && title ? (
        // It opens in full, so a preview is enough, and covers less of the screen.
        <Touchable className="flex-1 p-3" onPress={act}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text tone="heading" numberOfLines={2}>
            {message}
          </Text>
          <Text variant="strong" tone="brand">
            {action.label}
          </Text>
        </Touchable>
      ) : (
        <View className="flex-1 p-3">
          {title ? <Text variant="strong">{title}</Text> : null}
          <Text tone="heading">{message}</Text>
        </View>
      )}
      {action && !title && <Button variant="ghost" label={action.label} onPress={act} />}
      {!isPassing(toast) && <IconButton icon={X} label="Dismiss message" onPress={onDismiss} />}
    </View>
  );
}

interface Outlets {
  card?: ReactElement;
  topmost?: string;
  setOutlets?: (change: (ids: string[]) => string[]) => void;
}

const OutletContext = createContext<Outlets>({});

/** Under the header, clear of the keyboard and of pinned buttons. A sheet covers the app's outlet, so it has its own. */
export function ToastOutlet(): ReactElement {
  const id = useId();
  const { card, topmost, setOutlets } = use(OutletContext);
  const { top } = useSafeAreaInsets();
  // At a desk the top bar's middle is empty, and the page's title stands under it.
  const drop = useWidth().isDesk ? 4 : 72;
  useEffect(() => {
    setOutlets?.((ids) => [...ids, id]);
    return () => setOutlets?.((ids) => ids.filter((other) => other !== id));
  }, [id, setOutlets]);
  return (
    <View
      role="status"
      pointerEvents="box-none"
      className="absolute inset-x-4 items-center"
      style={{ top: top + drop }}
    >
      {id === topmost && card}
    </View>
  );
}

/** Shows the latest toast. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast>();
  const [outlets, setOutlets] = useState<string[]>([]);
  const toaster = useMemo<Toaster>(
    () => ({
      show: setToast,
      success: (message) => setToast({ tone: 'success', message }),
      error: (problem) =>
        setToast({
          tone: 'danger',
          message: typeof problem === 'string' ? problem : failureOf(problem).message,
        }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), isPassing(toast) ? 3500 : 8000);
    return () => clearTimeout(timer);
  }, [toast]);

  const card = toast && <ToastCard toast={toast} onDismiss={() => setToast(undefined)} />;
  return (
    <ToastContext value={toaster}>
      <OutletContext value={{ card, topmost: outlets.at(-1), setOutlets }}>
        {children}
        <ToastOutlet />
      </OutletContext>
    </ToastContext>
  );
}
