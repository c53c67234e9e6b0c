import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { COLORS, MAX_FONT_SCALE, RADII, SIZES } from '../constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { inputStyles } from './form/inputStyles';

export const SEARCH_DEBOUNCE_MS = 250;

/**
 * Holds the typed text itself, so a keystroke does not render the screen's list.
 *
 * @param {object} props Other props are passed to `TextInput`.
 * @param {string} props.value The applied search. Changing it, as Clear filters does, replaces
 *   the typed text.
 * @param {(text: string) => void} props.onSearch Called with the text as typed, after a pause.
 */
export function SearchField({
  value = '',
  onSearch,
  placeholder = 'Search name or mobile',
  ...inputProps
}) {
  // Null when nothing was typed since the last search.
  const [pendingText, setPendingText] = useState(null);
  const text = pendingText ?? value;

  const applySearch = useMemo(
    () =>
      debounce((searchText, callback) => {
        callback(searchText);
        setPendingText(null);
      }, SEARCH_DEBOUNCE_MS),
    [],
  );
  useEffect(() => applySearch.cancel, [applySearch]);

  function changeText(nextText) {
    setPendingText(nextText);
    applySearch(nextText, onSearch);
  }

  function clearText() {
    changeText('');
    applySearch.flush();
  }

  return (
    <View style={styles.box}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => applySearch.flush()}
        placeholder={placeholder}
        placeholderTextColor={COLORS.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        style={inputStyles.text}
        {...inputProps}
      />
      {text !== '' && <IconButton icon="x" label="Clear search" onPress={clearText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: SIZES.input - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: 2,
    borderRadius: RADII.input,
    backgroundColor: COLORS.card,
  },
});
