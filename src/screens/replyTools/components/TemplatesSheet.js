import { useNavigation } from '@react-navigation/native';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useListTemplatesQuery } from '../../../api/replyToolsApi';
import { Badge } from '../../../components/Badge';
import { QueryContent } from '../../../components/QueryContent';
import { SearchableItems } from '../../../components/SearchableItems';
import { Sheet } from '../../../components/Sheet';
import { SheetRow } from '../../../components/SheetRow';
import { selectIsAdmin } from '../../../store/directory/selectors';
import { filterTemplates } from '../templateSearch';
import { summarizeTemplate } from '../templateText';
import { TemplateFillForm } from './TemplateFillForm';

function TemplateList({ templates, onChoose }) {
  const hasSeveralLanguages = new Set(templates.map(({ language }) => language)).size > 1;
  return (
    <SearchableItems items={templates} subject="templates" filterItems={filterTemplates} hasSearchMargin>
      {(matches) =>
        matches.map((template) => (
          <SheetRow
            key={template.id}
            icon={LayoutTemplate}
            label={template.name}
            description={summarizeTemplate(template.bodyText)}
            trailing={hasSeveralLanguages && <Badge label={template.language} />}
            hasChevron
            onPress={() => onChoose(template)}
          />
        ))
      }
    </SearchableItems>
  );
}

function TemplatePicker({ conversation, onManage, onSent }) {
  const isAdmin = useSelector(selectIsAdmin);
  const query = useListTemplatesQuery();
  const [chosenTemplate, setChosenTemplate] = useState(null);
  const approvedTemplates = query.data?.filter(({ approved }) => approved);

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
      {(templates) => <TemplateList templates={templates} onChoose={setChosenTemplate} />}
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
