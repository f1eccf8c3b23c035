import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useGetLeadCountsQuery, useListLeadsInfiniteQuery } from '../../api/leadsApi';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen, TabHeader } from '../../components/Screen';
import { AddContactButton } from '../contacts/components/AddContactButton';
import { useAddContactAction } from '../contacts/hooks/useAddContactAction';
import { FunnelCard } from './components/FunnelCard';
import { LeadCard, LeadCardSkeletons } from './components/LeadCard';
import { StageSheet } from './components/StageSheet';
import { STAGES } from './stages';

function StageChips({ counts, selectedStage, onChange }) {
  return (
    <ChipRow role="radiogroup" aria-label="Stage" contentStyle={styles.chips}>
      {Object.entries(STAGES).map(([stage, { label }]) => (
        <Chip
          key={stage}
          label={label}
          count={counts?.[stage].toLocaleString()}
          isSelected={stage === selectedStage}
          onPress={() => onChange(stage)}
        />
      ))}
    </ChipRow>
  );
}

function EmptyStage({ stage, onChange }) {
  const addAction = useAddContactAction();
  const { icon, tone, emptyTitle, emptyMessage } = STAGES[stage];
  const action =
    stage === 'new' ? addAction : { actionLabel: 'See new leads', onAction: () => onChange('new') };
  return <EmptyState icon={icon} tone={tone} title={emptyTitle} message={emptyMessage} {...action} />;
}

export function LeadsScreen() {
  const [stage, setStage] = useState('new');
  // `lead` outlives closing, so that the sheet keeps its content while it slides away.
  const [stageMenu, setStageMenu] = useState({ isOpen: false, lead: null });
  const leadsQuery = useListLeadsInfiniteQuery(stage);
  const countsQuery = useGetLeadCountsQuery();

  const openStageMenu = useCallback((lead) => setStageMenu({ isOpen: true, lead }), []);
  const renderCard = useCallback(
    ({ item }) => <LeadCard lead={item} onOpenStageMenu={openStageMenu} />,
    [openStageMenu],
  );

  function refetchQueries() {
    leadsQuery.refetch();
    countsQuery.refetch();
  }

  return (
    <Screen header={<TabHeader title="Leads" action={<AddContactButton />} />}>
      {(countsQuery.data || !countsQuery.isError) && <FunnelCard counts={countsQuery.data} />}
      <StageChips counts={countsQuery.data} selectedStage={stage} onChange={setStage} />
      <PagedList
        query={leadsQuery}
        listKey={stage}
        renderItem={renderCard}
        skeleton={<LeadCardSkeletons />}
        errorTitle="Couldn't load leads"
        onRetry={refetchQueries}
        emptyState={<EmptyStage stage={stage} onChange={setStage} />}
      />
      <StageSheet {...stageMenu} onClose={() => setStageMenu({ ...stageMenu, isOpen: false })} />
    </Screen>
  );
}

const styles = StyleSheet.create({ chips: { paddingBottom: 8 } });
