// Renders sheets above the whole app, tab bar included. React Native's Modal is avoided because iOS
// drops a modal or share sheet that is presented while another modal is being dismissed.

import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

type OverlaysById = Record<string, ReactNode>;

const SetOverlaysContext = createContext<Dispatch<SetStateAction<OverlaysById>>>(() => undefined);

export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [overlaysById, setOverlaysById] = useState<OverlaysById>({});
  const overlays = Object.entries(overlaysById);
  return (
    <SetOverlaysContext value={setOverlaysById}>
      {/* collapsable={false} keeps the native hierarchy stable when aria-hidden changes. */}
      <View aria-hidden={overlays.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {overlays.map(([id, overlay]) => (
        <View key={id} style={StyleSheet.absoluteFill}>
          {overlay}
        </View>
      ))}
    </SetOverlaysContext>
  );
}

/**
 * Its children render under OverlayProvider, so they see only the contexts above that provider, and
 * receive new props one commit late. A text field must therefore keep its value inside the overlay.
 */
export function Overlay({ children }: PropsWithChildren): ReactNode {
  const id = useId();
  const setOverlaysById = use(SetOverlaysContext);
  useLayoutEffect(() => {
    setOverlaysById((overlays) => ({ ...overlays, [id]: children }));
  }, [id, children, setOverlaysById]);
  useLayoutEffect(() => {
    return () => setOverlaysById(({ [id]: removedOverlay, ...otherOverlays }) => otherOverlays);
  }, [id, setOverlaysById]);
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
