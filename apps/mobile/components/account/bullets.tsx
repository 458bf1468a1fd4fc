import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '@/components/ui';

export function Bullets({ lines }: { lines: readonly string[] }): ReactElement {
  return (
    <Column role="list" gap="sm">
      {lines.map((line) => (
        <Row key={line} role="listitem" style={styles.item}>
          <Text aria-hidden ink="quiet">
            •
          </Text>
          <Text style={styles.line}>{line}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ item: { alignItems: 'flex-start' }, line: { flex: 1 } });
