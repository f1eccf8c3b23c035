import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { SkeletonRows } from '../../../components/Skeleton';
import { SCREEN_PADDING } from '../../../theme';
import { useAddContactAction } from '../hooks/useAddContactAction';
import { useContactSearch } from '../hooks/useContactSearch';
import { ContactRow, ROW_AVATAR_SIZE } from './ContactRow';

const MAX_SEARCH_LENGTH = 254;

function NoContacts({ archived, search }) {
  const navigation = useNavigation();
  const addAction = useAddContactAction();
  if (search) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No contact matches"
        message="Check the spelling, or try part of their number or e-mail."
        actionLabel="Search archived contacts"
        onAction={archived ? undefined : () => navigation.navigate('ArchivedContacts', { search })}
        style={styles.aboveKeyboard}
      />
    );
  }
  if (archived) {
    return (
      <EmptyState
        icon={Archive}
        tone="neutral"
        title="No archived contacts"
        message="Archive a contact from their page. They come back when they write."
      />
    );
  }
  return (
    <EmptyState
      icon={UsersRound}
      title="No contacts yet"
      message="Everyone who writes to your studio is added here."
      {...addAction}
    />
  );
}

/** The body of the Contacts and Archived contacts screens. */
export function ContactBrowser({ archived = false, header, bottomInset = 0 }) {
  const { text, setText, search, searchQuery, contactsQuery } = useContactSearch({ archived });
  const renderRow = useCallback(
    ({ item }) => <ContactRow contact={item} searchQuery={searchQuery} />,
    [searchQuery],
  );

  return (
    <Screen header={header}>
      <SearchField
        label="Search name, number or e-mail"
        placeholder="Name, number or e-mail"
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_LENGTH}
        style={styles.search}
      />
      <PagedList
        query={contactsQuery}
        listKey={search}
        shouldKeepRows
        renderItem={renderRow}
        contentContainerStyle={{ paddingBottom: bottomInset + 8 }}
        skeleton={<SkeletonRows label="Loading contacts" rowCount={10} avatarSize={ROW_AVATAR_SIZE} />}
        errorTitle="Couldn't load contacts"
        emptyState={<NoContacts archived={archived} search={search} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_PADDING, marginBottom: 8 },
  aboveKeyboard: { flexGrow: 0 },
});
