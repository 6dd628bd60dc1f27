import {
  createContext,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

type SetNestedSheet = (sheet: null | ReactElement) => void;

/** Null outside a sheet. */
export const SheetLayerContext = createContext<null | SetNestedSheet>(null);

/** Renders a sheet, and above it the sheet that a `NestedSheet` among its descendants supplies. */
export function SheetLayer({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [nestedSheet, setNestedSheet] = useState<null | ReactElement>(null);

  return (
    <View style={StyleSheet.absoluteFill}>
      <View
        aria-hidden={nestedSheet !== null}
        collapsable={false}
        style={styles.fill}
      >
        <SheetLayerContext value={setNestedSheet}>{children}</SheetLayerContext>
      </View>
      {nestedSheet && <SheetLayer>{nestedSheet}</SheetLayer>}
    </View>
  );
}

/** While mounted, renders `children` in the enclosing `SheetLayer`. */
export function NestedSheet({
  children,
  setNestedSheet,
}: {
  children: ReactElement;
  setNestedSheet: SetNestedSheet;
}): null {
  useLayoutEffect(() => {
    // A KeyboardAvoidingView ignores a keyboard that was open before it mounted.
    Keyboard.dismiss();
    return () => setNestedSheet(null);
  }, [setNestedSheet]);

  useLayoutEffect(() => setNestedSheet(children), [children, setNestedSheet]);

  return null;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
