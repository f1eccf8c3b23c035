import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StackHeader } from '../../components/Screen';
import { ConversationBrowser } from './components/ConversationBrowser';
import { useSelection } from './hooks/useSelection';

export function ArchivedScreen() {
  const insets = useSafeAreaInsets();
  const selection = useSelection('archived');
  return (
    <ConversationBrowser
      listKey="archived"
      selection={selection}
      header={<StackHeader title="Archived" />}
      bottomInset={insets.bottom}
    />
  );
}
