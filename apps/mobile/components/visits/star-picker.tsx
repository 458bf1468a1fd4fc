import { size } from '@alumni/palette';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Field, Icon, Row, Touch } from '@/components/ui';
import { usePalette } from '@/hooks/use-palette';

const MEANINGS = ['Poor', 'Fair', 'Good', 'Very good', 'Excellent'];

interface Props {
  value: number;
  onChange: (stars: number) => void;
  error?: string;
}

export function StarPicker({ value, onChange, error }: Props): ReactElement {
  const colors = usePalette();
  return (
    <Field label="Your rating" error={error} hint={MEANINGS[value - 1] ?? 'Tap a star.'}>
      <Row role="radiogroup" aria-label="Your rating">
        {[1, 2, 3, 4, 5].map((stars) => (
          <Touch
            key={stars}
            role="radio"
            aria-label={stars === 1 ? '1 star' : `${stars} stars`}
            aria-checked={stars === value}
            onPress={() => onChange(stars)}
            style={styles.star}
          >
            <Icon
              name={stars <= value ? 'star' : 'star-outline'}
              size={38}
              color={stars <= value ? colors.star : colors.outline}
            />
          </Touch>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  star: { width: size.control, height: size.control, alignItems: 'center', justifyContent: 'center' },
});
