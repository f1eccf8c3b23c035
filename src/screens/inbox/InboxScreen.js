import Archive from 'lucide-react-native/icons/archive';
import { useEffect, useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { TabHeader } from '../../components/Screen';
import { getListTagId } from '../../store/conversations/listKeys';
import { selectTagsById } from '../../store/directory/selectors';
import { ConversationBrowser } from './components/ConversationBrowser';
import { FilterBar } from './components/FilterBar';
import { useSelection } from './hooks/useSelection';

/** `route.params.listKey` is the chosen filter, so another screen can open the inbox on one. */
export function InboxScreen({ navigation, route }) {
  const listKey = route.params?.listKey ?? 'all';
  const selection = useSelection(listKey);
  const tagId = getListTagId(listKey);
  const isTagDeleted = useSelector((state) => Boolean(tagId) && !selectTagsById(state)[tagId]);

  useEffect(() => {
    if (isTagDeleted) navigation.setParams({ listKey: 'all' });
  }, [navigation, isTagDeleted]);

  useLayoutEffect(() => {
    navigation.setOptions({ isTabBarHidden: selection.isActive });
  }, [navigation, selection.isActive]);

  const archivedLink = (
    <Button
      label="Archived"
      icon={Archive}
      variant="text"
      size="small"
      onPress={() => navigation.navigate('Archived')}
    />
  );

  return (
    <ConversationBrowser
      listKey={listKey}
      selection={selection}
      header={<TabHeader title="Inbox" action={archivedLink} />}
      filterBar={<FilterBar listKey={listKey} onChange={(key) => navigation.setParams({ listKey: key })} />}
    />
  );
}
