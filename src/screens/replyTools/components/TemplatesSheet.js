import { useNavigation } from '@react-navigation/native';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useListTemplatesQuery } from '../../../api/replyToolsApi';
import { Badge } from '../../../components/Badge';
import { QueryContent } from '../../../components/QueryContent';
import { Sheet } from '../../../components/Sheet';
import { SheetRow } from '../../../components/SheetRow';
import { selectIsAdmin } from '../../../store/directory/selectors';
import { collapseWhitespace } from '../collapseWhitespace';
import { TemplateFillForm } from './TemplateFillForm';

function TemplatePicker({ conversation, onManage, onSent }) {
  const isAdmin = useSelector(selectIsAdmin);
  const query = useListTemplatesQuery();
  const [chosenTemplate, setChosenTemplate] = useState(null);
  const approvedTemplates = query.data?.filter(({ approved }) => approved);
  const hasSeveralLanguages = new Set(approvedTemplates?.map(({ language }) => language)).size > 1;

  if (chosenTemplate) {
    const showList = () => setChosenTemplate(null);
    return (
      <TemplateFillForm
        template={chosenTemplate}
        conversation={conversation}
        onSent={onSent}
        onBack={showList}
      />
    );
  }

  const emptyState = {
    icon: LayoutTemplate,
    title: 'No approved templates',
    message: isAdmin ? 'Write one and submit it for review.' : 'Ask an admin to submit one for review.',
    actionLabel: 'Manage templates',
    onAction: isAdmin ? onManage : undefined,
  };
  return (
    <QueryContent query={query} items={approvedTemplates} subject="templates" emptyState={emptyState}>
      {(templates) =>
        templates.map((template) => (
          <SheetRow
            key={template.id}
            icon={LayoutTemplate}
            label={template.name}
            description={collapseWhitespace(template.bodyText)}
            trailing={hasSeveralLanguages && <Badge label={template.language} />}
            hasChevron
            onPress={() => setChosenTemplate(template)}
          />
        ))
      }
    </QueryContent>
  );
}

export function TemplatesSheet({ isOpen, conversation, onClose }) {
  const navigation = useNavigation();

  function manageTemplates() {
    onClose();
    navigation.navigate('Templates');
  }

  return (
    <Sheet isOpen={isOpen} title="Send a template" onClose={onClose}>
      <TemplatePicker conversation={conversation} onManage={manageTemplates} onSent={onClose} />
    </Sheet>
  );
}
