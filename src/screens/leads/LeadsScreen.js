import { useCallback, useState } from 'react';

import { useGetLeadCountsQuery, useListLeadsInfiniteQuery } from '../../api/leadsApi';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen, TabHeader } from '../../components/Screen';
import { AddContactButton } from '../contacts/components/AddContactButton';
import { useAddContactAction } from '../contacts/hooks/useAddContactAction';
import { FunnelCard } from './components/FunnelCard';
import { LeadCard, LeadCardSkeletons } from './components/LeadCard';
import { StageChips } from './components/StageChips';
import { StageSheet } from './components/StageSheet';
import { STAGES } from './stages';

function EmptyStage({ stage, onChange }) {
  const addAction = useAddContactAction();
  const { icon, tone, emptyTitle, emptyMessage } = STAGES[stage];
  const action =
    stage === 'new' ? addAction : { actionLabel: 'See new leads', onAction: () => onChange('new') };
  return <EmptyState icon={icon} tone={tone} title={emptyTitle} message={emptyMessage} {...action} />;
}

export function LeadsScreen() {
  const [stage, setStage] = useState('new');
  // `lead` stays set after closing, so the sheet keeps its content during the exit animation.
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
