import { useWindowDimensions } from 'react-native';
import { widths } from '@/config/theme';

interface Width {
  width: number;
  isPhone: boolean;
  isDesk: boolean;
}

/** A tablet is what is neither a phone nor a desk. */
export function useWidth(): Width {
  const { width } = useWindowDimensions();
  return { width, isPhone: width < widths.tablet, isDesk: width >= widths.desk };
}
