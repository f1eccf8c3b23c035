import LayoutTemplate from 'lucide-react-native/icons/layout-template';

import { useListTemplatesQuery } from '../../api/replyToolsApi';
import { ManagedListScreen } from '../../components/ManagedListScreen';
import { TemplateCard } from './components/TemplateCard';
import { TemplateForm } from './components/TemplateForm';
import { filterTemplates } from './templateSearch';

const STATUS_ORDER = ['pending', 'rejected', 'approved'];

function sortByStatus(templates) {
  return STATUS_ORDER.flatMap((status) => templates.filter((template) => template.status === status));
}

export function TemplatesScreen() {
  const query = useListTemplatesQuery();
  return (
    <ManagedListScreen
      title="Templates"
      noun="template"
      description="After 24 hours without a message from a customer, you can only send them an approved template."
      icon={LayoutTemplate}
      query={query}
      items={query.data && sortByStatus(query.data)}
      filterItems={filterTemplates}
      form={TemplateForm}
    >
      {(templates, editItem) =>
        templates.map((template) => <TemplateCard key={template.id} template={template} onEdit={editItem} />)
      }
    </ManagedListScreen>
  );
}
