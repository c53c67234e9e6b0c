import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, ScreenHeader, SearchField } from '../../components';
import { SPACING } from '../../constants/theme';
import { useScope } from '../../context/ScopeContext';
import { ScopeToggle } from '../common/ScopeControls';

/** @param props.children The tabs. */
export function AccountsHeader({ search, onSearch, children }) {
  const { isSupervisor } = useScope();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function toggleSearch() {
    setIsSearchOpen(!isSearchOpen);
    onSearch('');
  }

  const searchButton = (
    <IconButton
      variant="header"
      icon={isSearchOpen ? 'x' : 'search'}
      label={isSearchOpen ? 'Close search' : 'Search'}
      onPress={toggleSearch}
    />
  );

  // At large text sizes the title row has no room for both the toggle and the search button.
  return (
    <ScreenHeader title="Accounts" right={isSupervisor ? <ScopeToggle /> : searchButton}>
      <View style={styles.row}>
        <View style={styles.tabs}>{children}</View>
        {isSupervisor && searchButton}
      </View>
      {isSearchOpen && <SearchField autoFocus value={search} onSearch={onSearch} />}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  tabs: { flex: 1 },
});
