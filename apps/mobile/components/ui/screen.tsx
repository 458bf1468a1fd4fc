import { space } from '@alumni/palette';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { paletteStyles } from '@/hooks/use-palette';
import { OfflineBanner } from './callout';
import { FaultsContext, useFaults } from './faults';
import { KeyboardAvoider, KeyboardScroll } from './keyboard';

interface Props {
  /** Fills the whole screen, behind everything else. */
  backdrop?: ReactNode;
  header?: ReactNode;
  /** Stays at the foot of the screen. */
  footer?: ReactNode;
  /** Lifts the footer above the keyboard, for a footer that holds an input. */
  avoidKeyboard?: boolean;
  children: ReactNode;
}

/** Safe areas, the header and the offline banner around content that scrolls by itself, such as a list. */
export function Screen({ backdrop, header, footer, avoidKeyboard, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottom = aboveTabBar ? 0 : insets.bottom;
  const frame = [styles.screen, { paddingTop: insets.top }];
  const parts = (
    <>
      {backdrop}
      {header}
      <OfflineBanner />
      <View style={styles.body}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottom + space.md }]}>{footer}</View>
      ) : (
        <View style={{ height: bottom }} />
      )}
    </>
  );
  if (!avoidKeyboard) return <View style={frame}>{parts}</View>;
  return (
    <KeyboardAvoider offset={-bottom} style={frame}>
      {parts}
    </KeyboardAvoider>
  );
}

/** A scrolling screen with gutters, for forms and pages. The focused input stays above the keyboard. */
export function ScrollScreen({ children, centred, ...frame }: Props & { centred?: boolean }): ReactElement {
  const styles = useStyles();
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  return (
    <FaultsContext value={useFaults(scroll, content)}>
      <Screen {...frame}>
        <KeyboardScroll ref={scroll} contentContainerStyle={styles.filling}>
          <View ref={content} style={[styles.filling, styles.content, centred && styles.centred]}>
            {children}
          </View>
        </KeyboardScroll>
      </Screen>
    </FaultsContext>
  );
}

const useStyles = paletteStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  body: { flex: 1 },
  filling: { flexGrow: 1 },
  content: {
    gap: space.gutter,
    padding: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
  centred: { justifyContent: 'center' },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
}));
