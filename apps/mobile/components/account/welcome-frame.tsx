import { radius, size, space } from '@alumni/palette';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import logo from '@/assets/logo.png';
import { Card, Column, Row, ScrollScreen, Text } from '@/components/ui';
import { usePalette } from '@/hooks/use-palette';

interface Props {
  title: string;
  children: ReactNode;
  /** Stands under the card. */
  below?: ReactNode;
}

export function WelcomeFrame({ title, children, below }: Props): ReactElement {
  const colors = usePalette();
  return (
    <ScrollScreen
      centred
      backdrop={<LinearGradient colors={[colors.welcome, colors.card]} style={StyleSheet.absoluteFill} />}
    >
      <Column gap="gutter" style={styles.column}>
        <Row gap="md">
          <Image source={logo} accessibilityLabel="" style={styles.logo} />
          <Column gap="xs" grow>
            <Text variant="title">Alumni Match</Text>
            <Text variant="small">Ask people who do the job you want.</Text>
          </Column>
        </Row>
        <Card style={styles.card}>
          <Text variant="section">{title}</Text>
          {children}
        </Card>
        {below}
      </Column>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: size.notice, alignSelf: 'center', paddingTop: space.gutter },
  logo: { width: 60, height: 60 },
  card: { gap: space.gutter, padding: space.lg, borderRadius: radius.welcome },
});
