import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native';
import { Portal } from 'react-native-paper';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useHardwareBack } from '@/hooks/use-hardware-back';

interface OverlayProps {
  role: 'dialog' | 'alertdialog';
  title: string;
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onRequestClose(): void;
  children: ReactNode;
}

/** The ids of a host's open overlays, topmost last, and their setter. */
const OverlayIdsContext = createContext<
  [string[], Dispatch<SetStateAction<string[]>>] | null
>(null);

// `aria-modal` has no effect on a native View, so covered content is hidden explicitly.
function getCoveredProps(isCovered: boolean): ViewProps {
  return {
    collapsable: false,
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
  };
}

/** Shows the overlays of `children` above them, and hides `children` from screen readers meanwhile. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <OverlayIdsContext value={[overlayIds, setOverlayIds]}>
      <Portal.Host>
        <View {...getCoveredProps(overlayIds.length > 0)} style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
    </OverlayIdsContext>
  );
}

/** A modal layer over the nearest `OverlayHost`, open for as long as it is mounted. */
export function Overlay({
  role,
  title,
  onRequestClose,
  children,
}: OverlayProps): ReactNode {
  const context = use(OverlayIdsContext);
  if (!context)
    throw new Error('Overlay must be rendered inside an OverlayHost');
  const [overlayIds, setOverlayIds] = context;
  const id = useId();
  const isCovered = overlayIds.slice(0, -1).includes(id);

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, id]);
    return () =>
      setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setOverlayIds]);
  useHardwareBack(true, onRequestClose);
  useAnnouncement(title);

  return (
    <Portal>
      <View
        {...getCoveredProps(isCovered)}
        role={role}
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
