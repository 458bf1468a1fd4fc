import { radius, size, space } from '@alumni/palette';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Avatar, Icon, IconButton, Row, Touch } from '@/components/ui';
import { useFieldStyles } from '@/components/ui/field';
import { useProfile } from '@/hooks/use-account';
import { paletteStyles, usePalette } from '@/hooks/use-palette';
import { monogram } from '@/utils/monogram';

interface Props {
  label: string;
  text: string;
  onType: (text: string) => void;
  filterCount: number;
  onOpenFilters: () => void;
}

export function SearchBar({ label, text, onType, filterCount, onOpenFilters }: Props): ReactElement {
  const styles = useStyles();
  const field = useFieldStyles();
  const colors = usePalette();
  const { initials } = useProfile();
  const [focused, setFocused] = useState(false);
  return (
    <Row style={styles.bar}>
      <Touch
        aria-label={`${monogram(initials)}: your page`}
        onPress={() => router.navigate('/my-page')}
        style={styles.avatar}
      >
        <Avatar initials={initials} />
      </Touch>
      <View style={[field.box, styles.box, focused && field.focused]}>
        <Icon name="search" size={18} />
        <TextInput
          role="searchbox"
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.quiet}
          value={text}
          onChangeText={onType}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          returnKeyType="search"
          autoCapitalize="none"
          autoCorrect={false}
          maxFontSizeMultiplier={1.5}
          style={[field.input, styles.input]}
        />
        {text !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label="Clear the search"
            onPress={() => onType('')}
          />
        )}
      </View>
      <IconButton
        icon="options-outline"
        label={filterCount > 0 ? `Filters, ${filterCount} in use` : 'Filters'}
        count={filterCount}
        onPress={onOpenFilters}
      />
    </Row>
  );
}

const useStyles = paletteStyles((colors) => ({
  bar: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.sm },
  avatar: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  box: { flex: 1, minHeight: 46, paddingLeft: space.md, borderRadius: radius.row, borderColor: colors.line },
  input: { paddingHorizontal: space.sm, paddingVertical: space.sm },
}));
