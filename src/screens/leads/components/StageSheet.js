import { Sheet } from '../../../components/Sheet';
import { OptionRow } from '../../../components/SheetRow';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getContactTitle } from '../../../utils/names';
import { useMoveLead } from '../hooks/useMoveLead';
import { STAGES } from '../stages';

export function StageSheet({ isOpen, lead, onClose }) {
  const isOnline = useIsOnline();
  const moveLead = useMoveLead();

  function chooseStage(stage) {
    onClose();
    moveLead(lead, stage);
  }

  return (
    <Sheet isOpen={isOpen} title={lead && `Move ${getContactTitle(lead)}`} onClose={onClose}>
      {Object.entries(STAGES).map(([stage, { label, icon, tone }]) => (
        <OptionRow
          key={stage}
          label={label}
          icon={icon}
          tone={tone}
          isChecked={stage === lead?.stage}
          disabled={!isOnline}
          // A second tap during the exit animation would move the lead twice.
          onPress={() => isOpen && chooseStage(stage)}
        />
      ))}
    </Sheet>
  );
}
