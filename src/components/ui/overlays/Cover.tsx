import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ScanScope } from '../select';
import { Overlay } from './Overlay';
import { useDismissal } from './useDismissal';

interface Props {
  /** The accessible name. */
  label: string;
  /** What Escape, VoiceOver's escape gesture and Android's Back do. The content needs a control for it too. */
  onClose(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function CoverContent({ label, onClose, style, children }: Props) {
  const dialog = useRef<View>(null);
  useDismissal(dialog, onClose);
  return (
    <ScanScope cue={label}>
      <View
        ref={dialog}
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        tabIndex={-1}
        style={[styles.cover, style]}
      >
        {children}
      </View>
    </ScanScope>
  );
}

/** Covers the window and takes over the scan. Every dialog, sheet and full-screen view is one. */
export function Cover(props: Props) {
  return (
    <Overlay>
      <CoverContent {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({ cover: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' } });
