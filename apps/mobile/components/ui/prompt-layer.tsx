import { radius, size, space } from '@alumni/palette';
import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { paletteStyles, usePalette } from '@/hooks/use-palette';
import { hideToast, usePrompts } from '@/lib/prompts';
import { Button } from './button';
import { Card } from './card';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';

const TOAST_MS = { success: 3500, danger: 8000 };

const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

interface OverlayProps {
  title: string;
  onCancel: () => void;
  children: ReactNode;
}

function Overlay({ title, onCancel, children }: OverlayProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  // An answer often closes the sheet underneath, and iOS cannot dismiss two modals at once.
  if (Platform.OS === 'ios') {
    return (
      <View aria-modal onAccessibilityEscape={onCancel} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      {children}
    </Modal>
  );
}

function ConfirmDialog(): ReactElement | null {
  const styles = useStyles();
  const question = usePrompts((state) => state.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger, answer } = question;
  return (
    <Overlay title={title} onCancel={() => answer(false)}>
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.centre}
        keyboardShouldPersistTaps="handled"
      >
        <Card style={styles.dialog}>
          <Text variant="section">{title}</Text>
          {message && <Text ink="quiet">{message}</Text>}
          <View style={styles.answers}>
            {cancelLabel && (
              <Button
                variant="outlined"
                label={cancelLabel}
                onPress={() => answer(false)}
                style={styles.answer}
              />
            )}
            <Button danger={danger} label={confirmLabel} onPress={() => answer(true)} style={styles.answer} />
          </View>
        </Card>
      </ScrollView>
    </Overlay>
  );
}

function ToastBar(): ReactElement | null {
  const styles = useStyles();
  const { tones } = usePalette();
  const { top } = useSafeAreaInsets();
  const toast = usePrompts((state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    // A failed write stays marked until it is retried or dismissed.
    if (toast.action) return;
    const timer = setTimeout(hideToast, TOAST_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  const { message, tone, action } = toast;
  const { ink, fill } = tones[tone];
  // A passing toast covers the header and lets taps through. One that stays leaves Back within reach.
  const drop = action ? 64 : space.xs;
  return (
    <View style={[styles.toastLane, { top: top + drop }]}>
      <View
        role="alert"
        style={[styles.toast, { backgroundColor: fill, borderColor: ink }, !action && styles.untouchable]}
      >
        <Icon name={tone === 'danger' ? 'alert-circle' : 'checkmark-circle'} color={ink} />
        <Text variant={action ? 'small' : 'label'} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            compact
            variant="outlined"
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
        {action && (
          <View style={styles.dismiss}>
            <IconButton variant="plain" icon="close" label="Dismiss" onPress={hideToast} />
          </View>
        )}
      </View>
    </View>
  );
}

/** Shows `confirm` and `showToast`. The root and each sheet have one, and only the topmost draws. */
export function PromptLayer(): ReactElement | null {
  const id = useId();
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  const onTop = useLayers(({ ids }) => ids[ids.length - 1] === id);
  if (!onTop) return null;
  return (
    <>
      <ToastBar />
      <ConfirmDialog />
    </>
  );
}

const useStyles = paletteStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: { width: '100%', maxWidth: size.notice, padding: space.lg },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
  answer: { flexGrow: 1 },
  toastLane: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: size.touch + space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.card,
    paddingVertical: space.sm,
    borderRadius: radius.row,
    borderWidth: 1,
    boxShadow: `0 8px 24px -8px ${colors.scrim}`,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flex: 1 },
  dismiss: { marginLeft: -space.sm, marginRight: -space.md },
}));
