import { createContext, type ReactElement, type ReactNode, use, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../lib/theme/theme';

interface SheetInsets {
  left: number;
  bottom: number;
}

const NO_INSETS: SheetInsets = { left: 0, bottom: 0 };
const InsetsContext = createContext(NO_INSETS);
const SetInsetsContext = createContext<((insets: SheetInsets) => void) | null>(null);

/** The root of a screen that has a full-bleed map under a Sheet. It provides the sheet's insets to the map. */
export function SheetHost({ isTab, children }: { isTab?: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [insets, setInsets] = useState(NO_INSETS);
  const { bottom } = useSafeAreaInsets();
  return (
    <SetInsetsContext value={setInsets}>
      <InsetsContext value={insets}>
        <View style={[styles.host, { paddingBottom: isTab ? 0 : bottom }]}>
          <View style={styles.host}>{children}</View>
        </View>
      </InsetsContext>
    </SetInsetsContext>
  );
}

export function useSheetInsets(): SheetInsets {
  return use(InsetsContext);
}

export function useReportSheetInsets(left: number, bottom: number): void {
  const setInsets = use(SetInsetsContext);
  useLayoutEffect(() => {
    setInsets?.({ left, bottom });
    return () => setInsets?.(NO_INSETS);
  }, [setInsets, left, bottom]);
}

const useStyles = createThemedStyles((colors) => ({
  host: { flex: 1, overflow: 'hidden', backgroundColor: colors.card },
}));
