import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetContext } from './SheetContext';

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
const SheetProvider = ({ children }) => {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  const registerOpenSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <SheetContext value={registerOpenSheet}>
      <BottomSheetModalProvider>
        {/* A collapsable view would reparent the native screens whenever aria-hidden changes. */}
        <View collapsable={false} aria-hidden={openSheetCount > 0} style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetContext>
  );
};

const styles = StyleSheet.create({
  screens: { flex: 1 },
});

export default SheetProvider;
