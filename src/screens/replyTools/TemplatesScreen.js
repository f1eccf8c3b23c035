import LayoutTemplate from 'lucide-react-native/icons/layout-template';

import { useListTemplatesQuery } from '../../api/replyToolsApi';
import { ManagedListScreen } from '../../components/ManagedListScreen';
import { TemplateCard } from './components/TemplateCard';
import { TemplateForm } from './components/TemplateForm';

const STATUS_ORDER = ['pending', 'rejected', 'approved'];

export function TemplatesScreen() {
  const query = useListTemplatesQuery();
  return (
    <ManagedListScreen
      title="Templates"
      noun="template"
      description="After 24 hours without a message from a customer, you can only send them an approved template."
      icon={LayoutTemplate}
      query={query}
      form={TemplateForm}
    >
      {(templates, editItem) =>
        STATUS_ORDER.flatMap((status) => templates.filter((template) => template.status === status)).map(
          (template) => <TemplateCard key={template.id} template={template} onEdit={editItem} />,
        )
      }
    </ManagedListScreen>
  );
}
