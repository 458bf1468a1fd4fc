import { size } from '@alumni/palette';
import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardRoot, PromptLayer } from '@/components/ui';
import { paletteStyles, usePalette, useScheme } from '@/hooks/use-palette';

/** The phone-width column that holds every screen, dialog and toast. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { ground } = usePalette();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = useMemo(() => ({ ...base, colors: { ...base.colors, background: ground } }), [base, ground]);
  return (
    <ThemeProvider value={theme}>
      <KeyboardRoot>
        <StatusBar style="auto" />
        <View style={styles.window}>
          <View role="main" style={styles.column}>
            {children}
            <PromptLayer />
          </View>
        </View>
      </KeyboardRoot>
    </ThemeProvider>
  );
}

const useStyles = paletteStyles((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.ground },
  column: { flex: 1, width: '100%', maxWidth: size.column, boxShadow: `0 0 0 1px ${colors.line}` },
}));
