import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import SquareSlash from 'lucide-react-native/icons/square-slash';
import Tag from 'lucide-react-native/icons/tag';
import UsersRound from 'lucide-react-native/icons/users-round';

import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { AssistantSettingsRow } from '../../assistant/components/AssistantSettingsRow';
import { LearningsSettingsRow } from '../../assistant/components/LearningsSettingsRow';

const ROWS_BY_ROUTE = {
  QuickReplies: { label: 'Quick replies', icon: SquareSlash, tone: 'primary' },
  Templates: { label: 'Templates', icon: LayoutTemplate, tone: 'primary' },
  Tags: { label: 'Tags', icon: Tag, tone: 'success' },
  Classes: { label: 'Classes', icon: CreditCard, tone: 'success' },
  Team: { label: 'Team', icon: UsersRound, tone: 'note' },
};

export function StudioSection() {
  const navigation = useNavigation();
  return (
    <Section title="Studio">
      <RowCard>
        <AssistantSettingsRow />
        <LearningsSettingsRow />
        {Object.entries(ROWS_BY_ROUTE).map(([routeName, row]) => (
          <ListRow key={routeName} {...row} hasChevron onPress={() => navigation.navigate(routeName)} />
        ))}
      </RowCard>
    </Section>
  );
}
