import type { Tone } from '@alumni/palette';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Icon, Row, Text, type IconName } from '@/components/ui';

interface Props {
  icon: IconName;
  title: string;
  status: { label: string; tone: Tone };
  aside?: ReactNode;
}

/** The top line of a live card in a thread. */
export function CardHeading({ icon, title, status, aside }: Props): ReactElement {
  return (
    <Row>
      <Row wrap grow>
        <Icon name={icon} ink="accent" />
        <Text variant="name">{title}</Text>
        <Badge {...status} />
      </Row>
      {aside && <Row style={styles.aside}>{aside}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({ aside: { margin: -8 } });
