import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { useCountLearningsQuery } from '../../../api/learningsApi';
import { CountBadge } from '../../../components/CountBadge';
import { ListRow } from '../../../components/ListRow';

export function LearningsSettingsRow() {
  const navigation = useNavigation();
  const pendingCount = useCountLearningsQuery().data?.pending;
  return (
    <ListRow
      label="Learnings"
      aria-label={pendingCount ? `Learnings, ${pendingCount} pending` : 'Learnings'}
      icon={Sparkles}
      tone="assistant"
      trailing={<CountBadge count={pendingCount} />}
      hasChevron
      onPress={() => navigation.navigate('Learnings')}
    />
  );
}
