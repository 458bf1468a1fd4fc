import { radius, size, space } from '@alumni/palette';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Animated, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { paletteStyles } from '@/hooks/use-palette';
import { useSpring } from '@/hooks/use-spring';
import { IconButton } from './icon-button';
import { KeyboardAvoider, ShrinkingScroll } from './keyboard';
import { PromptLayer } from './prompt-layer';
import { Text } from './text';

interface Props {
  title: string;
  /** Leave it out to show the sheet for as long as it is rendered. */
  open?: boolean;
  onClose: () => void;
  /** iOS only: the sheet has gone, so another may be presented. */
  onDismiss?: () => void;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

function Panel({ title, onClose, footer, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const translateY = useSpring(0, 48);
  return (
    <KeyboardAvoider offset={-insets.bottom} style={[styles.scrim, { paddingTop: insets.top + space.xl }]}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}
      >
        <View style={styles.handle} />
        <View style={styles.top}>
          <Text variant="section" style={styles.title}>
            {title}
          </Text>
          <IconButton variant="plain" icon="close" label="Close" onPress={onClose} />
        </View>
        <ShrinkingScroll contentContainerStyle={styles.content}>{children}</ShrinkingScroll>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoider>
  );
}

export function Sheet(props: Props): ReactElement {
  const { open = true, title, onClose, onDismiss } = props;
  // A link, a notification or the browser's Back can open another screen. The sheet waits on its own.
  const onScreen = useIsFocused();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={open && onScreen}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <Panel {...props} />
      <PromptLayer />
    </Modal>
  );
}

const useStyles = paletteStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  panel: {
    width: '100%',
    maxWidth: size.column,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
  top: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.gutter, paddingRight: space.xs },
  title: { flex: 1 },
  content: { gap: space.gutter, padding: space.gutter, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
